import { createSlice } from '@reduxjs/toolkit';
import { isBlank } from '@takkyu/core/common/text.js';

export const messagesSlice = createSlice({
  name: 'messages',
  initialState: { draftsByPlayerId: {} },
  reducers: {
    draftChanged: ({ draftsByPlayerId }, { payload: { playerId, text } }) => {
      if (text === '') delete draftsByPlayerId[playerId];
      else draftsByPlayerId[playerId] = text;
    },
  },
  selectors: {
    selectDraft: ({ draftsByPlayerId }, playerId) => draftsByPlayerId[playerId] ?? '',
    selectDraftCount: ({ draftsByPlayerId }) =>
      Object.values(draftsByPlayerId).filter((text) => !isBlank(text)).length,
  },
});

export const { draftChanged } = messagesSlice.actions;
export const { selectDraft, selectDraftCount } = messagesSlice.selectors;
