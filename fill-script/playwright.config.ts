import { defineConfig } from '@playwright/test';
import { getLaunchOptions } from '../dev/chromium';

export default defineConfig({
  testDir: 'tests',
  globalSetup: './tests/support/buildScript.ts',
  outputDir: '../test-results/fill-script',
  forbidOnly: true,
  workers: 1,
  timeout: 90_000,
  expect: { timeout: 30_000 },
  reporter: 'dot',
  use: { launchOptions: getLaunchOptions() },
});
