import { identifyPhotoResponseSchema, REQUEST_TIMEOUT_MS } from '@fernlark/contract';
import { readSample } from '@fernlark/dev/server/testing/requestBodies';
import type { Page } from '@playwright/test';
import { computeDestinationPoint } from 'geolib';
import {
  chooseFromSheet,
  openTab,
  pickGalleryPhoto,
  pressButton,
  recordSound,
  waitForResult,
} from './support/actions';
import { ITHACA, LONDON } from './support/browserSettings';
import { expect, test } from './support/fixtures';
import {
  getButton,
  getFeatureBoxes,
  getFindRows,
  getHeading,
  getPins,
  getResultHeading,
  getSheet,
  getText,
} from './support/locators';
import {
  listFindRecordKeys,
  listMediaPaths,
  openHome,
  openPaywall,
  restartApp,
} from './support/previewState';
import { waitForFunctionResponse } from './support/routes';
import { createGpsLocation, createPhotoSeed, createSoundSeed, OWL, ROBIN } from './support/seeds';

async function askAboutDiet(page: Page): Promise<string> {
  await pressButton(page, 'Ask AI');
  await pressButton(page, 'Diet');
  return page.getByTestId('assistant-message').innerText();
}

test('1. Without a subscription the Paywall shows and the tabs cannot be reached', async ({ page }) => {
  await openPaywall(page);
  await expect(getButton(page, 'Restore')).toBeVisible();
  await expect(page.getByRole('tab', { includeHidden: true })).toHaveCount(0);

  await pressButton(page, 'Subscribe');
  await expect(page.getByRole('tab')).toHaveCount(3);
});

test('2. Ten seconds of robin song give a bird with a percentage within 25 s', async ({ page }) => {
  await openHome(page);
  await recordSound(page, 'robin', 10);

  await expect(getResultHeading(page)).toBeVisible({ timeout: REQUEST_TIMEOUT_MS });
  await expect(page.getByRole('radio').first()).toContainText(/European Robin.*Bird.*\d+\s%/);
});

test('3. A recording of 2 s is too short and creates no find', async ({ page }) => {
  await openHome(page);
  await pressButton(page, 'Record sound');
  // Pressed from inside the page, because a round trip on a slow machine can last until 3 s.
  await getButton(page, 'Stop').evaluate(async (stopButton: HTMLElement) => {
    while (document.querySelector('[role=timer]')?.textContent !== '0:02')
      await new Promise(requestAnimationFrame);
    stopButton.click();
  });

  await expect(getHeading(page, 'Recording too short')).toBeVisible();
  expect(await listFindRecordKeys(page)).toEqual([]);
  expect(await listMediaPaths(page)).toEqual([]);
});

test('4. A dog photo shows labelled boxes, and then a mammal with a confidence', async ({ page }) => {
  await openHome(page);
  // Observed in the page, because Analyzing can end between two polls of a locator.
  const textAtFirstBox = page.evaluate(
    () =>
      new Promise<string>((resolve) => {
        new MutationObserver((_, observer) => {
          if (!document.querySelector('[data-testid=feature-box]')) return;
          observer.disconnect();
          resolve(document.body.innerText);
        }).observe(document.body, { childList: true, subtree: true });
      }),
  );
  const response = waitForFunctionResponse(page, 'identifyPhoto');
  await pickGalleryPhoto(page, await readSample('dog'), 'image/webp');
  const [firstMark] = identifyPhotoResponseSchema.parse(await (await response).json()).featureMarks;

  const analyzingLines = (await textAtFirstBox).split('\n');
  expect(analyzingLines).toEqual(expect.arrayContaining(['Analyzing', firstMark?.label]));
  expect(analyzingLines).not.toContain('Result');
  await waitForResult(page);
  await expect(page.getByRole('radio').first()).toContainText(/Dog.*Mammal.*\d+\s%/);
  await expect(getFeatureBoxes(page).first()).toBeVisible();
});

test('5. A saved result is pinned at the current location with its photo and badge', async ({ page }) => {
  await openHome(page);
  await recordSound(page, 'robin', 6);
  await pressButton(page, 'Save');
  await openTab(page, 'Map');

  const pin = getButton(page, `${ROBIN} pin, Sound`);
  await expect(pin.getByTestId('method-badge-sound')).toBeVisible();
  const photoUri = await page.evaluate(() =>
    window.fernlark.mediaStore.uri('species-erithacus-rubecula.webp'),
  );
  await expect(pin.locator('img')).toHaveAttribute('src', photoUri);
  await expect(pin.locator('img')).not.toHaveJSProperty('naturalWidth', 0);
  await pin.click();
  await pressButton(page, `Open ${ROBIN}`);
  await expect(getText(page, `${LONDON.latitude}, ${LONDON.longitude}`)).toBeVisible();
});

test.describe('with location permission refused', () => {
  test.use({ permissions: ['microphone'] });

  test('6. A find saved without a location is in Finds and not on the Map', async ({ page }) => {
    await openHome(page);
    await recordSound(page, 'robin', 6);
    await pressButton(page, 'Save');
    await chooseFromSheet(page, 'Save without a location');

    await openTab(page, 'Finds');
    await expect(getFindRows(page, ROBIN)).toBeVisible();
    await openTab(page, 'Map');
    await expect(getHeading(page, 'Nothing on your map yet')).toBeVisible();
    await expect(getPins(page)).toHaveCount(0);
  });
});

test('7. Three finds within 20 m form a cluster whose sheet lists them', async ({ page }) => {
  const getNearbyLocation = (bearing: number) =>
    createGpsLocation(computeDestinationPoint(LONDON, 10, bearing));
  await openHome(page, [
    await createSoundSeed('robin', getNearbyLocation(0)),
    await createSoundSeed('owl', getNearbyLocation(120)),
    await createPhotoSeed(getNearbyLocation(240)),
  ]);
  await openTab(page, 'Map');
  for (let step = 0; step < 4; step++) await pressButton(page, 'Zoom in');
  await expect(getPins(page)).toHaveCount(3);
  for (let step = 0; step < 5; step++) await pressButton(page, 'Zoom out');

  await expect(getPins(page)).toHaveText(['3']);
  await getPins(page).click();
  await expect(getFindRows(getSheet(page))).toContainText([ROBIN, OWL, 'Dog']);
});

test('8. The card of a pin plays the stored recording', async ({ page }) => {
  await openHome(page);
  await recordSound(page, 'robin', 6);
  await pressButton(page, 'Save');
  await openTab(page, 'Map');
  await getPins(page).click();
  // The player's audio element is not in the document, so it is collected when it starts.
  const playedElements = await page.evaluateHandle(() => {
    const elements: HTMLMediaElement[] = [];
    const { play } = HTMLMediaElement.prototype;
    HTMLMediaElement.prototype.play = function () {
      elements.push(this);
      return play.call(this);
    };
    return elements;
  });
  await pressButton(page, 'Play');

  const recordingPath = (await listMediaPaths(page)).find((path) => path.endsWith('.m4a')) ?? '';
  const recordingUri = await page.evaluate((path) => window.fernlark.mediaStore.uri(path), recordingPath);
  await page.waitForFunction(
    ([elements, uri]) => elements.some(({ src, currentTime }) => src === uri && currentTime > 1),
    [playedElements, recordingUri] as const,
  );
  await expect(getButton(page, 'Play')).toBeVisible();
});

test('9. An offline recording waits as pending and is identified on reconnection', async ({
  page,
  context,
}) => {
  await openHome(page);
  await context.setOffline(true);
  await recordSound(page, 'robin', 6);

  await expect(getFindRows(page, 'Waiting to identify')).toBeVisible();
  await expect(page.getByRole('alert').filter({ hasText: 'Will identify when online' })).toBeVisible();

  await context.setOffline(false);
  await expect(getFindRows(page)).toContainText([/European Robin.*\d+\s%/]);
  await expect(getText(page, 'Will identify when online')).toHaveCount(0);
});

test.describe('in the range of the owl', () => {
  test.use({ geolocation: ITHACA });

  test('10. The Diet chip gets an answer about the owl that survives a restart', async ({ page }) => {
    await openHome(page);
    await recordSound(page, 'owl', 6);
    await pressButton(page, 'Save');
    await getFindRows(page, OWL).click();

    const answer = await askAboutDiet(page);
    expect(answer).toMatch(/mice|voles|rodents|small mammals/i);

    await restartApp(page);
    await getFindRows(page, OWL).click();
    await pressButton(page, 'Ask AI');
    await expect(page.getByTestId('user-message')).toHaveText('What does it eat?');
    await expect(page.getByTestId('assistant-message')).toHaveText(answer);
  });
});

test('11. Deleting a find removes its row, pin, chat history and media', async ({ page }) => {
  await openHome(page, [await createSoundSeed('owl', createGpsLocation(ITHACA))]);
  await openTab(page, 'Map');
  await getPins(page).click();
  await pressButton(page, `Open ${OWL}`);
  await askAboutDiet(page);
  await pressButton(page, 'Back');
  expect(await listFindRecordKeys(page)).toContainEqual(expect.stringMatching(/^chat:/));
  expect(await listMediaPaths(page)).toContainEqual(expect.stringMatching(/\.m4a$/));

  await pressButton(page, 'Delete');
  await chooseFromSheet(page, 'Delete');

  await expect(getHeading(page, 'Nothing on your map yet')).toBeVisible();
  await expect(getPins(page)).toHaveCount(0);
  await openTab(page, 'Finds');
  await expect(getHeading(page, 'No finds yet')).toBeVisible();
  await expect.poll(() => listFindRecordKeys(page)).toEqual([]);
  await expect.poll(() => listMediaPaths(page)).toEqual([]);
});
