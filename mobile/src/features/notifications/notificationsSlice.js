import { createSlice } from '@reduxjs/toolkit';
import { MAX_LISTED_NOTICES } from '@takkyu/core/notifications/schemas.js';

const MAX_SHOWN_KEYS = 2 * MAX_LISTED_NOTICES;

const addShownKeys = (state, keys) => {
  state.shownKeys = [...state.shownKeys, ...keys].slice(-MAX_SHOWN_KEYS);
};

export const notificationsSlice = createSlice({
  name: 'notifications',
  // scheduledUnpaid is the `{key, at}` of the Monday reminder that this device has scheduled.
  initialState: { shownKeys: [], scheduledUnpaid: null, isEmailOfferVisible: false },
  reducers: {
    noticesShown: (state, { payload: keys }) => addShownKeys(state, keys),
    unpaidReminderScheduled: (state, { payload: { reminder, now } }) => {
      if (state.scheduledUnpaid?.at <= now) addShownKeys(state, [state.scheduledUnpaid.key]);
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
    selectIsNoticeShown: ({ shownKeys, scheduledUnpaid }, key, now) =>
      shownKeys.includes(key) || (scheduledUnpaid?.key === key && scheduledUnpaid.at <= now),
    selectIsEmailOfferVisible: (state) => state.isEmailOfferVisible,
  },
});

export const { noticesShown, unpaidReminderScheduled, emailOfferShown, emailOfferDismissed } =
  notificationsSlice.actions;
export const { selectIsNoticeShown, selectIsEmailOfferVisible } = notificationsSlice.selectors;
