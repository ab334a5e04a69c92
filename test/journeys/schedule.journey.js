import { addDays, getMonthStart } from '@takkyu/core/common/dates.js';
import {
  checkScreen,
  fillField,
  getButton,
  getText,
  pickDateTime,
  selectRadio,
  signUp,
  tapButton,
} from './support/actions.js';
import { expect, test } from './support/fixtures.js';

const PERSONAL_RGB = 'rgb(47, 199, 165)';

// Swedish dates are YYYY-MM-DD.
const getToday = (page) => page.evaluate(() => new Date().toLocaleDateString('sv'));

const formatDay = (day, options) =>
  new Date(day).toLocaleDateString('en-US', { month: 'short', timeZone: 'UTC', ...options });

const swipeLeft = async (page, y) => {
  const session = await page.context().newCDPSession(page);
  const sendTouch = (type, touchPoints) =>
    session.send('Input.dispatchTouchEvent', { type, touchPoints });
  await sendTouch('touchStart', [{ x: 320, y }]);
  for (let x = 300; x >= 100; x -= 20) await sendTouch('touchMove', [{ x, y }]);
  await sendTouch('touchEnd', []);
};

test('acceptance check 1: a personal event shows in every view in the personal colour', async ({
  openPhone,
}) => {
  const page = await openPhone();
  await signUp(page);
  await fillField(page, 'Display name', 'Haru Sano');
  await tapButton(page, 'Get started');
  await expect(getButton(page, 'Create team')).toBeVisible();
  await checkScreen(page, 'schedule-empty');

  await tapButton(page, 'Add an event');
  await fillField(page, 'Title', 'Lesson');
  await pickDateTime(page, 'Start date', addDays(await getToday(page), 1));
  await pickDateTime(page, 'Start time', '10:00');
  await tapButton(page, 'Save');

  await expect(getButton(page, /^10:00–12:00 Lesson/).locator('..')).toHaveCSS(
    'border-left-color',
    PERSONAL_RGB,
  );
  await selectRadio(page, 'Month');
  await expect(getText(page, 'Lesson').locator('..')).toHaveCSS('background-color', PERSONAL_RGB);
  await checkScreen(page, 'schedule-month');
  for (const view of ['Week', 'Day']) {
    await selectRadio(page, view);
    await expect(getButton(page, /^Lesson/)).toHaveCSS('background-color', PERSONAL_RGB);
    await expect(getButton(page, /^Lesson/)).toBeInViewport();
    await checkScreen(page, `schedule-${view.toLowerCase()}`);
  }
});

test('acceptance check 2: the list view reopens with the calendar above the list', async ({
  server,
  openPhone,
}) => {
  const page = await openPhone(await server.signUp());
  // List is the default, so another view must be restored first.
  for (const name of ['Week', 'List']) {
    await selectRadio(page, name);
    await expect(page.getByText(/^Nothing planned/)).toBeVisible();
    await checkScreen(page, `schedule-empty-${name.toLowerCase()}`);
    await page.reload();
    await expect(page.getByRole('radio', { name })).toBeChecked();
  }

  const calendarBox = await getButton(page, /^Today · /).boundingBox();
  const listBox = await getText(page, 'Nothing planned').boundingBox();
  expect(calendarBox.y + calendarBox.height).toBeLessThanOrEqual(listBox.y);
});

test('a swipe shows the next period, and Today returns', async ({ server, openPhone }) => {
  const page = await openPhone(await server.signUp());
  const title = page.getByRole('heading').first();
  for (const view of ['List', 'Month', 'Week', 'Day']) {
    await selectRadio(page, view);
    const currentTitle = await title.textContent();
    await tapButton(page, /^Next /);
    await expect(title).not.toHaveText(currentTitle);
    const nextTitle = await title.textContent();
    await tapButton(page, 'Today');
    await expect(title).toHaveText(currentTitle);

    await swipeLeft(page, 300);

    await expect(title).toHaveText(nextTitle);
    await expect(page.getByRole('dialog')).toHaveCount(0);
    await tapButton(page, 'Today');
  }
});

for (const timezoneId of ['America/Los_Angeles', 'Pacific/Auckland']) {
  test(`an all-day event stays on its date in ${timezoneId}`, async ({ server, openPhone }) => {
    const user = await server.signUp();
    const page = await openPhone(user, { timezoneId });
    const day = getMonthStart(await getToday(page), 2);
    await selectRadio(page, 'Month');
    await tapButton(page, 'New event');
    await fillField(page, 'Title', 'City cup');
    await page.getByRole('switch', { name: 'All day' }).click();
    await pickDateTime(page, 'Start date', day);
    await tapButton(page, 'Save');

    await expect(getButton(page, /City cup/)).toHaveAccessibleName(
      new RegExp(`${formatDay(day, { day: 'numeric' })}\\b`),
    );
    const range = new URLSearchParams({ from: `${day}T00:00:00Z`, to: `${day}T01:00:00Z` });
    expect((await user.get(`/events?${range}`)).items).toMatchObject([
      { start: day, end: addDays(day, 1) },
    ]);
  });
}
