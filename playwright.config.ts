import { defineConfig } from '@playwright/test';

import { API_PORT, API_URL, APP_PORT, APP_URL, findChromium } from './e2e/support/environment';

// A cold Go build or web bundle takes minutes on a small machine.
const START_TIMEOUT_MS = 600_000;

export default defineConfig({
  testDir: 'e2e',
  outputDir: 'build/playwright',
  fullyParallel: true,
  forbidOnly: true,
  workers: 2,
  reporter: 'list',
  timeout: 120_000,
  expect: { timeout: 15_000 },
  use: {
    baseURL: APP_URL,
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    contextOptions: { reducedMotion: 'reduce' },
    actionTimeout: 15_000,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: findChromium() },
  },
  projects: [
    { name: 'tests', testMatch: '*.spec.ts' },
    { name: 'benchmarks', testMatch: '*.benchmark.ts', timeout: 1_800_000 },
    {
      name: 'screenshots',
      testMatch: '*.screenshots.ts',
      timeout: 300_000,
      use: {
        storageState: {
          cookies: [],
          origins: [
            {
              origin: APP_URL,
              localStorage: [{ name: 'snagline.permission.notifications', value: 'granted' }],
            },
          ],
        },
      },
    },
  ],
  webServer: [
    {
      command: 'go -C backend run ./dev -temporary',
      env: { HTTP_ADDR: `127.0.0.1:${API_PORT}` },
      url: `${API_URL}/readyz`,
      timeout: START_TIMEOUT_MS,
      // The server drops its temporary database on this signal.
      gracefulShutdown: { signal: 'SIGINT', timeout: 30_000 },
    },
    {
      command: `npx expo export --platform web --no-minify && npx expo serve --port ${APP_PORT}`,
      cwd: 'dev',
      env: { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
      url: APP_URL,
      timeout: START_TIMEOUT_MS,
    },
  ],
});
