/** The steps of an event write. The caller holds the calendar's lock. */
import { getMonthStart } from '@takkyu/core/common/dates.js';
import { getAnswersCloseAt } from '@takkyu/core/schedule/attendance.js';
import {
  assertMonthCapacity,
  getEventInstants,
  getEventMonth,
} from '@takkyu/core/schedule/events.js';
import { buildEventNotice } from '@takkyu/core/schedule/notices.js';
import { getAutoRequestAt } from '@takkyu/core/schedule/replyRequests.js';
import { addNotices } from '../notifications/queries.js';
import * as queries from './queries.js';

/** Call it after saving `events`. It throws, which rolls the write back, if a month is over its limit. */
export const checkMonthCapacity = async (tx, events, { calendar, zone }) => {
  if (events.length === 0) return;
  const months = new Set(events.map((event) => getEventMonth(event, zone)));
  const ranges = Array.from(months, (month) => ({
    from: zone.toInstant(month),
    to: zone.toInstant(getMonthStart(month, 1)),
  }));
  for (const { count } of await queries.countEventsStartingIn(tx, calendar.id, ranges)) {
    assertMonthCapacity(count);
  }
};

export const saveEvents = (tx, events, { zone, actor }) => {
  const rows = events.map((event) => {
    const answersCloseAt = getAnswersCloseAt(event, zone);
    return {
      ...event,
      ...getEventInstants(event, zone),
      startDate: event.allDay ? event.start : null,
      endDate: event.allDay ? event.end : null,
      answersCloseAt,
      autoRequestAt: getAutoRequestAt(answersCloseAt, actor.now),
    };
  });
  return queries.upsertEvents(tx, rows);
};

/** `revisions` are as `buildEventNotice` takes them. */
export const addEventNotices = async (tx, revisions, scope) => {
  const notice = buildEventNotice(revisions, scope);
  if (notice) await addNotices(tx, notice, scope.actor);
};
