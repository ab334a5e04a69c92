/** Every route and socket event, with a valid request and the outcome for each kind of caller. */
import { randomUUID } from 'node:crypto';
import { buildLeagueMatch } from '../../support/leagues.js';
import { buildMatchInput } from '../../support/matches.js';
import { createImage } from '../../support/photos.js';
import { buildOccurrence, GYM_FEE, PRACTICE } from '../../support/practices.js';
import { PASSWORD } from '../../support/users.js';

export const OK = '2xx';

const PUBLIC = { anonymous: OK, outsider: OK, removed: OK, member: OK, treasurer: OK, admin: OK };
const SIGNED_IN = { ...PUBLIC, anonymous: 401 };
const MEMBERS = { ...SIGNED_IN, outsider: 404, removed: 404 };
const FEE_ROLES = { ...MEMBERS, member: 403 };
const ADMINS = { ...FEE_ROLES, treasurer: 403 };
const PARTICIPANTS = { ...MEMBERS, treasurer: 404 };

const id = randomUUID();
const date = '2027-01-07';
const password = PASSWORD;
const color = '#336699';
const note = 'A note';
const page = { limit: '10', cursor: '' };
const period = { from: '2027-01-01', to: '2027-01-31' };
const csvPeriod = { ...period, language: 'en' };
const confirmation = { confirm: 'true', refunded: 'false', paidAmount: '1000', andLater: 'true' };
const entry = { id, date, kind: 'gymHire', label: 'Gym', amount: 3000 };
const dues = { id, label: 'Dues', amount: 2000, dueDay: 25 };
const photo = await createImage().jpeg().toBuffer();

const buildAccountRows = ({ member: { email }, secrets }) => [
  ['GET /health', PUBLIC],
  ['POST /auth/sign-up', PUBLIC, { body: { email: 'new@example.com', password, language: 'en' } }],
  ['POST /auth/sign-in', PUBLIC, { body: { email, password } }],
  ['POST /auth/sign-out', SIGNED_IN],
  ['POST /auth/reset-code', PUBLIC, { body: { email: 'unknown@example.com' } }],
  ['POST /auth/reset', PUBLIC, { body: { email, password, code: secrets.resetCode } }],
  ['POST /auth/confirm-code', SIGNED_IN],
  [
    'POST /auth/confirm',
    { ...SIGNED_IN, outsider: 400, removed: 400, treasurer: 400, admin: 400 },
    { body: { code: secrets.confirmationCode } },
  ],
  ['POST /auth/password', SIGNED_IN, { body: { currentPassword: password, password } }],
  ['GET /me', SIGNED_IN],
  ['PATCH /me', SIGNED_IN, { body: { displayName: 'Ai', equipment: 'A / B', pushEnabled: true } }],
  ['DELETE /me', { ...SIGNED_IN, outsider: 409, admin: 409 }, { body: { password } }],
  ['GET /me/export', SIGNED_IN],
  ['PUT /me/photo', SIGNED_IN, { file: photo }],
  ['DELETE /me/photo', SIGNED_IN],
  ['GET /photos/:photo', PUBLIC],
  ['GET /me/feed', SIGNED_IN],
  ['POST /me/feed', SIGNED_IN],
  ['DELETE /me/feed', SIGNED_IN],
  ['GET /feeds/:feedSecret/calendar.ics', PUBLIC],
  ['GET /notices', SIGNED_IN],
  ['POST /notices/read', SIGNED_IN, { body: { keys: ['key'] } }],
  ['GET /me/reminders', SIGNED_IN],
  ['GET /me/notification-settings', SIGNED_IN],
  ['PATCH /me/notification-settings', SIGNED_IN, { body: { eventLeadMinutes: 60 } }],
];

const buildTeamRows = ({ ids, team, inviteCode }) => [
  ['GET /teams', SIGNED_IN],
  ['POST /teams', SIGNED_IN, { body: { id, name: 'Kita TTC', color, region: 'JP-11' } }],
  ['POST /teams/join', { ...SIGNED_IN, removed: 410 }, { body: { code: inviteCode } }],
  ['GET /teams/:team', MEMBERS],
  ['PATCH /teams/:team', ADMINS, { body: { name: 'Kita TTC', color, region: 'JP-11' } }],
  ['DELETE /teams/:team', ADMINS, { body: { name: team.name } }],
  ['POST /teams/:team/invite', ADMINS],
  ['DELETE /teams/:team/invite', ADMINS],
  ['GET /teams/:team/members', MEMBERS],
  ['POST /teams/:team/members', ADMINS, { body: { id, names: ['Ai', 'Ren'] } }],
  ['PATCH /teams/:team/members/:member', ADMINS, { body: { role: 'admin' } }],
  ['DELETE /teams/:team/members/:memberWithoutAccount', ADMINS],
  ['PUT /teams/:team/members/:memberWithoutAccount/name', ADMINS, { body: { displayName: 'Ai' } }],
  [
    'POST /teams/:team/members/:memberWithoutAccount/link',
    ADMINS,
    { body: { accountUserId: ids.member } },
  ],
  ['GET /me/announcements', SIGNED_IN],
  ['GET /teams/:team/announcements', MEMBERS],
  ['POST /teams/:team/announcements', ADMINS, { body: { id, text: note } }],
  ['DELETE /announcements/:announcement', ADMINS],
  ['PUT /announcements/:announcement/read', MEMBERS],
  ['GET /announcements/:announcement/recipients', ADMINS],
];

const buildScheduleRows = ({ ids }) => {
  const event = {
    ...PRACTICE,
    ...buildOccurrence('2027-01-10'),
    calendarId: ids.teamCalendar,
    allDay: false,
    attendanceEnabled: true,
    note,
    expense: GYM_FEE,
  };
  const otherOccurrences = [buildOccurrence('2027-02-10')];
  const answer = { answer: 'yes', note, stamp: { outboxId: id, seq: 1, queuedMs: 0 } };
  return [
    ['GET /calendars', SIGNED_IN],
    ['PATCH /calendars/:memberCalendar', { ...PARTICIPANTS, admin: 404 }, { body: { color } }],
    ['GET /events', SIGNED_IN, { query: { from: '2027-01-01T00:00Z', to: '2027-02-01T00:00Z' } }],
    ['POST /events', ADMINS, { body: { ...event, id, otherOccurrences } }],
    ['GET /events/:event', MEMBERS],
    ['PATCH /events/:event', ADMINS, { query: confirmation, body: event }],
    ['DELETE /events/:event', ADMINS, { query: confirmation }],
    ['PUT /events/:event/attendance/:member', { ...MEMBERS, treasurer: 403 }, { body: answer }],
    ['PUT /events/:event/cancellation', ADMINS, { body: { reason: note, waiveFees: true } }],
    ['DELETE /events/:event/cancellation', ADMINS],
    ['POST /events/:event/reply-requests', ADMINS, { body: { id } }],
    ['POST /events/:event/visitors', MEMBERS, { body: { id, displayName: 'Ai' } }],
    ['DELETE /events/:event/visitors/:visitor', ADMINS],
    ['GET /teams/:team/attendance', MEMBERS, { query: { month: date } }],
    ['GET /teams/:team/attendance.csv', MEMBERS, { query: { month: date } }],
  ];
};

const buildFeeRows = ({ ids }) => {
  const expense = { ...GYM_FEE, dueDate: date, kind: 'other' };
  const paidAt = `${date}T00:00:00Z`;
  const payment = { status: 'paid', amount: 500, method: 'cash', paidAt, note };
  const waivers = { waivedUserIds: [ids.member], restoredUserIds: [ids.admin] };
  const lines = [{ expenseId: ids.expense, userId: ids.member, amount: 1000 }];
  return [
    [
      'GET /expenses',
      MEMBERS,
      { query: { teamId: ids.team, arrearsOnly: 'false', ...period, ...page } },
    ],
    ['POST /expenses', FEE_ROLES, { body: { ...expense, id, teamId: ids.team } }],
    ['GET /expenses/:expense', MEMBERS],
    ['PATCH /expenses/:expense', FEE_ROLES, { body: expense }],
    ['DELETE /expenses/:expense', FEE_ROLES, { query: confirmation }],
    ['POST /expenses/:expense/payments', FEE_ROLES, { body: { userId: ids.visitor } }],
    ['PUT /expenses/:expense/payments/:member', FEE_ROLES, { body: payment }],
    ['GET /expenses/:expense/payments/:treasurer/history', FEE_ROLES],
    ['POST /expenses/:expense/waivers', FEE_ROLES, { body: waivers }],
    ['POST /expenses/:expense/split', FEE_ROLES, { body: { total: 1_000_000 } }],
    ['GET /teams/:team/balances', FEE_ROLES],
    ['GET /teams/:team/balances/:treasurer', FEE_ROLES],
    ['PUT /teams/:team/payment-note', FEE_ROLES, { body: { paymentNote: note } }],
    ['POST /teams/:team/payment-reminders', FEE_ROLES],
    ['POST /teams/:team/settlements', FEE_ROLES, { body: { lines, method: 'cash' } }],
    ['POST /teams/:team/settlements/undo', FEE_ROLES, { body: { lines, paidAt } }],
    ['GET /teams/:team/monthly-dues', FEE_ROLES],
    ['POST /teams/:team/monthly-dues', FEE_ROLES, { body: dues }],
    ['PUT /teams/:team/monthly-dues/:dues', FEE_ROLES, { body: dues }],
    ['DELETE /teams/:team/monthly-dues/:dues', FEE_ROLES],
    ['POST /teams/:team/cashbook', FEE_ROLES, { body: { id, date, label: 'Gym', amount: -3000 } }],
    ['GET /teams/:team/statement', FEE_ROLES, { query: { year: '2026' } }],
    ['GET /teams/:team/statement.csv', FEE_ROLES, { query: csvPeriod }],
    ['GET /teams/:team/books', FEE_ROLES, { query: { ...period, ...page } }],
    ['GET /teams/:team/books/statement.csv', FEE_ROLES, { query: csvPeriod }],
    ['GET /teams/:team/books/payments.csv', FEE_ROLES, { query: csvPeriod }],
    [
      'PUT /teams/:team/books/settings',
      FEE_ROLES,
      { body: { fiscalStartMonth: 1, openingBalance: 100 } },
    ],
    ['POST /teams/:team/books/entries', FEE_ROLES, { body: entry }],
    ['PUT /teams/:team/books/entries/:entry', FEE_ROLES, { body: entry }],
    ['DELETE /teams/:team/books/entries/:entry', FEE_ROLES],
  ];
};

const buildMessageRows = ({ ids }) => {
  const search = { q: 'Mei', region: 'JP-11', playStyle: 'all_round', ...page };
  // The admin is the target of these requests, and nobody may target themselves.
  const teammatesOfAdmin = { ...MEMBERS, admin: 400 };
  return [
    ['EMIT message:send', teammatesOfAdmin, { body: { id, to: ids.admin, text: note } }],
    ['GET /conversations', SIGNED_IN, { query: page }],
    ['GET /conversations/:conversation/messages', PARTICIPANTS, { query: { after: '0', ...page } }],
    ['PUT /conversations/:conversation/read', PARTICIPANTS, { body: { seq: 1 } }],
    ['GET /players', SIGNED_IN, { query: search }],
    ['GET /players/:admin', MEMBERS],
    ['GET /players/:admin/thread', MEMBERS, { query: page }],
    ['GET /blocks', SIGNED_IN, { query: page }],
    ['PUT /blocks/:admin', teammatesOfAdmin],
    ['DELETE /blocks/:admin', SIGNED_IN],
    ['POST /reports', teammatesOfAdmin, { body: { id, userId: ids.admin, reason: 'spam', note } }],
  ];
};

const buildMatchRows = ({ ids, admin, treasurer }) => {
  const scope = { teamId: ids.team, eventId: ids.event };
  const match = buildMatchInput([admin], [treasurer], scope);
  const players = [{ userId: ids.admin }, { userId: ids.member }, { guestName: 'Ai' }];
  const league = { ...scope, id, date, name: 'Cup', bestOf: 3, tableCount: 1 };
  const ranking = { ...period, format: 'singles', order: 'rating', minMatches: '1' };
  return [
    ['GET /matches', MEMBERS, { query: { teamId: ids.team, ...page } }],
    ['POST /matches', MEMBERS, { body: { ...match, id } }],
    ['POST /matches (in a league)', MEMBERS, { body: { ...match, id, leagueId: ids.league } }],
    ['GET /matches/:match', MEMBERS],
    ['PATCH /matches/:match', ADMINS, { body: match }],
    ['DELETE /matches/:match', ADMINS],
    ['GET /recent-players', MEMBERS, { query: { teamId: ids.team } }],
    ['GET /teams/:team/rankings', MEMBERS, { query: ranking }],
    ['GET /players/:admin/record', MEMBERS, { query: { teamId: ids.team } }],
    ['GET /leagues', MEMBERS, { query: { ...scope, ...page } }],
    ['POST /leagues', MEMBERS, { body: { ...league, players } }],
    ['POST /leagues (in groups)', MEMBERS, { body: { ...league, groups: [players] } }],
    ['GET /leagues/:league', MEMBERS],
    ['DELETE /leagues/:league', ADMINS],
    ['POST /leagues/:league/matches', MEMBERS, { body: { ...buildLeagueMatch(0, 1), id } }],
    ['POST /leagues/:league/forfeits', MEMBERS, { body: { id, indexA: 0, indexB: 1 } }],
    ['DELETE /leagues/:league/forfeits/:forfeit', ADMINS],
  ];
};

/**
 * Returns `{name, expected, request}` for each row. A path parameter is named after its key in
 * `club.ids` or `club.secrets`, and the method of a socket event is EMIT.
 */
export const buildRouteTable = (club) =>
  [
    buildAccountRows,
    buildTeamRows,
    buildScheduleRows,
    buildFeeRows,
    buildMessageRows,
    buildMatchRows,
  ]
    .flatMap((buildRows) => buildRows(club))
    .map(([name, expected, input]) => {
      const [method, path] = name.split(' ');
      const params = Object.fromEntries(
        Object.entries({ ...club.ids, ...club.secrets }).filter(([key]) =>
          path.split('/').includes(`:${key}`),
        ),
      );
      return { name, expected, request: { method, path, params, ...input } };
    });
