const PHONE_OPTIONS = {
  viewport: { width: 390, height: 844 },
  hasTouch: true,
  locale: 'en-US',
  timezoneId: 'Asia/Tokyo',
  reducedMotion: 'reduce',
};

// Chromium logs every 4xx response and offline request, which journeys cause on purpose.
const NETWORK_LOG = /^(Failed to load resource: (net::|.* status of 4)|WebSocket connection to)/;

/** Signs in through the form, in either language, and waits for the tabs. */
export const signIn = async (page, { email, password }) => {
  await page.getByRole('textbox', { name: /^(Email|メールアドレス)$/ }).fill(email);
  await page.getByLabel(/^(Password|パスワード)$/).fill(password);
  await page.getByRole('button', { name: /^(Sign in|ログイン)$/ }).click();
  await page.getByRole('tablist', { includeHidden: true }).waitFor({ state: 'attached' });
};

/**
 * Opens the app in its own browser context, signed in as `user` if given. `link` is the URL that
 * launches the app, and `onError` receives each console error and uncaught exception.
 */
export const launchPhone = async (browser, { previewUrl, user, link, onError, ...options }) => {
  const context = await browser.newContext({ ...PHONE_OPTIONS, ...options });
  const page = await context.newPage();
  page.on('pageerror', (error) => onError(error.stack));
  page.on('console', (message) => {
    if (message.type() === 'error' && !NETWORK_LOG.test(message.text())) onError(message.text());
  });
  await page.goto(link ? `${previewUrl}?link=${encodeURIComponent(link)}` : previewUrl);
  if (user) await signIn(page, user);
  return page;
};
