import { screen } from '@testing-library/react-native';
import { fillField, pressButton, pressRole } from '../../../../test/screens/actions';
import { waitForSync } from '../../../../test/screens/notifications';
import { createFakeServer, launchApp } from '../../../../test/screens/testPhone';
import teamsTexts from '../../i18n/en/teams';

const OFFER_TEXT = 'Set up email alerts';

let phone;

beforeEach(async () => {
  const server = createFakeServer();
  const club = await server.createClub();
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
