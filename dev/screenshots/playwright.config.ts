import { defineConfig } from '@playwright/test';

import e2eConfig from '../../e2e/playwright.config';
import { environment, OUTPUT_DIRECTORY } from '../../e2e/support/environment';

export default defineConfig({
  ...e2eConfig,
  testDir: 'scenes',
  testMatch: '*.ts',
  outputDir: `../../${OUTPUT_DIRECTORY}/screenshot-failures`,
  timeout: 900_000,
  webServer: [e2eConfig.webServer!]
    .flat()
    .filter(server => server.url !== environment.WEBSITE_URL)
    .map(server => ({ ...server, cwd: '../..' })),
});
