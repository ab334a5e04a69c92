import { defineConfig } from '@playwright/test';
import { getLaunchOptions } from '../../dev/chromium.js';

export default defineConfig({
  testMatch: '*.journey.js',
  globalSetup: './support/globalSetup.js',
  outputDir: '../../test-results',
  fullyParallel: true,
  forbidOnly: true,
  workers: 2,
  timeout: 120_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: { launchOptions: getLaunchOptions(), actionTimeout: 20_000, screenshot: 'only-on-failure' },
});
