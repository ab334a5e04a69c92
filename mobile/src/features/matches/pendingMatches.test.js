import { screen, waitFor } from '@testing-library/react-native';
import { pressButton, pressRole } from '../../../../test/screens/actions';
import { createFakeServer, launchApp } from '../../../../test/screens/testPhone';
import { createMatchClub, parseGames } from '../../../../test/support/matches.js';

let server;
let club;
let phone;

beforeEach(async () => {
  server = createFakeServer();
  club = await createMatchClub(server);
  phone = await launchApp(server, club.member);
  await pressRole('tab', 'Matches');
  for (const name of ['Record a match', 'Kenji Ono', 'Loser scored 7']) await pressButton(name);
  server.setMode('timeout');
  await pressButton('Save');
  await screen.findByText('Pending');
  await phone.setOnline(false);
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
  await screen.findByRole('button', { name: /11–3/ });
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

describe('a pending match that was stored with its response lost', () => {
  let matchPath;

  /** Runs `sendRequest` on the server while the phone stays offline. */
  const runOnServer = async (sendRequest) => {
    server.setMode('online');
    await sendRequest();
    server.setMode('offline');
  };

  const editPendingMatch = async () => {
    for (const name of ['Edit', 'Loser scored 3', 'Save']) await pressButton(name);
  };

  const editAndConflict = async () => {
    await editPendingMatch();
    await runOnServer(() => club.admin.patch(matchPath, { games: parseGames('11-9') }));
    await phone.setOnline(true);
    await screen.findByText(/^Someone else changed this/);
  };

  beforeEach(async () => {
    const { body } = server.requests.findLast(({ method }) => method === 'POST');
    matchPath = `/matches/${body.id}`;
    await runOnServer(() => club.member.post('/matches', body));
  });

  test('is deleted from the server when discarded', async () => {
    await pressButton('Delete');
    await screen.findByText('Delete this match?');
    await pressButton('Delete');
    await phone.setOnline(true);
    await waitFor(async () => expect(await listStoredGames()).toEqual([]));
  });

  test('does not overwrite a newer edit', async () => {
    await editAndConflict();
    expect(await listStoredGames()).toEqual([parseGames('11-9')]);
  });

  test('overwrites the newer edit when saved again', async () => {
    await editAndConflict();
    for (const name of ['Review', 'Save']) await pressButton(name);
    await screen.findByRole('button', { name: /11–3/ });
    expect(await listStoredGames()).toEqual([parseGames('11-7 11-3')]);
  });

  test('keeps the newer edit when the refused edit is discarded', async () => {
    await editAndConflict();
    await pressButton('Discard');
    await pressButton('Discard');
    await waitFor(() => expect(screen.queryByText('Not saved')).toBeNull());
    expect(await listStoredGames()).toEqual([parseGames('11-9')]);
  });

  test('accepts a repeat of its own edit', async () => {
    await editPendingMatch();
    await runOnServer(() => club.member.patch(matchPath, { games: parseGames('11-7 11-3') }));
    await phone.setOnline(true);
    await screen.findByText('Won');
    expect(screen.queryByText('Not saved')).toBeNull();
  });
});
