import path from 'node:path';
import type { Locator, Page } from '@playwright/test';
import { test as baseTest } from '../support/fixtures';
import { getText } from '../support/locators';
import { setTextScale } from '../support/textScale';
import { installSlowTimerPause, runWithSlowTimersPaused } from './slowTimers';
import { DEFAULT_VARIANT, PIXEL_RATIO, SCREENSHOT_DIRECTORY, VARIANTS, type Variant } from './variants';

/** Covers the app's layout callbacks and its longest transition. */
const SETTLE_DURATION_MS = 350;

/** Waits for `landmark`, a locator or a text, and saves every variant. `scroll` moves the landmark into view. */
type Capture = (
  stateName: string,
  landmark: Locator | string | RegExp,
  options?: { scroll: ScrollLogicalPosition },
) => Promise<void>;

async function applyVariant(page: Page, { colorScheme, viewport, textScale }: Variant): Promise<void> {
  await page.emulateMedia({ colorScheme });
  await page.setViewportSize(viewport);
  await setTextScale(page, textScale);
}

export const test = baseTest.extend<{ capture: Capture }>({
  deviceScaleFactor: PIXEL_RATIO,
  page: async ({ page }, runTest) => {
    await installSlowTimerPause(page);
    await runTest(page);
  },
  capture: async ({ page }, runTest) => {
    await runTest(async (stateName, landmark, options) => {
      const locator = (
        typeof landmark === 'string' || landmark instanceof RegExp ? getText(page, landmark) : landmark
      ).first();
      await locator.waitFor({ timeout: 60_000 });
      await runWithSlowTimersPaused(page, async () => {
        await page.waitForTimeout(SETTLE_DURATION_MS);
        for (const variant of VARIANTS) {
          await applyVariant(page, variant);
          await page.waitForTimeout(SETTLE_DURATION_MS);
          if (options)
            await locator.evaluate((element, block) => element.scrollIntoView({ block }), options.scroll);
          await page.screenshot({ path: path.join(SCREENSHOT_DIRECTORY, variant.name, `${stateName}.png`) });
        }
        await applyVariant(page, DEFAULT_VARIANT);
      });
    });
  },
});
