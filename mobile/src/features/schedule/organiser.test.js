import { fireEventAsync, screen, waitFor } from '@testing-library/react-native';
import { fillField, pressButton, pressRole } from '../../../../test/screens/actions';
import { createFakeServer, launchApp } from '../../../../test/screens/testPhone';
import {
  createClubWithSeries,
  GYM_FEE,
  listEvents,
  PRACTICE,
} from '../../../../test/support/practices.js';

let server;
let club;

beforeEach(async () => {
  server = createFakeServer();
  club = await createClubWithSeries(server, { place: 'Civic Hall', expense: GYM_FEE });
  await club.admin.patch(club.paths[1], { title: 'Doubles' });
});

const openDoubles = async (user) => {
  const phone = await launchApp(server, user);
  await pressButton('Doubles');
  await screen.findByRole('button', { name: 'Add a visitor' });
  return phone;
};

const answerDoubles = (user, body) => user.put(`${club.paths[1]}/attendance/${user.id}`, body);

const listValues = async (field) => (await listEvents(club.admin)).map((event) => event[field]);

test('"This and later" saves an edit to the rest of the series', async () => {
  await openDoubles(club.admin);
  await pressButton('Edit event');
  await pressRole('radio', 'This and later');
  await fillField('Place', 'Annex');
  await pressButton('Save');
  await screen.findByText('Add a visitor');
  expect(await listValues('place')).toEqual(['Civic Hall', 'Annex', 'Annex']);
});

test('a duplicate is saved a week after its source', async () => {
  await openDoubles(club.admin);
  await pressButton('Duplicate this event');
  await pressButton('Save');
  await screen.findByRole('button', { name: 'New event' });
  expect(await listValues('title')).toEqual(['Practice', 'Doubles', 'Doubles', 'Practice']);
  expect((await listValues('start'))[2]).toBe('2027-01-20T10:00:00.000Z');
});

test('a recent title also fills its place', async () => {
  await launchApp(server, club.admin);
  await screen.findByText('Doubles');
  await pressButton('New event');
  await pressRole('radio', 'Urawa TTC');
  await pressButton(/^Doubles \d/);
  expect(screen.getByLabelText('Place')).toHaveDisplayValue('Civic Hall');
});

test('a queued note survives a second tap on the same answer', async () => {
  const phone = await openDoubles(club.member);
  await phone.setOnline(false);
  await pressRole('radio', 'Yes');
  await pressButton('Add a note');
  await fillField('Note', 'From 19:30');
  await pressButton('Save');
  await pressRole('radio', 'Yes');
  await phone.setOnline(true);
  await waitFor(() => expect(screen.queryAllByText('Pending').length).toBe(0));
  const { roster } = await club.admin.get(club.paths[1]);
  expect(roster.find(({ userId }) => userId === club.member.id).note).toBe('From 19:30');
});

test('the Unanswered filter hides answered events', async () => {
  await answerDoubles(club.member, { answer: 'no' });
  await launchApp(server, club.member);
  await pressRole('checkbox', 'Unanswered 2');
  expect(screen.queryAllByText('Doubles').length).toBe(0);
  expect(screen.getAllByText('Practice').length).toBe(2);
});

test('an offline answer lowers the Unanswered count', async () => {
  const phone = await launchApp(server, club.member);
  await screen.findByRole('checkbox', { name: 'Unanswered 3' });
  await phone.setOnline(false);
  await fireEventAsync.press(screen.getAllByRole('radio', { name: 'Yes' })[0]);
  expect(screen.getByRole('checkbox', { name: 'Unanswered 2' })).toBeOnTheScreen();
});

test("an event's text names its attendees, their notes and its visitors", async () => {
  await answerDoubles(club.member, { answer: 'yes', note: 'Late & <tired>' });
  await club.member.post(`${club.paths[1]}/visitors`, { displayName: 'Mika' });
  const { device } = await openDoubles(club.member);
  await pressButton('Share as text');
  expect(device.shareText.mock.lastCall[0]).toContain(
    `1 yes / 0 no / 2 no reply · +1 visitor\n○ Yes: ${club.member.displayName} (Late & <tired>)\nVisitors: Mika`,
  );
});

test("a team's month text leaves out personal events", async () => {
  const [personalCalendar] = (await club.member.get('/calendars')).items;
  await club.member.post('/events', {
    ...PRACTICE,
    calendarId: personalCalendar.id,
    title: 'Dentist',
  });
  const { device } = await launchApp(server, club.member);
  await screen.findByText('Dentist');
  await pressButton('More');
  await pressButton('Urawa TTC');
  expect(device.shareText.mock.lastCall[0].match(/Practice|Doubles|Dentist/g)).toEqual([
    'Practice',
    'Doubles',
    'Practice',
  ]);
});
