import { createSlice } from '@reduxjs/toolkit';

export const scheduleSlice = createSlice({
  name: 'schedule',
  // A null isGridExpanded follows the window's height.
  initialState: { view: 'list', hiddenCalendarIds: [], isGridExpanded: null },
  reducers: {
    viewChanged: (state, { payload }) => ({ ...state, view: payload }),
    gridExpansionChanged: (state, { payload }) => ({ ...state, isGridExpanded: payload }),
    allCalendarsShown: (state) => ({ ...state, hiddenCalendarIds: [] }),
    calendarHidden: (state, { payload: calendarId }) => {
      state.hiddenCalendarIds.push(calendarId);
    },
    calendarShown: (state, { payload: calendarId }) => {
      state.hiddenCalendarIds = state.hiddenCalendarIds.filter((id) => id !== calendarId);
    },
  },
});

export const {
  viewChanged,
  gridExpansionChanged,
  allCalendarsShown,
  calendarHidden,
  calendarShown,
} = scheduleSlice.actions;
export const selectScheduleSettings = scheduleSlice.selectSlice;
