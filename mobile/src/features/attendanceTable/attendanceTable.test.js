import { screen } from '@testing-library/react-native';
import { pressButton } from '../../../../test/screens/actions';
import { createFakeServer, launchApp } from '../../../../test/screens/testPhone';
import { getAttendance } from '../../api/attendanceTable';

jest.mock('../../api/attendanceTable');

const openEmptyTable = async (role) => {
  getAttendance.mockResolvedValue({ events: [], members: [] });
  const server = createFakeServer();
  const club = await server.createClub();
  await launchApp(server, club[role]);
  await pressButton('More');
  await pressButton('Attendance table');
  await screen.findByText('No attendance this month');
};

test("an empty table leads an admin to a new event in the team's calendar", async () => {
  await openEmptyTable('admin');
  await pressButton('Add an event');
  expect(await screen.findByRole('radio', { name: 'Urawa TTC' })).toBeChecked();
});

test('an empty table offers a member no new event', async () => {
  await openEmptyTable('member');
  expect(screen.queryByRole('button', { name: 'Add an event' })).toBeNull();
});
