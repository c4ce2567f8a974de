import { createHash } from 'node:crypto';

import { loadDesignerResume } from './support/apiUser';
import {
  launchAutofill,
  openAutofill,
  pressSubmit,
  submitApplication,
  waitUntilFilled,
} from './support/applyScreen';
import { listSubmissions } from './support/employerSite';
import { environment } from './support/environment';
import { expect, launchApp, openTab, test } from './support/fixtures';
import { recordUsage } from './support/usage';

const NAME_FIELDS = { first_name: 'Maya', last_name: 'Okafor' };

const EXPECTED_FIELDS_BY_FORM_TYPE = {
  cookie: NAME_FIELDS,
  popup: NAME_FIELDS,
  rerender: NAME_FIELDS,
  'react-select': {
    country: 'United States of America',
    work_authorization: 'Yes',
    sponsorship: 'No',
  },
  history: {
    work_0_company: 'Northwind Labs',
    work_1_company: expect.any(String),
    education_0_school: expect.any(String),
  },
};

test('check 7: reviewing a ready application and pressing the submit button marks it submitted', async ({
  page,
  user,
}) => {
  const job = await user.addJob('basic');
  const { id } = await user.queueJob(job);
  const sha256 = createHash('sha256')
    .update((await loadDesignerResume()).buffer)
    .digest('hex');
  await launchApp(page, user);
  await openTab(page, 'Queue');

  await page.getByRole('button', { name: /^Review/ }).click();
  await submitApplication(page);

  await expect
    .poll(() => user.getApplication(id))
    .toMatchObject({
      state: 'submitted',
      submitMode: 'user',
      submittedAt: expect.any(String),
    });
  expect(await listSubmissions(job.applyUrl)).toMatchObject([
    { fields: NAME_FIELDS, files: { resume: { sha256 } } },
  ]);
});

test('check 8: after the 15th AI application a draft opens the Paywall, and autofill still works', async ({
  page,
  user,
}) => {
  await recordUsage(user, { aiApplicationCount: 14 });
  const { form } = await launchAutofill(page, user, 'open-question');
  await expect(page.getByRole('button', { name: '1 AI draft' })).toBeVisible();
  await submitApplication(page);
  await page.getByRole('button', { name: 'Done' }).click();
  await page.getByRole('button', { name: 'Back', exact: true }).click();

  await openAutofill(page, await user.addJob('open-question'));
  await waitUntilFilled(page);
  await expect(form.getByLabel('First name')).toHaveValue('Maya');
  await expect(form.getByLabel('Tell us about a project')).toBeEmpty();
  await page.getByRole('button', { name: 'Edit answer' }).click();
  await page.getByRole('button', { name: 'Draft with AI' }).click();

  await expect(page.getByText('Keep applying with Premium')).toBeVisible();
  await expect(page.getByText('15/15')).toBeVisible();
});

for (const [formType, fields] of Object.entries(EXPECTED_FIELDS_BY_FORM_TYPE)) {
  test(`the employer receives the profile and resume from the ${formType} form`, async ({
    page,
    user,
  }) => {
    const { job } = await launchAutofill(page, user, formType);

    await submitApplication(page);

    expect(await listSubmissions(job.applyUrl)).toMatchObject([
      { fields, files: { resume: {} } },
    ]);
  });
}

test('fills each step that the user advances to', async ({ page, user }) => {
  const { job, form } = await launchAutofill(page, user, 'multi-step');

  for (const progress of ['6 of 6 filled', '3 of 3 filled']) {
    await expect(page.getByText(progress)).toBeVisible();
    await form.getByRole('button', { name: 'Next' }).click();
  }
  await form.getByRole('button', { name: 'Submit application' }).click();

  await expect(
    page.getByRole('heading', { name: 'Application sent' }),
  ).toBeVisible();
  expect(await listSubmissions(job.applyUrl)).toMatchObject([
    { fields: { ...NAME_FIELDS, work_authorization: 'Yes' } },
  ]);
});

test('fills an embedded form only after the user approves its site', async ({
  page,
  user,
}) => {
  const { job, form } = await launchAutofill(page, user, 'embedded');
  await expect(page.getByText('This form is on another site')).toBeVisible();
  await expect(form.getByLabel('First name')).toBeEmpty();

  await page.getByRole('button', { name: 'Fill on this site' }).click();
  await submitApplication(page);

  expect(await listSubmissions(job.applyUrl)).toMatchObject([
    { fields: NAME_FIELDS },
  ]);
});

test('resumes after the user signs in', async ({ page, user }) => {
  const { job, form } = await launchAutofill(page, user, 'login');
  await expect(page.getByText('Sign in to continue')).toBeVisible();

  await form.getByLabel('Email').fill('maya@example.com');
  await form.getByLabel('Password').fill('employer-password');
  await form.getByRole('button', { name: 'Sign in' }).click();
  await submitApplication(page);

  expect(await listSubmissions(job.applyUrl)).toMatchObject([
    { fields: NAME_FIELDS },
  ]);
});

test('detects a confirmation that follows a captcha', async ({
  page,
  user,
}) => {
  const { form } = await launchAutofill(page, user, 'submit-captcha');
  await pressSubmit(page);
  await expect(page.getByText("Show that you're human")).toBeVisible();

  await form.getByTitle('CAPTCHA').contentFrame().getByRole('checkbox').click();
  await form.getByRole('button', { name: 'Verify' }).click();

  await expect
    .poll(() => user.listApplications())
    .toMatchObject([{ state: 'submitted' }]);
});

test('reuses the answers that the user gave on the page, including a conditional one', async ({
  page,
  user,
}) => {
  const { job, form } = await launchAutofill(page, user, 'conditional');
  await waitUntilFilled(page);
  await form.getByLabel('Yes').check();
  await form.getByLabel('What relocation support').fill('Help finding a flat');
  await form.getByLabel('What relocation support').blur();
  await expect(page.getByText('8 of 8 filled')).toBeVisible();
  await expect
    .poll(async () => (await user.http.get('/answers')).data.items)
    .toHaveLength(2);

  await page.getByRole('button', { name: 'Close' }).click();
  await page.getByRole('button', { name: 'Autofill', exact: true }).click();
  await submitApplication(page);

  expect(await listSubmissions(job.applyUrl)).toMatchObject([
    {
      fields: { relocation: 'Yes', relocation_support: 'Help finding a flat' },
    },
  ]);
});

test('an answer from the sheet replaces the draft, exactly as typed', async ({
  page,
  user,
}) => {
  const project =
    'I built a "</script>" demo with `${templates}` and a \\ backslash.';
  const { job } = await launchAutofill(page, user, 'open-question');

  await page.getByRole('button', { name: '1 AI draft' }).click();
  await page.getByRole('dialog').getByRole('textbox').fill(project);
  await page.getByRole('button', { name: 'Use this answer' }).click();
  await expect(page.getByRole('dialog')).toBeHidden();
  await submitApplication(page);

  expect(await listSubmissions(job.applyUrl)).toMatchObject([
    { fields: { project } },
  ]);
});

test('a rejected form gets its resume again and is sent once after the correction', async ({
  page,
  user,
}) => {
  const { job, form } = await launchAutofill(page, user, 'validation');
  await pressSubmit(page);
  await expect(page.getByRole('button', { name: '1 needs you' })).toBeVisible();

  await form.getByLabel('Phone').fill('4155550132');
  await submitApplication(page);

  expect(await listSubmissions(job.applyUrl)).toMatchObject([
    { fields: { phone: '4155550132' }, files: { resume: {} } },
  ]);
});

test('a press that the browser blocks for an empty field is not possibly sent', async ({
  page,
  user,
}) => {
  await launchAutofill(page, user, 'screening');

  await pressSubmit(page);

  await expect
    .poll(() => user.listApplications())
    .toMatchObject([{ possiblySent: false }]);
  await expect(page.getByRole('button', { name: '2 need you' })).toBeVisible();
});

test('a press with no confirmation warns before the form opens again', async ({
  page,
  user,
}) => {
  await launchAutofill(page, user, 'misleading-text');
  await pressSubmit(page);
  await expect(page.getByText('No confirmation yet')).toBeVisible();

  await page.getByRole('button', { name: 'Close' }).click();
  await page.getByRole('button', { name: 'Close the form' }).click();
  await page.getByRole('button', { name: 'Autofill', exact: true }).click();

  await expect(page.getByText('This may have been sent')).toBeVisible();
  expect(await user.listApplications()).toMatchObject([{ possiblySent: true }]);
});

test('a submission that the server missed is delivered after the app restarts', async ({
  page,
  user,
}) => {
  await launchAutofill(page, user, 'basic');
  await waitUntilFilled(page);
  await page.route(`${environment.API_URL}/fill-sessions/*/events`, route =>
    route.abort(),
  );
  await submitApplication(page);

  await page.goto('about:blank');
  await page.unrouteAll();
  await page.goto('/');

  await expect
    .poll(() => user.listApplications())
    .toMatchObject([{ state: 'submitted' }]);
});
