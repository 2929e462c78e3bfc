import { test as baseTest, expect } from '@playwright/test';

export { expect };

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
