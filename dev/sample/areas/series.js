import { addDays, getWeekStart } from '@takkyu/core/common/dates.js';
import { validateInput } from '@takkyu/core/common/validation.js';
import { newEventSchema } from '@takkyu/core/schedule/schemas.js';
import { setAnswer } from '../../../server/src/features/schedule/attendance.js';
import { listLaterEvents } from '../../../server/src/features/schedule/queries.js';
import { requestReplies } from '../../../server/src/features/schedule/replyRequests.js';
import { createEvent, setCancellation } from '../../../server/src/features/schedule/service.js';
import { addVisitor } from '../../../server/src/features/schedule/visitors.js';
import { toJapanInstant } from '../timeline.js';
import { MAIN_TEAM } from './teams.js';

// From this week's Sunday. None is the weekday of a weekly practice.
const DAY_OFFSETS = [9, 12, 18, 23, 33];

const buildOccurrence = (day) => ({
  start: toJapanInstant(day, '18:30'),
  end: toJapanInstant(day, '21:00'),
  responseDeadline: toJapanInstant(addDays(day, -1), '21:00'),
});

/** A series on irregular dates, with a note, a visitor, a cancelled date and a reply request. */
export const planSeries = ({ context, timeline, userIds, teams }) => {
  const yesterday = addDays(timeline.today, -1);
  const [occurrence, ...otherOccurrences] = DAY_OFFSETS.map((offset) =>
    buildOccurrence(addDays(getWeekStart(timeline.today), offset)),
  );
  const getAdminId = () => userIds[MAIN_TEAM.admin];
  let event;

  timeline.addAction(yesterday, '09:00', async () => {
    const input = validateInput(newEventSchema, {
      ...occurrence,
      otherOccurrences,
      calendarId: teams[MAIN_TEAM.key].calendarId,
      title: 'ダブルス練習',
      place: '浦和西体育館',
      attendanceEnabled: true,
    });
    event = await createEvent(context, getAdminId(), input);
  });
  timeline.addAction(yesterday, '12:20', async () => {
    const answer = { answer: 'yes', note: '19:30から参加します' };
    await setAnswer(context, userIds.treasurer, event.id, userIds.treasurer, answer);
    await addVisitor(context, userIds.treasurer, event.id, { displayName: '森田 恵' });
  });
  timeline.addAction(yesterday, '16:00', async () => {
    const [secondEvent] = await listLaterEvents(context.db, getAdminId(), event.id);
    await setCancellation(context, getAdminId(), secondEvent.id, {
      reason: '体育館の設備点検のため',
    });
  });
  timeline.addAction(yesterday, '20:00', () => requestReplies(context, getAdminId(), event.id, {}));
};
