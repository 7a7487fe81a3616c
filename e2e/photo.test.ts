import { identifyPhotoResponseSchema, UPLOAD_IMAGE_SIDE_PIXELS } from '@fernlark/contract';
import { readSample } from '@fernlark/dev/server/testing/requestBodies';
import type { Page } from '@playwright/test';
import { mean } from 'd3-array';
import sharp from 'sharp';
import { getBoundingBox, pickGalleryPhoto, pressButton, takePhoto, waitForResult } from './support/actions';
import { expect, test } from './support/fixtures';
import { getButton, getFeatureBoxes } from './support/locators';
import { openHome } from './support/previewState';
import { routeFunction, waitForFunctionResponse } from './support/routes';

const UPRIGHT_SIZE = { width: 2400, height: 1800 };
/** The clockwise rotation of the stored pixels that each EXIF orientation undoes. */
const STORED_ROTATIONS = [
  { orientation: 3, degrees: 180 },
  { orientation: 6, degrees: 270 },
  { orientation: 8, degrees: 90 },
];

/** Runs `capture`, and returns the image that the app uploads with the function's result. */
async function interceptUpload(page: Page, capture: () => Promise<void>) {
  // Chromium reports a binary request body only while the request is routed.
  await routeFunction(page, 'identifyPhoto', (route) => route.continue());
  const [response] = await Promise.all([waitForFunctionResponse(page, 'identifyPhoto'), capture()]);
  return {
    upload: response.request().postDataBuffer() ?? Buffer.alloc(0),
    result: identifyPhotoResponseSchema.parse(await response.json()),
  };
}

/** The mean difference of small greyscale copies, from 0 to 255. */
async function getPixelDifference(...images: [Buffer, Buffer]): Promise<number | undefined> {
  const [first = [], second = []] = await Promise.all(
    images.map(async (image) => [
      ...(await sharp(image).resize(32, 32, { fit: 'fill' }).greyscale().raw().toBuffer()),
    ]),
  );
  return mean(first, (value, index) => Math.abs(value - (second[index] ?? 0)));
}

test('the camera shows a centring frame and has its frame identified', async ({ page }) => {
  await openHome(page);
  await pressButton(page, 'Photo');
  await pressButton(page, 'Camera');
  await expect(page.getByTestId('centring-frame')).toBeVisible();

  const { upload } = await interceptUpload(page, () => takePhoto(page));

  expect(await sharp(upload).metadata()).toMatchObject({ format: 'jpeg' });
  await expect(page.getByRole('radio').first()).toContainText('Mammal');
});

for (const { orientation, degrees } of STORED_ROTATIONS) {
  test(`a JPEG with EXIF orientation ${orientation} is uploaded upright and marked in position`, async ({
    page,
  }) => {
    const uprightImage = await sharp(await readSample('dog'))
      .resize(UPRIGHT_SIZE)
      .jpeg()
      .toBuffer();
    const storedImage = await sharp(uprightImage)
      .rotate(degrees)
      .withMetadata({ orientation })
      .withExifMerge({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '51/1 30/1 0/1' } })
      .toBuffer();
    await openHome(page);

    const { upload, result } = await interceptUpload(page, () => pickGalleryPhoto(page, storedImage));

    const { format, width, height, exif, xmp } = await sharp(upload).metadata();
    expect({ format, width, height }).toEqual({
      format: 'jpeg',
      width: UPLOAD_IMAGE_SIDE_PIXELS,
      height: 1200,
    });
    expect([exif, xmp]).toEqual([undefined, undefined]);
    expect(await getPixelDifference(upload, uprightImage)).toBeLessThan(3);

    await waitForResult(page);
    const marks = result.featureMarks.filter(({ candidateId }) => candidateId === result.candidates[0]?.id);
    expect(marks).not.toHaveLength(0);
    await expect(getFeatureBoxes(page)).toHaveCount(marks.length);
    const frame = await getBoundingBox(getButton(page, /^Open photo/));
    const scale = Math.min(frame.width / width, frame.height / height);
    for (const [index, { x, y, w, h }] of marks.entries()) {
      expect(await getBoundingBox(getFeatureBoxes(page).nth(index))).toEqual({
        x: expect.closeTo(frame.x + frame.width / 2 + (x - 0.5) * width * scale, 0),
        y: expect.closeTo(frame.y + frame.height / 2 + (y - 0.5) * height * scale, 0),
        width: expect.closeTo(w * width * scale, 0),
        height: expect.closeTo(h * height * scale, 0),
      });
    }
  });
}
