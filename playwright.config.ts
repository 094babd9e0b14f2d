import { defineConfig } from '@playwright/test';
import { findBrowser } from './scripts/browser';

const PORT = process.env.E2E_PORT ?? '8391';

export default defineConfig({
  testDir: 'e2e',
  fullyParallel: true,
  workers: 2,
  timeout: 120_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    baseURL: `http://127.0.0.1:${PORT}`,
    viewport: { width: 390, height: 844 },
    timezoneId: 'America/New_York',
    locale: 'en-US',
    actionTimeout: 20_000,
    launchOptions: { executablePath: findBrowser() },
  },
  webServer: {
    command: 'tsx backend/src/stand-in/main.ts',
    url: `http://127.0.0.1:${PORT}/healthz`,
    env: {
      PORT,
      HOST: '127.0.0.1',
      RATE_LIMIT_PER_MINUTE: '100000',
      STAND_IN: '',
      DATA_DIR: '',
      DATABASE_URL: '',
    },
    gracefulShutdown: { signal: 'SIGTERM', timeout: 2000 },
  },
  projects: [
    { name: 'app', testIgnore: ['acceptance.spec.ts', 'model.spec.ts'] },
    { name: 'acceptance', testMatch: 'acceptance.spec.ts' },
    { name: 'model', testMatch: 'model.spec.ts' },
  ],
});
