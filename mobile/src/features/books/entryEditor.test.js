import { screen } from '@testing-library/react-native';
import { pressButton, pressRole } from '../../../../test/screens/actions';
import { createFakeServer, launchApp } from '../../../../test/screens/testPhone';

test('tapping Spending again keeps the selected category', async () => {
  const server = createFakeServer();
  const { treasurer } = await server.createClub();
  await launchApp(server, treasurer);
  await pressRole('tab', 'Fees');
  await pressButton('Books');
  await pressButton('Add spending or income');
  await pressRole('radio', 'Balls and equipment');
  await pressRole('radio', 'Spending');
  expect(screen.getByRole('radio', { name: 'Balls and equipment' })).toBeChecked();
});
