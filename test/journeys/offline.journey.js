import { DAY_MS, HOUR_MS } from '@takkyu/core/common/dates.js';
import { buildMatchInput, CHOPPER } from '../support/matches.js';
import { sendMessage } from '../support/messages.js';
import { createClubWithPractice, GYM_FEE } from '../support/practices.js';
import {
  checkScreen,
  getButton,
  getText,
  openTab,
  selectRadio,
  tapButton,
} from './support/actions.js';
import { expect, test } from './support/fixtures.js';

const CACHE_AGE_MS = 28 * DAY_MS;

const getInstant = (offsetMs) => new Date(Date.now() + offsetMs).toISOString();

/** Signs a member in, and waits until the screens that they have not opened are stored. */
const openPrefetchedPhone = async ({ server, openPhone }, startOffsetMs) => {
  const club = await createClubWithPractice(server, {
    start: getInstant(startOffsetMs),
    end: getInstant(startOffsetMs + HOUR_MS),
    expense: GYM_FEE,
  });
  const { admin, member, team } = club;
  await admin.post('/matches', buildMatchInput([member], [CHOPPER], { teamId: team.id }));
  await sendMessage(await server.connect(admin), member, 'Bring the nets');
  const page = await openPhone(member);
  const readStorage = async () =>
    JSON.stringify(await page.context().storageState({ indexedDB: true }));
  // Matches are prefetched last.
  await expect.poll(readStorage, { timeout: 20_000 }).toContain(CHOPPER.guestName);
  return { ...club, page };
};

const restartWithoutServer = async (page, handleRequest) => {
  await page.route('**/api/**', handleRequest);
  await page.routeWebSocket(/socket\.io/, () => {});
  await page.reload();
};

const expectCachedScreens = async (page) => {
  await tapButton(page, /Practice.*no reply/);
  await expect(getText(page, 'Kenji Ono')).toBeVisible();
  await tapButton(page, 'Back');
  await openTab(page, 'Fees');
  await tapButton(page, /Gym fee/);
  await expect(getText(page, 'Mei Kudo')).toBeVisible();
  await tapButton(page, 'Back');
  await openTab(page, 'Matches');
  await expect(getButton(page, /Jun Hara/)).toBeVisible();
  await openTab(page, 'Messages');
  await tapButton(page, /Aoi Mori/);
  await expect(page.getByRole('textbox')).toBeVisible();
  await expect(getText(page, 'Bring the nets')).toBeVisible();
};

test('a month-old cache opens with the server unreachable', async ({ server, openPhone }) => {
  const { page } = await openPrefetchedPhone({ server, openPhone }, CACHE_AGE_MS + DAY_MS);
  await page.clock.setSystemTime(Date.now() + CACHE_AGE_MS);
  await restartWithoutServer(page, (route) => route.abort());
  await expect(getText(page, 'Offline. Showing only what your phone saved.')).toBeVisible();
  await checkScreen(page, 'offline-schedule');
  await expectCachedScreens(page);
});

test('the cache opens while every request hangs', async ({ server, openPhone }) => {
  const { page } = await openPrefetchedPhone({ server, openPhone }, DAY_MS);
  await restartWithoutServer(page, () => {});
  await expectCachedScreens(page);
});

test('a queued answer that arrives after the deadline is undone', async ({ server, openPhone }) => {
  const { page, admin, eventPath } = await openPrefetchedPhone({ server, openPhone }, DAY_MS);
  await page.context().setOffline(true);
  await selectRadio(page, 'Yes');
  await expect(getText(page, 'Pending')).toBeVisible();

  await admin.patch(eventPath, { responseDeadline: getInstant(0) });
  await page.context().setOffline(false);

  await expect(getText(page, /was not saved. Answers have closed/)).toBeVisible();
  await expect(getText(page, '0 yes / 0 no / 3 no reply')).toBeVisible();
  await checkScreen(page, 'late-answer');
});
