import type { Locator, Page } from '@playwright/test';
import {
  chooseFromSheet,
  openSpeciesList,
  openTab,
  pressButton,
  recordSound,
  waitForResult,
} from './support/actions';
import { LONDON, SMALL_PHONE_VIEWPORT } from './support/browserSettings';
import { expect, test } from './support/fixtures';
import { listLayoutFaults } from './support/layoutFaults';
import { getButton, getFindRows, getHeading, getPins, getText } from './support/locators';
import { openHome, openPaywall } from './support/previewState';
import { replaceSoundCandidates } from './support/routes';
import { createCatalogCandidates, createCatalogSeed, createGpsLocation, HERON } from './support/seeds';
import { setTextScale } from './support/textScale';

const CANDIDATES = { [HERON]: 0.38, 'Grey Heron': 0.2 };

test.use({ viewport: SMALL_PHONE_VIEWPORT });

async function expectReachable(control: Locator): Promise<void> {
  await control.scrollIntoViewIfNeeded();
  await expect(control).toBeInViewport({ ratio: 0.99 });
}

/** `landmark` identifies the screen that is checked. */
async function expectNoLayoutFaults(page: Page, landmark: Locator): Promise<void> {
  await expect(landmark).toBeVisible();
  await expect.poll(() => listLayoutFaults(page)).toEqual([]);
}

async function openHomeWithHeron(page: Page): Promise<void> {
  await openHome(page, [await createCatalogSeed(CANDIDATES, createGpsLocation(LONDON))]);
  await setTextScale(page, 2);
}

test.describe('at 320 pt with 200 % text', () => {
  test('the layout check reports a small target and an overflow', async ({ page }) => {
    await page.setContent('<div role="button" style="width: 400px; height: 20px">Wide</div>');

    expect(await listLayoutFaults(page)).toEqual(['"Wide" measures 400 × 20 pt', '"Wide" leaves the screen']);
  });

  test('Subscribe is reachable', async ({ page }) => {
    await openPaywall(page);
    await setTextScale(page, 2);
    await expect(getText(page, /^Subscribe$/)).toHaveCSS('font-size', '32px');

    await expectNoLayoutFaults(page, getButton(page, 'Subscribe'));
    await expectReachable(getButton(page, 'Subscribe'));
    await pressButton(page, 'Subscribe');
    await expect(getButton(page, 'Record sound')).toBeVisible();
  });

  test('Save is reachable on a Result with a long name', async ({ page }) => {
    await openHome(page);
    await setTextScale(page, 2);
    await replaceSoundCandidates(page, await createCatalogCandidates(CANDIDATES));
    await recordSound(page, 'robin', 4);
    await waitForResult(page);

    await expectNoLayoutFaults(page, page.getByRole('radio', { name: HERON }));
    await expectReachable(getButton(page, 'Save'));
    await pressButton(page, 'Save');
    await expect(getFindRows(page, HERON)).toBeVisible();
  });

  test('the tabs have 44 pt targets and no sideways overflow', async ({ page }) => {
    await openHomeWithHeron(page);
    await expectNoLayoutFaults(page, getFindRows(page, HERON));
    await openTab(page, 'Map');
    await getPins(page).click();
    await expectNoLayoutFaults(page, getButton(page, `Open ${HERON}`));
    await openTab(page, 'Finds');
    await expectNoLayoutFaults(page, getFindRows(page, HERON));
    await openSpeciesList(page);
    await expectNoLayoutFaults(page, getButton(page, 'Practise calls'));
  });

  test('Settings, Find detail, Edit species and Chat have 44 pt targets and no sideways overflow', async ({
    page,
  }) => {
    await openHomeWithHeron(page);
    await pressButton(page, 'Settings');
    await expectNoLayoutFaults(page, getButton(page, 'Delete all data'));
    await pressButton(page, 'Back');
    await getFindRows(page, HERON).click();
    await expectNoLayoutFaults(page, getText(page, 'Key facts'));
    await pressButton(page, 'Edit species');
    await expectNoLayoutFaults(page, page.getByRole('radio', { name: HERON }));
    await pressButton(page, 'Back');
    await pressButton(page, 'Ask AI');
    await expectNoLayoutFaults(page, getButton(page, 'Diet'));
  });

  test('a find can be deleted without a swipe', async ({ page }) => {
    await openHomeWithHeron(page);
    await openTab(page, 'Finds');
    await getFindRows(page, HERON).click();
    await expectReachable(getButton(page, 'Delete'));
    await pressButton(page, 'Delete');
    await chooseFromSheet(page, 'Delete');

    await expect(getHeading(page, 'No finds yet')).toBeVisible();
  });
});
