import { defineConfig } from '@playwright/test';

import { chromiumOnPath } from './scripts/chromium.mjs';

export default defineConfig({
  outputDir: '.cache/playwright',
  forbidOnly: true,
  use: {
    launchOptions: { executablePath: chromiumOnPath },
    locale: 'en-GB',
    timezoneId: 'Europe/London',
    actionTimeout: 15_000,
  },
  reporter: [['list'], ['json', { outputFile: '.cache/playwright.json' }]],
  timeout: 90_000,
  expect: { timeout: 10_000 },
  workers: '75%',
  projects: [
    { name: 'browser', testDir: 'e2e', fullyParallel: true },
    { name: 'server', testDir: 'server/__tests__' },
    { name: 'bench', testDir: 'bench', testMatch: '*.bench.ts', timeout: 1_800_000 },
  ],
});
