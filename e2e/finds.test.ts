import { readSample } from '@fernlark/dev/server/testing/requestBodies';
import { buffer } from 'node:stream/consumers';
import type { Locator, Page } from '@playwright/test';
import { parse } from 'csv-parse/sync';
import { chooseFromSheet, openSpeciesList, openTab, pressButton, swipeLeft } from './support/actions';
import { ITHACA } from './support/browserSettings';
import { expect, test } from './support/fixtures';
import { getButton, getFindRows, getHeading, getSheet, getText } from './support/locators';
import { openHome, restartApp } from './support/previewState';
import { createGpsLocation, createPhotoSeed, createSoundSeed, OWL, ROBIN } from './support/seeds';

const NOTES = '=1+1, près du café 🦉\n<second> & "last" line';

/** The preview shares a file by downloading it. */
async function readSharedFile(page: Page, button: Locator) {
  const [download] = await Promise.all([page.waitForEvent('download'), button.click()]);
  return { fileName: download.suggestedFilename(), content: await buffer(await download.createReadStream()) };
}

test.beforeEach(async ({ page }) => {
  await openHome(page, [
    await createSoundSeed('owl', { ...createGpsLocation(ITHACA), notes: NOTES }),
    await createSoundSeed('robin'),
    await createPhotoSeed(),
    await createSoundSeed('robin', { createdAt: '2024-05-14T12:00:00.000Z' }),
  ]);
  await openTab(page, 'Finds');
});

test('the species list shows each species once and leads to its finds', async ({ page }) => {
  await openSpeciesList(page);
  await expect(getButton(page, /first on/)).toHaveCount(3);

  await pressButton(page, /^European Robin, 2 finds · first on .*2024/);
  await expect(getFindRows(page)).toContainText([ROBIN, ROBIN]);
});

test('search matches names and notes in both views', async ({ page }) => {
  await pressButton(page, 'Search');
  await page.getByRole('searchbox').fill('robin');
  await expect(getFindRows(page)).toHaveText([/Robin/, /Robin/]);

  await openSpeciesList(page);
  await page.getByRole('searchbox').fill('café');
  await expect(getButton(page, /first on/)).toHaveText([/Screech-Owl/]);
});

test('Practice runs offline and scores a round of the own recordings', async ({ page, context }) => {
  await context.setOffline(true);
  await openSpeciesList(page);
  await pressButton(page, 'Practise calls');

  // Two of the three recordings are robins, in any order.
  for (const number of [1, 2, 3]) {
    await expect(getText(page, `Call ${number} of 3`)).toBeVisible();
    await expect(page.getByTestId('spectrogram').locator('img').first()).toBeVisible();
    await expect(page.getByRole('radio')).toHaveCount(2);
    await page.getByRole('radio', { name: ROBIN }).click();
    await pressButton(page, 'Next');
  }
  await expect(getHeading(page, '2 of 3 right')).toBeVisible();
});

test('the CSV export holds every find and keeps a note as text', async ({ page }) => {
  await pressButton(page, 'Export finds');
  const { fileName, content } = await readSharedFile(page, getButton(getSheet(page), 'Spreadsheet (CSV)'));

  expect(fileName).toMatch(/\.csv$/);
  expect(parse(content, { bom: true, columns: true })).toMatchObject([
    { common_name: OWL, latitude: '42.48', longitude: '-76.451', notes: `'${NOTES}` },
    { common_name: ROBIN, latitude: '' },
    { taxon_group: 'mammal', method: 'photo' },
    { common_name: ROBIN, date: '2024-05-14' },
  ]);
});

test('the GPX export holds a waypoint for each located find', async ({ page }) => {
  await pressButton(page, 'Export finds');
  const { fileName, content } = await readSharedFile(page, getButton(getSheet(page), 'Map points (GPX)'));

  const waypoints = await page.evaluate(
    (xml) =>
      [...new DOMParser().parseFromString(xml, 'application/xml').querySelectorAll('wpt')].map(
        (waypoint) => ({
          latitude: Number(waypoint.getAttribute('lat')),
          longitude: Number(waypoint.getAttribute('lon')),
          name: waypoint.querySelector('name')?.textContent,
          notes: waypoint.querySelector('desc')?.textContent,
        }),
      ),
    content.toString(),
  );
  expect(fileName).toMatch(/\.gpx$/);
  expect(waypoints).toEqual([{ ...ITHACA, name: OWL, notes: NOTES }]);
});

test('sharing a find sends only its recording, under its name', async ({ page }) => {
  await getFindRows(page, OWL).click();
  const { fileName, content } = await readSharedFile(page, getButton(page, 'Share recording'));

  expect(fileName).toMatch(/^Eastern Screech-Owl \d{4}-\d\d-\d\d\.m4a$/);
  expect(content.equals(await readSample('owl'))).toBe(true);
});

test('a swipe deletes a find after a confirmation', async ({ page }) => {
  await swipeLeft(page, getFindRows(page, OWL));
  await page.getByTestId('swipe-delete').first().click();
  await expect(getHeading(page, 'Delete this find?')).toBeVisible();
  await chooseFromSheet(page, 'Delete');
  await expect(getFindRows(page)).toHaveCount(3);

  await restartApp(page);
  await openTab(page, 'Finds');
  await expect(getFindRows(page)).toHaveText([/Robin/, /Dog/, /Robin/]);
});
