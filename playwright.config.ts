import { defineConfig } from '@playwright/test';
import { chromiumOptions, PHONE } from './scripts/chromium';

export default defineConfig({
  testDir: 'test/browser',
  globalSetup: './test/browser/servePreview.ts',
  fullyParallel: true,
  forbidOnly: true,
  reporter: 'list',
  timeout: 120_000,
  expect: { timeout: 15_000 },
  use: { viewport: PHONE, launchOptions: chromiumOptions(), actionTimeout: 15_000, screenshot: 'only-on-failure' },
});
