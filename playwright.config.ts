import { defineConfig } from '@playwright/test';

import { phoneScreen } from './e2e/support/browser';
import { launchOptions } from './scripts/lib/chromium';

export default defineConfig({
  testDir: 'e2e',
  forbidOnly: true,
  reporter: 'list',
  workers: 1,
  // Long enough for a busy machine. Speed is measured in bench/, never here.
  timeout: 180_000,
  expect: { timeout: 30_000 },
  use: {
    ...phoneScreen,
    launchOptions: launchOptions(),
    actionTimeout: 45_000,
    screenshot: 'only-on-failure',
  },
});
