import { fireEventAsync, screen, within } from '@testing-library/react-native';
import { doublePressButton, pressButton, pressRole } from '../../../../test/screens/actions';
import { createFakeServer, launchApp } from '../../../../test/screens/testPhone';
import { createMatchClub, parseGames } from '../../../../test/support/matches.js';

let club;
let phone;

beforeEach(async () => {
  const server = createFakeServer();
  club = await createMatchClub(server);
  await club.join('Ren Abe');
  phone = await launchApp(server, club.member);
  await pressRole('tab', 'Matches');
  await pressButton('Scoreboard');
});

const startSingles = async (bestOf) => {
  await pressButton('Kenji Ono');
  await pressRole('radio', String(bestOf));
  await pressButton('Start match');
};

const scorePoints = async (name, count) => {
  for (let index = 0; index < count; index += 1) await pressButton(new RegExp(`^${name}, points`));
};

const selectInGroup = (groupLabel, name) =>
  fireEventAsync.press(
    within(screen.getAllByLabelText(groupLabel).at(-1)).getByRole('radio', { name }),
  );

test('a match scored offline is saved as an ordinary match', async () => {
  await startSingles(1);
  await phone.setOnline(false);
  await scorePoints('Kenji Ono', 2);
  await scorePoints('Mei Kudo', 11);
  await pressButton('Save match');
  await screen.findByText('Pending');
  await phone.setOnline(true);
  await screen.findByText('Won');
  expect((await club.member.get(club.matchesPath)).items).toMatchObject([
    { games: parseGames('11-2') },
  ]);
});

test('two taps before a re-render count as two points', async () => {
  await startSingles(3);
  await doublePressButton(/^Kenji Ono, points/);
  expect(screen.getByLabelText(/^Kenji Ono, points 2,/)).toBeOnTheScreen();
});

test('undo goes back into the previous game', async () => {
  await startSingles(3);
  await scorePoints('Mei Kudo', 11);
  await screen.findByText('Change ends');
  await pressButton('Undo');
  expect(screen.getByLabelText('Mei Kudo, points 10, games 0')).toBeOnTheScreen();
});

test('scoring resumes after the app was closed', async () => {
  await startSingles(5);
  await scorePoints('Kenji Ono', 3);
  await phone.restartApp();
  await pressRole('tab', 'Matches');
  await pressButton(/Resume scoring/);
  expect(await screen.findByLabelText('Kenji Ono, points 3, games 0, Serve')).toBeOnTheScreen();
});

test('the screen stays awake only while the scoreboard is shown', async () => {
  await startSingles(5);
  expect(phone.device.isScreenKeptAwake()).toBe(true);
  await pressButton('Back');
  expect(phone.device.isScreenKeptAwake()).toBe(false);
});

test('a discarded match cannot be resumed', async () => {
  await startSingles(5);
  await pressButton('Discard match');
  await pressButton('Discard');
  await screen.findByText('No matches yet');
  expect(screen.queryByText('Resume scoring')).toBeNull();
});

test('singles starts with the chosen server', async () => {
  await startSingles(3);
  await pressButton('Choose server');
  await pressRole('radio', 'Kenji Ono');
  expect(screen.getByLabelText('Kenji Ono, points 0, games 0, Serve')).toBeOnTheScreen();
});

test("the winner's half is marked when the match is over", async () => {
  await startSingles(1);
  await scorePoints('Mei Kudo', 11);
  expect(screen.getByLabelText('Mei Kudo, points 11, games 1, Winner')).toBeOnTheScreen();
});

test('a double tap on Save match stores one match', async () => {
  await startSingles(1);
  await scorePoints('Mei Kudo', 11);
  await doublePressButton('Save match');
  await screen.findByText('Won');
  expect((await club.member.get(club.matchesPath)).items).toHaveLength(1);
});

test('doubles shows the chosen server and receiver', async () => {
  await pressRole('radio', 'Doubles');
  for (const name of ['Aoi Mori', 'Kenji Ono', 'Ren Abe', 'Start match']) await pressButton(name);
  await pressButton('Choose server');
  await selectInGroup('First server', 'Ren Abe');
  await selectInGroup('First receiver', 'Aoi Mori');
  await pressButton('Done');
  expect(screen.getByLabelText(/Serve, Ren Abe$/)).toBeOnTheScreen();
  expect(screen.getByLabelText(/Receive, Aoi Mori$/)).toBeOnTheScreen();
});
