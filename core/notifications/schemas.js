import { arrayOf, boolean, oneOf, record, required, text } from '../common/fields.js';
import { LEAD_MINUTE_OPTIONS } from './settings.js';

export const MAX_LISTED_NOTICES = 100;
const MAX_KEY_LENGTH = 200;

export const settingsChangesSchema = record({
  pushEnabled: boolean(),
  eventLeadMinutes: oneOf(LEAD_MINUTE_OPTIONS),
  unpaidReminder: boolean(),
  unpaidDay: oneOf(['weekly_mon', 'off']),
  emailEnabled: boolean(),
});

export const noticeKeysSchema = record({
  keys: required(arrayOf(required(text(MAX_KEY_LENGTH)), 1, MAX_LISTED_NOTICES)),
});
