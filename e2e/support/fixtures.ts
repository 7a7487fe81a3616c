import { test as baseTest, expect } from '@playwright/test';
import { CONTEXT_OPTIONS, getLaunchOptions } from './browserSettings';

export { expect };

/** Runs in a phone-sized Chromium, and fails a test whose page throws an uncaught error. */
export const test = baseTest.extend({
  ...CONTEXT_OPTIONS,
  launchOptions: getLaunchOptions(),
  page: async ({ page }, runTest) => {
    const errorMessages: string[] = [];
    page.on('pageerror', ({ message }) => errorMessages.push(message));
    await runTest(page);
    expect(errorMessages).toEqual([]);
  },
});
