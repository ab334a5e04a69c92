import { screen } from '@testing-library/react-native';
import { pressButton, pressRole } from '../../../../test/screens/actions';
import { listGatewayCalls, waitForSync } from '../../../../test/screens/notifications';
import { createFakeServer, launchApp } from '../../../../test/screens/testPhone';

let server;

beforeEach(() => {
  server = createFakeServer();
});

const launchOnSettings = async (deviceOptions) => {
  const phone = await launchApp(server, await server.signUp(), deviceOptions);
  await pressRole('tab', 'Me');
  await pressButton(/Notification settings/);
  await waitForSync();
  return phone;
};

test('denied permission shows a banner that opens the system settings', async () => {
  const phone = await launchOnSettings({ notificationPermission: 'denied' });
  await pressButton('Open phone settings');
  expect(listGatewayCalls(phone, 'openSystemSettings')).toHaveLength(1);
});

test('a setting that fails to save reverts with an error', async () => {
  await launchOnSettings();
  server.setMode('timeout');
  await pressRole('switch', 'Unpaid fee reminder');
  await waitForSync();
  expect(screen.getByRole('alert')).toBeOnTheScreen();
  expect(screen.getByRole('switch', { name: 'Unpaid fee reminder' })).toBeChecked();
});

test('a setting that is still saving keeps its new value when another one changes', async () => {
  const phone = await launchOnSettings();
  jest.spyOn(phone.api, 'patch').mockReturnValue(new Promise(() => {}));
  await pressRole('switch', 'Unpaid fee reminder');
  await pressRole('switch', 'Email what I miss');
  await waitForSync();
  expect(screen.getByRole('switch', { name: 'Unpaid fee reminder' })).not.toBeChecked();
});
