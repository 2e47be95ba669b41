const { defineConfig } = require('@playwright/test');
const which = require('which');

const port = Number(process.env.E2E_PORT ?? 4173);

module.exports = defineConfig({
  testDir: 'e2e',
  fullyParallel: true,
  workers: 2,
  timeout: 60000,
  expect: { timeout: 10000 },
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  use: {
    baseURL: `http://127.0.0.1:${port}/`,
    viewport: { width: 360, height: 740 },
    hasTouch: true,
    isMobile: true,
    locale: 'en-US',
    timezoneId: 'UTC',
    // Only e2e/offline.spec.js waits for the whole app to be cached.
    serviceWorkers: 'block',
    actionTimeout: 15000,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: which.sync(process.env.CHROMIUM ?? 'chromium') },
  },
  webServer: { command: `npx sirv dist --dev --quiet --host 127.0.0.1 --port ${port}`, port },
});
