import { arrayOf, boolean, integer, oneOf, record, required, text } from '../common/fields.js';

export const MAX_LISTED_NOTICES = 100;
const MAX_LEAD_MINUTES = 7 * 24 * 60;
const MAX_KEY_LENGTH = 200;

export const settingsChangesSchema = record({
  pushEnabled: boolean(),
  eventLeadMinutes: integer(0, MAX_LEAD_MINUTES),
  unpaidReminder: boolean(),
  unpaidDay: oneOf(['weekly_mon', 'off']),
  emailEnabled: boolean(),
});

export const noticeKeysSchema = record({
  keys: required(arrayOf(required(text(MAX_KEY_LENGTH)), 1, MAX_LISTED_NOTICES)),
});
