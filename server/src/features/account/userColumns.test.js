import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { startTestServer } from '../../../../test/support/server.js';
import { listUserColumns } from '../../../../test/support/userReferences.js';

const server = await startTestServer();
after(server.stop);

// In the next two objects, each value is the column's section of the export, or null for none.

/** A member's history. linking.js moves it to the account. */
const HISTORY_COLUMNS = {
  'attendance.user_id': 'answers',
  'league_players.user_id': 'leagues',
  'match_players.opponent_id': 'matches',
  'match_players.partner_id': 'matches',
  'match_players.user_id': 'matches',
  'memberships.user_id': 'memberships',
  'payment_log.user_id': 'paymentHistory',
  'payments.user_id': 'payments',
  'retained_payments.user_id': 'retainedPayments',
};

/** An account's private data, which cascades from `accounts`. */
const PRIVATE_COLUMNS = {
  'accounts.user_id': 'profile',
  'announcement_reads.user_id': 'announcementReads',
  'blocks.user_id': 'blocks',
  'calendars.user_id': 'personalEvents',
  'feeds.user_id': null,
  'mailed_codes.user_id': null,
  'matches.owner_id': 'matches',
  'messages.sender_id': 'sentMessages',
  'notices.user_id': null,
  'photos.user_id': 'photoJpegBase64',
  'sessions.user_id': null,
};

/** Shared data that never has a member without an account. A deletion blanks the user's name. */
const SHARED_COLUMNS = [
  'announcements.created_by',
  'attendance.answered_by',
  'blocks.blocked_user_id',
  'conversation_members.other_user_id',
  'conversation_members.user_id',
  'conversations.started_by',
  'events.created_by',
  'expenses.created_by',
  'league_results.recorded_by',
  'leagues.created_by',
  'matches.recorded_by',
  'messages.recipient_id',
  'monthly_dues.created_by',
  'payment_log.changed_by',
  'payments.marked_by',
  'reports.reported_user_id',
  'reports.reporter_id',
  'teams.created_by',
  'visitors.added_by',
  'visitors.user_id',
];

const NON_USER_COLUMNS = [
  'attendance.outbox_id',
  'events.series_id',
  'leagues.batch_id',
  'match_players.team_id',
  'payment_log.expense_id',
  'retained_payments.expense_id',
  'users.photo_id',
];

test('linking, deletion and the export account for every column that refers to a user', async () => {
  const expectedColumns = [
    ...Object.keys(HISTORY_COLUMNS),
    ...Object.keys(PRIVATE_COLUMNS),
    ...SHARED_COLUMNS,
    ...NON_USER_COLUMNS,
  ];
  assert.deepEqual(await listUserColumns(server.context.db), expectedColumns.sort());
});

test('the export has the section of each history and private column', async () => {
  const data = await (await server.signUp()).get('/me/export');
  const sections = Object.values({ ...HISTORY_COLUMNS, ...PRIVATE_COLUMNS }).filter(Boolean);
  assert.deepEqual(
    sections.filter((section) => !(section in data)),
    [],
  );
});
