import { createSlice } from '@reduxjs/toolkit';

export const messagesSlice = createSlice({
  name: 'messages',
  initialState: { draftsByPlayerId: {} },
  reducers: {
    draftChanged: ({ draftsByPlayerId }, { payload: { playerId, text } }) => {
      if (text === '') delete draftsByPlayerId[playerId];
      else draftsByPlayerId[playerId] = text;
    },
  },
  selectors: { selectDraft: ({ draftsByPlayerId }, playerId) => draftsByPlayerId[playerId] ?? '' },
});

export const { draftChanged } = messagesSlice.actions;
export const { selectDraft } = messagesSlice.selectors;
