import { execSync } from 'node:child_process';

import { defineConfig } from '@playwright/test';

const PORT = 8091;
/** The address of a dev server that is already running. */
const externalBaseUrl = process.env.E2E_BASE_URL;

function findChromium(): string {
  return process.env.CHROMIUM_PATH ?? execSync('command -v chromium', { encoding: 'utf8' }).trim();
}

export default defineConfig({
  testDir: 'tests/e2e',
  globalSetup: './tests/e2e/support/build-bundle.ts',
  forbidOnly: true,
  reporter: 'list',
  timeout: 120_000,
  expect: { timeout: 30_000 },
  use: {
    baseURL: externalBaseUrl ?? `http://localhost:${PORT}`,
    launchOptions: { executablePath: findChromium() },
    viewport: { width: 390, height: 844 },
    locale: 'en-US',
    screenshot: 'only-on-failure',
  },
  webServer: externalBaseUrl
    ? undefined
    : {
        command: `npm run dev -- --port ${PORT}`,
        port: PORT,
        timeout: 180_000,
        // Scenarios control the operator stub, which an empty DATABASE_URL selects.
        env: { CI: '1', DATABASE_URL: '', EXPO_UNSTABLE_HEADLESS: '1' },
      },
});
