import { defineConfig } from '@playwright/test';

import { findChromium } from './e2e/support/chromium';

export default defineConfig({
  globalSetup: './e2e/support/globalSetup.ts',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  timeout: 120_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: {
    viewport: { width: 390, height: 844 },
    locale: 'ko-KR',
    timezoneId: 'Asia/Seoul',
    colorScheme: 'light',
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: findChromium(),
      args: [
        '--disable-background-networking',
        '--disable-component-update',
        '--disable-quic',
        '--disable-sync',
      ],
    },
  },
  projects: [
    { name: 'e2e', testDir: 'e2e', testIgnore: 'e2e/screenshots/**' },
    { name: 'screenshots-ko-light', testDir: 'e2e/screenshots', use: { deviceScaleFactor: 2 } },
    {
      name: 'screenshots-en-dark',
      testDir: 'e2e/screenshots',
      use: {
        deviceScaleFactor: 2,
        viewport: { width: 360, height: 640 },
        locale: 'en-US',
        colorScheme: 'dark',
      },
    },
  ],
});
