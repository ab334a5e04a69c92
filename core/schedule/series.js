/** A series is the events created by one request. They share a `seriesId` and no other state. */
import { addDays, countDaysBetween } from '../common/dates.js';
import { commonErrors } from '../common/errors.js';
import { validateInput } from '../common/validation.js';
import { applyEventChanges, buildEvent, getEventDate } from './events.js';
import { eventValuesSchema } from './schemas.js';

/** Builds an event for `input` and one for each of its `otherOccurrences`, ordered by start. */
export const buildSeries = ({ otherOccurrences = [], ...input }, scope, createId) => {
  const seriesId = otherOccurrences.length > 0 ? input.id : null;
  const otherInputs = otherOccurrences.map((occurrence) => ({
    ...input,
    ...validateInput(eventValuesSchema, { ...input, ...occurrence }),
    id: createId(),
  }));
  const events = [input, ...otherInputs].map((values) =>
    buildEvent({ ...values, seriesId }, scope),
  );
  if (new Set(events.map(({ start }) => start)).size < events.length) {
    throw commonErrors.invalidInput({ fields: { otherOccurrences: { code: 'invalid' } } });
  }
  return events.sort((left, right) => left.start.localeCompare(right.start));
};

/** Returns the `period` and `responseDeadline` that `event` would have if it started on `day`. */
const moveToDay = (event, day, zone) => {
  const { allDay, start, end, responseDeadline } = event;
  const dayCount = countDaysBetween(getEventDate(event, zone), day);
  const shiftValue = allDay ? addDays : zone.addDays;
  return {
    period: { allDay, start: shiftValue(start, dayCount), end: shiftValue(end, dayCount) },
    responseDeadline: responseDeadline && zone.addDays(responseDeadline, dayCount),
  };
};

/**
 * Returns `laterEvent` with the `changes` that turned an earlier event from `before` into `after`.
 * It keeps its own date in `scope.callerZone`, where the caller chose the times, and takes a time
 * of day or a deadline only if that was changed.
 */
const applyToLaterEvent = (laterEvent, { before, after, changes }, scope) => {
  const { allDay, start, end, responseDeadline, updatedAt, ...laterChanges } = changes;
  const day = getEventDate(laterEvent, scope.callerZone);
  const previous = moveToDay(before, day, scope.callerZone);
  const next = moveToDay(after, day, scope.callerZone);
  if (next.period.start !== previous.period.start || next.period.end !== previous.period.end) {
    Object.assign(laterChanges, next.period);
  }
  const isDeadlineEdited = after.responseDeadline !== before.responseDeadline;
  if (isDeadlineEdited && next.responseDeadline !== previous.responseDeadline) {
    laterChanges.responseDeadline = next.responseDeadline;
  }
  return applyEventChanges(laterEvent, laterChanges, scope);
};

/** Returns `{before, after}` for the first of `events`, and for each later one not cancelled. */
export const applySeriesChanges = ([before, ...laterEvents], changes, scope) => {
  const after = applyEventChanges(before, changes, scope);
  const laterRevisions = laterEvents
    .filter(({ cancelledAt }) => !cancelledAt)
    .map((event) => ({
      before: event,
      after: applyToLaterEvent(event, { before, after, changes }, scope),
    }));
  return [{ before, after }, ...laterRevisions];
};
