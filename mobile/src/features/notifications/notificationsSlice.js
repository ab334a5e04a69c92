import { createSlice } from '@reduxjs/toolkit';

export const notificationsSlice = createSlice({
  name: 'notifications',
  initialState: {
    shownKeys: [],
    // The `{key, at}` of the Monday reminder that this device has scheduled.
    scheduledUnpaid: null,
    shownUnpaidKey: null,
    isEmailOfferVisible: false,
  },
  reducers: {
    noticesShown: (state, { payload: keys }) => {
      state.shownKeys = keys;
    },
    unpaidReminderScheduled: (state, { payload: { reminder, now } }) => {
      if (state.scheduledUnpaid?.at <= now) state.shownUnpaidKey = state.scheduledUnpaid.key;
      state.scheduledUnpaid = reminder ? { key: reminder.key, at: reminder.at } : null;
    },
    emailOfferShown: (state) => {
      state.isEmailOfferVisible = true;
    },
    emailOfferDismissed: (state) => {
      state.isEmailOfferVisible = false;
    },
  },
  selectors: {
    selectIsNoticeShown: ({ shownKeys, shownUnpaidKey, scheduledUnpaid }, key, now) =>
      shownKeys.includes(key) ||
      shownUnpaidKey === key ||
      (scheduledUnpaid?.key === key && scheduledUnpaid.at <= now),
    selectIsEmailOfferVisible: (state) => state.isEmailOfferVisible,
  },
});

export const { noticesShown, unpaidReminderScheduled, emailOfferShown, emailOfferDismissed } =
  notificationsSlice.actions;
export const { selectIsNoticeShown, selectIsEmailOfferVisible } = notificationsSlice.selectors;
