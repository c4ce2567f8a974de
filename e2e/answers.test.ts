import type { Page } from '@playwright/test';

import type { AnswerPage } from '../src/api/generated';
import type { ApiUser } from './support/apiUser';
import { expect, launchApp, openTab, test } from './support/fixtures';

const QUESTION_TEXT = 'What is your notice period?';

async function listAnswerTexts(user: ApiUser) {
  const { data } = await user.http.get<AnswerPage>('/answers');
  return data.items.map(item => item.answer);
}

async function openSavedAnswer(page: Page, user: ApiUser) {
  await user.http.post('/answers', {
    questionText: QUESTION_TEXT,
    answer: 'Two weeks',
  });
  await launchApp(page, user);
  await openTab(page, 'Answers');
  await page.getByRole('button', { name: QUESTION_TEXT }).click();
}

async function saveAnswer(page: Page, answer: string) {
  await page.getByLabel('Your answer', { exact: true }).fill(answer);
  await page.getByRole('button', { name: 'Save answer' }).click();
}

test('an added answer appears in the library', async ({ page, user }) => {
  await launchApp(page, user);
  await openTab(page, 'Answers');
  await page.getByRole('button', { name: 'Add an answer' }).first().click();
  await page.getByLabel('Question').fill(QUESTION_TEXT);

  await saveAnswer(page, 'Two weeks');

  await expect(page.getByRole('button', { name: QUESTION_TEXT })).toContainText(
    'Two weeks',
  );
});

test('an edit appears in the library', async ({ page, user }) => {
  await openSavedAnswer(page, user);

  await saveAnswer(page, 'One month');

  await expect(page.getByRole('button', { name: QUESTION_TEXT })).toContainText(
    'One month',
  );
});

test('a conflicting edit keeps both texts', async ({ page, user }) => {
  await openSavedAnswer(page, user);
  await page.getByLabel('Question').waitFor();
  await user.http.post('/answers', {
    questionText: QUESTION_TEXT,
    answer: 'Three months',
  });

  await saveAnswer(page, 'One month');

  await expect(page.getByText('Updated on another device')).toBeVisible();
  await expect(page.getByLabel('Your answer', { exact: true })).toHaveValue(
    'One month',
  );
  expect(await listAnswerTexts(user)).toEqual(['Three months']);
});

test('an answer is deleted after a confirmation', async ({ page, user }) => {
  await openSavedAnswer(page, user);

  await page.getByRole('button', { name: 'Delete answer' }).click();
  await page.getByRole('button', { name: 'Delete', exact: true }).click();

  await expect.poll(() => listAnswerTexts(user)).toEqual([]);
});
