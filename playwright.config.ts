import { defineConfig } from '@playwright/test';
import { launchOptions } from './scripts/chromium.mjs';

const PORT = 4817;

export default defineConfig({
  testDir: 'e2e',
  fullyParallel: true,
  forbidOnly: true,
  timeout: 120_000,
  expect: { timeout: 10_000 },
  reporter: 'list',
  use: {
    baseURL: `http://127.0.0.1:${PORT}`,
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    isMobile: true,
    timezoneId: 'America/New_York',
    actionTimeout: 15_000,
    serviceWorkers: 'block',
    // A name for the test server that browsers do not count as a secure address.
    launchOptions: launchOptions(['--host-resolver-rules=MAP laptop.test 127.0.0.1'])
  },
  webServer: {
    command: `npx sirv dist --single --quiet --host 127.0.0.1 --port ${PORT}`,
    port: PORT
  }
});
