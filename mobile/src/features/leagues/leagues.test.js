import { listRounds } from '@takkyu/core/leagues/orderOfPlay.js';
import { act, screen, waitFor } from '@testing-library/react-native';
import { doublePress, fillField, pressButton, pressRole } from '../../../../test/screens/actions';
import { createFakeServer, launchApp } from '../../../../test/screens/testPhone';
import { buildLeagueMatch, createLeagueClub } from '../../../../test/support/leagues.js';

let server;
let club;

beforeEach(async () => {
  server = createFakeServer();
  club = await createLeagueClub(server);
});

const postMatch = (...match) =>
  club.admin.post(`${club.leaguePath}/matches`, buildLeagueMatch(...match));

const openLeagues = async () => {
  const phone = await launchApp(server, club.member);
  await pressRole('tab', 'Matches');
  await pressButton('Round robin');
  return phone;
};

const openLeague = async () => {
  const phone = await openLeagues();
  await pressButton(/Kenji Ono/);
  return phone;
};

const enterScore = async () => {
  await pressButton('Mei Kudo vs Aoi Mori: not played');
  await pressButton('Enter score');
  await pressButton('Loser scored 7');
};

test('a result entered offline is pending in the table until it is sent', async () => {
  const phone = await openLeague();
  await phone.setOnline(false);
  await enterScore();
  await pressButton('Save');
  await screen.findByLabelText('Aoi Mori vs Mei Kudo: 0–1 · Pending');

  await phone.setOnline(true);
  await screen.findByLabelText('Aoi Mori vs Mei Kudo: 0–1');
  expect((await club.admin.get(club.leaguePath)).results).toHaveLength(1);
});

describe('a refused second result', () => {
  beforeEach(async () => {
    await openLeague();
    await enterScore();
    await postMatch(0, 2, '11-3 11-4');
    await pressButton('Save');
  });

  test('shows the first', async () => {
    expect(await screen.findByText('This pairing already has a result: 0–2.')).toBeOnTheScreen();
  });

  test('can be kept as a match outside the league', async () => {
    await pressButton('Keep as extra');
    await pressButton('Save');
    await screen.findByLabelText('Mei Kudo vs Aoi Mori: 0–2');
    const { items } = await club.admin.get(club.matchesPath);
    expect(items.map(({ leagueId }) => leagueId).sort()).toEqual([club.league.id, null]);
  });
});

test('a forfeit is a walkover for the opponent', async () => {
  await openLeague();
  await pressButton('Mei Kudo vs Aoi Mori: not played');
  await pressButton('Mei Kudo forfeits');
  expect(
    await screen.findByLabelText('Aoi Mori vs Mei Kudo: Mei Kudo forfeited'),
  ).toBeOnTheScreen();
});

test('a double tap records one forfeit', async () => {
  await openLeague();
  await pressButton('Mei Kudo vs Aoi Mori: not played');
  const button = await screen.findByRole('button', { name: 'Mei Kudo forfeits' });
  await doublePress(button);
  await screen.findAllByLabelText('Aoi Mori vs Mei Kudo: Mei Kudo forfeited');
  const forfeitRequests = server.requests.filter(({ url }) => url.endsWith('/forfeits'));
  expect(new Set(forfeitRequests.map(({ body }) => body.id)).size).toBe(1);
});

test('the order of play lists finished rounds last', async () => {
  const [[{ indexA, indexB }]] = listRounds(3, 1);
  await postMatch(indexA, indexB);
  await openLeague();
  await pressRole('radio', 'Order of play');
  const headings = screen.getAllByText(/^Round \d/).map(({ props }) => props.children);
  expect(headings).toEqual(['Round 2', 'Round 3', 'Round 1']);
});

test('the order of play names the player who forfeited', async () => {
  await openLeague();
  await pressButton('Mei Kudo vs Aoi Mori: not played');
  await pressButton('Mei Kudo forfeits');
  await pressRole('radio', 'Order of play');
  expect(await screen.findByText('Mei Kudo forfeited')).toBeOnTheScreen();
});

test('removing a pending forfeit deletes the copy stored with its response lost', async () => {
  await openLeague();
  await pressButton('Mei Kudo vs Aoi Mori: not played');
  server.setMode('timeout');
  await pressButton('Mei Kudo forfeits');
  await pressButton('Aoi Mori vs Mei Kudo: Mei Kudo forfeited · Pending');
  const { url, body } = server.requests.findLast(({ method }) => method === 'POST');
  server.setMode('online');
  await act(() => club.member.post(url, body));
  await pressButton('Remove');
  await waitFor(async () => expect((await club.admin.get(club.leaguePath)).results).toEqual([]));
});

test('the shared text has the standings with what decided the tie', async () => {
  await postMatch(0, 1, '11-5 5-11 11-5 11-5');
  await postMatch(1, 2, '11-5 11-5 11-5');
  await postMatch(2, 0, '11-5 11-5 11-5');
  const { device } = await openLeague();
  await pressButton('Share result');
  const expectedLines = [
    '1. Kenji Ono 3 pts (1 W · 1 L) · Tie decided by games, 4/3',
    '2. Mei Kudo 3 pts (1 W · 1 L) · Tie decided by games, 3/3',
    '3. Aoi Mori 3 pts (1 W · 1 L) · Tie decided by games, 3/4',
  ];
  expect(device.shareText).toHaveBeenCalledWith(expect.stringContaining(expectedLines.join('\n')));
});

test('two players cannot start a league', async () => {
  await openLeagues();
  await pressButton('New round robin');
  for (const name of [/Aoi Mori/, /Mei Kudo/]) await pressRole('checkbox', name);
  expect(screen.getByRole('button', { name: 'Next' })).toBeDisabled();
});

test('leaving the setup with players ticked asks first', async () => {
  await openLeagues();
  await pressButton('New round robin');
  await pressRole('checkbox', /Aoi/);
  await pressButton('Back');
  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});

test('Back on the second step returns to the ticked players', async () => {
  await openLeagues();
  await pressButton('New round robin');
  for (const name of [/Aoi/, /Kenji/, /Mei/]) await pressRole('checkbox', name);
  await pressButton('Next');
  await pressButton('Back');
  expect(screen.getAllByRole('checkbox', { checked: true })).toHaveLength(3);
});

test('a league is titled with the name that it was given', async () => {
  await openLeagues();
  await pressButton('New round robin');
  for (const name of [/Aoi/, /Kenji/, /Mei/]) await pressRole('checkbox', name);
  await pressButton('Next');
  await fillField('Name (optional)', 'New Year Cup');
  await screen.findByText('3 matches in 3 rounds');
  await pressButton('Start');
  expect(await screen.findByRole('heading', { name: 'New Year Cup' })).toBeOnTheScreen();
});

test('a split by level follows the ratings', async () => {
  await club.join('Haru Sano');
  await club.join('Ren Abe');
  await club.recordMatch([await club.join('Yui Oda')], [club.admin]);
  await openLeagues();
  await pressButton('New round robin');
  for (const name of [/Aoi/, /Kenji/, /Mei/, /Haru/, /Ren/, /Yui/])
    await pressRole('checkbox', name);
  await pressButton('Next');
  await pressButton('Groups: 1');
  await pressRole('radio', '2');
  await pressButton('Start');
  expect(await screen.findByRole('button', { name: /Group A/ })).toHaveTextContent(
    /Yui Oda,Kenji Ono,Mei Kudo/,
  );
  expect(screen.getByRole('button', { name: /Group B/ })).toHaveTextContent(
    /Haru Sano,Ren Abe,Aoi Mori/,
  );
});

describe('in a best of five', () => {
  beforeEach(async () => {
    server = createFakeServer();
    club = await createLeagueClub(server, { bestOf: 5 });
  });

  const saveOneGame = async () => {
    await openLeague();
    await enterScore();
    await pressButton('Save');
  };

  test('1–0 is saved after a confirmation', async () => {
    await saveOneGame();
    await pressButton('Save as final');
    expect(await screen.findByLabelText('Mei Kudo vs Aoi Mori: 1–0')).toBeOnTheScreen();
  });

  test('1–0 can be completed instead', async () => {
    await saveOneGame();
    for (const name of ['Keep editing', 'Loser scored 3', 'Loser scored 4', 'Save']) {
      await pressButton(name);
    }
    expect(await screen.findByLabelText('Mei Kudo vs Aoi Mori: 3–0')).toBeOnTheScreen();
  });

  test('shortening a result from the Matches tab asks first', async () => {
    await postMatch(0, 2, '11-3 11-4 11-5');
    await launchApp(server, club.admin);
    await pressRole('tab', 'Matches');
    for (const name of [/11–3/, 'Edit match', 'Remove game 3', 'Save']) await pressButton(name);
    expect(await screen.findByText('Save 2–0 as the final result?')).toBeOnTheScreen();
  });
});
