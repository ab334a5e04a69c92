import { createSlice } from '@reduxjs/toolkit';

// An expired session keeps userId, so the same user's next sign-in finds their settings.
const initialState = { userId: null, isExpired: false };

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    signedIn: (_state, { payload }) => ({ userId: payload.userId, isExpired: false }),
    sessionExpired: (state) => ({ ...state, isExpired: true }),
    signedOut: () => initialState,
  },
  selectors: {
    selectActiveUserId: ({ userId, isExpired }) => (isExpired ? null : userId),
    selectIsSessionExpired: ({ isExpired }) => isExpired,
  },
});

export const { signedIn, sessionExpired, signedOut } = sessionSlice.actions;
export const { selectActiveUserId, selectIsSessionExpired } = sessionSlice.selectors;
