import { createSlice } from '@reduxjs/toolkit';

export const scheduleSlice = createSlice({
  name: 'schedule',
  // A null isGridExpanded follows the window's height.
  initialState: { view: 'list', hiddenCalendarIds: [], isGridExpanded: null },
  reducers: {
    viewChanged: (state, { payload }) => ({ ...state, view: payload }),
    gridExpansionChanged: (state, { payload }) => ({ ...state, isGridExpanded: payload }),
    allCalendarsShown: (state) => ({ ...state, hiddenCalendarIds: [] }),
    calendarsLoaded: (state, { payload: calendarIds }) => {
      const keptIds = state.hiddenCalendarIds.filter((id) => calendarIds.includes(id));
      if (keptIds.length < state.hiddenCalendarIds.length) state.hiddenCalendarIds = keptIds;
    },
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
  calendarsLoaded,
  calendarHidden,
  calendarShown,
} = scheduleSlice.actions;
export const selectScheduleSettings = scheduleSlice.selectSlice;
