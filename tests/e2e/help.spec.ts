import { clickAgain, expect, test } from './support/fixtures';

test('Help lists what happened, and previews the report', async ({ page }) => {
  await page.goto('/settings?scenario=help-activity');

  await page.getByRole('button', { name: /^Help/ }).click();
  await expect(page.getByText('The server stopped answering')).toBeVisible();
  await clickAgain(page.getByRole('button', { name: 'Share a problem report' }));

  await expect(page.getByText(/failure operation=tunnel/)).toBeVisible();
});

test('an answer leads to its screen', async ({ page }) => {
  await page.goto('/help');

  await page.getByRole('button', { name: 'A site or bank refuses me' }).click();
  await page.getByRole('button', { name: 'Choose apps' }).click();

  await expect(page.getByLabel('Search apps')).toBeVisible();
});
