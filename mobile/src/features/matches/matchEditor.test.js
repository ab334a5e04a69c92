import { fireEventAsync, screen } from '@testing-library/react-native';
import { fillField, pickDateTime, pressButton, pressRole } from '../../../../test/screens/actions';
import { createFakeServer, launchApp } from '../../../../test/screens/testPhone';
import { createMatchClub, parseGames } from '../../../../test/support/matches.js';
import { PRACTICE } from '../../../../test/support/practices.js';

let server;
let club;

beforeEach(async () => {
  jest.setSystemTime(new Date(PRACTICE.start));
  server = createFakeServer();
  club = await createMatchClub(server);
});

const addPractice = () =>
  club.admin.post('/events', {
    ...PRACTICE,
    calendarId: club.team.calendarId,
    attendanceEnabled: true,
  });

const listStoredMatches = async () => (await club.admin.get(club.matchesPath)).items;

const openEditor = async () => {
  const phone = await launchApp(server, club.member);
  await pressRole('tab', 'Matches');
  await screen.findByText('No matches yet');
  await pressButton('Record a match');
  return phone;
};

const saveOffline = async () => {
  const phone = await openEditor();
  await phone.setOnline(false);
  await pressButton('Kenji Ono');
  await pressButton('Loser scored 7');
  await pressButton('Save');
  await screen.findByText('Pending');
  return phone;
};

const saveRefusedMatch = async () => {
  const event = await addPractice();
  const phone = await saveOffline();
  server.setMode('online');
  await club.admin.delete(`/events/${event.id}`);
  await phone.setOnline(true);
  await screen.findByText(/That event is no longer available/);
};

test("the editor starts with today's event", async () => {
  await addPractice();
  await openEditor();
  expect(await screen.findByRole('button', { name: 'Event: Practice' })).toBeOnTheScreen();
});

test('a future date gets a notice', async () => {
  await openEditor();
  await pickDateTime('Date', new Date(2099, 0, 1));
  expect(await screen.findByText(/^This date is in the future/)).toBeOnTheScreen();
});

test("the tapped box is marked as the loser's", async () => {
  await openEditor();
  await fireEventAsync(screen.getByLabelText('Game 1, Side A'), 'focus');
  expect(screen.getByPlaceholderText('Lost')).toHaveAccessibleName('Game 1, Side A');
});

test('the pad comes back after typing', async () => {
  await openEditor();
  await pressButton('Type scores');
  await pressButton('Use pad');
  expect(screen.getByRole('button', { name: 'Loser scored 7' })).toBeOnTheScreen();
});

test("the event's attendees are offered first", async () => {
  const event = await addPractice();
  await club.admin.put(`/events/${event.id}/attendance/${club.treasurer.id}`, { answer: 'yes' });
  await openEditor();
  await screen.findByRole('button', { name: 'Event: Practice' });
  await pressButton('Side B, player 1: Choose player');
  await screen.findByText('Attending');
  expect(screen.getAllByText(/Aoi Mori|Kenji Ono/)[0]).toHaveTextContent('Kenji Ono');
});

test("the pad fills Side A as the loser once its box is tapped, then returns to Side B's", async () => {
  await openEditor();
  await pressButton('Kenji Ono');
  await fireEventAsync(screen.getByLabelText('Game 1, Side A'), 'focus');
  for (const points of [10, 3, 0]) await pressButton(`Loser scored ${points}`);
  await pressButton('Save');
  await screen.findByText('Won');
  const [{ games }] = await listStoredMatches();
  expect(games).toEqual(parseGames('10-12 11-3 11-0'));
});

test('the winner shows as scores go in', async () => {
  await openEditor();
  await pressButton('Loser scored 7');
  expect(screen.getByText('Winner: Mei Kudo, 1–0')).toBeOnTheScreen();
});

test('a guest from a queued match is offered again while offline', async () => {
  const phone = await openEditor();
  await phone.setOnline(false);
  await pressButton('Side B, player 1: Choose player');
  await fillField('Search by name', 'Jun Hara');
  await pressButton('Add a guest');
  await pressButton('Done');
  await pressButton('Loser scored 7');
  await pressButton('Save');
  await pressButton('Record a match');
  expect(await screen.findByRole('button', { name: 'Jun Hara' })).toBeOnTheScreen();
});

test('a tied match is not saved, and says why', async () => {
  await openEditor();
  await pressButton('Kenji Ono');
  await pressButton('Loser scored 7');
  await fillField('Game 2, Side A', '９');
  await fillField('Game 2, Side B', '１１');
  await pressButton('Save');
  expect(await screen.findByText(/The games are level/)).toBeOnTheScreen();
  expect(await listStoredMatches()).toEqual([]);
});

test('leaving with a score entered asks first', async () => {
  await openEditor();
  await pressButton('Loser scored 7');
  await pressButton('Back');
  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});

test('a match saved offline survives a restart and is stored once', async () => {
  const phone = await saveOffline();
  await phone.restartApp();
  await pressRole('tab', 'Matches');
  await screen.findByText('Pending');
  await phone.setOnline(true);
  await screen.findByText('Won');
  expect(await listStoredMatches()).toMatchObject([{ games: [{ a: 11, b: 7 }] }]);
});

test('a refused match can be edited and saved', async () => {
  await saveRefusedMatch();
  await pressButton('Edit');
  await pressButton('Event: Practice');
  await pressRole('radio', 'No event');
  await pressButton('Save');
  await screen.findByText('Won');
  expect(await listStoredMatches()).toMatchObject([{ eventId: null, winner: 'A' }]);
});

test('a refused match can be discarded', async () => {
  await saveRefusedMatch();
  await pressButton('Delete');
  await screen.findByText('Delete this match?');
  await pressButton('Delete');
  expect(await screen.findByText('No matches yet')).toBeOnTheScreen();
});

test('closing the guest form asks before dropping its text', async () => {
  await openEditor();
  await pressButton('Side B, player 1: Choose player');
  await pressButton('Add a guest');
  await fillField('Guest’s name', 'Jun Hara');
  await pressButton('Close');
  await pressButton('Keep editing');
  await pressButton('Done');
  expect(await screen.findByLabelText('Side B, player 1: Jun Hara')).toBeOnTheScreen();
});
