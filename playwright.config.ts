import { defineConfig, type PlaywrightTestConfig } from '@playwright/test';

import { API_ORIGIN, API_PORT, PREVIEW_ORIGIN, PREVIEW_PORT } from './e2e/support/origins';
import { findChromiumPath } from './scripts/chromium';

type WebServer = Exclude<PlaywrightTestConfig['webServer'], unknown[] | undefined>;

export const apiServer: WebServer = {
  command: 'poetry -C server run python -m dev.run_server --e2e',
  env: { API_HOST: '127.0.0.1', API_PORT },
  url: `${API_ORIGIN}/health`,
  // The server deletes its database on SIGTERM.
  gracefulShutdown: { signal: 'SIGTERM', timeout: 15_000 },
  timeout: 180_000,
};

export function definePreviewServer(port: string, extraOptions = ''): WebServer {
  return {
    command: `npx expo start dev/preview --web --localhost --no-dev --minify --port ${port} ${extraOptions}`,
    env: {
      BROWSER: 'none',
      EXPO_PUBLIC_API_PORT: API_PORT,
      EXPO_NO_TELEMETRY: '1',
      EXPO_NO_WEB_SETUP: '0',
      EXPO_OFFLINE: '1',
      EXPO_UNSTABLE_HEADLESS: '1',
    },
    url: `http://localhost:${port}`,
    timeout: 180_000,
  };
}

export default defineConfig({
  testDir: 'e2e',
  globalSetup: './e2e/support/buildPreview.ts',
  fullyParallel: true,
  workers: '100%',
  forbidOnly: true,
  timeout: 240_000,
  expect: { timeout: 15_000 },
  reporter: 'dot',
  use: {
    baseURL: PREVIEW_ORIGIN,
    storageState: {
      cookies: [],
      origins: [{ origin: PREVIEW_ORIGIN, localStorage: [{ name: 'apiPort', value: API_PORT }] }],
    },
    viewport: { width: 390, height: 844 },
    actionTimeout: 20_000,
    launchOptions: { executablePath: findChromiumPath() },
    screenshot: 'only-on-failure',
  },
  webServer: [apiServer, definePreviewServer(PREVIEW_PORT)],
});
