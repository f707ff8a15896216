import { execSync } from 'node:child_process';

import { defineConfig } from '@playwright/test';

import { API_PORT, API_URL, PREVIEW_PORT, PREVIEW_URL } from './e2e/support/addresses';

const chromiumPath =
  process.env.CHROMIUM_PATH ?? execSync('command -v chromium || command -v chromium-browser').toString().trim();

export default defineConfig({
  workers: 1,
  retries: 0,
  timeout: 90_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  forbidOnly: Boolean(process.env.CI),
  use: {
    baseURL: PREVIEW_URL,
    viewport: { width: 390, height: 844 },
    locale: 'en-US',
    timezoneId: 'UTC',
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    contextOptions: { reducedMotion: 'reduce' },
    permissions: ['microphone', 'camera', 'clipboard-read', 'clipboard-write'],
    launchOptions: {
      executablePath: chromiumPath,
      args: ['--use-fake-device-for-media-stream', '--autoplay-policy=no-user-gesture-required', '--disable-quic'],
    },
  },
  projects: [
    { name: 'e2e', testDir: 'e2e', testMatch: '**/*.spec.ts' },
    {
      name: 'screenshots',
      testDir: 'e2e/screenshots',
      testMatch: '**/*.screens.ts',
      timeout: 300_000,
      use: { deviceScaleFactor: 2 },
    },
    { name: 'benchmark', testDir: 'e2e/benchmarks', testMatch: '**/*.benchmark.ts', timeout: 300_000 },
  ],
  webServer: [
    {
      command: `.venv/bin/python -m dev --port ${API_PORT} --scratch-suffix _e2e`,
      cwd: 'server',
      url: `${API_URL}/config`,
      timeout: 120_000,
    },
    {
      command: `NO_UPDATE_CHECK=1 serve dev/dist --single --no-compression --no-clipboard --listen tcp://127.0.0.1:${PREVIEW_PORT}`,
      url: PREVIEW_URL,
    },
  ],
});
