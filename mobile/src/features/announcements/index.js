import { startAnnouncementsCache } from './offlineCache';
import { createReadSender } from './reads';
import AnnouncementsScreen from './screens/AnnouncementsScreen';

export const announcements = {
  screens: { Announcements: AnnouncementsScreen },
  createSenders: (context) => ({ announcementRead: createReadSender(context) }),
  startService: startAnnouncementsCache,
};
