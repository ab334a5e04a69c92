import { screen } from '@testing-library/react-native';
import { fillField, pressButton, pressRole } from '../../../../test/screens/actions';
import { createFakeServer, launchApp } from '../../../../test/screens/testPhone';
import { createClubWithPractice } from '../../../../test/support/practices.js';

const RECORD_MATCH = 'Record match for this day';

let server;
let club;

beforeEach(async () => {
  server = createFakeServer();
  club = await createClubWithPractice(server);
});

const openPractice = async () => {
  const phone = await launchApp(server, club.member);
  await pressButton('Practice');
  await screen.findByRole('button', { name: 'Share as text' });
  return phone;
};

test('an upcoming event opens the match editor with its notice of a future date', async () => {
  await openPractice();
  await pressButton(RECORD_MATCH);
  expect(await screen.findByText(/^This date is in the future/)).toBeOnTheScreen();
});

test('an event on its day offers to record a match once', async () => {
  jest.setSystemTime(new Date(club.event.start));
  await openPractice();
  expect(screen.getAllByRole('button', { name: RECORD_MATCH })).toHaveLength(1);
});

test('a long note follows the answer buttons', async () => {
  const note =
    'Bring indoor shoes, a number cloth and lunch. We meet at the main entrance at a quarter past eight.';
  await club.admin.patch(club.eventPath, { note });
  await openPractice();
  const texts = screen.getAllByText(/^(Your answer|Bring)/).map(({ props }) => props.children);
  expect(texts).toEqual(['Your answer', note]);
});

test('an event on several days wraps between its two dates', async () => {
  await club.admin.patch(club.eventPath, { allDay: true, start: '2027-01-09', end: '2027-01-11' });
  await openPractice();
  expect(screen.getByText('Sun, Jan 10')).toBeOnTheScreen();
});

test('a cancelled event does not offer to record a match', async () => {
  await club.admin.put(`${club.eventPath}/cancellation`, {});
  await openPractice();
  expect(screen.queryByRole('button', { name: RECORD_MATCH })).toBeNull();
});

test('an answer note that storage rejects stays in its sheet', async () => {
  const phone = await openPractice();
  await pressRole('radio', 'Yes');
  await pressButton('Add a note');
  await fillField('Note', 'From 19:30');
  jest.spyOn(phone.storage, 'setMany').mockRejectedValueOnce(new Error('Disk full'));
  await pressButton('Save');
  await screen.findByText(/^Something went wrong/);
  expect(screen.getByLabelText('Note')).toBeOnTheScreen();
});
