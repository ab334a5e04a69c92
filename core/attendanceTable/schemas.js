import { day, oneOf, record, required } from '../common/fields.js';
import { LANGUAGES } from '../common/languages.js';

/** `month` is any day of the month. */
export const attendanceTableQuerySchema = record({ month: required(day()) });

export const attendanceCsvQuerySchema = attendanceTableQuerySchema.shape({
  language: oneOf(LANGUAGES).default('ja'),
});
