import { act, screen, waitFor } from '@testing-library/react-native';
import { fillField, pressButton, pressRole, submitSignIn } from '../../../../test/screens/actions';
import { createFakeServer, launchApp } from '../../../../test/screens/testPhone';

let server;
let user;

beforeEach(async () => {
  server = createFakeServer();
  user = await server.signUp('Aoi Mori');
});

test('the app starts in Japanese on a Japanese phone', async () => {
  await launchApp(server, null, { locale: 'ja-JP' });
  expect(screen.getByLabelText('メールアドレス')).toBeOnTheScreen();
});

test('the prompt for new users switches the form to sign-up', async () => {
  await launchApp(server);
  await pressButton(/New here/);
  expect(screen.getByRole('button', { name: 'Create account' })).toBeOnTheScreen();
});

describe('an invite link opened while signed out', () => {
  beforeEach(async () => {
    const { device } = await launchApp(server);
    await act(async () => device.links.emitUrl('takkyubiyori://join/ABCD2345'));
  });

  test('is explained', () => {
    expect(screen.getByText('You are invited to a team')).toBeOnTheScreen();
  });

  test('keeps the line that says what the app is for', () => {
    expect(screen.getByText(/^Table tennis practices/)).toBeOnTheScreen();
  });

  test('selects sign-up', () => {
    expect(screen.getByRole('radio', { name: 'Sign up' })).toBeChecked();
  });
});

test('switching the language leaves no field error in the previous one', async () => {
  await launchApp(server);
  await submitSignIn({ email: user.email, password: '' });
  await screen.findByText('This is required.');
  await pressButton('日本語');
  expect(screen.queryByText('This is required.')).toBeNull();
});

test.each(['Terms of use', 'Privacy'])('%s shows the configured operator', async (title) => {
  await launchApp(server, null, { operator: { name: 'Urawa TTC', contact: 'help@example.com' } });
  await pressButton(title);
  expect(await screen.findByText('Urawa TTC')).toBeOnTheScreen();
  expect(screen.getByText('help@example.com')).toBeOnTheScreen();
});

test('a legal page omits an operator that is not configured', async () => {
  await launchApp(server, null, { operator: { name: '', contact: undefined } });
  await pressButton('Privacy');
  await screen.findByText('What is stored');
  expect(screen.queryByText(/^(Operator|Contact)$/)).toBeNull();
});

test.each([
  ['offline', /^You are offline/],
  ['timeout', /^The server did not answer/],
])('sign-in shows an inline error in %s mode', async (mode, expectedMessage) => {
  await launchApp(server);
  server.setMode(mode);
  await submitSignIn(user);
  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
});

test('a short password is reported beside its field', async () => {
  await launchApp(server);
  await pressRole('radio', 'Sign up');
  await fillField('Email', 'new@example.com');
  await fillField('Password', 'short');
  await pressButton('Create account');
  expect(await screen.findByText('Use at least 10 characters.')).toBeOnTheScreen();
});

test('the token is stored in the keychain and nowhere else', async () => {
  const phone = await launchApp(server);
  await submitSignIn(user);
  await screen.findByRole('tab', { name: 'Me' });
  await phone.restartApp();

  const token = await phone.device.keychain.getToken();
  expect(token).toEqual(expect.any(String));
  expect(await phone.readStorage()).not.toContain(token);
});

test('signing out offline deletes the account’s data from the phone', async () => {
  const phone = await launchApp(server, user);
  await pressRole('tab', 'Me');
  await phone.setOnline(false);
  await pressButton('Sign out');
  await pressButton('Sign out');
  await screen.findByLabelText('Email');

  expect(await phone.device.keychain.getToken()).toBeNull();
  await waitFor(async () => expect(await phone.readStorage()).not.toContain(user.id));
});

test('an expired session returns to sign-in with the reason', async () => {
  const phone = await launchApp(server, user);
  server.setMode('unauthorized');
  await phone.restartApp();
  expect(await screen.findByText(/^You were signed out/)).toBeOnTheScreen();
});

test('a mistyped current password does not end the session', async () => {
  const phone = await launchApp(server, user);
  await pressRole('tab', 'Me');
  await pressButton(/Account and privacy/);
  await pressButton(/Change password/);
  await fillField('Current password', 'not-the-password');
  await fillField('New password', 'backhand-flick');
  await pressButton('Save');

  expect(await screen.findByText('The current password is wrong.')).toBeOnTheScreen();
  expect(await phone.device.keychain.getToken()).toBe(user.token);
});
