import { screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { pressButton, pressRole } from '../../../../test/screens/actions';
import { createFakeServer, launchApp } from '../../../../test/screens/testPhone';
import { createClubWithPractice, PRACTICE } from '../../../../test/support/practices.js';

const SMALL_WINDOW = { width: 320, height: 568, scale: 2, fontScale: 1 };
const TALL_WINDOW = { width: 390, height: 844, scale: 3, fontScale: 1 };

const launchInWindow = async (window, eventOverrides) => {
  Dimensions.set({ window });
  const server = createFakeServer();
  const club = await createClubWithPractice(server, eventOverrides);
  await launchApp(server, club.admin);
  await screen.findByText(club.event.title);
};

test.each([
  { name: 'a tall window', window: TALL_WINDOW, expected: 'month' },
  { name: 'a short window', window: SMALL_WINDOW, expected: 'week' },
  { name: 'the largest text', window: { ...TALL_WINDOW, fontScale: 2 }, expected: 'week' },
])('with $name, the list starts below one $expected', async ({ window, expected }) => {
  await launchInWindow(window);
  expect(screen.getByRole('button', { name: `Next ${expected}` })).toBeOnTheScreen();
});

test('a short window can show the whole month', async () => {
  await launchInWindow(SMALL_WINDOW);
  await pressButton('Show the whole month');
  expect(screen.getByRole('button', { name: 'Wed, Jan 20' })).toBeOnTheScreen();
});

test('a day of a six-week compact month is 44 points high', async () => {
  await launchInWindow(TALL_WINDOW);
  expect(screen.getByRole('button', { name: 'Wed, Jan 20' })).toHaveStyle({ minHeight: 44 });
});

test('a day of a five-week compact month is 48 points high', async () => {
  await launchInWindow(TALL_WINDOW);
  await pressButton('Next month');
  expect(screen.getByRole('button', { name: 'Wed, Feb 17' })).toHaveStyle({ minHeight: 48 });
});

test.each(['Week', 'Day'])('a ten-minute event is 48 points high in the %s view', async (view) => {
  await launchInWindow(TALL_WINDOW, { end: PRACTICE.start.replace('19:00', '19:10') });
  await pressButton(/^Sat, Jan 9/);
  await pressRole('radio', view);
  expect(screen.getByRole('button', { name: /^Practice · / })).toHaveStyle({ height: 48 });
});

test('a week block keeps each English word on one line', async () => {
  await launchInWindow(SMALL_WINDOW, { title: 'City tournament' });
  await pressRole('radio', 'Week');
  expect(screen.getByText('tournament')).toHaveProp('numberOfLines', 1);
});

test('a week block wraps a Japanese title', async () => {
  await launchInWindow(SMALL_WINDOW, { title: 'ダブルス練習' });
  await pressRole('radio', 'Week');
  expect(screen.getByText('ダブルス練習')).not.toHaveProp('numberOfLines', 1);
});

test('a month cell replaces a holiday name that it cannot hold', async () => {
  await launchInWindow(SMALL_WINDOW);
  await pressRole('radio', 'Month');
  expect(screen.getByRole('button', { name: /^Mon, Jan 11/ })).toHaveTextContent('11Holiday');
});

test('with large text, each term of the tally wraps as a unit', async () => {
  await launchInWindow({ ...SMALL_WINDOW, fontScale: 2 });
  expect(screen.getByText('3 no reply')).toBeOnTheScreen();
});

test.each([
  { window: SMALL_WINDOW, expected: 2 },
  { window: TALL_WINDOW, expected: 1 },
])(
  'at width $window.width, the count of an 18-character title on Event detail is $expected',
  async ({ window, expected }) => {
    const title = 'さいたま市民卓球大会（男女団体予選）';
    await launchInWindow(window, { title });
    await pressButton(title);
    expect(screen.getAllByText(title)).toHaveLength(expected);
  },
);
