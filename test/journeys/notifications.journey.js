import { DAY_MS } from '@takkyu/core/common/dates.js';
import { getNextUnpaidReminder } from '../../server/src/features/notifications/unpaidSchedule.js';
import { addJob } from '../../server/src/platform/jobs.js';
import { parseMailedCode } from '../support/mail.js';
import {
  checkScreen,
  fillField,
  getButton,
  getText,
  openTab,
  tapButton,
} from './support/actions.js';
import { expect, test } from './support/fixtures.js';

/** Queues the job as cron does for the most recent Monday 09:00. */
const queueMondayJob = ({ context: { db, settings } }) => {
  const { at } = getNextUnpaidReminder(new Date(Date.now() - 7 * DAY_MS), settings.TIME_ZONE);
  return addJob(db, 'remindUnpaid', { _cron: { ts: at } });
};

test('acceptance check 12: the Monday job names the expense, and a tap opens it', async ({
  server,
  openPhone,
}) => {
  const { team, admin, treasurer, member } = await server.createClub();
  await treasurer.post('/expenses', {
    teamId: team.id,
    label: 'Club dues',
    amount: 1500,
    dueDate: '2027-01-31',
  });
  const page = await openPhone(member);

  await queueMondayJob(server);
  await expect(getButton(page, /^Notices.*1 unread/)).toBeVisible();
  await tapButton(page, /^Unpaid fee: Club dues/);
  await expect(page.getByRole('heading', { name: 'Club dues', exact: true })).toBeVisible();

  await tapButton(page, 'Back');
  await admin.post('/events', {
    calendarId: team.calendarId,
    title: 'Camp',
    allDay: true,
    start: '2199-03-01',
    end: '2199-03-03',
    place: 'Chichibu',
    attendanceEnabled: true,
  });
  await tapButton(page, /^Notices.*1 unread/);
  await expect(getText(page, 'Unpaid fee: Club dues')).toBeVisible();
  await checkScreen(page, 'notices');
});

test('a new member confirms their address from the offer on Schedule', async ({
  server,
  openPhone,
}) => {
  const { inviteCode } = await server.createClub();
  const user = await server.signUp('Sora Ito');
  const page = await openPhone(user);
  await openTab(page, /^Me$/);
  await tapButton(page, /^Join with code/);
  await fillField(page, 'Invite code', inviteCode);
  await page.keyboard.press('Enter');
  await expect(getButton(page, /Set up email alerts/)).toBeVisible();
  await checkScreen(page, 'email-offer');

  await tapButton(page, /Set up email alerts/);
  await page.getByRole('textbox').fill(parseMailedCode(await server.takeMail(user.email)));
  await checkScreen(page, 'confirm-email');
  await tapButton(page, 'Confirm');

  await openTab(page, /^Me$/);
  await tapButton(page, /^Notification settings/);
  await expect(getText(page, `Emails go to ${user.email}.`)).toBeVisible();
  await checkScreen(page, 'notification-settings');
});
