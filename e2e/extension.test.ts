import type { Page } from '@playwright/test';

import type { ApiUser } from './support/apiUser';
import { listSubmissions } from './support/employerSite';
import { environment } from './support/environment';
import { test } from './support/extension';
import { expect } from './support/fixtures';

function submitForm(tab: Page) {
  return tab.getByRole('button', { name: 'Submit application' }).click();
}

function expectBasicFormFilled(popup: Page) {
  return expect(
    popup.getByRole('heading', { name: '6 of 6 filled' }),
  ).toBeVisible();
}

function expectApplication(user: ApiUser, expected: object) {
  return expect.poll(() => user.listApplications()).toMatchObject([expected]);
}

test('shows the synced profile and leaves the tab alone until asked', async ({
  extension,
  user,
}) => {
  const job = await user.addJob('basic');

  const popup = await extension.signInAt(job.applyUrl, user);

  await expect(
    popup.getByRole('heading', { name: 'Maya Okafor' }),
  ).toBeVisible();
  await expect(extension.tab.locator('[data-fill-id]')).toHaveCount(0);
  await expect(extension.tab.getByLabel('First name')).toBeEmpty();
});

test('refuses a wrong password and keeps the address', async ({
  extension,
  user,
}) => {
  const job = await user.addJob('basic');

  const popup = await extension.signInAt(job.applyUrl, {
    email: user.email,
    password: 'not-the-password',
  });

  await expect(popup.getByRole('alert')).toContainText('password');
  await expect(popup.getByLabel('E-mail')).toHaveValue(user.email);
});

test('signs in with a code after the popup was closed to read the e-mail', async ({
  extension,
  user,
}) => {
  await extension.tab.goto((await user.addJob('basic')).applyUrl);
  const popup = await extension.openPopup();
  // The dev mailer only prints the code, so this response stands in for a correct one.
  await popup.route('**/auth/code/verify', route =>
    route.fulfill({ json: { token: user.token } }),
  );
  await popup.getByLabel('E-mail').fill(user.email);
  await popup.getByRole('button', { name: 'E-mail me a code instead' }).click();
  await popup.getByRole('button', { name: 'Send code' }).click();
  await expect(popup.getByLabel('Six-digit code')).toBeVisible();

  await popup.reload();
  await popup.getByLabel('Six-digit code').fill('123456');
  const verification = popup.waitForRequest('**/auth/code/verify');
  await popup.getByRole('button', { name: 'Verify' }).click();

  expect((await verification).postDataJSON()).toEqual({
    email: user.email,
    code: '123456',
  });
  await expect(
    popup.getByRole('heading', { name: 'Maya Okafor' }),
  ).toBeVisible();
});

test('fills a form with an AI draft, and marks the draft only in the popup', async ({
  extension,
  user,
}) => {
  const job = await user.addJob('open-question');

  const popup = await extension.autofillPage(job.applyUrl, user);
  await expect(
    popup.getByRole('list', { name: 'Drafted by AI' }),
  ).toContainText('Tell us about a project');
  const pageHtml = await extension.tab.content();
  await submitForm(extension.tab);

  await expect(popup.getByText('Application sent')).toBeVisible();
  expect(pageHtml).not.toMatch(/ai.draft/i);
  expect(pageHtml).not.toContain(user.token);
  expect(await listSubmissions(job.applyUrl)).toMatchObject([
    {
      fields: { first_name: 'Maya', project: expect.stringMatching(/\w{3}/) },
      files: { resume: {} },
    },
  ]);
  await expectApplication(user, { state: 'submitted', aiAssisted: true });
});

test('fills React controls without exposing the fill script to the page', async ({
  extension,
  user,
}) => {
  const job = await user.addJob('react-select');

  const popup = await extension.autofillPage(job.applyUrl, user);
  await expect(
    popup.getByRole('heading', { name: /of \d+ filled/ }),
  ).toBeVisible();
  const isScriptExposed = await extension.tab.evaluate(
    () => 'FillScript' in window,
  );
  await submitForm(extension.tab);

  await expectApplication(user, { state: 'submitted' });
  expect(isScriptExposed).toBe(false);
  expect(await listSubmissions(job.applyUrl)).toMatchObject([
    { fields: { country: 'United States of America', sponsorship: 'No' } },
  ]);
});

test('saves an answer that was typed after the service worker stopped', async ({
  extension,
  user,
}) => {
  const job = await user.addJob('screening');
  const popup = await extension.autofillPage(job.applyUrl, user);
  await expect(popup.getByText('2 need you')).toBeVisible();
  await popup.close();
  await extension.stopServiceWorker();

  await extension.tab.getByLabel('salary').fill('$95,000');
  await extension.tab.getByLabel('salary').blur();

  await expect
    .poll(async () => (await user.http.get('/answers')).data.items)
    .toMatchObject([{ answer: '$95,000' }]);
});

test('records a submission after the popup closed and the service worker stopped', async ({
  extension,
  user,
}) => {
  const job = await user.addJob('description');
  const popup = await extension.autofillPage(job.applyUrl, user);
  await expectBasicFormFilled(popup);
  await popup.close();
  await extension.stopServiceWorker();

  await submitForm(extension.tab);

  await expectApplication(user, { state: 'submitted', submitMode: 'user' });
});

test('names a job that is not on the board from its page', async ({
  extension,
  user,
}) => {
  const url = `${environment.EMPLOYER_SITE_URL}/basic/orchard-mobility/unlisted?title=UX+Designer`;
  const popup = await extension.autofillPage(url, user);
  await expectBasicFormFilled(popup);

  await submitForm(extension.tab);

  await expectApplication(user, {
    job: { title: 'UX Designer', company: 'Orchard Mobility' },
  });
});

test('does not fill another posting that the tab moves on to', async ({
  extension,
  user,
}) => {
  const job = await user.addJob('basic');
  const otherJob = await user.addJob('basic');
  const popup = await extension.autofillPage(job.applyUrl, user);
  await expectBasicFormFilled(popup);

  await extension.tab.goto(otherJob.applyUrl);

  await expect(
    popup.getByRole('button', { name: "It's another job" }),
  ).toBeVisible();
  await expect(extension.tab.locator('[data-fill-id]')).toHaveCount(0);
});

test('fills an embedded form once the user asks again on its site', async ({
  extension,
  user,
}) => {
  const job = await user.addJob('embedded');
  const firstPopup = await extension.autofillPage(job.applyUrl, user);
  await expect(
    firstPopup.getByText('press the Rolelane button again'),
  ).toBeVisible();
  await expect(extension.tab.getByLabel('First name')).toBeEmpty();
  await firstPopup.close();

  const popup = await extension.openPopup();
  await popup
    .getByRole('button', { name: 'Continue this application' })
    .click();
  await expectBasicFormFilled(popup);
  await submitForm(extension.tab);

  await expectApplication(user, { jobId: job.id, state: 'submitted' });
});

test("a content script reads neither the sign-in nor a tab's values", async ({
  extension,
  user,
}) => {
  const job = await user.addJob('basic');
  const popup = await extension.autofillPage(job.applyUrl, user);
  await expectBasicFormFilled(popup);

  const [{ result }] = await popup.evaluate(async () => {
    const [tab] = await chrome.tabs.query({
      active: true,
      currentWindow: true,
    });
    return chrome.scripting.executeScript({
      target: { tabId: tab.id! },
      func: async () => ({
        local: await chrome.storage.local.get().catch(() => 'denied'),
        session: Object.values(await chrome.storage.session.get()),
      }),
    });
  });

  expect(result?.local).toBe('denied');
  expect(JSON.stringify(result?.session)).not.toContain('Okafor');
});

test('signing out leaves nothing of the user in the browser', async ({
  extension,
  user,
}) => {
  const job = await user.addJob('basic');
  const popup = await extension.autofillPage(job.applyUrl, user);
  await expectBasicFormFilled(popup);

  await popup.getByRole('button', { name: 'Sign out' }).click();

  await expect(popup.getByLabel('Password')).toBeVisible();
  await expect
    .poll(() =>
      popup.evaluate(() =>
        Promise.all([chrome.storage.local.get(), chrome.storage.session.get()]),
      ),
    )
    .toEqual([{}, {}]);
});
