import { act, screen } from '@testing-library/react-native';
import { fillField, pressButton, pressRole } from '../../../../test/screens/actions';
import { waitForSync } from '../../../../test/screens/notifications';
import { createFakeServer, launchApp } from '../../../../test/screens/testPhone';
import teamsTexts from '../../i18n/en/teams';

const OFFER_TEXT = 'Set up email alerts';

let club;
let phone;

beforeEach(async () => {
  const server = createFakeServer();
  club = await server.createClub();
  phone = await launchApp(server, await server.signUp('Sora Ito'));
  await pressRole('tab', 'Me');
  await pressButton(/Join with code/);
  await fillField('Invite code', club.inviteCode);
  await pressButton(teamsTexts.join.submit);
  await screen.findByText(OFFER_TEXT);
});

test('a dismissed offer stays hidden after a restart', async () => {
  await pressButton('Not now');
  await phone.restartApp();
  await waitForSync();
  expect(screen.queryByText(OFFER_TEXT)).toBeNull();
});

test('the offer is hidden only while an announcement is pinned', async () => {
  await act(() => club.admin.post(`/teams/${club.team.id}/announcements`, { text: 'No parking' }));
  await screen.findByText('No parking');
  expect(screen.queryByText(OFFER_TEXT)).toBeNull();
  await pressButton(/No parking/);
  await pressButton('Mark as read');
  expect(await screen.findByText(OFFER_TEXT)).toBeOnTheScreen();
});
