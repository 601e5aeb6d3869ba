const { defineConfig } = require('@playwright/test');
const which = require('which');

const { PREVIEW_PORT, PREVIEW_URL, SERVER_PORT, SERVER_URL } = require('./e2e/support/addresses');

const databaseUrl = new URL(process.env.TEST_DATABASE_URL ?? 'postgres:///');
databaseUrl.pathname = `sumac_e2e_${SERVER_PORT}`;

module.exports = defineConfig({
  projects: [
    { name: 'e2e', testDir: 'e2e/tests' },
    { name: 'bench', testDir: 'e2e/bench', workers: 1 },
    { name: 'screenshots', testDir: 'e2e/screenshots' },
  ],
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  timeout: 90_000,
  expect: { timeout: 15_000 },
  use: {
    baseURL: PREVIEW_URL,
    launchOptions: {
      executablePath: process.env.CHROMIUM_PATH ?? which.sync('chromium'),
      // Phones do not hint glyphs, and hinting changes the width of text.
      args: ['--font-render-hinting=none'],
    },
    viewport: { width: 390, height: 844 },
    locale: `${process.env.SCREENSHOT_LANGUAGE ?? 'en'}-IE`,
    timezoneId: 'Europe/Paris',
    geolocation: { latitude: 48.8566, longitude: 2.3522 },
    permissions: ['geolocation'],
    storageState: {
      cookies: [],
      origins: [
        { origin: PREVIEW_URL, localStorage: [{ name: 'dev.serverUrl', value: SERVER_URL }] },
      ],
    },
    screenshot: 'only-on-failure',
  },
  webServer: [
    {
      command: 'go -C server run ./dev -reset',
      url: `${SERVER_URL}/readyz`,
      env: {
        DATABASE_URL: databaseUrl.href,
        LISTEN_ADDRESS: `127.0.0.1:${SERVER_PORT}`,
        GOOGLE_MAPS_API_KEY: '',
        RATE_LIMIT_PER_MINUTE: '100000',
      },
      timeout: 300_000,
      gracefulShutdown: { signal: 'SIGTERM', timeout: 10_000 },
    },
    {
      command: `sirv dev/preview/dist --single --quiet --host 127.0.0.1 --port ${PREVIEW_PORT}`,
      url: PREVIEW_URL,
    },
  ],
});
