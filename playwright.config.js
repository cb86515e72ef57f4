import { defineConfig } from '@playwright/test';
import { chromiumOptions } from './dev/chromium.js';

export default defineConfig({
  testDir: 'e2e/hq',
  timeout: 120_000,
  expect: { timeout: 20_000 },
  workers: 2,
  forbidOnly: true,
  reporter: 'list',
  use: {
    launchOptions: chromiumOptions(),
    viewport: { width: 1280, height: 720 },
    screenshot: 'only-on-failure',
  },
});
