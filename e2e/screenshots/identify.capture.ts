import { createSquareImage, readSample } from '@fernlark/dev/server/testing/requestBodies';
import {
  chooseFromSheet,
  pickGalleryPhoto,
  pressButton,
  recordSound,
  startRecording,
  takePhoto,
} from '../support/actions';
import { getButton, getFeatureBoxes, getResultHeading } from '../support/locators';
import { openHome } from '../support/previewState';
import {
  holdRequests,
  rejectRequests,
  replaceSoundCandidates,
  routeFunction,
  unrouteFunction,
} from '../support/routes';
import { createCatalogCandidates, HERON } from '../support/seeds';
import { test } from './captureFixture';
import { readCatalogPhoto } from '../support/sampleFinds';
import { runWithSlowTimersPaused } from './slowTimers';

test.beforeEach(({ page }) => openHome(page));

test('home, recorder and sound result', async ({ page, capture }) => {
  await capture('home-first-run', 'Record sound');
  await capture('home-location-invitation', 'Use my location', { scroll: 'end' });
  await startRecording(page, 'robin', 5);
  await capture('recorder', 'Stop');
  // On a slow machine the recording has reached its limit by now.
  await getButton(page, 'Stop').or(getResultHeading(page)).click();
  await capture('result-sound', page.getByRole('radio'));
  await capture('result-sound-facts', 'Key facts', { scroll: 'start' });
  await capture('result-sound-tips', 'Observation tips', { scroll: 'start' });
  await pressButton(page, 'Back');
  await capture('result-leave-sheet', 'Keep this find?');
  await chooseFromSheet(page, 'Save');
  await capture('home-new-species', 'New species');
});

test('result with several animals and a caution', async ({ page, capture }) => {
  const candidates = await createCatalogCandidates({
    [HERON]: 0.88,
    'Tawny Owl': 0.63,
    'Common Frog': 0.34,
    'Common Blackbird': 0.15,
  });
  await replaceSoundCandidates(
    page,
    candidates.map((candidate) => ({ ...candidate, isUnusualHere: candidate.rank === 3 })),
  );
  await recordSound(page, 'robin', 7);
  await capture('result-several', page.getByRole('radio'));
  await page.getByRole('checkbox').first().click();
  await capture('result-several-kept', 'Heard more than one', { scroll: 'center' });
  await pressButton(page, 'Discard');

  await replaceSoundCandidates(page, await createCatalogCandidates({ 'Wild Boar': 0.72, 'Red Fox': 0.21 }));
  await recordSound(page, 'robin', 4);
  await capture('result-caution', 'Caution', { scroll: 'nearest' });
});

test('analyzing failures', async ({ page, capture }) => {
  await holdRequests(page, 'identifySound');
  await recordSound(page, 'robin', 4);
  await capture('analyzing-sound', 'Listening for animals');
  await capture('failure-timeout', 'That took too long');
  await pressButton(page, 'Retry');
  await pressButton(page, 'Cancel');
  await capture('analyzing-cancel-sheet', 'Keep this recording?');

  await routeFunction(page, 'identifySound', (route) => route.abort());
  await chooseFromSheet(page, 'Stay here');
  await capture('failure-offline', 'No connection');
  for (const [status, code, title] of [
    [500, 'internal', 'Something went wrong'],
    [429, 'rate_limited', 'Too many at once'],
    [403, 'not_entitled', 'Subscription needed'],
    [400, 'invalid_media', 'This file couldn’t be read'],
  ] as const) {
    await rejectRequests(page, 'identifySound', status, code);
    await pressButton(page, 'Retry');
    await capture(`failure-${code.replace('_', '-')}`, title);
  }
});

test('recorder failures', async ({ page, capture }) => {
  await recordSound(page, 'silence', 4);
  await capture('failure-no-animal-sound', 'No animal recognised');
  await pressButton(page, 'Discard');
  await recordSound(page, 'robin', 0);
  await capture('recorder-too-short', 'Recording too short');
  await page.evaluate(() => {
    navigator.mediaDevices.getUserMedia = () => Promise.reject(new Error('The microphone is in use.'));
  });
  await pressButton(page, 'Record again');
  await capture('recorder-failed', 'microphone isn’t available');
});

test('storage failures', async ({ page, capture }) => {
  await routeFunction(page, 'identifySound', async (route) => {
    await page.evaluate(() => {
      window.fernlark.mediaStore.put = () => Promise.reject(new Error('The disk is full.'));
    });
    await route.continue();
  });
  await recordSound(page, 'robin', 4);
  await capture('failure-storage', 'out of space');
  await pressButton(page, 'Discard');
  await recordSound(page, 'robin', 4);
  await capture('recorder-storage', 'Your recording is still here');
});

test('camera', async ({ page, capture }) => {
  await pressButton(page, 'Photo');
  await capture('photo-source', 'Gallery');
  await pressButton(page, 'Camera');
  await capture('camera', 'Centre the animal');
  await takePhoto(page);
  await capture('result-camera', page.getByRole('radio'));
  await pressButton(page, 'Discard');
  await pickGalleryPhoto(page, await createSquareImage());
  await capture('failure-no-animal-photo', 'No animal recognised');
});

test('photo result', async ({ page, capture }) => {
  await holdRequests(page, 'identifyPhoto');
  await pickGalleryPhoto(page, await readSample('dog'));
  await capture('analyzing-photo', 'Looking for the animal');
  await pressButton(page, 'Cancel');
  await unrouteFunction(page, 'identifyPhoto');
  await runWithSlowTimersPaused(page, async () => {
    await chooseFromSheet(page, 'Stay here');
    await capture('analyzing-photo-marks', getFeatureBoxes(page));
  });
  await capture('result-photo', page.getByRole('radio'));
  await pressButton(page, /^Open photo/);
  await capture('result-photo-viewer', 'Hide marks');
  await pressButton(page, 'Back');
  await pressButton(page, 'Save');
  await capture('location-gallery-sheet', 'Where was it?');
  await chooseFromSheet(page, 'Drop a pin');
  await capture('location-pin-picker', 'Use this spot');
  await pressButton(page, 'Use this spot');

  await pickGalleryPhoto(page, await readCatalogPhoto('Common Kingfisher'));
  await capture('result-photo-bird', page.getByRole('radio'));
  await pressButton(page, 'Discard');
  await pickGalleryPhoto(page, Buffer.from('not an image'));
  await capture('photo-unreadable', 'couldn’t be opened');
});

test.describe('refused permissions', () => {
  test.use({ permissions: [] });

  test('microphone, camera and location', async ({ page, capture }) => {
    await pressButton(page, 'Record sound');
    await capture('permission-microphone', 'needs the microphone');
    await pressButton(page, 'Back');
    await pressButton(page, 'Photo');
    await pressButton(page, 'Camera');
    await capture('permission-camera', 'needs the camera');
    await pressButton(page, 'Back');
    await pressButton(page, 'Back');
    await pickGalleryPhoto(page, await readSample('dog'));
    await pressButton(page, 'Save');
    await chooseFromSheet(page, 'Where I am now');
    await capture('permission-location-sheet', 'Your location isn’t available');
  });
});
