import { createSlice } from '@reduxjs/toolkit';

export const APPEARANCES = ['dark', 'light', 'system'];

export const displaySlice = createSlice({
  name: 'display',
  // A null language follows the device's locale.
  initialState: { language: null, appearance: 'dark' },
  reducers: {
    displayChanged: (state, { payload }) => ({ ...state, ...payload }),
  },
});

export const { displayChanged } = displaySlice.actions;
export const selectDisplay = displaySlice.selectSlice;

export const selectLanguage = (state, deviceLocale) =>
  selectDisplay(state).language ?? (deviceLocale.startsWith('ja') ? 'ja' : 'en');
