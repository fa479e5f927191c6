import {defineConfig} from '@playwright/test';

import {findChromiumPath} from './dev/findChromiumPath';

export default defineConfig({
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',

  // Generous limits for a slow or busy machine. No passing test waits for one.
  timeout: 120_000,
  expect: {timeout: 30_000},

  // Port 0 is any free port. Playwright copies the named group to process.env.PREVIEW_URL.
  webServer: {
    command: 'npm run -s dev -- --port 0 --bundle',
    wait: {stdout: /(?<preview_url>http:\/\/127\.0\.0\.1:\d+)/},
    timeout: 120_000,
    gracefulShutdown: {signal: 'SIGTERM', timeout: 5_000},
  },

  use: {
    baseURL: process.env.PREVIEW_URL,
    launchOptions: {executablePath: findChromiumPath()},
    locale: 'en-GB',
    timezoneId: 'Europe/Berlin',
  },

  projects: [
    {
      name: 'e2e',
      testDir: 'test/e2e',
      testMatch: '*.spec.ts',
      outputDir: 'test-results/e2e',
      // The tests share one stand-in hub.
      workers: 1,
      use: {
        viewport: {width: 1440, height: 960},
        screenshot: 'only-on-failure',
      },
    },
    {
      name: 'screenshots',
      testDir: 'test/screenshots',
      testMatch: '*.spec.ts',
      outputDir: 'test-results/screenshots',
      fullyParallel: true,
      use: {viewport: {width: 393, height: 852}, deviceScaleFactor: 2},
    },
  ],
});
