const {defineConfig} = require('@playwright/test');
const which = require('which');

const CHROMIUM_NAMES = [
  'chromium',
  'chromium-browser',
  'google-chrome',
  'chrome',
];

const executablePath =
  process.env.CHROMIUM ??
  CHROMIUM_NAMES.map((name) => which.sync(name, {nothrow: true})).find(Boolean);
if (!executablePath) {
  throw new Error('Chromium is not on PATH. Set CHROMIUM to its location.');
}

// A server is reused only on a port that was asked for, so that a plain run
// always tests a fresh production build.
const port = process.env.PORT ?? '3030';
const baseURL = `http://localhost:${port}`;

module.exports = defineConfig({
  testDir: '__tests__/browser',
  testMatch: '*-test.js',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  timeout: 90000,
  expect: {timeout: 20000},
  use: {
    baseURL,
    locale: 'en-GB',
    viewport: {width: 390, height: 844},
    launchOptions: {executablePath},
    screenshot: 'only-on-failure',
  },
  webServer: {
    command: 'npm run build && npm start',
    env: {PORT: port, NO_UPDATE_CHECK: '1'},
    url: baseURL,
    reuseExistingServer: Boolean(process.env.PORT),
    timeout: 600000,
  },
});
