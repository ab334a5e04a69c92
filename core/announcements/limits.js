import { defineErrors } from '../common/ApiError.js';

export const MAX_ANNOUNCEMENTS = 20;

const announcementErrors = defineErrors({
  tooManyAnnouncements: [
    409,
    `A team has at most ${MAX_ANNOUNCEMENTS} announcements.`,
    { max: MAX_ANNOUNCEMENTS },
  ],
});

/** `announcementCount` includes the new announcement. */
export const assertAnnouncementLimit = (announcementCount) => {
  if (announcementCount > MAX_ANNOUNCEMENTS) throw announcementErrors.tooManyAnnouncements();
};
