/**
 * A `zone` converts in the server's TIME_ZONE: `toDay(instant)` returns a day, `toInstant(day)`
 * returns the ISO instant of that day's midnight, and `addDays(instant, dayCount)` keeps the time.
 */
import { getMonthStart } from '../common/dates.js';
import { assertNoFieldErrors } from '../common/errors.js';
import { validateInput } from '../common/validation.js';
import { assertNotStale, getNextUpdatedAt } from '../common/versions.js';
import { isAdmin } from '../teams/roles.js';
import { MAX_EVENTS_PER_MONTH, scheduleErrors } from './errors.js';
import { eventValuesSchema } from './schemas.js';

/** Takes a calendar or an event that the caller can see. A personal one has no `teamId`. */
export const canEditEvents = ({ teamId, role }) => !teamId || isAdmin(role);

export const getEventInstants = ({ allDay, start, end }, zone) => ({
  startsAt: allDay ? zone.toInstant(start) : start,
  endsAt: allDay ? zone.toInstant(end) : end,
});

export const getEventDate = ({ allDay, start }, zone) => (allDay ? start : zone.toDay(start));

/** Returns the first day of the month whose limit `event` counts towards. */
export const getEventMonth = (event, zone) => getMonthStart(getEventDate(event, zone));

/** Throws `monthFull` if a write would leave `eventCount` events in a month, above the limit. */
export const assertMonthCapacity = (eventCount) => {
  if (eventCount > MAX_EVENTS_PER_MONTH) throw scheduleErrors.monthFull();
};

// The deadline is hidden while attendance is off, so it must not block an edit then.
const isDeadlineAfterStart = (event, zone) =>
  event.attendanceEnabled &&
  Date.parse(event.responseDeadline) > Date.parse(getEventInstants(event, zone).startsAt);

/** Checks the rules that need the event's `calendar` or a `zone`. */
const assertValidEvent = (event, calendar, zone) => {
  const fields = {};
  if (event.calendarId !== calendar.id) fields.calendarId = { code: 'calendarImmutable' };
  if (!calendar.teamId && event.attendanceEnabled) fields.attendanceEnabled = { code: 'teamOnly' };
  if (!calendar.teamId && event.expense) fields.expense = { code: 'teamOnly' };
  if (isDeadlineAfterStart(event, zone)) fields.responseDeadline = { code: 'deadlineAfterStart' };
  assertNoFieldErrors(fields);
};

/** Builds an event, without its expense, from input that passed `newEventSchema`. */
export const buildEvent = (input, { calendar, zone, actor }) => {
  assertValidEvent(input, calendar, zone);
  const { expense, ...values } = input;
  const isPractice = input.isPractice ?? Boolean(calendar.teamId);
  return {
    ...values,
    isPractice,
    cancelledAt: null,
    cancelReason: '',
    createdBy: actor.userId,
    updatedAt: actor.now.toISOString(),
  };
};

/** Returns `event` after a PATCH, validated as a whole. The caller applies `changes.expense`. */
export const applyEventChanges = (event, changes, { calendar, zone, actor }) => {
  assertNotStale(event, changes);
  const values = validateInput(eventValuesSchema, { ...event, ...changes });
  assertValidEvent({ ...event, ...changes, ...values }, calendar, zone);
  return { ...event, ...values, updatedAt: getNextUpdatedAt(event, actor.now) };
};

/** Returns `event` cancelled with `cancellation.reason`, or restored if `cancellation` is null. */
export const applyCancellation = (event, cancellation, now) => ({
  ...event,
  cancelledAt: cancellation && (event.cancelledAt ?? now.toISOString()),
  cancelReason: cancellation?.reason ?? '',
  updatedAt: getNextUpdatedAt(event, now),
});
