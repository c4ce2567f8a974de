import type { Page } from '@playwright/test';

import { ApiUser, loadDesignerResume } from '../../e2e/support/apiUser';
import { environment } from '../../e2e/support/environment';
import { expect, launchApp, test } from '../../e2e/support/fixtures';
import { ApiStubs, type Stubs } from './apiStubs';
import { captureVariants } from './variants';

const REFETCH_DELAY_MS = 10_000;

type Role = Parameters<Page['getByRole']>[0];

export type Step = (context: {
  page: Page;
  user: ApiUser;
  api: ApiStubs;
  featureName: string;
}) => unknown;

/** React logs the errors that its error boundary catches. The browser's own entries have no `args`. */
function collectErrorMessages(page: Page): string[] {
  const messages: string[] = [];
  page.on('pageerror', error => messages.push(error.message));
  page.on('console', entry => {
    if (entry.type() === 'error' && entry.args().length > 0) {
      messages.push(entry.text());
    }
  });
  return messages;
}

/** Declares one test per flow. A flow passes through several scenes, so that the app starts once. */
export function defineFlows(
  featureName: string,
  flows: Record<string, Step[]>,
): void {
  for (const [title, steps] of Object.entries(flows)) {
    test(`${featureName}: ${title}`, async ({ page, user }) => {
      const api = new ApiStubs();
      const errorMessages = collectErrorMessages(page);
      await page.route(`${environment.API_URL}/**`, route =>
        api.handleRoute(route),
      );
      for (const runStep of steps) {
        await runStep({ page, user, api, featureName });
      }
      await page.unrouteAll({ behavior: 'ignoreErrors' });
      expect(errorMessages).toEqual([]);
    });
  }
}

/** Captures a scene once `expectedText` is on screen, as text or as an accessible name. */
export function captureScene(
  name: string,
  expectedText: string | RegExp,
): Step {
  return async ({ page, featureName }) => {
    const element = page
      .getByText(expectedText)
      .or(page.getByLabel(expectedText))
      .filter({ visible: true })
      .first();
    // The app ignores a refetch while the same request is in flight, and so can miss a new stub.
    await element
      .waitFor({ timeout: REFETCH_DELAY_MS })
      .catch(() => triggerRefetch(page));
    await element.waitFor();
    await captureVariants(page, `${featureName}-${name}`);
  };
}

/** Of several matches, presses the last one, which belongs to the topmost sheet. */
export function pressControl(
  name: string | RegExp,
  role: Role = 'button',
): Step {
  return ({ page }) => page.getByRole(role, { name }).last().click();
}

export const openTab = (name: string) => pressControl(name, 'tab');
export const goBack = pressControl(/^Back$/);
export const pressClose = pressControl(/^Close$/);
export const pressEnter: Step = ({ page }) => page.keyboard.press('Enter');

export function fillField(name: string, text: string): Step {
  return ({ page }) =>
    page.getByRole('textbox', { name, exact: true }).last().fill(text);
}

export function scrollToText(text: string): Step {
  return ({ page }) =>
    page
      .getByText(text)
      .filter({ visible: true })
      .last()
      .evaluate(element => element.scrollIntoView({ block: 'center' }));
}

export function chooseResume(buttonName: string): Step {
  return async context => {
    const resume = await loadDesignerResume();
    const fileChooser = context.page.waitForEvent('filechooser');
    await pressControl(buttonName)(context);
    await (await fileChooser).setFiles(resume);
  };
}

export const launchSignedOut: Step = ({ page }) => page.goto('/');
export const launchSignedIn: Step = ({ page, user }) => launchApp(page, user);
export const launchAsNewUser: Step = async ({ page }) =>
  launchApp(page, await ApiUser.signUp());

export const goOffline: Step = ({ page, api }) => {
  api.isOffline = true;
  return page.context().setOffline(true);
};

/** The app refetches what it shows when it returns to the foreground. */
function triggerRefetch(page: Page) {
  return page.evaluate(() =>
    document.dispatchEvent(new Event('visibilitychange')),
  );
}

export function stubApi(stubs: Stubs): Step {
  return ({ page, api }) => {
    api.addStubs(stubs);
    return triggerRefetch(page);
  };
}

export const lengthenText: Step = ({ page, api }) => {
  api.usesLongText = true;
  return triggerRefetch(page);
};
