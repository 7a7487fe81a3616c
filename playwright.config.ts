import { defineConfig } from '@playwright/test';

/** Drives the browser preview against the emulators, which `npm run test:browser` and `npm run screenshots:capture` start. */
export default defineConfig({
  testDir: 'e2e',
  tsconfig: './e2e/tsconfig.json',
  globalSetup: './e2e/support/globalSetup.ts',
  // The emulator answers a concurrent request with a new, cold process.
  workers: 1,
  forbidOnly: Boolean(process.env.CI),
  // A test that passes on its second attempt is listed as flaky.
  retries: process.env.CI ? 1 : 0,
  reporter: 'list',
  // Upper bounds for a slow machine; no test relies on them.
  timeout: 180_000,
  expect: { timeout: 30_000 },
  use: { actionTimeout: 30_000, screenshot: 'only-on-failure' },
  projects: [
    { name: 'tests', testMatch: '*.test.ts' },
    { name: 'screenshots', testMatch: '*.capture.ts', teardown: 'contactSheets', timeout: 600_000 },
    { name: 'contactSheets', testMatch: 'contactSheets.ts' },
  ],
});
