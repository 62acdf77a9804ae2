import { defineConfig } from '@playwright/test';
import { createLaunchOptions } from './tests/e2e/support/chromium';

export default defineConfig({
  testDir: 'tests/e2e',
  globalSetup: './tests/e2e/support/global-setup.ts',
  // Each worker runs a browser and an API process.
  workers: 2,
  forbidOnly: Boolean(process.env.CI),
  timeout: 120_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    launchOptions: createLaunchOptions(),
    actionTimeout: 20_000,
    locale: 'en-SG',
    timezoneId: 'Asia/Singapore',
    permissions: ['camera', 'microphone', 'clipboard-read', 'clipboard-write'],
    // Frames are drawn on the CPU. Tests that involve an animation ask for `no-preference`.
    reducedMotion: 'reduce',
  },
});
