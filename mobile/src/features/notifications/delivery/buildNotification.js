import { describeNotice } from '@takkyu/core/notifications/wording.js';

export const NOTICES_TARGET = { type: 'notices' };

/** Converts a notice, or a reminder from `planReminders`, to the gateway's notification. */
export const buildNotification = (notice, language) => {
  const { key, kind, at } = notice;
  const { title, body, target = NOTICES_TARGET } = describeNotice(notice, language);
  const noticeKey = kind === 'eventReminder' ? undefined : key;
  return { id: key, title, body, at, payload: { target, noticeKey } };
};
