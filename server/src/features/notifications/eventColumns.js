/** SQL fragments for the `events` row aliased `e`. */
import sql from 'sql-template-tag';
import { selectIsoInstant } from '../../platform/database.js';

// A date for an all-day event, and an instant otherwise.
export const EVENT_START = sql`coalesce(e.start_date::text, ${selectIsoInstant('e.starts_at')})`;
export const EVENT_END = sql`coalesce(e.end_date::text, ${selectIsoInstant('e.ends_at')})`;

/** The columns that a notice or a reminder shows. */
export const EVENT_SUMMARY_COLUMNS = sql`
  e.title, e.place, e.start_date IS NOT NULL AS "allDay", ${EVENT_START} AS start,
  ${EVENT_END} AS "end"`;
