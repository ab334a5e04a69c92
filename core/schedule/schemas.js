import { DAY_MS, isTimeZone } from '../common/dates.js';
import {
  arrayOf,
  boolean,
  clearableText,
  color,
  day,
  defineRule,
  id,
  instant,
  integer,
  nonEmpty,
  oneOf,
  queryBoolean,
  record,
  required,
  text,
} from '../common/fields.js';
import {
  confirmationQuerySchema,
  eventExpenseFormSchema,
  eventExpenseSchema,
} from '../fees/schemas.js';
import { displayName } from '../profile/schemas.js';

export const ANSWERS = ['yes', 'no', 'maybe'];
export const MAX_SERIES_LENGTH = 60;
const MAX_RANGE_DAYS = 400;

// Both return false for an unparsable argument, which that field's own rules report.
const isAtOrBefore = (first, second) => Date.parse(first) <= Date.parse(second);
const isRangeTooLong = (from, to) => Date.parse(to) - Date.parse(from) > MAX_RANGE_DAYS * DAY_MS;

const title = () => text(60);
const place = () => clearableText(100);
const note = () => clearableText(500);
const answerNote = () => clearableText(40);

const dayOrInstant = (allDay) => required(allDay === true ? day() : instant());
const afterStart = (field) =>
  field.test(
    defineRule('endNotAfterStart', (end, { start }) => !field.isValidSync(start) || end > start),
  );

/** An event's editable values. `start` and `end` are days if `allDay`, and `end` is exclusive. */
export const eventValuesSchema = record({
  title: required(title()),
  allDay: boolean().default(false),
  start: instant().when('allDay', ([allDay]) => dayOrInstant(allDay)),
  end: instant().when('allDay', ([allDay]) => afterStart(dayOrInstant(allDay))),
  place: place().default(''),
  note: note().default(''),
  isPractice: boolean(),
  attendanceEnabled: boolean().default(false),
  responseDeadline: instant().nullable().default(null),
});

/** The type of `start` and `end` depends on the event's `allDay`, so `buildSeries` checks it. */
const occurrenceSchema = record({
  start: required(text(40)),
  end: required(text(40)),
  responseDeadline: instant().nullable().default(null),
});

export const newEventSchema = eventValuesSchema.shape({
  id: id(),
  calendarId: required(id()),
  expense: eventExpenseSchema.nullable(),
  otherOccurrences: arrayOf(required(occurrenceSchema), 0, MAX_SERIES_LENGTH - 1),
});

export const eventFormSchema = newEventSchema.shape({ expense: eventExpenseFormSchema.nullable() });

/** The type of `start` and `end` depends on the stored event, so `applyEventChanges` checks it. */
export const eventChangesSchema = record({
  calendarId: id(),
  title: nonEmpty(title()),
  allDay: boolean(),
  start: text(40),
  end: text(40),
  place: place(),
  note: note(),
  isPractice: boolean(),
  attendanceEnabled: boolean(),
  responseDeadline: instant().nullable(),
  expense: eventExpenseSchema.nullable(),
  updatedAt: instant(),
});

export const eventWriteQuerySchema = confirmationQuerySchema.shape({
  andLater: queryBoolean(),
  timeZone: text(64).test(defineRule('invalid', isTimeZone)),
});

export const cancellationSchema = record({
  reason: clearableText(100).default(''),
  waiveFees: boolean().default(false),
});

export const newVisitorSchema = record({ id: id(), displayName: required(displayName()) });

export const replyRequestSchema = record({ id: id() });

export const eventRangeSchema = record({
  from: required(instant()),
  to: required(instant())
    .test(defineRule('rangeInverted', (to, { from }) => !isAtOrBefore(to, from)))
    .test(
      defineRule('rangeTooLong', (to, { from }) => !isRangeTooLong(from, to), {
        max: MAX_RANGE_DAYS,
      }),
    ),
});

export const calendarChangesSchema = record({ color: required(color()) });

export const answerNoteSchema = record({ note: answerNote() });

export const answerSchema = answerNoteSchema.shape({
  answer: required(oneOf(ANSWERS)),
  stamp: record({
    outboxId: required(id()),
    seq: required(integer(0, Number.MAX_SAFE_INTEGER)),
    // Negative if the phone's clock was set back while the answer was queued.
    queuedMs: required(integer(Number.MIN_SAFE_INTEGER, Number.MAX_SAFE_INTEGER)),
  }),
});
