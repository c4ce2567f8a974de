import { test as base, type Page } from '@playwright/test';

import { ApiUser } from './apiUser';

export { expect } from '@playwright/test';

export const test = base.extend<{ user: ApiUser }>({
  /** A new free user with Maya Okafor's profile and resume. */
  user: async ({}, provideValue) => {
    const user = await ApiUser.signUp();
    await user.saveProfileAndResume();
    await provideValue(user);
  },
});

/** Launches the app with the session of `user` in its keychain. */
export async function launchApp(page: Page, user: ApiUser): Promise<void> {
  await page.addInitScript(token => {
    if (localStorage.length === 0) {
      localStorage.setItem('keychain:sessionToken', token);
    }
  }, user.token);
  await page.goto('/');
}

export async function openTab(page: Page, name: string): Promise<void> {
  await page.getByRole('tab', { name }).click();
}
