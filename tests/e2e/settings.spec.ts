import { clickAgain, expect, test } from './support/fixtures';

test('a switch keeps its value after a reload', async ({ page }) => {
  const adBlockingSwitch = page.getByRole('switch', { name: 'Block ads and trackers' });
  await page.goto('/settings');

  await adBlockingSwitch.click();
  await page.reload();

  await expect(adBlockingSwitch).toBeChecked();
});

test('an app found by search is excluded, and Settings counts it', async ({ page }) => {
  await page.goto('/settings');

  await page.getByRole('button', { name: 'Split tunnel' }).click();
  await page.getByLabel('Search apps').fill('cafe');
  await page.getByRole('checkbox', { name: 'Café Rewards' }).click();
  await page.getByRole('button', { name: 'Back' }).click();

  await expect(page.getByText('1 app bypasses the VPN')).toBeVisible();
});

test('a chosen language is still selected after a reload', async ({ page }) => {
  await page.goto('/settings');

  await page.getByRole('button', { name: 'Language' }).click();
  await clickAgain(page.getByRole('radio', { name: /^Deutsch/ }));
  await page.reload();

  await expect(page.getByRole('radio', { name: /^Deutsch/ })).toBeChecked();
});

test('the always-on help offers the system settings', async ({ page }) => {
  await page.goto('/settings');

  await page.getByRole('button', { name: 'Always-on VPN' }).click();

  await expect(page.getByRole('button', { name: 'Open VPN settings' })).toBeInViewport();
});

test('About states what the free servers log', async ({ page }) => {
  await page.goto('/settings');

  await page.getByRole('button', { name: 'About and privacy' }).click();

  await expect(page.getByText(/connection logs for three months or more/)).toBeVisible();
});

test('a search in a scrolled list of 500 apps starts at the first match', async ({ page }) => {
  await page.goto('/split-tunnel?scenario=apps-500');
  await page.getByRole('checkbox', { name: 'Bank 30' }).scrollIntoViewIfNeeded();

  await page.getByLabel('Search apps').fill('weather');

  await expect(page.getByRole('checkbox', { name: 'Weather 1', exact: true })).toBeInViewport();
});

test("a small phone shows the tile's manual steps without scrolling", async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await page.goto('/settings?scenario=shortcuts-unsupported');

  await page.getByRole('button', { name: 'Add Quick Settings tile' }).click();

  await expect(page.getByText(/drag Tern into your tiles/)).toBeInViewport({ ratio: 1 });
});

test("a click on an app's box checks it", async ({ page }) => {
  const row = page.getByRole('checkbox', { name: 'Bank' });
  await page.goto('/split-tunnel');

  await row.locator('input').click();

  await expect(row).toBeChecked();
});
