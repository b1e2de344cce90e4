import { defineConfig } from '@playwright/test';
import which from 'which';

export default defineConfig({
  timeout: 120_000,
  expect: { timeout: 20_000 },
  forbidOnly: true,
  reporter: 'list',
  workers: 2,
  use: {
    launchOptions: { executablePath: process.env.CHROMIUM_PATH ?? which.sync('chromium') },
    // The production build serves TLS with a certificate that the test generates.
    ignoreHTTPSErrors: true,
    screenshot: 'only-on-failure',
  },
});
