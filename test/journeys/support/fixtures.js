import { test as baseTest, expect } from '@playwright/test';
import { startBuiltPreview } from '../../../dev/preview/server.js';
import { systemClock } from '../../../server/src/platform/clock.js';
import { startTestServer } from '../../support/server.js';
import { launchPhone } from './phone.js';

export { expect };

export const test = baseTest.extend({
  /** The real server from `startTestServer`, shared by the tests of one worker. */
  server: [
    // eslint-disable-next-line no-empty-pattern -- Playwright requires a destructuring pattern.
    async ({}, provide) => {
      const server = await startTestServer({ clock: systemClock });
      await provide(server);
      await server.stop();
    },
    { scope: 'worker' },
  ],

  previewUrl: [
    async ({ server }, provide) => {
      const preview = await startBuiltPreview(server.url);
      await provide(preview.url);
      await preview.stop();
    },
    { scope: 'worker' },
  ],

  /** `openPhone(user?, options?)` resolves to a page. Any console error fails the test. */
  openPhone: async ({ browser, previewUrl }, provide) => {
    const errors = [];
    const onError = (error) => errors.push(error);
    await provide((user, options) =>
      launchPhone(browser, { previewUrl, user, onError, ...options }),
    );
    await Promise.all(browser.contexts().map((context) => context.close()));
    expect(errors).toEqual([]);
  },
});
