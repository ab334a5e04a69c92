import { act, screen } from '@testing-library/react-native';
import { fillField, pressButton, pressRole } from '../../../test/screens/actions';
import { createFakeServer, launchApp } from '../../../test/screens/testPhone';

const FIELD_LABEL = 'Message to the team';
const TYPED_TEXT = 'Bring indoor shoes';

beforeEach(async () => {
  const server = createFakeServer();
  const club = await server.createClub();
  const phone = await launchApp(server, club.admin);
  await pressRole('tab', 'Me');
  await pressButton(/^My teams/);
  await pressButton(new RegExp(club.team.name));
  await pressButton(/^Announcements/);
  await pressButton('New announcement');
  await fillField(FIELD_LABEL, TYPED_TEXT);

  await act(async () => phone.device.pushGateway.emitOpen({ target: { type: 'notices' } }));
  await screen.findByRole('heading', { name: 'Notices' });
});

test('a sheet does not cover the screen that a notification opens', () => {
  expect(screen.queryByLabelText(FIELD_LABEL, { includeHiddenElements: true })).toBeNull();
});

test('a sheet returns with its typed text when its screen does', async () => {
  await pressButton('Back');
  expect(await screen.findByLabelText(FIELD_LABEL)).toHaveDisplayValue(TYPED_TEXT);
});
