import { screen, waitFor } from '@testing-library/react-native';
import { fillField, pressButton, pressRole } from '../../../../test/screens/actions';
import { createFakeServer, launchApp } from '../../../../test/screens/testPhone';

let user;
let phone;

beforeEach(async () => {
  const server = createFakeServer();
  user = await server.signUp('Aoi Mori');
  phone = await launchApp(server, user);
  await pressRole('tab', 'Me');
});

test('denied photo access is explained', async () => {
  phone.device.pickPhoto.mockResolvedValue({ status: 'denied' });
  await pressButton('Edit profile');
  await pressButton('Choose photo');
  expect(await screen.findByText(/^Access to your photos is off/)).toBeOnTheScreen();
});

test('a display name of spaces is reported as missing', async () => {
  await pressButton('Edit profile');
  await fillField('Display name', '　 ');
  await pressButton('Save');
  expect(await screen.findByText('This is required.')).toBeOnTheScreen();
});

test('a save that fails offline keeps the typed text', async () => {
  await pressButton('Edit profile');
  await fillField('Racket', 'Hinoki single ply');
  await phone.setOnline(false);
  await pressButton('Save');
  await screen.findByText(/^You are offline/);
  expect(screen.getByLabelText('Racket')).toHaveDisplayValue('Hinoki single ply');
});

test('a language chosen offline reaches the server after reconnecting', async () => {
  await phone.setOnline(false);
  await pressButton(/Language and appearance/);
  await pressRole('radio', '日本語');
  await phone.setOnline(true);
  await waitFor(async () => expect((await user.get('/me')).language).toBe('ja'));
});
