import { addDays, getMonthStart } from '@takkyu/core/common/dates.js';
import { toZonedDay } from '../../server/src/platform/timeZone.js';
import { listNotices } from '../support/notifications.js';
import { listEvents } from '../support/practices.js';
import {
  checkScreen,
  confirmDialog,
  fillField,
  getButton,
  getText,
  openTab,
  pickDateTime,
  selectRadio,
  tapButton,
} from './support/actions.js';
import { expect, test } from './support/fixtures.js';

// From the first of the month, as irregular as a gym lottery's results.
const OTHER_DAY_OFFSETS = [3, 7, 9, 14, 16, 20, 23, 27];
const MAX_EXTRA_TAP_COUNT = 12;

const getDayPattern = (day) => {
  const options = { month: 'short', day: 'numeric', timeZone: 'UTC' };
  return new RegExp(`${new Date(day).toLocaleDateString('en-US', options)}\\b`);
};

/** Resolves to the number of taps that the page receives during `runActions`. */
const countTaps = async (page, runActions) => {
  const counter = await page.evaluateHandle(() => {
    const state = { tapCount: 0 };
    document.addEventListener('pointerdown', () => (state.tapCount += 1), { capture: true });
    return state;
  });
  await runActions();
  return counter.evaluate(({ tapCount }) => tapCount);
};

const openTeam = async (page) => {
  await openTab(page, /^Me$/);
  await tapButton(page, /^My teams/);
  await tapButton(page, /^Urawa TTC/);
};

const openPractice = (page, index) =>
  getButton(page, /^19:00–21:00.* Practice/)
    .nth(index)
    .click();

test('an organiser runs a month', async ({ server, openPhone }) => {
  const { admin, member, join } = await server.createClub();
  const month = getMonthStart(toZonedDay(Date.now(), 'Asia/Tokyo'), 1);
  const range = [month, getMonthStart(month, 1)].map((day) => `${day}T00:00:00+09:00`);
  const page = await openPhone(admin);

  await test.step('paste a roster', async () => {
    await openTeam(page);
    await tapButton(page, /^Add members by name/);
    await fillField(page, 'Names', 'Taro Yamada\nHanako Suzuki');
    await tapButton(page, 'Add 2 members');
    await expect(getButton(page, /^Taro Yamada/)).toBeVisible();
    await tapButton(page, 'Back');
    await tapButton(page, 'Back');
  });

  await test.step('post nine dates', async () => {
    await openTab(page, 'Schedule');
    await tapButton(page, 'New event');
    await selectRadio(page, 'Urawa TTC');
    await fillField(page, 'Title', 'Practice');
    await pickDateTime(page, 'Start date', month);
    await pickDateTime(page, 'Start time', '19:00');
    await fillField(page, 'Place', 'Komaba Gym');
    // Every step outside countTaps is also needed for a single date.
    const extraTapCount = await countTaps(page, async () => {
      await tapButton(page, 'Add more dates');
      for (const offset of OTHER_DAY_OFFSETS) {
        await page.getByRole('checkbox', { name: getDayPattern(addDays(month, offset)) }).click();
      }
      await checkScreen(page, 'month-dates');
      await tapButton(page, 'Done');
    });
    expect(extraTapCount).toBeGreaterThan(OTHER_DAY_OFFSETS.length);
    expect(extraTapCount).toBeLessThanOrEqual(MAX_EXTRA_TAP_COUNT);
    await page.getByRole('switch', { name: 'Attendance confirmation' }).click();
    await checkScreen(page, 'month-editor');
    await tapButton(page, 'Save 9 events');
    await expect(page.getByRole('checkbox', { name: 'Unanswered 9' })).toBeVisible();
  });

  await test.step('answer for a member without the app', async () => {
    await openPractice(page, 1);
    await tapButton(page, /^Taro Yamada/);
    await selectRadio(page.getByRole('dialog'), 'Yes');
    await expect(getButton(page, /^Taro Yamada.*Answered by Aoi Mori/)).toBeVisible();
  });

  await test.step('request replies', async () => {
    await tapButton(page, 'Remind those with no reply');
    await expect(page.getByText(/^Reminded 2 members.\s1 member has no app/)).toBeVisible();
    await checkScreen(page, 'month-reminded');
    await tapButton(page, 'Back');
  });

  await test.step('cancel one date', async () => {
    await openPractice(page, 0);
    await tapButton(page, 'Cancel this event');
    await fillField(page, 'Reason (optional)', 'The gym is closed');
    await checkScreen(page, 'month-cancel');
    await tapButton(page, 'Cancel and notify');
    await expect(getText(page, 'Cancelled · The gym is closed')).toBeVisible();
    await tapButton(page, 'Back');
    for (const view of ['Month', 'Week', 'Day', 'List']) {
      await selectRadio(page, view);
      await expect(getText(page, 'Practice').first()).toHaveCSS(
        'text-decoration-line',
        'line-through',
      );
      await checkScreen(page, `month-cancelled-${view.toLowerCase()}`);
    }
  });

  await test.step('link a newcomer', async () => {
    const newcomer = await join('Taro Y');
    await openTeam(page);
    await tapButton(page, /^Taro Yamada/);
    await checkScreen(page, 'member-without-account');
    await tapButton(page, /^Link to an account/);
    await selectRadio(page, /^Taro Y/);
    await checkScreen(page, 'link-member');
    await tapButton(page, 'Link');
    await confirmDialog(page, 'Link and move history');
    await expect(page.getByText('The history now belongs to Taro Y.')).toBeVisible();
    expect((await listEvents(newcomer, ...range))[1].myAnswer).toBe('yes');
  });

  const noticeKinds = (await listNotices(member)).map(({ kind }) => kind);
  expect(noticeKinds).toEqual(['eventCancelled', 'replyRequested', 'eventCreated']);
});
