import { randomUUID } from 'node:crypto';

import type { Page } from '@playwright/test';

import {
  ApiUser,
  loadDesignerResume,
  type ResumeFile,
} from './support/apiUser';
import { expect, launchApp, openTab, test } from './support/fixtures';

async function chooseResume(page: Page, file: ResumeFile) {
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: 'Choose a file' }).click();
  await (await fileChooser).setFiles(file);
}

test('check 2: a 6 MB resume is refused and nothing is saved', async ({
  page,
}) => {
  const user = await ApiUser.signUp();
  const resume = await loadDesignerResume();
  await launchApp(page, user);

  await chooseResume(page, {
    ...resume,
    buffer: Buffer.concat([resume.buffer], 6 * 1024 * 1024),
  });

  await expect(page.getByText('PDF or DOCX up to 5 MB')).toBeVisible();
  expect((await user.http.get('/resume')).data).toEqual({ resume: null });
});

async function continueToStep(page: Page, stepNumber: number) {
  await page.getByRole('button', { name: 'Continue' }).click();
  await expect(page.getByText(`Step ${stepNumber} of 6`)).toBeVisible();
}

test('a new user signs up and saves the profile that their resume proposes', async ({
  page,
}) => {
  const email = `${randomUUID()}@example.com`;
  const password = randomUUID();
  await page.goto('/');
  await page.getByRole('button', { name: 'Get started' }).click();
  await page.getByLabel('E-mail', { exact: true }).fill(email);
  await page.getByLabel('Password', { exact: true }).fill(password);
  await page.getByRole('button', { name: 'Create account' }).click();

  await chooseResume(page, await loadDesignerResume());
  await page.getByText('What we found').waitFor();
  for (const stepNumber of [2, 3, 4, 5, 6]) {
    await continueToStep(page, stepNumber);
  }
  await page.getByRole('button', { name: 'Save and find jobs' }).click();

  await expect(page.getByLabel('Search jobs')).toBeVisible();
  const user = await ApiUser.signIn(email, password);
  expect((await user.http.get('/profile')).data).toMatchObject({
    firstName: 'Maya',
    workItems: [
      { company: 'Northwind Labs' },
      { company: 'Fieldstone Creative' },
    ],
  });
});

test('a user without a resume creates one from the queue', async ({
  page,
  user,
}) => {
  await user.http.delete('/resume');
  const { id } = await user.queueJob(await user.addJob('basic'));
  await launchApp(page, user);
  await openTab(page, 'Queue');

  await page
    .getByRole('button', { name: 'Add your resume', exact: true })
    .click();
  await page
    .getByRole('button', { name: 'Create one from my profile' })
    .click();

  await expect
    .poll(() => user.getApplication(id))
    .toMatchObject({ state: 'ready' });
});
