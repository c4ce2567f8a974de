import type { LaunchOptions } from 'playwright-core';
import which from 'which';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

export function findChromiumPath(): string | undefined {
  const configuredPath = process.env.CHROMIUM_PATH;
  return (configuredPath ? [configuredPath] : EXECUTABLE_NAMES)
    .map(name => which.sync(name, { nothrow: true }))
    .find(path => path !== null);
}

export function getLaunchOptions(): LaunchOptions {
  const executablePath = findChromiumPath();
  if (!executablePath) {
    throw new Error(
      'Chromium is not on PATH. Install it or set CHROMIUM_PATH.',
    );
  }
  return { executablePath, chromiumSandbox: process.getuid?.() !== 0 };
}
