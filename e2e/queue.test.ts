import { createHash } from 'node:crypto';

import type { Page } from '@playwright/test';

import { loadDesignerResume } from './support/apiUser';
import { listSubmissions } from './support/employerSite';
import { expect, launchApp, openTab, test } from './support/fixtures';
import { holdPageLoad } from './support/holds';

function getCard(page: Page, text: string) {
  return page.getByRole('listitem').filter({ hasText: text });
}

test('check 1: a new user has an empty queue', async ({ page, user }) => {
  await launchApp(page, user);

  await openTab(page, 'Queue');

  await expect(page.getByText('Queue a job from any listing.')).toBeVisible();
  expect(await user.listApplications()).toEqual([]);
});

test('check 6: an application moves through filling to ready without a refresh', async ({
  page,
  user,
}) => {
  const job = await user.addJob('basic', 'Service Designer');
  const releasePageLoad = await holdPageLoad(job.applyUrl);
  await launchApp(page, user);
  await openTab(page, 'Queue');
  await expect(page.getByText('Queue a job from any listing.')).toBeVisible();

  await user.queueJob(job);
  await expect(getCard(page, job.title)).toContainText('Reading the form');
  await releasePageLoad();

  await expect(getCard(page, job.title)).toContainText('Let the app submit');
  await expect(page.getByLabel('Ready: 1')).toBeVisible();
});

test('"Let the app submit" sends the profile and the resume once', async ({
  page,
  user,
}) => {
  const job = await user.addJob('basic');
  await user.queueJob(job);
  await launchApp(page, user);
  await openTab(page, 'Queue');

  await page.getByRole('button', { name: 'Let the app submit' }).click();

  await expect(page.getByLabel('Submitted: 1')).toBeVisible();
  const { buffer } = await loadDesignerResume();
  const expectedHash = createHash('sha256').update(buffer).digest('hex');
  expect(await listSubmissions(job.applyUrl)).toMatchObject([
    {
      fields: {
        first_name: 'Maya',
        last_name: 'Okafor',
        email: 'maya.okafor@example.com',
      },
      files: { resume: { sha256: expectedHash } },
    },
  ]);
});

test('a value edited on the receipt is the one that the employer receives', async ({
  page,
  user,
}) => {
  const job = await user.addJob('basic', 'Service Designer');
  await user.queueJob(job);
  await launchApp(page, user);
  await openTab(page, 'Queue');
  await getCard(page, 'Let the app submit').getByText(job.title).click();

  await page.getByRole('button', { name: 'First name' }).click();
  await page.getByLabel('First name').fill('May');
  await page.getByRole('button', { name: 'Use this answer' }).click();
  await expect(page.getByRole('dialog')).toBeHidden();
  await page.getByRole('button', { name: 'Let the app submit' }).click();
  await page.getByRole('button', { name: 'Confirmation page' }).click();

  await expect(page.getByLabel("Screenshot of the employer's")).toBeVisible();
  expect(await listSubmissions(job.applyUrl)).toMatchObject([
    { fields: { first_name: 'May' } },
  ]);
});

test('one answer goes to every application that asks the question', async ({
  page,
  user,
}) => {
  const jobs = [
    await user.addJob('screening', 'Service Designer'),
    await user.addJob('screening', 'Brand Designer'),
  ];
  for (const job of jobs) {
    await user.http.post('/answers', {
      questionText: 'What are your salary expectations?',
      answer: '$120,000',
      jobId: job.id,
    });
    await user.queueJob(job);
  }
  await launchApp(page, user);
  await openTab(page, 'Queue');

  await page
    .getByRole('button', { name: '1 answer unblocks 2 applications' })
    .click();
  await page.getByRole('radio', { name: 'Two weeks' }).click();
  await page.getByRole('button', { name: 'Save answer' }).click();
  await page.getByRole('button', { name: 'Done' }).click();

  await expect(page.getByLabel('Ready: 2')).toBeVisible();
  for (const { id } of await user.listApplications()) {
    await user.http.post(`/applications/${id}/submit`, {});
  }
  await expect(page.getByLabel('Submitted: 2')).toBeVisible();
  for (const job of jobs) {
    expect(await listSubmissions(job.applyUrl)).toMatchObject([
      { fields: { notice_period: 'Two weeks', salary: '$120,000' } },
    ]);
  }
});
