import { screen } from '@testing-library/react-native';
import { fillField, pressButton, pressRole } from '../../../../test/screens/actions';
import { createFakeServer, launchApp } from '../../../../test/screens/testPhone';

let server;
let club;

beforeEach(async () => {
  server = createFakeServer();
  club = await server.createClub();
});

const launchOnTeamScreen = async (user) => {
  const phone = await launchApp(server, user);
  await pressRole('tab', 'Me');
  await pressButton(/My teams/);
  await pressButton(/Urawa TTC/);
  await screen.findByText('Kenji Ono');
  return phone;
};

test('a first message can be written offline from the Team screen', async () => {
  const phone = await launchOnTeamScreen(club.member);
  await phone.setOnline(false);
  await pressButton(/Kenji Ono/);
  await pressButton('Message');
  await fillField('Message', 'Hello');
  await pressButton('Send');
  expect(await screen.findByText('Pending')).toBeOnTheScreen();
});

test('an admin opens a profile from the member sheet', async () => {
  await club.treasurer.patch('/me', { racket: 'Viscaria' });
  await launchOnTeamScreen(club.admin);
  await pressButton(/Kenji Ono/);
  await pressButton('View profile');
  expect(await screen.findByText('Viscaria')).toBeOnTheScreen();
});

test('the member picker filters by name, in any character width', async () => {
  await launchApp(server, club.member);
  await pressRole('tab', 'Messages');
  await pressButton('New');
  await screen.findByText('Aoi Mori');
  await fillField('Filter by name', 'ＫＥＮＪＩ');
  expect(screen.getByText('Kenji Ono')).toBeOnTheScreen();
  expect(screen.queryByText('Aoi Mori')).toBeNull();
});

test('a search without results suggests fewer filters', async () => {
  await server.signUp('Haru Sano', { discoverable: true });
  await launchApp(server, club.member);
  await pressRole('tab', 'Messages');
  await pressButton('New');
  await pressButton(/Find players/);
  await screen.findByText('Haru Sano');
  await fillField('Name or activity area', 'Sapporo');
  expect(await screen.findByText(/^Try fewer filters/)).toBeOnTheScreen();
});
