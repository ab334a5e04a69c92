import { act, screen, waitFor } from '@testing-library/react-native';
import { fillField, pressButton, pressRole } from '../../../../test/screens/actions';
import { createFakeServer, launchApp } from '../../../../test/screens/testPhone';

let server;
let phone;

beforeEach(async () => {
  server = createFakeServer();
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

describe.each([
  ['the keychain', () => jest.spyOn(phone.device.keychain, 'clearToken')],
  ['storage', () => jest.spyOn(phone.storage, 'getAllKeys')],
])('when %s rejects', (_name, spyOnDeletion) => {
  const deletionError = new Error('I/O error');

  beforeEach(() => {
    spyOnDeletion().mockRejectedValue(deletionError);
  });

  describe('signing out', () => {
    beforeEach(async () => {
      await openSignOutDialog();
      await pressButton('Sign out');
    });

    test('returns to sign-in', async () => {
      expect(await screen.findByLabelText('Email')).toBeOnTheScreen();
    });

    test('says that data remains on the phone', async () => {
      expect(await screen.findByText(/could not be deleted from this phone/)).toBeOnTheScreen();
    });
  });

  describe('an expired session', () => {
    beforeEach(async () => {
      server.setMode('unauthorized');
      await act(() => Promise.allSettled([phone.api.get('/me')]));
    });

    test('returns to sign-in', async () => {
      expect(await screen.findByText(/^You were signed out/)).toBeOnTheScreen();
    });

    test('reports the error', async () => {
      await waitFor(() => expect(phone.device.reportError).toHaveBeenCalledWith(deletionError));
    });
  });
});
