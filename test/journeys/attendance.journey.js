import { DAY_MS, HOUR_MS, toLocalDay } from '@takkyu/core/common/dates.js';
import { createClubWithPractice, GYM_FEE } from '../support/practices.js';
import {
  checkScreen,
  fillField,
  getButton,
  getText,
  pickDateTime,
  selectRadio,
  tapButton,
} from './support/actions.js';
import { expect, test } from './support/fixtures.js';

const createUpcomingPractice = (server) => {
  const getInstant = (offsetMs) => new Date(Date.now() + offsetMs).toISOString();
  return createClubWithPractice(server, {
    start: getInstant(2 * DAY_MS),
    end: getInstant(2 * DAY_MS + HOUR_MS),
    responseDeadline: getInstant(DAY_MS),
    place: 'Komaba Gym',
    expense: GYM_FEE,
  });
};

test('acceptance check 3: one tap on Yes is counted on every device', async ({
  server,
  openPhone,
}) => {
  const { admin, treasurer, member } = await createUpcomingPractice(server);
  const pages = await Promise.all([member, admin, treasurer].map((user) => openPhone(user)));

  await selectRadio(pages[0], 'Yes');

  for (const page of pages) {
    await expect(getText(page, '1 yes / 0 no / 2 no reply')).toBeVisible();
    await page.reload();
    await expect(getText(page, '1 yes / 0 no / 2 no reply')).toBeVisible();
  }
  await checkScreen(pages[0], 'schedule-list');
});

test('a new practice and its answer show live on teammates’ screens', async ({
  server,
  openPhone,
}) => {
  const { admin, member } = await server.createClub();
  const [adminPage, memberPage] = await Promise.all([openPhone(admin), openPhone(member)]);
  await tapButton(adminPage, 'New event');
  await selectRadio(adminPage, 'Urawa TTC');
  await fillField(adminPage, 'Title', 'Open play');
  await pickDateTime(adminPage, 'Start date', toLocalDay(Date.now() + 3 * DAY_MS));
  for (const name of ['Attendance confirmation', 'Response deadline', 'Expense']) {
    await adminPage.getByRole('switch', { name }).click();
  }
  await fillField(adminPage, /^Amount/, '500');
  await checkScreen(adminPage, 'event-editor');
  await tapButton(adminPage, 'Save');
  await tapButton(adminPage, /Open play.*no reply/);
  await expect(getButton(adminPage, 'Mei Kudo No reply')).toBeVisible();

  await selectRadio(memberPage, 'Yes');

  await expect(getButton(adminPage, 'Mei Kudo Yes')).toBeVisible();
  await checkScreen(adminPage, 'event-detail');
});

test('answering needs no scrolling on a small phone', async ({ server, openPhone }) => {
  const { member } = await createUpcomingPractice(server);
  const page = await openPhone(member, { viewport: { width: 320, height: 640 }, locale: 'ja-JP' });
  await expect(page.getByRole('radio', { name: '参加', exact: true })).toBeInViewport({ ratio: 1 });
  await checkScreen(page, 'schedule-small');
});
