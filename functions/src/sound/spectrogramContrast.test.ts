import {
  createNoiseSamples,
  createToneSamples,
  mixSamples,
} from '@fernlark/dev/server/testing/syntheticAudio';
import { expect, test } from 'vitest';
import { sliceFrames } from './activity';
import { computeMelSpectrogram } from './melSpectrogram';
import { MODEL_SAMPLE_RATE } from './soundClassifier';
import { computeIntensities } from './spectrogramContrast';

const DURATION_SEC = 10;
const noiseSamples = createNoiseSamples(DURATION_SEC * MODEL_SAMPLE_RATE, -50, 1);

function addTone(
  samples: Float32Array,
  startSec: number,
  durationSec: number,
  levelDbfs: number,
): Float32Array {
  const tone = createToneSamples(
    durationSec,
    [{ frequencyHz: 4000, startSec: 0, endSec: durationSec }],
    MODEL_SAMPLE_RATE,
  );
  const rootMeanSquare = Math.sqrt(tone.reduce((sum, sample) => sum + sample ** 2, 0) / tone.length);
  const gain = 10 ** (levelDbfs / 20) / rootMeanSquare;
  return mixSamples(
    samples,
    tone.map((sample) => gain * sample),
    startSec * MODEL_SAMPLE_RATE,
  );
}

function getMean(values: Float32Array): number {
  return values.reduce((sum, value) => sum + value, 0) / values.length;
}

test('draws a call below the level of the noise beside one that is 30 dB louder', () => {
  const samples = addTone(addTone(noiseSamples, 1, 0.2, -28), 5, 1, -58);
  const bandMeans = computeIntensities(computeMelSpectrogram(samples)).map((row) =>
    getMean(sliceFrames(row, { startSec: 5.1, endSec: 5.9 })),
  );
  expect(Math.max(...bandMeans)).toBeGreaterThan(0.3);
});

test('leaves every band of steady noise nearly blank', () => {
  const bandMeans = computeIntensities(computeMelSpectrogram(noiseSamples)).map(getMean);
  expect(Math.max(...bandMeans)).toBeLessThan(0.03);
});

test('draws nothing for digital silence', () => {
  const intensities = computeIntensities(computeMelSpectrogram(new Float32Array(3 * MODEL_SAMPLE_RATE)));
  expect(new Set(intensities.map(getMean))).toEqual(new Set([0]));
});
