import { defineConfig } from '@playwright/test';
import { getChromiumLaunchOptions } from './support/chromium.js';

export default defineConfig({
  testMatch: '*.spec.js',
  outputDir: '../../build/e2e',
  // Node loads these modules itself; Playwright would convert them to CommonJS.
  build: { external: ['**/src/**'] },
  reporter: 'list',
  fullyParallel: true,
  forbidOnly: true,
  workers: 2,
  timeout: 120_000,
  expect: { timeout: 20_000 },
  use: { launchOptions: getChromiumLaunchOptions() },
});
