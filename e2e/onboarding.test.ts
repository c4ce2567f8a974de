import type { Page } from '@playwright/test';

import {
  ApiUser,
  loadDesignerResume,
  type ResumeFile,
} from './support/apiUser';
import { expect, launchApp, test } from './support/fixtures';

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
