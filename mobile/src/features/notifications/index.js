import { startAnswerSync } from './answerSync';
import { notificationsSlice } from './notificationsSlice';
import { createNoticesReadSender } from './notices';
import ConfirmEmailScreen from './screens/ConfirmEmailScreen';
import NoticesScreen from './screens/NoticesScreen';
import NotificationSettingsScreen from './screens/NotificationSettingsScreen';

export const notifications = {
  screens: {
    Notices: NoticesScreen,
    NotificationSettings: NotificationSettingsScreen,
    ConfirmEmail: ConfirmEmailScreen,
  },
  slices: [notificationsSlice],
  createSenders: (context) => ({ noticesRead: createNoticesReadSender(context) }),
  startService: startAnswerSync,
};
