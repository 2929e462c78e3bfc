import { chromium, type FullConfig } from '@playwright/test';

const BUNDLE_TIMEOUT_MS = 10 * 60_000;

/** Metro bundles on the first page load. Doing that here keeps it out of the tests' timeouts. */
export default async function buildBundle(config: FullConfig) {
  const { baseURL, launchOptions } = config.projects[0]!.use;
  const browser = await chromium.launch(launchOptions);
  try {
    const page = await browser.newPage({ baseURL });
    await page.goto('/', { timeout: BUNDLE_TIMEOUT_MS });
  } finally {
    await browser.close();
  }
}
