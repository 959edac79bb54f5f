import { defineConfig } from '@playwright/test';
import { findChromium } from './e2e/support/find-chromium';
import { API_PORT, APP_PORT, APP_URL, PHONE } from './e2e/support/preview';

export default defineConfig({
  testDir: 'e2e',
  // The preview's bundle names one API address, so flows take turns.
  workers: 1,
  timeout: 120_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  globalSetup: './e2e/support/build-bundle.ts',
  use: {
    baseURL: APP_URL,
    viewport: PHONE,
    locale: 'en-GB',
    timezoneId: 'UTC',
    actionTimeout: 20_000,
    contextOptions: { reducedMotion: 'reduce' },
    launchOptions: { executablePath: findChromium() },
    screenshot: 'only-on-failure',
  },
  webServer: {
    command: `npx expo start --port ${APP_PORT}`,
    cwd: 'apps/mobile/dev',
    url: APP_URL,
    timeout: 180_000,
    reuseExistingServer: process.env.APP_PORT !== undefined,
    env: {
      EXPO_PUBLIC_API_PORT: String(API_PORT),
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_UNSTABLE_HEADLESS: '1',
    },
  },
});
