import { CALENDAR_COLORS } from '@takkyu/core/common/colors.js';
import { addDays } from '@takkyu/core/common/dates.js';
import { validateInput } from '@takkyu/core/common/validation.js';
import { newTeamSchema } from '@takkyu/core/teams/schemas.js';
import { getAttendance } from '../../../server/src/features/attendanceTable/service.js';
import { setAnswer } from '../../../server/src/features/schedule/attendance.js';
import { createInvite, joinTeam } from '../../../server/src/features/teams/invites.js';
import { changeRole } from '../../../server/src/features/teams/members.js';
import { addMembers } from '../../../server/src/features/teams/membersWithoutAccounts.js';
import { createTeam } from '../../../server/src/features/teams/service.js';
import { SAITAMA } from '../people.js';
import { pickOption } from '../pickOption.js';

export const MAIN_TEAM = {
  key: 'main',
  input: { name: '浦和ひだまり卓球クラブ', color: CALENDAR_COLORS.blue, region: SAITAMA },
  admin: 'organiser',
  treasurer: 'treasurer',
  daysSinceJoining: {
    organiser: 420,
    treasurer: 419,
    tanaka: 418,
    ito: 418,
    member: 417,
    watanabe: 415,
    yamamoto: 415,
    kobayashi: 412,
    sasaki: 408,
    kato: 330,
    yoshida: 270,
    nakamura: 190,
    miller: 95,
    matsumoto: 10,
  },
};

export const SMALL_TEAM = {
  key: 'small',
  input: { name: '与野ラージボール同好会', color: CALENDAR_COLORS.orange, region: SAITAMA },
  admin: 'inoue',
  treasurer: 'kimura',
  daysSinceJoining: { inoue: 150, kimura: 149, sasaki: 140, organiser: 120, member: 100 },
};

/** Returns the logins of the members who joined `team` before `day`. */
export const listMembersBefore = ({ today }, team, day) =>
  Object.entries(team.daysSinceJoining)
    .filter(([, dayCount]) => addDays(today, -dayCount) < day)
    .map(([login]) => login);

const createSampleTeam = async ({ context, userIds, teams }, { key, input, admin }) => {
  teams[key] = await createTeam(context, userIds[admin], validateInput(newTeamSchema, input));
};

const addMember = async ({ context, userIds, teams }, team, login) => {
  const adminId = userIds[team.admin];
  const teamId = teams[team.key].id;
  const { inviteCode } = await createInvite(context, adminId, teamId);
  await joinTeam(context, userIds[login], { code: inviteCode });
  if (login === team.treasurer) {
    await changeRole(context, adminId, teamId, userIds[login], { role: 'treasurer' });
  }
};

// The last is the person behind the login "matsumoto", ready to be linked.
const NAMES_WITHOUT_ACCOUNTS = ['石川 富美子', '長谷川 勇', '松本さん'];

/** The admin also answers this month's events for them. */
const addMembersWithoutAccounts = async ({ context, timeline, userIds, teams }) => {
  const adminId = userIds[MAIN_TEAM.admin];
  const teamId = teams[MAIN_TEAM.key].id;
  const { items } = await addMembers(context, adminId, teamId, { names: NAMES_WITHOUT_ACCOUNTS });
  const { events } = await getAttendance(context, adminId, teamId, { month: timeline.today });
  for (const { userId, displayName } of items) {
    for (const { id, start } of events) {
      const answer = pickOption(['yes', 'yes', 'no'], `${displayName} ${start}`);
      await setAnswer(context, adminId, id, userId, { answer });
    }
  }
};

export const planTeams = (sample) => {
  const { timeline } = sample;
  timeline.addAction(addDays(timeline.today, -11), '20:00', () =>
    addMembersWithoutAccounts(sample),
  );
  for (const team of [MAIN_TEAM, SMALL_TEAM]) {
    for (const [login, dayCount] of Object.entries(team.daysSinceJoining)) {
      timeline.addAction(addDays(timeline.today, -dayCount), '23:00', () =>
        login === team.admin ? createSampleTeam(sample, team) : addMember(sample, team, login),
      );
    }
  }
};
