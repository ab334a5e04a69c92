import { screen } from '@testing-library/react-native';
import { fillField, pressButton, pressRole } from '../../../../test/screens/actions';
import { createFakeServer, launchApp } from '../../../../test/screens/testPhone';

let phone;

beforeEach(async () => {
  const server = createFakeServer();
  const { member } = await server.createClub();
  phone = await launchApp(server, member);
});

const openSignOutDialog = async () => {
  await pressRole('tab', 'Me');
  await pressButton('Sign out');
};

test('the confirmation lists no loss when everything is saved', async () => {
  await openSignOutDialog();
  expect(await screen.findByText(/^You will need your email/)).toBeOnTheScreen();
});

test('the confirmation lists a message draft', async () => {
  await pressRole('tab', /^Messages/);
  await pressButton('New');
  await pressButton(/Kenji Ono/);
  await fillField('Message', 'See you on Thursday');
  await phone.restartApp();
  await openSignOutDialog();
  expect(await screen.findByText(/1 message draft/)).toBeOnTheScreen();
});

test('the confirmation lists a match on the scoreboard', async () => {
  await pressRole('tab', 'Matches');
  await pressButton('Scoreboard');
  await pressButton('Kenji Ono');
  await pressButton('Start match');
  await phone.restartApp();
  await openSignOutDialog();
  expect(await screen.findByText(/The match on the scoreboard/)).toBeOnTheScreen();
});
