import { identifySoundResponseSchema, LOW_CONFIDENCE } from '@fernlark/contract';
import { createFakeRangeModel } from '@fernlark/dev/server/fakeRangeModel';
import { createFakeSoundClassifier } from '@fernlark/dev/server/fakeSoundClassifier';
import { createToneSamples, encodeWav, type Tone } from '@fernlark/dev/server/testing/syntheticAudio';
import sharp from 'sharp';
import { expect, test, vi } from 'vitest';
import { ASSET_DIRECTORIES } from '../../../scripts/repositoryPaths';
import { loadSpeciesCatalog } from '../species/speciesCatalog';
import { createSoundIdentifier } from './soundIdentifier';

const SAMPLE_RATE = 16_000;
const VOICE_HZ = 150;
const OWL_HZ = 500;
const ROBIN_HZ = 4000;

const catalog = await loadSpeciesCatalog(ASSET_DIRECTORIES);
const classifier = createFakeSoundClassifier();
const rangeModel = createFakeRangeModel({ 'Strix aluco': 0 });
const identifySound = createSoundIdentifier({ classifier, rangeModel, catalog });

function createClip(durationSec: number, ...tones: Tone[]): Buffer {
  return encodeWav([createToneSamples(durationSec, tones, SAMPLE_RATE)], SAMPLE_RATE);
}

const owlClip = createClip(6, { frequencyHz: OWL_HZ, startSec: 1, endSec: 2 });

test('answers in the format of the contract', async () => {
  expect(identifySoundResponseSchema.parse(await identifySound(owlClip, null))).toMatchObject({
    candidates: [{ rank: 1, scientificName: 'Strix aluco', isUnusualHere: false }],
    durationSec: 6,
    backgroundSound: null,
  });
});

test('gives each of two animals its own span', async () => {
  const clip = createClip(
    24,
    { frequencyHz: OWL_HZ, startSec: 0, endSec: 5 },
    { frequencyHz: ROBIN_HZ, startSec: 12, endSec: 18 },
  );
  const { candidates } = await identifySound(clip, null);
  expect(
    candidates.toSorted((first, second) => first.commonName.localeCompare(second.commonName)),
  ).toMatchObject([
    { commonName: 'European Robin', startSec: expect.closeTo(12, 0), endSec: expect.closeTo(18, 0) },
    { commonName: 'Tawny Owl', startSec: 0, endSec: expect.closeTo(5, 0) },
  ]);
});

test('finds one short call in 30 s, with a tight span', async () => {
  const clip = createClip(30, { frequencyHz: OWL_HZ, startSec: 20.5, endSec: 21.5 });
  const [owl] = (await identifySound(clip, null)).candidates;
  expect(owl).toMatchObject({ startSec: expect.closeTo(20.5, 0), endSec: expect.closeTo(21.5, 0) });
  expect(owl?.confidence).toBeGreaterThan(LOW_CONFIDENCE);
});

test('marks an animal outside its range and keeps it', async () => {
  const { candidates } = await identifySound(owlClip, { latitude: -34, longitude: 151, week: 19 });
  expect(candidates).toMatchObject([{ scientificName: 'Strix aluco', isUnusualHere: true }]);
});

test('reports silence without running the classifier', async () => {
  const classifyWindow = vi.fn(classifier.classifyWindow);
  const identify = createSoundIdentifier({
    classifier: { ...classifier, classifyWindow },
    rangeModel,
    catalog,
  });
  expect(await identify(createClip(5), null)).toMatchObject({ candidates: [], backgroundSound: 'silence' });
  expect(classifyWindow).not.toHaveBeenCalled();
});

test('reports voices instead of an animal', async () => {
  const clip = createClip(5, { frequencyHz: VOICE_HZ, startSec: 0, endSec: 5 });
  expect(await identifySound(clip, null)).toMatchObject({ candidates: [], backgroundSound: 'voices' });
});

test('keeps concurrent calls apart, also beside a refused one', async () => {
  const robinClip = createClip(9, { frequencyHz: ROBIN_HZ, startSec: 4, endSec: 5 });
  const clips = [owlClip, robinClip, Buffer.from('not audio'), robinClip, owlClip];
  const outcomes = await Promise.allSettled(clips.map((clip) => identifySound(clip, null)));
  expect(
    outcomes.map((outcome) =>
      outcome.status === 'fulfilled' ? outcome.value.candidates[0]?.commonName : null,
    ),
  ).toEqual(['Tawny Owl', 'European Robin', null, 'European Robin', 'Tawny Owl']);
});

test('draws a low call dark on pale yellow, at 80 pixels a second', async () => {
  const { spectrogramUrl } = await identifySound(owlClip, null);
  const webp = Buffer.from(spectrogramUrl.replace('data:image/webp;base64,', ''), 'base64');
  const { data, info } = await sharp(webp).raw().toBuffer({ resolveWithObject: true });
  const getPixel = (x: number, y: number) => [...data.subarray(3 * (y * info.width + x)).subarray(0, 3)];

  expect(info).toMatchObject({ width: 480, height: 160 });
  expect(getPixel(300, 80)).toEqual([0xfc, 0xfd, 0xbf].map((value) => expect.closeTo(value, -1)));
  expect(Math.max(...getPixel(120, 143))).toBeLessThan(60);
});
