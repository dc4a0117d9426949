import { defineConfig } from '@playwright/test';
import which from 'which';

const PORT = process.env.PORT ?? '8081';
const BASE_URL = `http://127.0.0.1:${PORT}`;

export default defineConfig({
  timeout: 120_000,
  expect: { timeout: 15_000 },
  fullyParallel: true,
  workers: 2,
  reporter: 'list',
  projects: [
    { name: 'e2e', testDir: 'e2e' },
    { name: 'screenshots', testDir: 'scripts/screenshots' },
  ],
  use: {
    baseURL: BASE_URL,
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    timezoneId: 'Asia/Shanghai',
    actionTimeout: 30_000,
    launchOptions: { executablePath: process.env.CHROMIUM_PATH ?? which.sync('chromium') },
  },
  webServer: {
    command: 'npm run dev',
    // Waiting for the bundle keeps its first build out of the first test's timeout.
    url: `${BASE_URL}/dev/main.bundle?platform=web&dev=true&minify=false`,
    env: { PORT },
    reuseExistingServer: !process.env.CI,
    timeout: 600_000,
  },
});
