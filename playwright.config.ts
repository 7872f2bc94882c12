import { execSync } from 'node:child_process';
import { defineConfig } from '@playwright/test';

const PORT = 8090;
const TABLET = { width: 1194, height: 834 };
const PHONE = { width: 390, height: 844 };

const chromiumPath = execSync('command -v chromium').toString().trim();

export default defineConfig({
  fullyParallel: true,
  workers: 2,
  timeout: 180_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    baseURL: `http://127.0.0.1:${PORT}`,
    actionTimeout: 20_000,
    locale: 'en-US',
    timezoneId: 'Asia/Manila',
    launchOptions: { executablePath: chromiumPath, args: ['--disable-background-networking'] },
  },
  projects: [
    { name: 'tablet', testDir: 'tests/e2e', use: { viewport: TABLET } },
    { name: 'phone', testDir: 'tests/e2e', use: { viewport: PHONE } },
    { name: 'screenshots', testDir: 'tests/screenshots' },
    { name: 'screen-benchmarks', testDir: 'tests/benchmarks', use: { viewport: TABLET } },
  ],
  webServer: {
    command: `serve dev/dist --listen tcp://127.0.0.1:${PORT} --no-clipboard --no-request-logging`,
    env: { NO_UPDATE_CHECK: '1' },
    port: PORT,
  },
});
