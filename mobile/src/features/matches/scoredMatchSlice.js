import { createSlice } from '@reduxjs/toolkit';

/** The `match` on the scoreboard and its `board`, from core/scoreboard. Empty if there is none. */
export const scoredMatchSlice = createSlice({
  name: 'scoredMatch',
  initialState: {},
  reducers: {
    scoringStarted: (_state, { payload: { match, board } }) => ({ match, board }),
    boardChanged: ({ match }, { payload: board }) => ({ match, board }),
    scoringEnded: () => ({}),
  },
});

export const { scoringStarted, boardChanged, scoringEnded } = scoredMatchSlice.actions;
export const selectScoredMatch = scoredMatchSlice.selectSlice;
