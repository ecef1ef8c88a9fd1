import { defineConfig } from '@playwright/test';
import { chromiumLaunchOptions } from './tools/chromium';

const port = process.env.E2E_PORT ?? '4173';
const baseURL = `http://127.0.0.1:${port}`;

export default defineConfig({
  testDir: 'e2e',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  retries: 0,
  reporter: 'list',
  // These only catch a hang. Speed is for the benchmarks to judge.
  timeout: 180_000,
  expect: { timeout: 30_000 },
  use: {
    baseURL,
    viewport: { width: 390, height: 844 },
    locale: 'en-US',
    timezoneId: 'America/New_York',
    actionTimeout: 60_000,
    // Each test has a new profile, and would cache the whole app. offline.spec.ts allows them.
    serviceWorkers: 'block',
    screenshot: 'only-on-failure',
    launchOptions: chromiumLaunchOptions(),
  },
  webServer: {
    command: 'npm run preview',
    env: { PORT: port },
    url: baseURL,
    // A server already on the port may be serving another checkout's build.
    reuseExistingServer: false,
    timeout: 120_000,
  },
});
