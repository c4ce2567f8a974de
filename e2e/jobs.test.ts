import type { Page } from '@playwright/test';

import type { JobPage, MatchList } from '../src/api/generated';
import { environment } from './support/environment';
import { expect, launchApp, openTab, test } from './support/fixtures';
import { recordUsage } from './support/usage';

async function submitSearch(page: Page, text: string) {
  await page.getByLabel('Search jobs').fill(text);
  await page.getByLabel('Search jobs').press('Enter');
}

async function readNextPostResponse<Body>(
  page: Page,
  path: string,
): Promise<Body> {
  const response = await page.waitForResponse(
    candidate =>
      candidate.url().endsWith(path) && candidate.request().method() === 'POST',
  );
  return response.json();
}

async function searchWithAiMode(page: Page, text: string) {
  const results = readNextPostResponse<JobPage>(page, '/ai/search');
  await page.getByRole('switch', { name: 'AI Mode' }).click();
  await submitSearch(page, text);
  return results;
}

async function findMatchIds(page: Page) {
  const response = readNextPostResponse<MatchList>(page, '/matches');
  await page.getByRole('button', { name: 'Find matches' }).click();
  const { items } = await response;
  const { title, company } = items[0].job;
  await expect(
    page
      .getByRole('button', { name: `Apply to ${title} at ${company}` })
      .first(),
  ).toBeVisible();
  return items.map(match => match.job.id);
}

test.beforeEach(({ page, user }) => launchApp(page, user));

test('check 3: AI Mode shows query chips and each job once', async ({
  page,
}) => {
  const { items } = await searchWithAiMode(page, 'remote junior designer');

  await expect(
    page.getByRole('button', { name: /designer · Junior · Remote/i }).first(),
  ).toBeVisible();
  await expect(page.getByText(/^\d+ jobs from [2-5] searches$/)).toBeVisible();
  expect(new Set(items.map(job => job.id)).size).toBe(items.length);
  expect(new Set(items.map(job => job.remote))).toEqual(new Set([true]));
});

test('removing a chip runs the remaining queries', async ({ page }) => {
  await searchWithAiMode(page, 'remote junior designer');
  const chips = page.getByRole('button', { name: /^Remove / });
  await chips.nth(1).waitFor();
  const chipCount = await chips.count();
  const request = page.waitForRequest('**/ai/search');

  await chips.first().click();

  expect((await request).postDataJSON().queries).toHaveLength(chipCount - 1);
});

test('check 4: a second press of Find matches shares no job with the first', async ({
  page,
}) => {
  await openTab(page, 'Matches');

  const firstIds = await findMatchIds(page);
  const secondIds = await findMatchIds(page);

  expect(secondIds.filter(id => firstIds.includes(id))).toEqual([]);
});

test('check 5: a second press of One-Click Apply queues nothing', async ({
  page,
  user,
}) => {
  await page.getByRole('listitem').first().getByRole('button').first().click();
  const applyButton = page.getByRole('button', { name: 'One-Click Apply' });

  await applyButton.click();
  await expect(page.getByText('Added to your queue')).toBeVisible();
  await applyButton.click();

  await expect(page.getByText('Already in your queue')).toBeVisible();
  expect(await user.listApplications()).toHaveLength(1);
});

test('a search without results suggests a broader line', async ({ page }) => {
  await submitSearch(page, 'xylophonist');

  await expect(
    page.getByText('No jobs found. Try a broader line.'),
  ).toBeVisible();
});

test('a filter narrows the list', async ({ page }) => {
  await page.getByRole('button', { name: 'Filters' }).click();
  await page.getByRole('checkbox', { name: 'Intern' }).click();
  await page.getByRole('button', { name: 'Show jobs' }).click();

  await expect(page.getByRole('heading', { name: /^\d+ jobs$/ })).toBeVisible();
  await expect(page.getByRole('listitem').first()).toContainText('Intern');
  await expect(
    page.getByRole('listitem').filter({ hasNotText: 'Intern' }),
  ).toHaveCount(0);
});

test('an earlier search can be repeated', async ({ page }) => {
  await submitSearch(page, 'nurse');
  await page.getByRole('button', { name: 'Clear', exact: true }).click();

  await page.getByRole('button', { name: 'Search again for nurse' }).click();

  await expect(page.getByLabel('Search jobs')).toHaveValue('nurse');
});

test('a pasted link opens as a private job', async ({ page }) => {
  await page.getByRole('button', { name: 'Paste a link' }).click();
  await page
    .getByLabel('Link to the job')
    .fill(`${environment.EMPLOYER_SITE_URL}/basic/tidewater/pasted`);
  await page.getByRole('button', { name: 'Done' }).click();

  await expect(page.getByText('Only you can see this job')).toBeVisible();
});

test('AI Mode opens the Paywall at the free limit', async ({ page, user }) => {
  await recordUsage(user, { aiApplicationCount: 15 });

  await page.getByLabel('Search jobs').fill('designer');
  await page.getByRole('switch', { name: 'AI Mode' }).click();

  await expect(page.getByText('15/15')).toBeVisible();
});

test('a listed job opens while offline', async ({ page, context }) => {
  const firstJob = page
    .getByRole('listitem')
    .first()
    .getByRole('button')
    .first();
  await firstJob.waitFor();
  await context.setOffline(true);

  await firstJob.click();

  await expect(page.getByText(/^Posted /)).toBeVisible();
  await expect(page.getByRole('button', { name: 'Autofill' })).toBeDisabled();
});
