import path from 'node:path';

import type { Page } from '@playwright/test';

import { emulateFontScale } from './fontScale';

const OUTPUT_DIRECTORY = path.resolve(__dirname, '../../screenshots');
const STABLE_FRAME_COUNT = 6;

const REGULAR_PHONE = { width: 390, height: 844 };
const SMALL_PHONE = { width: 320, height: 693 };

const VARIANTS = [
  { name: 'light-390', colorScheme: 'light', viewport: REGULAR_PHONE },
  { name: 'dark-390', colorScheme: 'dark', viewport: REGULAR_PHONE },
  { name: 'dark-320', colorScheme: 'dark', viewport: SMALL_PHONE },
  { name: 'light-320', colorScheme: 'light', viewport: SMALL_PHONE },
  {
    name: 'large-text-320',
    colorScheme: 'light',
    viewport: SMALL_PHONE,
    fontScale: 1.3,
  },
] as const;

const variantFilter = new RegExp(process.env.SCREENSHOT_VARIANTS ?? '');

/** Layout events and sheets take several frames to react to a change. */
async function waitForStableDom(page: Page): Promise<void> {
  await page.evaluate(async requiredFrameCount => {
    await document.fonts.ready;
    let frameCount = 0;
    const observer = new MutationObserver(() => (frameCount = 0));
    observer.observe(document.body, {
      subtree: true,
      childList: true,
      attributes: true,
    });
    while (frameCount++ < requiredFrameCount) {
      await new Promise(requestAnimationFrame);
    }
    observer.disconnect();
  }, STABLE_FRAME_COUNT);
}

async function applyVariant(page: Page, variant: (typeof VARIANTS)[number]) {
  await page.emulateMedia({ colorScheme: variant.colorScheme });
  await page.setViewportSize(variant.viewport);
  await page.evaluate(
    emulateFontScale,
    'fontScale' in variant ? variant.fontScale : 1,
  );
  await waitForStableDom(page);
}

/** Writes the current state of `page` to screenshots/<variant>/<name>.png for each variant. */
export async function captureVariants(page: Page, name: string): Promise<void> {
  for (const variant of VARIANTS.filter(item =>
    variantFilter.test(item.name),
  )) {
    await applyVariant(page, variant);
    await page.screenshot({
      path: path.join(OUTPUT_DIRECTORY, variant.name, `${name}.png`),
    });
  }
  await applyVariant(page, VARIANTS[0]);
}
