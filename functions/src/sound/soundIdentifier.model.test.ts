import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { LOW_CONFIDENCE } from '@fernlark/contract';
import { createNoiseSamples, encodeWav, mixSamples } from '@fernlark/dev/server/testing/syntheticAudio';
import { expect, test } from 'vitest';
import { ASSET_DIRECTORIES } from '../../../scripts/repositoryPaths';
import { createPipelines } from '../pipelines';
import { readRecording } from './recording';
import { resampleAudio } from './resample';
import { MODEL_SAMPLE_RATE } from './soundClassifier';

const ROBIN = 'Erithacus rubecula';
const OWL = 'Megascops asio';

const identifySound = await createPipelines(ASSET_DIRECTORIES).loadSoundIdentifier();
const robinM4a = await readFile(path.join(ASSET_DIRECTORIES.modelDirectory, 'sample-european-robin.m4a'));
const owlMp3 = await readFile(path.join(ASSET_DIRECTORIES.modelDirectory, 'sample-eastern-screech-owl.mp3'));
const robinSamples = await readRecording(robinM4a);
const owlSamples = await readRecording(owlMp3);
const noiseSamples = createNoiseSamples(30 * MODEL_SAMPLE_RATE, -50, 1);

function sliceSeconds(samples: Float32Array, startSec: number, endSec: number): Float32Array {
  return samples.subarray(startSec * MODEL_SAMPLE_RATE, endSec * MODEL_SAMPLE_RATE);
}

function identifySamples(samples: Float32Array) {
  return identifySound(encodeWav([samples], MODEL_SAMPLE_RATE), null);
}

test('names a robin in an m4a file', async () => {
  const [first] = (await identifySound(robinM4a, null)).candidates;
  expect(first).toMatchObject({ scientificName: ROBIN, taxonGroup: 'bird', externalCode: 'eurrob1' });
  expect(first?.confidence).toBeGreaterThan(0.8);
});

test('keeps concurrent recordings apart', async () => {
  const responses = await Promise.all(
    [robinM4a, owlMp3, robinM4a].map((audio) => identifySound(audio, null)),
  );
  expect(responses.map(({ candidates }) => candidates[0]?.scientificName)).toEqual([ROBIN, OWL, ROBIN]);
});

test('names a screech owl among insects in an MP3 file', async () => {
  expect((await identifySound(owlMp3, null)).candidates[0]?.scientificName).toBe(OWL);
});

test.each([
  ['50 dB quieter', encodeWav([robinSamples.map((sample) => sample / 316)], MODEL_SAMPLE_RATE)],
  ['at 8 kHz', encodeWav([resampleAudio(robinSamples, MODEL_SAMPLE_RATE, 8000)], 8000)],
  ['at 96 kHz', encodeWav([resampleAudio(robinSamples, MODEL_SAMPLE_RATE, 96_000)], 96_000, '24')],
  ['in 8 bits', encodeWav([robinSamples], MODEL_SAMPLE_RATE, '8')],
])('names the robin %s', async (_variant, audio) => {
  expect((await identifySound(audio, null)).candidates[0]?.scientificName).toBe(ROBIN);
});

test('finds one phrase across a window boundary in 30 s of noise', async () => {
  const phrase = sliceSeconds(robinSamples, 2, 4);
  const [first] = (await identifySamples(mixSamples(noiseSamples, phrase, 17 * MODEL_SAMPLE_RATE)))
    .candidates;
  expect(first).toMatchObject({
    scientificName: ROBIN,
    startSec: expect.closeTo(17, 0),
    endSec: expect.closeTo(19, 0),
  });
  expect(first?.confidence).toBeGreaterThan(LOW_CONFIDENCE);
});

test('separates a robin at 0 to 5 s from an owl at 12 to 18 s', async () => {
  const withRobin = mixSamples(noiseSamples, sliceSeconds(robinSamples, 0, 5), 0);
  const { candidates } = await identifySamples(
    mixSamples(withRobin, sliceSeconds(owlSamples, 2, 8), 12 * MODEL_SAMPLE_RATE),
  );
  const robin = candidates.find(({ scientificName }) => scientificName === ROBIN);
  const owl = candidates.find(({ scientificName }) => scientificName === OWL);
  expect(robin?.endSec).toBeLessThanOrEqual(5.5);
  expect(owl?.startSec).toBeGreaterThanOrEqual(11.5);
  expect(owl?.endSec).toBeLessThanOrEqual(18.5);
});

test.each([
  ['silence', new Float32Array(10 * MODEL_SAMPLE_RATE)],
  ['noise', noiseSamples.map((sample) => sample * 30)],
])('finds no animal in %s', async (backgroundSound, samples) => {
  expect(await identifySamples(samples)).toMatchObject({ candidates: [], backgroundSound });
});

test.each([
  ['London', { latitude: 51.5, longitude: 0, week: 19 }, false],
  ['Sydney', { latitude: -34, longitude: 151, week: 19 }, true],
])('keeps the robin first in %s', async (_city, rangeHint, isUnusualHere) => {
  const [first] = (await identifySound(robinM4a, rangeHint)).candidates;
  expect(first).toMatchObject({ scientificName: ROBIN, isUnusualHere });
});
