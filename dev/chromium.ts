import type { LaunchOptions } from 'playwright-core';
import which from 'which';

// These start renderer processes that no test uses, which triples the CPU time of a context.
const DISABLED_FEATURES = [
  'SpareRendererForSitePerProcess',
  'WebUIOmniboxAimPopup',
  'WebUIOmniboxPopup',
  // Chromium reads only the last --disable-features, so these repeat Playwright's own.
  'DestroyProfileOnBrowserClose',
  'HttpsUpgrades',
  'MediaRouter',
  'OptimizationHints',
  'PaintHolding',
];

export function getLaunchOptions(): LaunchOptions {
  const executablePath = which.sync(process.env.CHROMIUM_PATH || 'chromium', {
    nothrow: true,
  });
  if (!executablePath) {
    throw new Error(
      'Chromium is missing. Put chromium on PATH or set CHROMIUM_PATH.',
    );
  }
  return {
    executablePath,
    chromiumSandbox: process.getuid?.() !== 0,
    args: [`--disable-features=${DISABLED_FEATURES.join(',')}`],
  };
}
