import { createSlice } from '@reduxjs/toolkit';

export const matchesSlice = createSlice({
  name: 'matches',
  // teamId is absent until the user selects one, and null for personal matches.
  initialState: {},
  reducers: {
    teamSelected: (_state, { payload: teamId }) => ({ teamId }),
  },
});

export const { teamSelected } = matchesSlice.actions;
export const selectMatchesSettings = matchesSlice.selectSlice;
