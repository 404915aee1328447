import {defineConfig} from '@playwright/test';

// Apart from the journeys, because these tests need no browser and use all of a small machine.
export default defineConfig({
  testMatch: '*.fault.ts',
  forbidOnly: Boolean(process.env.CI),
  workers: 1,
  timeout: 600_000,
  // Longer than the app's longest retry delay.
  expect: {timeout: 240_000},
  reporter: [['list', {printSteps: true}]],
});
