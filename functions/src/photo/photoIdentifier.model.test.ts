import { readFile } from 'node:fs/promises';
import { identifyPhotoResponseSchema, type IdentifyPhotoResponse } from '@fernlark/contract';
import sharp, { type Sharp } from 'sharp';
import { expect, test } from 'vitest';
import { ASSET_DIRECTORIES } from '../../../scripts/repositoryPaths';
import { resolveModelFile } from '../onnxSession';
import { createPipelines } from '../pipelines';
import { getOverlap } from './evidenceBoxes';
import { getArea } from './geometry';

const identifyPhoto = await createPipelines(ASSET_DIRECTORIES).loadPhotoIdentifier();
const dogPhoto = await readFile(resolveModelFile(ASSET_DIRECTORIES.modelDirectory, 'sample-dog.webp'));
const dogResponse = await identifyPhoto(dogPhoto, null);

function createBlankImage(width: number, height: number, background: string): Promise<Buffer> {
  return sharp({ create: { width, height, channels: 3, background } })
    .png()
    .toBuffer();
}

test('names the dog with its breed and marks its head', () => {
  const { candidates, featureMarks } = identifyPhotoResponseSchema.parse(dogResponse);
  expect(candidates[0]).toMatchObject({ commonName: 'Dog (German Shepherd)', taxonGroup: 'mammal' });
  expect(featureMarks[0]).toMatchObject({ candidateId: candidates[0]?.id, label: 'Head' });
  expect(featureMarks[0] && getArea(featureMarks[0])).toBeLessThan(0.08);
});

test.each<[string, (pipeline: Sharp) => Sharp]>([
  ['PNG with alpha', (pipeline) => pipeline.ensureAlpha().png()],
  ['CMYK JPEG', (pipeline) => pipeline.toColourspace('cmyk').jpeg()],
  ['JPEG with orientation 6', (pipeline) => pipeline.rotate(270).withMetadata({ orientation: 6 }).jpeg()],
])('gives a %s the same species and mark', async (_format, encodeImage) => {
  const response = await identifyPhoto(await encodeImage(sharp(dogPhoto)).toBuffer(), null);
  expect(response.candidates[0]?.scientificName).toBe('Canis familiaris');
  const [expectedMark] = dogResponse.featureMarks;
  const [mark] = response.featureMarks;
  expect(mark && expectedMark && getOverlap(mark, expectedMark)).toBeGreaterThan(0.7);
});

// Without colour the classifier weighs the body parts differently, so the order of the marks can change.
test('gives a greyscale JPEG the same species and one of the same marks', async () => {
  const image = await sharp(dogPhoto).toColourspace('b-w').jpeg().toBuffer();
  const { candidates, featureMarks } = await identifyPhoto(image, null);
  expect(candidates[0]?.scientificName).toBe('Canis familiaris');
  const [mark] = featureMarks;
  const overlaps = dogResponse.featureMarks.map((expectedMark) =>
    mark ? getOverlap(mark, expectedMark) : 0,
  );
  expect(Math.max(...overlaps)).toBeGreaterThan(0.7);
});

test.each([
  [800, 600, 'black'],
  [800, 600, 'white'],
  [800, 600, 'green'],
  [1, 1, 'grey'],
  [9000, 1, 'grey'],
  [2, 3000, 'grey'],
])('finds no animal in a blank %i × %i image in %s', async (width, height, colour) => {
  const response = await identifyPhoto(await createBlankImage(width, height, colour), null);
  expect(response).toEqual({ candidates: [], featureMarks: [] });
});

test('keeps a pet at any position', async () => {
  const { candidates } = await identifyPhoto(dogPhoto, { latitude: -77.5, longitude: 166.5, week: 26 });
  expect(candidates[0]).toMatchObject({
    confidence: dogResponse.candidates[0]?.confidence,
    isUnusualHere: false,
  });
});

test('gives concurrent calls the results of sequential calls', async () => {
  const images = [
    dogPhoto,
    await createBlankImage(640, 480, 'white'),
    await sharp(dogPhoto).flop().toBuffer(),
  ];
  const summarizeResponse = (response: IdentifyPhotoResponse) => [
    response.candidates.map(({ confidence }) => confidence),
    response.featureMarks.map(({ label, x, y }) => [label, x, y]),
  ];
  const expectedSummaries = [];
  for (const image of images) expectedSummaries.push(summarizeResponse(await identifyPhoto(image, null)));
  const responses = await Promise.all(images.map((image) => identifyPhoto(image, null)));
  expect(responses.map(summarizeResponse)).toEqual(expectedSummaries);
});
