import { defineConfig } from '@playwright/test';

import { getLaunchOptions } from '../dev/chromium';
import { COMMANDS, PYTHON_BIN } from '../dev/launcher/commands';
import { environment, OUTPUT_DIRECTORY } from './support/environment';

function buildStaticSiteCommand(directory: string): string {
  const options = `--config ${directory}/vite.config.mts --outDir "$PWD/${OUTPUT_DIRECTORY}/${directory}" --logLevel error`;
  return `npx vite build ${options} --emptyOutDir && npx vite preview ${options}`;
}

const SERVERS = [
  {
    command: [
      `${PYTHON_BIN}/python -m dev.server.databases drop`,
      COMMANDS.prepareDatabase,
      `npx concurrently --raw --kill-others '${COMMANDS.api}' '${COMMANDS.worker}'`,
    ].join(' && '),
    url: `${environment.API_URL}/ready`,
  },
  {
    command: COMMANDS.employerSite,
    url: `${environment.EMPLOYER_SITE_URL}/_submissions`,
  },
  {
    command: buildStaticSiteCommand('dev/preview'),
    url: environment.PREVIEW_URL,
  },
  {
    command: buildStaticSiteCommand('companion/website'),
    url: environment.WEBSITE_URL,
  },
];

export default defineConfig({
  testMatch: '*.test.ts',
  outputDir: `../${OUTPUT_DIRECTORY}/results`,
  reporter: 'list',
  fullyParallel: true,
  workers: 2,
  timeout: 180_000,
  expect: { timeout: 45_000 },
  use: {
    baseURL: environment.PREVIEW_URL,
    viewport: { width: 390, height: 844 },
    contextOptions: { reducedMotion: 'reduce' },
    launchOptions: getLaunchOptions(),
    actionTimeout: 45_000,
    screenshot: 'only-on-failure',
  },
  webServer: SERVERS.map(server => ({
    ...server,
    cwd: '..',
    env: environment,
    timeout: 600_000,
    reuseExistingServer: !process.env.CI,
  })),
});
