/** Converts between events and the editor's values, whose times are local YYYY-MM-DDTHH:MM. */
import {
  addDays,
  countDaysBetween,
  HOUR_MS,
  toLocalDate,
  toLocalDay,
  toLocalTime,
} from '@takkyu/core/common/dates.js';
import { getEventDays } from '@takkyu/core/schedule/layout.js';
import { DAYS_PER_WEEK } from './calendar/periods';

const DEFAULT_START_TIME = '19:00';
const DEFAULT_END_TIME = '21:00';
const DEFAULT_DEADLINE_TIME = '21:00';

// The fields of a group are valid only together, so a change to one sends them all.
const FIELD_GROUPS = [
  ['title'],
  ['allDay', 'start', 'end'],
  ['place'],
  ['note'],
  ['isPractice'],
  ['attendanceEnabled'],
  ['responseDeadline'],
  ['expense'],
];

export const joinDateTime = (day, time) => `${day}T${time}`;

export const splitDateTime = (dateTime) => dateTime.split('T');

const getDay = (dateTime) => splitDateTime(dateTime)[0];
const toDate = (dateTime) => toLocalDate(...splitDateTime(dateTime));
const toInstant = (dateTime) => toDate(dateTime).toISOString();
const toDateTime = (instant) => joinDateTime(toLocalDay(instant), toLocalTime(instant));

/** Returns the times after the start moves to `start`. The end and the deadline move with it. */
export const moveStart = (values, start) => {
  const offsetMs = toDate(start) - toDate(values.start);
  const shiftDateTime = (dateTime) => toDateTime(toDate(dateTime).getTime() + offsetMs);
  return {
    start,
    end: shiftDateTime(values.end),
    responseDeadline: values.responseDeadline && shiftDateTime(values.responseDeadline),
  };
};

/** Returns the times after the event moves to `day`. Each keeps its time of day. */
export const moveToDay = ({ start, end, responseDeadline }, day) => {
  const dayCount = countDaysBetween(getDay(start), day);
  const shiftDateTime = (dateTime) => {
    const [originalDay, time] = splitDateTime(dateTime);
    return joinDateTime(addDays(originalDay, dayCount), time);
  };
  return {
    start: shiftDateTime(start),
    end: shiftDateTime(end),
    responseDeadline: responseDeadline && shiftDateTime(responseDeadline),
  };
};

/** Returns the days on which the form creates an event, in ascending order. */
export const listSelectedDays = ({ start, otherDays }) =>
  [...new Set([getDay(start), ...otherDays])].sort();

/** Returns `days` and their weekly repeats through `lastDay`, in ascending order. */
export const repeatWeekly = (days, lastDay) => {
  const repeatedDays = new Set(days);
  for (const firstDay of days) {
    for (let day = firstDay; day <= lastDay; day = addDays(day, DAYS_PER_WEEK))
      repeatedDays.add(day);
  }
  return [...repeatedDays].sort();
};

/** Returns the evening before the event, or its start if that evening is before `now`. */
export const getDefaultDeadline = ({ allDay, start }, now) => {
  const eveningBefore = joinDateTime(addDays(getDay(start), -1), DEFAULT_DEADLINE_TIME);
  if (toDate(eveningBefore) > now) return eveningBefore;
  return allDay ? joinDateTime(getDay(start), '00:00') : start;
};

export const getNewEventValues = ({ id, calendarId, day, now, hasTeam }) => {
  const values = {
    id,
    calendarId,
    title: '',
    allDay: false,
    start: joinDateTime(day, DEFAULT_START_TIME),
    end: joinDateTime(day, DEFAULT_END_TIME),
    otherDays: [],
    place: '',
    note: '',
    // Null follows the calendar: on for a team's, off for the personal one.
    isPractice: hasTeam ? null : true,
    attendanceEnabled: false,
    responseDeadline: null,
    hasExpense: false,
    expense: { label: '', amount: '' },
  };
  // Answers close at the start, so today's default must not be in the past.
  const hasStarted = day === toLocalDay(now) && toDate(values.start) <= now;
  const nextHour = toDateTime(new Date(now).setMinutes(0) + HOUR_MS);
  return hasStarted ? { ...values, ...moveStart(values, nextHour) } : values;
};

export const toFormValues = (event) => {
  const { id, calendarId, title, allDay, place, note, attendanceEnabled, expense } = event;
  const { firstDay, lastDay } = getEventDays(event);
  return {
    id,
    calendarId,
    title,
    allDay,
    start: allDay ? joinDateTime(firstDay, DEFAULT_START_TIME) : toDateTime(event.start),
    end: allDay ? joinDateTime(lastDay, DEFAULT_END_TIME) : toDateTime(event.end),
    otherDays: [],
    place,
    note,
    isPractice: event.isPractice,
    attendanceEnabled,
    responseDeadline: event.responseDeadline && toDateTime(event.responseDeadline),
    hasExpense: Boolean(expense),
    expense: { label: expense?.label ?? '', amount: String(expense?.amount ?? '') },
  };
};

/** Returns the values for a copy of `event`, on the next same weekday that is not before `today`. */
export const getDuplicateValues = (event, { id, today }) => {
  const values = toFormValues(event);
  const day = getDay(values.start);
  const weekCount = Math.max(Math.ceil(countDaysBetween(day, today) / DAYS_PER_WEEK), 1);
  return { ...values, ...moveToDay(values, addDays(day, weekCount * DAYS_PER_WEEK)), id };
};

/** Returns the title, place and times of `recentEvent`, on the day that `values` has. */
export const getSuggestedValues = (values, recentEvent) => {
  const { title, place, allDay, ...recentValues } = toFormValues(recentEvent);
  const { start, end } = moveToDay(recentValues, getDay(values.start));
  return { ...moveStart(values, start), end, title, place, allDay };
};

/** The form shows the last day, and `end` is exclusive. */
const toOccurrence = ({ allDay, start, end, responseDeadline }, isTeamEvent) => ({
  start: allDay ? getDay(start) : toInstant(start),
  end: allDay ? addDays(getDay(end), 1) : toInstant(end),
  responseDeadline: isTeamEvent && responseDeadline ? toInstant(responseDeadline) : null,
});

/** Returns the input of `eventFormSchema`. */
export const toEventInput = ({ hasExpense, ...values }, isTeamEvent) => {
  const [occurrence, ...otherOccurrences] = listSelectedDays(values).map((day) =>
    toOccurrence({ ...values, ...moveToDay(values, day) }, isTeamEvent),
  );
  return {
    ...values,
    ...occurrence,
    otherOccurrences,
    isPractice: values.isPractice ?? isTeamEvent,
    attendanceEnabled: isTeamEvent && values.attendanceEnabled,
    expense: isTeamEvent && hasExpense ? values.expense : null,
  };
};

/** Returns the edited fields of `input`, so that a save keeps other users' edits to the rest. */
export const pickChangedFieldGroups = (input, initialInput) => {
  const hasChanged = (name) => JSON.stringify(input[name]) !== JSON.stringify(initialInput[name]);
  const names = FIELD_GROUPS.filter((group) => group.some(hasChanged)).flat();
  return Object.fromEntries(names.map((name) => [name, input[name]]));
};
