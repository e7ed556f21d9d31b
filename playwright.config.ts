import { defineConfig } from '@playwright/test';

import { findChromium } from './e2e/support/chromium';

const PORT = process.env.E2E_PORT ?? '8473';
/** Set APP_URL to test an app that is already being served. */
const servedApp = process.env.APP_URL;

export default defineConfig({
  testDir: 'e2e',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  workers: 2,
  timeout: 120_000,
  expect: { timeout: 30_000 },
  reporter: 'list',
  use: {
    baseURL: servedApp ?? `http://127.0.0.1:${PORT}`,
    viewport: { width: 390, height: 844 },
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: findChromium() },
  },
  webServer: servedApp
    ? undefined
    : { command: `node e2e/support/serve.mjs dist/web ${PORT}`, url: `http://127.0.0.1:${PORT}` },
});
