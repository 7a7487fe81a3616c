import { LOW_CONFIDENCE, MIN_CONFIDENCE } from '@fernlark/contract';
import { expect, test } from 'vitest';
import { calibrateScore } from './calibration';
import { FRAMES_PER_SECOND } from './melSpectrogram';
import { WINDOW_SECONDS, type SoundClass } from './soundClassifier';
import { computeSpeciesScores } from './speciesScores';

const CLASSES: SoundClass[] = [
  { kind: 'animal', label: { scientificName: 'Strix aluco', commonName: 'owl', taxonGroup: 'bird' } },
  { kind: 'animal', label: { scientificName: 'Canis familiaris', commonName: 'dog', taxonGroup: 'mammal' } },
  { kind: 'background', backgroundSound: 'voices' },
];

interface WindowDescription {
  owl?: number;
  dog?: number;
  voice?: number;
  frameActivity?: number;
}

/** Returns the confidence of each animal, given consecutive windows. */
function computeConfidences(descriptions: WindowDescription[]): Record<string, number> {
  const windows = descriptions.map(({ owl = 0, dog = 0, voice = 0 }, index) => ({
    startSec: index * WINDOW_SECONDS,
    endSec: (index + 1) * WINDOW_SECONDS,
    scores: Float32Array.of(owl, dog, voice),
  }));
  const activity = Float32Array.from(
    descriptions.flatMap(({ frameActivity = 1000 }) =>
      Array(WINDOW_SECONDS * FRAMES_PER_SECOND).fill(frameActivity),
    ),
  );
  return Object.fromEntries(
    computeSpeciesScores(windows, CLASSES, activity).map(({ label, score }) => [
      label.commonName,
      calibrateScore(score),
    ]),
  );
}

const NOISE_WINDOWS: WindowDescription[] = Array(9).fill({ frameActivity: 3 });

test('keeps one call among nine windows of noise confident', () => {
  expect(computeConfidences([{ owl: 0.5 }, ...NOISE_WINDOWS]).owl).toBeGreaterThan(LOW_CONFIDENCE);
});

test('discards a single match in featureless noise', () => {
  expect(computeConfidences([{ owl: 0.7, frameActivity: 3 }, ...NOISE_WINDOWS]).owl).toBeLessThan(
    MIN_CONFIDENCE,
  );
});

test('keeps a steady match in featureless noise', () => {
  expect(computeConfidences(Array(5).fill({ owl: 0.7, frameActivity: 3 })).owl).toBeGreaterThan(0.7);
});

test('ranks the foreground above a background that calls for longer', () => {
  const { owl = 0, dog = 0 } = computeConfidences([
    { owl: 0.8, frameActivity: 10_000 },
    { dog: 0.85 },
    { dog: 0.85 },
  ]);
  expect(owl).toBeGreaterThan(dog);
});

test('keeps a clear, quiet call confident beside a loud animal', () => {
  expect(computeConfidences([{ owl: 0.85 }, { dog: 0.9, frameActivity: 1e6 }]).owl).toBeGreaterThan(
    LOW_CONFIDENCE,
  );
});

test('drops a mammal that coincides with a voice, but not a bird', () => {
  expect(computeConfidences([{ owl: 0.5, dog: 0.5, voice: 0.6 }])).toMatchObject({
    dog: 0,
    owl: expect.closeTo(0.6, 0),
  });
});

test('maps the ends of the score range to themselves', () => {
  expect([calibrateScore(0), calibrateScore(1)]).toEqual([0, 1]);
});
