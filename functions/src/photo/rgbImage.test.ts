import { MAX_IMAGE_BYTES } from '@fernlark/contract';
import { drawImage } from '@fernlark/dev/server/testing/photoFixtures';
import sharp, { type Sharp } from 'sharp';
import { expect, test } from 'vitest';
import { createPipeline, cropImage, decodeImage, type RgbImage } from './rgbImage';

const upright = drawImage(96, 64, (x, y) => [x < 0.5 ? 190 : 70, y < 0.5 ? 160 : 80, 90]);

function getMeanDifference({ pixels }: RgbImage): number {
  return (
    pixels.reduce((sum, value, index) => sum + Math.abs(value - (upright.pixels[index] ?? 0)), 0) /
    pixels.length
  );
}

test.each<[string, (pipeline: Sharp) => Sharp]>([
  ['JPEG', (pipeline) => pipeline.jpeg()],
  ['PNG', (pipeline) => pipeline.png()],
  ['16-bit PNG', (pipeline) => pipeline.toColourspace('rgb16').png()],
  ['PNG with alpha', (pipeline) => pipeline.ensureAlpha().png()],
  ['WebP', (pipeline) => pipeline.webp()],
  ['CMYK JPEG', (pipeline) => pipeline.toColourspace('cmyk').jpeg()],
  ['Display P3 JPEG', (pipeline) => pipeline.withIccProfile('p3').jpeg()],
  ['JPEG with orientation 2', (pipeline) => pipeline.flop().withMetadata({ orientation: 2 }).jpeg()],
  ['JPEG with orientation 3', (pipeline) => pipeline.rotate(180).withMetadata({ orientation: 3 }).jpeg()],
  ['JPEG with orientation 6', (pipeline) => pipeline.rotate(270).withMetadata({ orientation: 6 }).jpeg()],
  ['JPEG with orientation 8', (pipeline) => pipeline.rotate(90).withMetadata({ orientation: 8 }).jpeg()],
])('decodes a %s to the upright sRGB image', async (_format, encodeImage) => {
  const image = await decodeImage(await encodeImage(createPipeline(upright)).toBuffer());
  expect(image).toMatchObject({ width: 96, height: 64 });
  expect(getMeanDifference(image)).toBeLessThan(8);
});

test('decodes greyscale with alpha to three channels', async () => {
  const bytes = await createPipeline(upright).ensureAlpha().toColourspace('b-w').png().toBuffer();
  expect((await decodeImage(bytes)).pixels).toHaveLength(3 * 96 * 64);
});

test('shows transparent pixels as white', async () => {
  const bytes = await createPipeline(upright).ensureAlpha(0).png().toBuffer();
  expect(new Set((await decodeImage(bytes)).pixels)).toEqual(new Set([255]));
});

test('reduces a large image to 1600 px', async () => {
  const bytes = await createPipeline(upright).resize(3000, 2000).jpeg().toBuffer();
  expect(await decodeImage(bytes)).toMatchObject({ width: 1600, height: 1067 });
});

test.each<[string, () => Buffer | Promise<Buffer>]>([
  ['an empty file', () => Buffer.alloc(0)],
  ['text', () => Buffer.from('not an image')],
  ['SVG', () => Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>')],
  ['TIFF', () => createPipeline(upright).tiff().toBuffer()],
  [
    'a truncated JPEG',
    async () => (await createPipeline(upright).resize(900).jpeg().toBuffer()).subarray(0, 2000),
  ],
])('refuses %s as invalid_media', async (_description, createBytes) => {
  await expect(decodeImage(await createBytes())).rejects.toMatchObject({ code: 'invalid_media' });
});

test('refuses too many bytes', async () => {
  await expect(decodeImage(Buffer.alloc(MAX_IMAGE_BYTES + 1))).rejects.toMatchObject({
    code: 'payload_too_large',
  });
});

test('refuses too many pixels from the header alone', async () => {
  const bytes = await sharp({ create: { width: 8000, height: 7000, channels: 3, background: 'white' } })
    .jpeg({ optimiseCoding: false })
    .toBuffer();
  await expect(decodeImage(bytes.subarray(0, 2000))).rejects.toMatchObject({ code: 'payload_too_large' });
});

test('crops a box smaller than a pixel at the edge', async () => {
  const crop = await cropImage(upright, { x: 0.999, y: 0.999, w: 0.001, h: 0.001 }, 2);
  expect([...crop.pixels.subarray(0, 3)]).toEqual([70, 80, 90]);
});
