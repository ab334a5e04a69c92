import { screen } from '@testing-library/react-native';
import { fillField, pressButton, pressRole } from '../../../../test/screens/actions';
import { createFakeServer, launchApp } from '../../../../test/screens/testPhone';
import { createTestClock } from '../../../../test/support/clock.js';
import { CHOPPER, createMatchClub } from '../../../../test/support/matches.js';

let server;
let club;
let match;

beforeEach(async () => {
  jest.setSystemTime(createTestClock().now());
  server = createFakeServer();
  club = await createMatchClub(server);
  match = await club.recordMatch([club.member], [club.treasurer]);
});

const openMatches = async (user) => {
  const phone = await launchApp(server, user);
  await pressRole('tab', 'Matches');
  return phone;
};

test('a member who did not record a match cannot edit or delete it', async () => {
  await openMatches(club.treasurer);
  await pressButton(/11–7/);
  await screen.findByText('Recorded by Mei Kudo');
  expect(screen.queryByRole('button', { name: /Edit match|Delete match/ })).toBeNull();
});

test('a deleted match leaves the list', async () => {
  await openMatches(club.member);
  await pressButton(/11–7/);
  await pressButton('Delete match');
  await pressButton('Delete');
  expect(await screen.findByText('No matches yet')).toBeOnTheScreen();
});

test('a stale edit overwrites only after confirmation', async () => {
  await openMatches(club.member);
  await pressButton(/11–7/);
  await pressButton('Edit match');
  await fillField('Game 1, Side B', '2');
  await club.admin.patch(`/matches/${match.id}`, { date: '2027-01-01' });
  await pressButton('Save');
  await pressButton('Save my version');
  await screen.findByText('Recorded by Mei Kudo');
  expect((await club.admin.get(`/matches/${match.id}`)).games[0]).toEqual({ a: 11, b: 2 });
});

test('the format filter leaves singles out of the doubles ranking', async () => {
  await openMatches(club.member);
  await pressButton('Rankings');
  await screen.findByText('1 W · 0 L · +3 games');
  await pressButton('Format: All formats');
  await pressRole('radio', 'Doubles');
  expect(await screen.findByText('Nobody to rank')).toBeOnTheScreen();
});

test('rankings name the weakness with its sample size', async () => {
  for (let count = 0; count < 5; count += 1) await club.recordMatch([CHOPPER], [club.admin]);
  await club.recordMatch([club.admin], [{ guestName: 'Emi' }]);
  await openMatches(club.member);
  await pressButton('Rankings');
  expect(await screen.findByText('Against Shakehand cut')).toBeOnTheScreen();
  expect(screen.getByText('Won 0 of 5 matches')).toBeOnTheScreen();
});

test("a ranking row opens the player's record, where one match is too few for a split", async () => {
  await openMatches(club.member);
  await pressButton('Rankings');
  await pressButton(/0 W · 1 L/);
  expect(await screen.findByText('Won 0 of 1 match')).toBeOnTheScreen();
  expect(screen.getByText('Too few to tell')).toBeOnTheScreen();
});
