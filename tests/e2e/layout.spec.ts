import { expect, test } from './support/fixtures';

test.describe('on a small phone', () => {
  test.use({ viewport: { width: 320, height: 568 }, colorScheme: 'dark' });

  test('shows the power button and the main action without scrolling', async ({ page }) => {
    await page.goto('/?scenario=wifi-sign-in');

    await expect(page.getByRole('button', { name: 'Sign in to Wi-Fi' })).toBeInViewport({
      ratio: 1,
    });
    await expect(page.getByRole('button', { name: 'Waiting' })).toBeInViewport({ ratio: 1 });
  });

  test('the longest notice leaves the location card in view', async ({ page }) => {
    await page.goto('/?scenario=premium-replaced-while-connected');
    await page.getByRole('button', { name: 'Use on this phone' }).waitFor();

    await expect(page.getByRole('button', { name: 'Fastest' })).toBeInViewport({ ratio: 1 });
  });

  test('the power button does not move between connecting and connected', async ({ page }) => {
    // The first-run notice is taller than the stats, so it is dismissed first.
    await page.goto('/');
    await page.getByRole('button', { name: 'Dismiss' }).click();
    await page.goto('/?scenario=slow-login');
    const connectingBox = await page.getByRole('button', { name: 'Connecting' }).boundingBox();

    await page.goto('/?scenario=connected');
    const connectedBox = await page.getByRole('button', { name: 'Connected' }).boundingBox();

    expect(connectedBox).toEqual(connectingBox);
  });
});

test.describe('on a phone in landscape', () => {
  test.use({ viewport: { width: 844, height: 390 } });

  test('Home shows the location card without scrolling', async ({ page }) => {
    await page.goto('/?scenario=connected');
    await page.getByRole('button', { name: 'Connected' }).waitFor();

    await expect(page.getByRole('button', { name: 'Japan' })).toBeInViewport({ ratio: 1 });
  });

  test('a denied permission is explained without scrolling', async ({ page }) => {
    await page.goto('/?scenario=permission-denied');

    await expect(page.getByText(/^Android asks once/)).toBeInViewport({ ratio: 1 });
  });
});

test("a notice leaves Premium's main button in view", async ({ page }) => {
  await page.goto('/premium?scenario=premium-server-error');
  await page.getByText("Tern's service has a problem").waitFor();

  await expect(page.getByRole('button', { name: 'Connect to the fastest' })).toBeInViewport({
    ratio: 1,
  });
});
