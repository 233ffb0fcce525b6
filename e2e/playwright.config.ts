import path from 'node:path';
import { defineConfig } from '@playwright/test';
import { BUILD_DIRECTORY } from '../dev/scripts/paths';
import { TIME_ZONE } from './support/api';
import { findChromium } from './support/chromium';
import { PREVIEW_URL, webServers } from './support/servers';

export default defineConfig({
  outputDir:
    process.env.E2E_OUTPUT_DIRECTORY ?? path.join(BUILD_DIRECTORY, 'e2e'),
  forbidOnly: Boolean(process.env.CI),
  fullyParallel: true,
  reporter: 'list',
  timeout: 90_000,
  expect: { timeout: 15_000 },
  webServer: webServers,
  use: {
    actionTimeout: 15_000,
    baseURL: PREVIEW_URL,
    colorScheme: 'dark',
    launchOptions: {
      executablePath: findChromium(),
      args: ['--disable-lcd-text'],
    },
    locale: 'en-US',
    screenshot: 'only-on-failure',
    timezoneId: TIME_ZONE,
    viewport: { width: 390, height: 844 },
  },
  projects: [
    { name: 'flows', testMatch: '*.spec.ts' },
    { name: 'speed', testMatch: 'speed/*.speed.ts', timeout: 300_000 },
    {
      name: 'screenshots',
      testMatch: 'screenshots/*.shots.ts',
      timeout: 300_000,
      use: { deviceScaleFactor: Number(process.env.SCREENSHOT_SCALE ?? 1) },
    },
  ],
});
