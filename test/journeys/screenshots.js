/** Retakes the README's picture from a freshly seeded sample club. */
import path from 'node:path';
import { chromium } from '@playwright/test';
import sharp from 'sharp';
import { getLaunchOptions } from '../../dev/chromium.js';
import { startMailCatcher } from '../../dev/mailCatcher.js';
import { dropDatabase, getDatabaseUrl } from '../../dev/postgres.js';
import { buildPreview, startBuiltPreview } from '../../dev/preview/server.js';
import { createSampleDatabase } from '../../dev/sample/database.js';
import { getEmail, PASSWORD } from '../../dev/sample/people.js';
import { runScript } from '../../dev/script.js';
import { serve } from '../../server/src/serve.js';
import { openTab, selectRadio, tapButton } from './support/actions.js';
import { launchPhone } from './support/phone.js';

const DATABASE_NAME = 'takkyu_biyori_screenshots';
const OUTPUT_PATH = path.join(import.meta.dirname, '../../docs/screenshots.png');
const ANIMATION_MS = 1000;
const GAP_PIXELS = 16;

const captureScreen = async (page) => {
  await page.getByRole('progressbar', { name: '読み込み中' }).waitFor({ state: 'hidden' });
  await page.waitForTimeout(ANIMATION_MS);
  return page.screenshot();
};

const captureScreens = async (page) => {
  const scheduleList = await captureScreen(page);
  await selectRadio(page, '月');
  const scheduleMonth = await captureScreen(page);
  await openTab(page, '集金');
  const fees = await captureScreen(page);
  await openTab(page, '試合');
  await tapButton(page, /ランキング/);
  return [scheduleList, scheduleMonth, fees, await captureScreen(page)];
};

const startSamplePreview = async ({ signal, addCleanup }) => {
  const mailCatcher = await startMailCatcher(() => {});
  addCleanup(mailCatcher.stop);
  const environment = {
    SMTP_URL: mailCatcher.url,
    MAIL_FROM: 'hello@example.com',
    PORT: 0,
    LOG_LEVEL: 'error',
  };
  addCleanup(() => dropDatabase(DATABASE_NAME));
  await createSampleDatabase(DATABASE_NAME, { environment, signal });
  const server = await serve({ ...environment, DATABASE_URL: getDatabaseUrl(DATABASE_NAME) });
  addCleanup(server.stop);
  await buildPreview();
  const preview = await startBuiltPreview(server.url);
  addCleanup(preview.stop);
  return preview.url;
};

await runScript(async (lifecycle) => {
  const previewUrl = await startSamplePreview(lifecycle);
  const browser = await chromium.launch(getLaunchOptions());
  lifecycle.addCleanup(() => browser.close());
  const page = await launchPhone(browser, {
    previewUrl: `${previewUrl}?notifications=denied`,
    user: { email: getEmail('treasurer'), password: PASSWORD },
    locale: 'ja-JP',
    onError: console.error,
  });
  const join = { across: 4, shim: GAP_PIXELS, background: 'dimgray' };
  await sharp(await captureScreens(page), { join })
    .png({ palette: true })
    .toFile(OUTPUT_PATH);
});
