import { expect, launchApp, openTab, test } from './support/fixtures';

test('check 11: a job queued offline reaches the server after a reconnect', async ({
  context,
  page,
  user,
}) => {
  await launchApp(page, user);
  const applyButton = page.getByRole('button', { name: /^Apply to / }).first();
  const buttonLabel = await applyButton.getAttribute('aria-label');
  await context.setOffline(true);
  await expect(page.getByText('Offline', { exact: true })).toBeVisible();

  await applyButton.click();
  await openTab(page, 'Queue');
  await expect(
    page.getByRole('heading', { name: 'Waiting to send' }),
  ).toBeVisible();
  expect(await user.listApplications()).toEqual([]);
  await context.setOffline(false);

  await expect(
    page.getByRole('heading', { name: 'Waiting to send' }),
  ).toBeHidden();
  const applications = await user.listApplications();
  expect(
    applications.map(({ job }) => `Apply to ${job.title} at ${job.company}`),
  ).toEqual([buttonLabel]);
});
