import type { FrameLocator, Page } from '@playwright/test';

import type { Job } from '../../src/api/generated';
import type { ApiUser } from './apiUser';
import { expect, launchApp } from './fixtures';

export function getEmployerPage(page: Page): FrameLocator {
  return page.getByTitle("Employer's site").contentFrame();
}

/** Opens `job` from the Jobs tab by pasting its link, and presses Autofill. */
export async function openAutofill(page: Page, job: Job): Promise<void> {
  await page.getByRole('button', { name: 'Paste a link' }).click();
  await page
    .getByRole('textbox', { name: 'Link to the job' })
    .fill(job.applyUrl);
  await page
    .getByRole('dialog')
    .getByRole('textbox', { name: 'Company' })
    .press('Enter');
  await page.getByRole('button', { name: 'Autofill', exact: true }).click();
}

export async function launchAutofill(
  page: Page,
  user: ApiUser,
  formType: string,
) {
  const job = await user.addJob(formType);
  await launchApp(page, user);
  await openAutofill(page, job);
  return { job, form: getEmployerPage(page) };
}

export async function waitUntilFilled(page: Page): Promise<void> {
  await expect(page.getByText(/^\d+ of \d+ filled$/)).toBeVisible();
}

export async function pressSubmit(page: Page): Promise<void> {
  await waitUntilFilled(page);
  await getEmployerPage(page)
    .getByRole('button', { name: 'Submit application' })
    .click();
}

export async function submitApplication(page: Page): Promise<void> {
  await pressSubmit(page);
  await expect(
    page.getByRole('heading', { name: 'Application sent' }),
  ).toBeVisible();
}
