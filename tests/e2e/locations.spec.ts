import { expect, test } from './support/fixtures';

test('changes the country while connected', async ({ page }) => {
  await page.goto('/?scenario=connected');
  await expect(page.getByRole('button', { name: 'Connected' })).toBeVisible();
  await page.getByRole('tab', { name: 'Locations' }).click();

  await page.getByRole('searchbox').fill('kor');
  await page.getByRole('button', { name: /^South Korea/ }).click();

  await expect(page.getByText(/^KR · .*\d+\sms$/)).toBeVisible();
});

test('keeps a favorite after a reload', async ({ page }) => {
  await page.goto('/locations');
  await page.getByRole('button', { name: 'Add Thailand to favorites' }).click();

  await page.reload();

  await expect(page.getByRole('button', { name: /favorites$/ }).first()).toHaveAccessibleName(
    'Remove Thailand from favorites',
  );
});

test('offers Retry when offline with no list', async ({ page }) => {
  await page.goto('/locations?scenario=offline');

  await expect(page.getByText("Couldn't load servers")).toBeVisible();
  await expect(page.getByRole('button', { name: 'Retry' })).toBeInViewport();
});

test('shows a toast when a refresh fails', async ({ page }) => {
  await page.goto('/locations?scenario=offline-with-cache');

  await page.getByRole('button', { name: 'List cached 3 hours ago' }).click();

  await expect(page.getByText("Couldn't refresh the list.")).toBeVisible();
});
