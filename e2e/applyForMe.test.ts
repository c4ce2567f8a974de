import type { Page } from '@playwright/test';

import type { ApplicationPage, BatchPage } from '../src/api/generated';
import type { ApiUser } from './support/apiUser';
import { listSubmissions } from './support/employerSite';
import { expect, launchApp, openTab, test } from './support/fixtures';
import { recordUsage } from './support/usage';

async function listBatches(user: ApiUser) {
  const { data } = await user.http.get<BatchPage>('/batches');
  return data.items;
}

/** Other tests apply to the same board, so the e-mail address identifies the submissions of `user`. */
async function assignUniqueEmail(user: ApiUser) {
  const { data: profile } = await user.http.get('/profile');
  await user.http.put('/profile', { ...profile, email: user.email });
}

async function listLatestBatchSubmissions(user: ApiUser) {
  const [{ id: batchId }] = await listBatches(user);
  const { data } = await user.http.get<ApplicationPage>('/applications', {
    params: { batchId },
  });
  const submissions = await Promise.all(
    data.items.map(({ job }) => listSubmissions(job.applyUrl)),
  );
  return submissions
    .flat()
    .filter(({ fields }) => Object.values(fields).includes(user.email));
}

async function pressApplyForMe(page: Page, user: ApiUser) {
  await launchApp(page, user);
  await openTab(page, 'Apply For Me');
  await page.getByRole('button', { name: /^Start / }).click();
}

test('check 9: a free user gets the Paywall and no batch', async ({
  page,
  user,
}) => {
  await pressApplyForMe(page, user);

  await expect(page.getByRole('button', { name: 'Upgrade' })).toBeVisible();
  expect(await listBatches(user)).toEqual([]);
});

test('check 10: after 199 submissions, one more is sent and the batch pauses', async ({
  page,
  user,
}) => {
  await user.upgradePlan();
  await assignUniqueEmail(user);
  await recordUsage(user, { batchSubmissionCount: 199 });
  await pressApplyForMe(page, user);

  await page.getByRole('button', { name: 'Start', exact: true }).click();

  await expect(page.getByText('Monthly limit reached')).toBeVisible({
    timeout: 120_000,
  });
  await expect(page.getByText('200 of 200 this month')).toBeVisible();
  await expect
    .poll(async () => (await listBatches(user))[0])
    .toMatchObject({ state: 'paused', pauseReason: 'monthly_limit', sent: 1 });
  expect(await listLatestBatchSubmissions(user)).toHaveLength(1);
});
