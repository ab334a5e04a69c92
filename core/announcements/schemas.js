import { id, record, required, text } from '../common/fields.js';

export const MAX_ANNOUNCEMENT_LENGTH = 300;

export const newAnnouncementSchema = record({
  id: id(),
  text: required(text(MAX_ANNOUNCEMENT_LENGTH)),
});
