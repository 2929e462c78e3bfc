import { test as baseTest, expect, type Locator } from '@playwright/test';

export { expect };

/** Longer than the time in which the app takes a second click at one position as a double tap. */
const TAP_INTERVAL_MS = 550;

/** Clicks `locator` as a separate tap. Use it where the previous click had the same position. */
export async function clickAgain(locator: Locator) {
  await locator.page().waitForTimeout(TAP_INTERVAL_MS);
  await locator.click();
}

/** Playwright's `test`, which also fails on any console error or uncaught exception. */
export const test = baseTest.extend<{ consoleErrorCheck: void }>({
  consoleErrorCheck: [
    async ({ page }, runTest) => {
      const errors: string[] = [];
      page.on('pageerror', (error) => errors.push(error.message));
      page.on('console', (message) => {
        if (message.type() === 'error') {
          errors.push(message.text());
        }
      });

      await runTest();

      expect(errors).toEqual([]);
    },
    { auto: true },
  ],
});
