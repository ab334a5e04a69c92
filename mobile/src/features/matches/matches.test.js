import { act, screen, waitFor } from '@testing-library/react-native';
import { fillField, pressButton, pressRole } from '../../../../test/screens/actions';
import { createFakeServer, launchApp } from '../../../../test/screens/testPhone';
import { CHOPPER, createMatchClub } from '../../../../test/support/matches.js';

let server;
let club;
let match;

beforeEach(async () => {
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

test('a slow deletion does not close a screen opened in the meantime', async () => {
  const phone = await openMatches(club.member);
  let resolveRequest;
  const response = new Promise((resolve) => {
    resolveRequest = resolve;
  });
  jest.spyOn(phone.api, 'delete').mockReturnValueOnce(response);
  for (const name of [/11–7/, 'Delete match', 'Delete', 'Edit match']) await pressButton(name);
  await act(async () => resolveRequest());
  expect(screen.getByRole('button', { name: 'Save' })).toBeOnTheScreen();
});

test('a match that a teammate deleted while it was open can no longer be edited', async () => {
  await openMatches(club.member);
  await pressButton(/11–7/);
  await screen.findByRole('button', { name: 'Edit match' });
  await act(() => club.admin.delete(`/matches/${match.id}`));
  await waitFor(() => expect(screen.queryByText('Recorded by Mei Kudo')).toBeNull());
  expect(screen.queryByRole('button', { name: 'Edit match' })).toBeNull();
});

test('an empty Personal list says that its matches are private', async () => {
  await openMatches(club.member);
  await pressButton(/^Team: /);
  await pressRole('radio', 'Personal');
  expect(await screen.findByText(/^Personal matches are private/)).toBeOnTheScreen();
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
  await screen.findByText('+3 games');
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

describe('the record that a ranking row opens', () => {
  beforeEach(async () => {
    await openMatches(club.member);
    await pressButton('Rankings');
    await pressButton(/0 W · 1 L/);
  });

  test("has that player's results", async () => {
    expect(await screen.findByText('Won 0 of 1 match')).toBeOnTheScreen();
  });

  test('gives no win rate for a split of one match', async () => {
    expect(await screen.findByText('Too few to tell')).toBeOnTheScreen();
  });
});
