import { defineConfig } from '@playwright/test';
import { getChromiumLaunchOptions } from './dev/scripts/chromium.mts';

export default defineConfig({
  testDir: 'e2e',
  outputDir: 'build/playwright',
  globalSetup: './e2e/support/globalSetup.mts',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  workers: 2,
  timeout: 120_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: {
    actionTimeout: 20_000,
    viewport: { width: 390, height: 844 },
    colorScheme: 'dark',
    permissions: ['clipboard-read', 'clipboard-write'],
    screenshot: 'only-on-failure',
    launchOptions: getChromiumLaunchOptions(),
  },
  projects: [
    { name: 'e2e', testMatch: '*.spec.mts' },
    {
      name: 'screenshots',
      testMatch: '*.screenshots.mts',
      timeout: 600_000,
      use: { contextOptions: { reducedMotion: 'reduce' } },
    },
  ],
});
