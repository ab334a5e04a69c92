import { buildAttendanceTable } from '@takkyu/core/attendanceTable/table.js';
import { getMonthStart } from '@takkyu/core/common/dates.js';
import { isMember } from '@takkyu/core/teams/roles.js';
import { toZonedInstant } from '../../platform/timeZone.js';
import { requireRole } from '../teams/access.js';
import { listMembers } from '../teams/queries.js';
import { buildCsvRows } from './csvRows.js';
import * as queries from './queries.js';

export const getAttendance = async ({ db, settings }, userId, teamId, { month }) => {
  await requireRole(db, userId, teamId, isMember);
  const from = toZonedInstant(getMonthStart(month), settings.TIME_ZONE);
  const to = toZonedInstant(getMonthStart(month, 1), settings.TIME_ZONE);
  const events = await queries.listEvents(db, teamId, { from, to });
  const eventIds = events.map(({ id }) => id);
  const [members, answerRows] = await Promise.all([
    listMembers(db, teamId),
    queries.listAnswers(db, eventIds),
  ]);

  const answersByUserId = new Map(answerRows.map((row) => [row.userId, row.answersByEventId]));
  return {
    events,
    members: members.map((member) => ({
      userId: member.userId,
      displayName: member.displayName,
      joinedAt: member.joinedAt,
      answers: eventIds.map((eventId) => answersByUserId.get(member.userId)?.[eventId] ?? null),
    })),
  };
};

export const listCsvRows = async (context, userId, teamId, query) => {
  const attendance = await getAttendance(context, userId, teamId, query);
  const table = buildAttendanceTable(attendance, context.clock.now());
  return buildCsvRows(table, { language: query.language, timeZone: context.settings.TIME_ZONE });
};
