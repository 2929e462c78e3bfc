import { expect, test } from './support/fixtures';

test('a new subscriber buys Premium and connects to a paid location', async ({ page }) => {
  await page.goto('/locations');

  await page.getByRole('button', { name: 'Premium servers' }).click();
  await page.getByRole('button', { name: 'Subscribe' }).click();
  await page.getByRole('button', { name: 'Choose a location' }).click();
  await page.getByRole('button', { name: /^Switzerland/ }).click();
  await page.getByRole('button', { name: /^Connect/ }).click();

  // The public IP of the sample gateway in Zürich.
  await expect(page.getByText('192.0.2.11')).toBeVisible();
});

test('a corrected activation code restores Premium', async ({ page }) => {
  const codeField = page.getByLabel('Your code');
  await page.goto('/premium');
  await page.getByRole('button', { name: 'Restore with a code' }).click();
  await codeField.fill('tern');
  await codeField.press('Enter');
  await expect(page.getByText('Enter the whole code.')).toBeVisible();

  await codeField.fill('tern test active');
  await codeField.press('Enter');

  await expect(page.getByText('30 days left')).toBeVisible();
});

test('a subscription survives a reload', async ({ page }) => {
  await page.goto('/premium');
  await page.getByRole('button', { name: 'Subscribe' }).click();
  await page.getByText('30 days left').waitFor();

  await page.reload();

  await expect(page.getByRole('button', { name: 'Copy code' })).toBeVisible();
  await expect(page.getByText('30 days left')).toBeVisible();
});

test('a connection whose subscription has ended moves to a free server on request', async ({
  page,
}) => {
  await page.goto('/?scenario=premium-expired-while-connected');

  await page.getByRole('button', { name: 'Use a free server' }).click();

  await expect(page.getByRole('button', { name: /^Connected/ })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Japan' })).toBeVisible();
});
