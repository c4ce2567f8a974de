import { readFile } from 'node:fs/promises';

import type { Page } from '@playwright/test';

import type { Profile } from '../src/api/generated';
import { loadDesignerResume, type ApiUser } from './support/apiUser';
import { environment } from './support/environment';
import { test as base, expect, launchApp, openTab } from './support/fixtures';

const NEW_PHONE = '+1 415 555 0199';
const QUESTION_TEXT = 'What is your notice period?';

const test = base.extend<{ website: Page }>({
  /** The profile page in a desktop browser, with `user` signed in. */
  website: async ({ context, user }, provideValue) => {
    const website = await context.newPage();
    await website.setViewportSize({ width: 1280, height: 800 });
    await website.goto(environment.WEBSITE_URL);
    await website.getByLabel('E-mail').fill(user.email);
    await website.getByLabel('Password', { exact: true }).fill(user.password);
    await clickButton(website, 'Sign in');
    await website.getByLabel('Phone').waitFor();
    await provideValue(website);
  },
});

async function clickButton(website: Page, name: string) {
  await website.getByRole('button', { name, exact: true }).click();
}

async function clickLink(website: Page, name: string) {
  await website.getByRole('link', { name }).click();
}

async function getProfile(user: ApiUser) {
  return (await user.http.get<Profile>('/profile')).data;
}

async function updateProfile(user: ApiUser, changes: Partial<Profile>) {
  const { version } = await getProfile(user);
  await user.http.put('/profile', { ...changes, version });
}

test('check 12: a phone number edited on the website shows when Profile is reopened on the phone', async ({
  page,
  website,
  user,
}) => {
  const { phone: oldPhone } = await getProfile(user);
  const contactRow = page.getByRole('button', { name: 'Contact details' });
  await launchApp(page, user);
  await openTab(page, 'Profile');
  await expect(contactRow).toContainText(oldPhone);

  await website.getByLabel('Phone').fill(NEW_PHONE);
  await clickButton(website, 'Save');
  await expect(website.getByText('Unsaved changes')).toBeHidden();
  await openTab(page, 'Jobs');
  await openTab(page, 'Profile');

  await expect(contactRow).toContainText(NEW_PHONE);
});

test('a version conflict keeps the edits of both devices', async ({
  website,
  user,
}) => {
  await website.getByLabel('Phone').fill(NEW_PHONE);
  await updateProfile(user, { city: 'Denver' });

  await clickButton(website, 'Save');
  await expect(website.getByRole('alert')).toContainText(
    'Updated on another device',
  );
  await expect(website.getByLabel('Phone')).toHaveValue(NEW_PHONE);
  await clickButton(website, 'Save my edits');

  await expect(website.getByLabel('City')).toHaveValue('Denver');
  expect(await getProfile(user)).toMatchObject({
    phone: NEW_PHONE,
    city: 'Denver',
  });
});

test('leaving the profile with unsaved edits asks first', async ({
  website,
}) => {
  await website.getByLabel('Phone').fill(NEW_PHONE);
  await website.getByText('Unsaved changes').waitFor();

  await clickLink(website, 'Answers');
  await clickButton(website, 'Keep editing');

  await expect(website.getByLabel('Phone')).toHaveValue(NEW_PHONE);
});

test('an added role is saved with its dates', async ({ website, user }) => {
  await clickButton(website, 'Add a role');
  await website.getByLabel('Job title').fill('Design Lead');
  await website.getByLabel('Start month').selectOption('March');
  await website.getByLabel('Start year').fill('2019');
  await website.getByLabel('End year').fill('2020');
  await clickButton(website, 'Done');

  await clickButton(website, 'Save');

  await expect(website.getByText('Unsaved changes')).toBeHidden();
  expect((await getProfile(user)).workItems).toContainEqual(
    expect.objectContaining({
      title: 'Design Lead',
      start: '2019-03',
      end: '2020',
    }),
  );
});

test('a replaced resume changes only the ticked sections of the profile', async ({
  website,
  user,
}) => {
  await updateProfile(user, { phone: NEW_PHONE, skills: ['Welding'] });
  await website.goto(`${environment.WEBSITE_URL}/resume`);

  await website
    .locator('input[type=file]')
    .setInputFiles(await loadDesignerResume());
  await website.getByRole('checkbox', { name: 'Skills' }).check();
  await clickButton(website, 'Update profile');

  await expect(website.getByRole('dialog')).toBeHidden();
  expect(await getProfile(user)).toMatchObject({
    phone: NEW_PHONE,
    skills: expect.arrayContaining(['Figma']),
  });
});

test('the downloaded resume is the uploaded file', async ({ website }) => {
  const { buffer } = await loadDesignerResume();
  await clickLink(website, 'Resume');

  const [download] = await Promise.all([
    website.waitForEvent('download'),
    clickButton(website, 'Download'),
  ]);

  expect(await readFile(await download.path())).toEqual(buffer);
});

test('markup in an answer stays text', async ({ website }) => {
  const markup = '<img src="x" onerror="document.body.remove()"><b>2 weeks</b>';
  await clickLink(website, 'Answers');
  await website.getByRole('button', { name: 'Add an answer' }).first().click();
  await website.getByLabel('Question').fill(QUESTION_TEXT);
  await website.getByLabel('Your answer', { exact: true }).fill(markup);

  await clickButton(website, 'Save answer');

  const card = website.getByRole('article', { name: QUESTION_TEXT });
  await expect(card).toContainText(markup);
  await expect(card.locator('img, b')).toHaveCount(0);
});

test('an application queued elsewhere appears with its receipt', async ({
  website,
  user,
}) => {
  await clickLink(website, 'Applications');
  await website.getByText('No applications yet').waitFor();

  await user.queueJob(await user.addJob('basic'));
  await website
    .getByRole('region', { name: 'Ready' })
    .getByRole('link')
    .click({ timeout: 150_000 });

  await expect(website.getByText('Okafor', { exact: true })).toBeVisible();
});

test('a session that the server ended returns to sign-in', async ({
  website,
  user,
}) => {
  await user.http.put('/auth/password', {
    currentPassword: user.password,
    newPassword: 'another password',
  });

  await website.reload();

  await expect(website.getByRole('alert')).toContainText('Your session ended');
});

test('sign-out leaves nothing in the browser, in any tab', async ({
  page: otherTab,
  website,
}) => {
  await otherTab.goto(environment.WEBSITE_URL);
  await otherTab.getByLabel('Phone').waitFor();

  await clickButton(website, 'Sign out');
  await website
    .getByRole('dialog')
    .getByRole('button', { name: 'Sign out' })
    .click();

  for (const tab of [website, otherTab]) {
    await expect(tab.getByRole('heading', { name: 'Sign in' })).toBeVisible();
  }
  expect(await website.context().storageState()).toMatchObject({
    cookies: [],
    origins: [],
  });
});
