import {defineConfig} from '@playwright/test';
import {findChromium} from './e2e/support/chromium';
import {PREVIEW_PORT, PREVIEW_URL} from './e2e/support/ports';

/** Journeys use development mode, in which React reports mistakes. Production mode renders faster. */
const PREVIEW_MODE = process.env.E2E_PREVIEW_MODE ?? 'development';

export default defineConfig({
  testDir: 'e2e',
  projects: [
    {name: 'journeys', testMatch: '*.spec.ts'},
    {name: 'screenshots', testMatch: '*.capture.ts', timeout: 600_000},
  ],
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  workers: 2,
  timeout: 120_000,
  expect: {timeout: 20_000},
  reporter: 'list',
  use: {
    baseURL: PREVIEW_URL,
    actionTimeout: 20_000,
    launchOptions: {executablePath: findChromium()},
    locale: 'en-US',
    timezoneId: 'America/New_York',
    viewport: {width: 390, height: 844},
    hasTouch: true,
  },
  webServer: {
    command: `npm run dev:preview -- --port ${PREVIEW_PORT} --mode ${PREVIEW_MODE} --no-optimization-minimize --no-optimization-concatenate-modules --no-live-reload --no-web-socket-server`,
    url: `${PREVIEW_URL}/main.js`,
    reuseExistingServer: !process.env.CI,
    timeout: 600_000,
  },
});
