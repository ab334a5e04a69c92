import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { pressButton } from '../../../../test/screens/actions';
import { createFakeServer, launchApp } from '../../../../test/screens/testPhone';

const TEXT = 'Bring indoor shoes';

let club;
let phone;

beforeEach(async () => {
  const server = createFakeServer();
  club = await server.createClub();
  await club.admin.post(`/teams/${club.team.id}/announcements`, { text: TEXT });
  phone = await launchApp(server, club.member);
  await screen.findByText(TEXT);
});

const markReadOffline = async () => {
  await phone.setOnline(false);
  await pressButton(new RegExp(TEXT));
  await pressButton('Mark as read');
};

test('an unread announcement is still pinned after an offline restart', async () => {
  await phone.setOnline(false);
  await phone.restartApp();
  expect(await screen.findByText(TEXT)).toBeOnTheScreen();
});

test('an announcement read offline stays unpinned after a restart', async () => {
  await markReadOffline();
  await phone.restartApp();
  expect(screen.queryByText(TEXT)).toBeNull();
});

test('an offline read is sent on reconnect', async () => {
  await markReadOffline();
  await phone.setOnline(true);
  await waitFor(async () => expect((await club.member.get('/me/announcements')).items).toEqual([]));
});

test('a read announcement keeps its position in the sheet while another is unread', async () => {
  await act(() => club.admin.post(`/teams/${club.team.id}/announcements`, { text: 'No parking' }));
  await pressButton(/2 announcements/);
  await act(async () => {
    fireEvent.press(screen.getAllByRole('button', { name: 'Mark as read' })[0]);
  });
  const [firstButton, secondButton] = screen.getAllByRole('button', { name: /read$/i });
  expect(firstButton).toBeDisabled();
  expect(secondButton).toBeEnabled();
});
