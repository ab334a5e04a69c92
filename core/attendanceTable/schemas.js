import { day, record, required } from '../common/fields.js';

/** `month` is any day of the month. */
export const attendanceTableQuerySchema = record({ month: required(day()) });
