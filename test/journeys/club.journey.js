import { readFile } from 'node:fs/promises';
import { addDays, getMonthStart } from '@takkyu/core/common/dates.js';
import { toZonedDay, toZonedInstant } from '../../server/src/platform/timeZone.js';
import {
  checkScreen,
  confirmDialog,
  fillField,
  getButton,
  getText,
  openTab,
  selectRadio,
  tapButton,
} from './support/actions.js';
import { expect, test } from './support/fixtures.js';

const TIME_ZONE = 'Asia/Tokyo';

const openTeamLink = async (page, linkName) => {
  await openTab(page, /^Me$/);
  for (const name of [/^My teams/, /^Urawa TTC/, linkName]) await tapButton(page, name);
};

const createNextMonthPractices = async ({ admin, team }, eventCount) => {
  const firstDay = getMonthStart(toZonedDay(new Date(), TIME_ZONE), 1);
  for (let index = 0; index < eventCount; index += 1) {
    await admin.post('/events', {
      calendarId: team.calendarId,
      title: `Drill ${index + 1}`,
      start: toZonedInstant(addDays(firstDay, index), TIME_ZONE, 19),
      end: toZonedInstant(addDays(firstDay, index), TIME_ZONE, 21),
      attendanceEnabled: true,
    });
  }
};

test('an admin adds members from a pasted spreadsheet', async ({ server, openPhone }) => {
  const { admin } = await server.createClub();
  const page = await openPhone(admin);
  await openTeamLink(page, /^Add members by name/);
  await fillField(page, 'Names', '1\tHaru\tSano\n2\tJun\tHara\n3\tMei\tKudo\n4\tjun\thara');
  await page.getByRole('checkbox', { name: 'Sano' }).click();
  await checkScreen(page, 'add-members');
  await tapButton(page, 'Add 2 members');

  await expect(getText(page, '5 members')).toBeVisible();
  await expect(getButton(page, /^Haru Sano/)).toBeVisible();
});

test('an admin posts an announcement and sees who read it', async ({ server, openPhone }) => {
  const { admin, member } = await server.createClub();
  const page = await openPhone(admin);
  await openTeamLink(page, /^Announcements/);
  await tapButton(page, 'New announcement');
  await fillField(page, 'Message to the team', 'The car park is closed on Saturday.');
  await tapButton(page, 'Close');
  await tapButton(page, 'Keep editing');
  await tapButton(page, 'Pin for everyone');
  await expect(getButton(page, 'Read by 1 of 3')).toBeVisible();
  await checkScreen(page, 'announcements');

  const [{ id }] = (await member.get('/me/announcements')).items;
  await member.put(`/announcements/${id}/read`);
  await tapButton(page, 'Read by 2 of 3');
  await expect(page.getByRole('dialog')).toContainText('Kenji OnoNot yet');
  await checkScreen(page, 'announcement-recipients');
});

test('an admin edits the table offline and exports it', async ({ server, openPhone }) => {
  const club = await server.createClub();
  await createNextMonthPractices(club, 2);
  const page = await openPhone(club.admin);
  await openTeamLink(page, /^Attendance table/);
  await tapButton(page, 'Next month');
  await tapButton(page, /^Mei Kudo.*Drill 1 · No reply$/);
  await checkScreen(page, 'attendance-cell');
  await page.context().setOffline(true);
  await selectRadio(page, 'Yes');
  await expect(getButton(page, /^Mei Kudo.*Drill 1 · Yes · Pending$/)).toBeVisible();
  await expect(page.getByRole('group', { name: /Drill 1: 1 yes/ })).toBeVisible();
  await checkScreen(page, 'attendance-table');

  await page.context().setOffline(false);
  await expect(getButton(page, /^Mei Kudo.*Drill 1 · Yes$/)).toBeVisible();
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    tapButton(page, 'Export as CSV'),
  ]);
  expect(await readFile(await download.path(), 'utf8')).toContain('"Mei Kudo","○",,0,0,');
});

test('a table of 300 members mounts only the rows near the screen', async ({
  server,
  openPhone,
}) => {
  const club = await server.createClub();
  const names = Array.from({ length: 297 }, (_, index) => `Player ${100 + index}`);
  await club.admin.post(`/teams/${club.team.id}/members`, { names });
  await createNextMonthPractices(club, 28);
  const page = await openPhone(club.member);
  await openTeamLink(page, /^Attendance table/);
  await tapButton(page, 'Next month');
  await getText(page, names[0]).hover();

  await page.mouse.wheel(0, 20_000);
  await expect(getText(page, names.at(-1))).toBeInViewport();
  await page.mouse.wheel(2000, 0);

  await expect(getButton(page, /· Drill 28$/)).toBeInViewport();
  await expect(getText(page, names.at(-1))).toBeInViewport();
  expect(await getText(page, /^Player \d+$/).count()).toBeLessThan(50);
});

test('a member creates a calendar link and turns it off', async ({ server, openPhone }) => {
  const page = await openPhone(await server.signUp());
  await openTab(page, /^Me$/);
  await tapButton(page, /^Calendar link/);
  await tapButton(page, 'Create private link');
  const { pathname } = new URL(await getText(page, /calendar\.ics$/).textContent());
  await checkScreen(page, 'calendar-feed');
  expect(await server.anonymous.get(pathname)).toContain('BEGIN:VCALENDAR');

  await tapButton(page, 'Turn off link');
  await confirmDialog(page, 'Turn off link');
  await expect(getButton(page, 'Create private link')).toBeVisible();
  await expect(server.anonymous.get(pathname)).rejects.toMatchObject({ status: 404 });
});
