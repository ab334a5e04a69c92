/** Places events on a calendar in the device's time zone. */
import { addDays, countDaysBetween, toLocalDay } from '../common/dates.js';

const MINUTES_PER_DAY = 24 * 60;
// A shorter block has no room for its title.
const MIN_BLOCK_MINUTES = 30;

/** Returns the inclusive days of `event`. One that ends at midnight excludes the next day. */
export const getEventDays = ({ allDay, start, end }) =>
  allDay
    ? { firstDay: start, lastDay: addDays(end, -1) }
    : { firstDay: toLocalDay(start), lastDay: toLocalDay(Date.parse(end) - 1) };

/** Returns wall-clock minutes, which match the hour labels on a daylight saving transition too. */
export const getMinuteOfDay = (instant) => {
  const date = new Date(instant);
  return date.getHours() * 60 + date.getMinutes();
};

const compareEvents = (a, b) => b.allDay - a.allDay || Date.parse(a.start) - Date.parse(b.start);

/** Returns the half-open index range of the consecutive `days` that `event` covers. */
const getDayIndexRange = (event, days) => {
  const { firstDay, lastDay } = getEventDays(event);
  return {
    from: Math.max(countDaysBetween(days[0], firstDay), 0),
    to: Math.min(countDaysBetween(days[0], lastDay) + 1, days.length),
  };
};

/** Returns `{day, events}` for each of the consecutive `days`, with all-day events first. */
export const groupEventsByDay = (events, days) => {
  const groups = days.map((day) => ({ day, events: [] }));
  for (const event of [...events].sort(compareEvents)) {
    const { from, to } = getDayIndexRange(event, days);
    for (let index = from; index < to; index += 1) groups[index].events.push(event);
  }
  return groups;
};

/** Returns `{event, day, isFirstOfDay}` once per event, on the first of `days` that it covers. */
export const listAgendaRows = (events, days) =>
  groupEventsByDay(events, days).flatMap(({ day, events: dayEvents }) =>
    dayEvents
      .filter((event) => day === days[0] || day === getEventDays(event).firstDay)
      .map((event, index) => ({ event, day, isFirstOfDay: index === 0 })),
  );

/**
 * Gives each half-open `{from, to}` interval the first free `lane`. `laneCount` is shared by
 * intervals that overlap directly or through others.
 */
const assignLanes = (intervals) => {
  const assignments = [];
  let laneEnds = [];
  for (const interval of [...intervals].sort((a, b) => a.from - b.from || b.to - a.to)) {
    const isFree = (laneEnd) => laneEnd <= interval.from;
    if (laneEnds.every(isFree)) laneEnds = [];
    const freeLane = laneEnds.findIndex(isFree);
    const lane = freeLane === -1 ? laneEnds.length : freeLane;
    laneEnds[lane] = interval.to;
    assignments.push({ interval, lane, clusterLanes: laneEnds });
  }
  return assignments.map(({ interval, lane, clusterLanes }) => ({
    ...interval,
    lane,
    laneCount: clusterLanes.length,
  }));
};

const getMinuteRange = ({ start, end }, day) => {
  const startMinute = toLocalDay(start) < day ? 0 : getMinuteOfDay(start);
  const endMinute = toLocalDay(end) > day ? MINUTES_PER_DAY : getMinuteOfDay(end);
  const from = Math.min(startMinute, MINUTES_PER_DAY - MIN_BLOCK_MINUTES);
  return { from, to: Math.max(endMinute, from + MIN_BLOCK_MINUTES) };
};

/** Returns `{day, blocks}` for `days`. A block is `{event, from, to, lane, laneCount}` in minutes. */
export const layOutTimedEvents = (events, days) =>
  groupEventsByDay(
    events.filter(({ allDay }) => !allDay),
    days,
  ).map(({ day, events: dayEvents }) => ({
    day,
    blocks: assignLanes(dayEvents.map((event) => ({ event, ...getMinuteRange(event, day) }))),
  }));

/** Returns a block for each all-day event on `days`. `from` and `to` are indexes into `days`. */
export const layOutAllDayEvents = (events, days) =>
  assignLanes(
    events
      .filter(({ allDay }) => allDay)
      .map((event) => ({ event, ...getDayIndexRange(event, days) }))
      .filter(({ from, to }) => from < to),
  );
