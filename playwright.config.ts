import { defineConfig, devices } from '@playwright/test';
import { chromiumOptions } from './scripts/chromium';

export default defineConfig({
  testDir: 'test/browser',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  timeout: 180_000,
  expect: { timeout: 20_000 },
  use: {
    launchOptions: chromiumOptions(),
    locale: 'en-GB',
    // A worker would hide requests from `page.route`. The tests of the worker allow it.
    serviceWorkers: 'block',
    viewport: { width: 360, height: 740 },
    // The server guesses a page's layout from it.
    userAgent: devices['Moto G4'].userAgent,
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
  },
});
