import { screen } from '@testing-library/react-native';
import { pressButton, pressRole } from '../../../../test/screens/actions';
import { createFakeServer, launchApp } from '../../../../test/screens/testPhone';
import { createMatchClub, parseGames } from '../../../../test/support/matches.js';

let club;
let phone;

beforeEach(async () => {
  const server = createFakeServer();
  club = await createMatchClub(server);
  phone = await launchApp(server, club.member);
  await pressRole('tab', 'Matches');
  for (const name of ['Record a match', 'Kenji Ono', 'Loser scored 7']) await pressButton(name);
  await phone.setOnline(false);
  await pressButton('Save');
});

const listStoredGames = async () =>
  (await club.member.get(club.matchesPath)).items.map(({ games }) => games);

test('a pending match can be edited', async () => {
  for (const name of ['Edit', 'Loser scored 3', 'Save']) await pressButton(name);
  await phone.setOnline(true);
  await screen.findByText('Won');
  expect(await listStoredGames()).toEqual([parseGames('11-7 11-3')]);
});

test('an edit is kept if the pending match is sent while the editor is open', async () => {
  await pressButton('Edit');
  await phone.setOnline(true);
  await pressButton('Loser scored 3');
  expect(await listStoredGames()).toEqual([parseGames('11-7')]);
  await pressButton('Save');
  await screen.findByText('11–3');
  expect(await listStoredGames()).toEqual([parseGames('11-7 11-3')]);
});

test('a discarded pending match is never sent', async () => {
  await pressButton('Delete');
  await screen.findByText('Delete this match?');
  await pressButton('Delete');
  await screen.findByText('No matches yet');
  await phone.setOnline(true);
  expect(await listStoredGames()).toEqual([]);
});
