import sharp from 'sharp';
import { PASSWORD } from '../support/users.js';
import {
  checkScreen,
  confirmDialog,
  fillField,
  getButton,
  getText,
  openTab,
  selectOption,
  selectRadio,
  signUp,
  tapButton,
} from './support/actions.js';
import { expect, test } from './support/fixtures.js';
import { signIn } from './support/phone.js';

const NEW_PASSWORD = 'backhand-flick';

test('a new user signs up and sets up a profile', async ({ openPhone }) => {
  const page = await openPhone();
  await signUp(page);

  await fillField(page, 'Display name', 'Haru Sano');
  await selectOption(page, 'Playing style', 'Penhold attack');
  await selectOption(page, 'Region', 'Saitama');
  await checkScreen(page, 'profile-setup');
  await tapButton(page, 'Get started');

  await openTab(page, /^Me$/);
  await expect(getText(page, /^Penhold attack ·\s*Saitama$/)).toBeVisible();
  await checkScreen(page, 'me');
});

test('a wrong password shows an inline error', async ({ server, openPhone }) => {
  const { email } = await server.signUp();
  const page = await openPhone();
  await fillField(page, 'Email', email);
  await fillField(page, 'Password', 'not-the-password');
  await tapButton(page, 'Sign in');
  await expect(page.getByRole('alert')).toContainText('Wrong email or password.');
  await checkScreen(page, 'sign-in');
});

test('the session survives a restart', async ({ server, openPhone }) => {
  const page = await openPhone(await server.signUp('Haru Sano'));
  await openTab(page, /^Me$/);
  await page.reload();
  await openTab(page, /^Me$/);
  await expect(getText(page, 'Haru Sano')).toBeVisible();
});

test('a mailed code resets the password and signs in', async ({ server, openPhone }) => {
  const { email } = await server.signUp();
  const page = await openPhone();
  await fillField(page, 'Email', email);
  await tapButton(page, 'Forgot your password?');
  await tapButton(page, 'Send code');
  const [code] = (await server.takeMail(email)).text.match(/\d{8}/);
  await fillField(page, 'Code', code);
  await fillField(page, 'New password', NEW_PASSWORD);
  await checkScreen(page, 'reset-password');
  await tapButton(page, 'Set password and sign in');
  await expect(page.getByRole('tablist')).toBeVisible();
});

test('a changed password works at the next sign-in', async ({ server, openPhone }) => {
  const user = await server.signUp();
  const page = await openPhone(user);
  await openTab(page, /^Me$/);
  await tapButton(page, /^Account and privacy/);
  await tapButton(page, /^Change password/);
  await fillField(page, 'Current password', PASSWORD);
  await fillField(page, 'New password', NEW_PASSWORD);
  await tapButton(page, 'Save');
  await expect(getText(page, 'Password changed.')).toBeVisible();
  await tapButton(page, 'Back');
  await tapButton(page, 'Sign out');
  await checkScreen(page, 'sign-out');
  await confirmDialog(page, 'Sign out');

  await signIn(page, { email: user.email, password: NEW_PASSWORD });
  await expect(page.getByRole('tablist')).toBeVisible();
});

test('a chosen photo becomes the avatar', async ({ server, openPhone }) => {
  const page = await openPhone(await server.signUp());
  const image = sharp({ create: { width: 800, height: 600, channels: 3, background: 'teal' } });
  await openTab(page, /^Me$/);
  await tapButton(page, 'Edit profile');
  const fileChooser = page.waitForEvent('filechooser');
  await tapButton(page, 'Choose photo');
  const buffer = await image.png().toBuffer();
  await (await fileChooser).setFiles({ name: 'photo.png', mimeType: 'image/png', buffer });
  await tapButton(page, 'Save');
  await expect(getButton(page, 'Edit profile')).toBeVisible();
  await expect(page.locator('img[src*="/photos/"]')).toHaveJSProperty('naturalWidth', 320);
});

test('the chosen language survives a restart', async ({ server, openPhone }) => {
  const page = await openPhone(await server.signUp(), { viewport: { width: 320, height: 640 } });
  await openTab(page, /^Me$/);
  await tapButton(page, /^Language and appearance/);
  await selectRadio(page, 'Light');
  await selectRadio(page, '日本語');
  await checkScreen(page, 'display-ja');
  await page.reload();
  await openTab(page, 'マイページ');
  await expect(getText(page, '日本語・ライト')).toBeVisible();
  await checkScreen(page, 'me-ja');
});
