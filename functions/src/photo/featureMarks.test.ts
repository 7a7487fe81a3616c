import {
  createActivationMap,
  createClassScore,
  drawImage,
  type Rgb,
} from '@fernlark/dev/server/testing/photoFixtures';
import { expect, test } from 'vitest';
import { createFeatureMarks } from './featureMarks';
import type { Keypoint, KeypointKind } from './poseEstimator';

const GRASS: Rgb = [70, 140, 50];
const ORANGE: Rgb = [245, 130, 20];

const ANIMAL_BOX = { x: 0.35, y: 0.35, w: 0.3, h: 0.3 };
const FOX = 'Vulpes vulpes';
const ROBIN = 'Erithacus rubecula';

/** The evidence is in the centre cell, and the animal is a vertical band through it, on grass. */
function getLabels(
  getAnimalColour: (y: number) => Rgb,
  keypoints: Keypoint[] = [],
  scientificName = FOX,
): string[] {
  const image = drawImage(720, 720, (x, y) =>
    Math.abs(x - 0.5) < 0.04 && Math.abs(y - 0.5) < 0.07 ? getAnimalColour(y) : GRASS,
  );
  const score = createClassScore(scientificName, 0.9, { activationMap: createActivationMap([[4, 4]]) });
  const answer = { taxon: score.taxon, classScores: [score] };
  return createFeatureMarks('candidate', answer, { image, animalBox: ANIMAL_BOX, keypoints }).map(
    ({ label }) => label,
  );
}

function createKeypoints(kinds: KeypointKind[], { x = 0.5, score = 0.8 } = {}): Keypoint[] {
  return kinds.map((kind) => ({ kind, x, y: 0.5, score }));
}

test('names the colour of the animal, not that of the background', () => {
  expect(getLabels(() => ORANGE)).toEqual(['Orange patch']);
});

test('names both colours of a pattern', () => {
  const getStripeColour = (y: number): Rgb => (Math.floor(y * 60) % 2 === 0 ? [10, 10, 10] : [250, 220, 20]);
  expect(getLabels(getStripeColour)).toEqual(['Black and yellow markings']);
});

test('names a pattern of one colour in light and dark', () => {
  const getBarColour = (y: number): Rgb => (Math.floor(y * 240) % 2 === 0 ? [80, 62, 42] : [150, 120, 85]);
  expect(getLabels(getBarColour)).toEqual(['Brown pattern']);
});

test.each([
  [ROBIN, 'Green patch'],
  [FOX, 'Strongest clue'],
])('labels a green area of %s against a plain backdrop "%s"', (scientificName, expectedLabel) => {
  const image = drawImage(180, 180, (x, y) =>
    Math.hypot(x - 0.5, y - 0.5) < 0.04 ? GRASS : [255, 255, 255],
  );
  const score = createClassScore(scientificName, 0.9, { activationMap: createActivationMap([[4, 4]]) });
  const answer = { taxon: score.taxon, classScores: [score] };
  const marks = createFeatureMarks('candidate', answer, { image, animalBox: null, keypoints: [] });
  expect(marks.map(({ label }) => label)).toEqual([expectedLabel]);
});

test('falls back when the box looks like the background', () => {
  expect(getLabels(() => GRASS)).toEqual(['Strongest clue']);
});

test('names the head where the face lies in the box', () => {
  expect(getLabels(() => ORANGE, createKeypoints(['eye', 'eye', 'nose']))).toEqual(['Head']);
});

test('names the head and bill of a bird', () => {
  expect(getLabels(() => ORANGE, createKeypoints(['eye', 'eye', 'nose']), ROBIN)).toEqual(['Head and bill']);
});

test('names no head that the evidence does not cover', () => {
  expect(getLabels(() => ORANGE, createKeypoints(['eye', 'eye', 'nose'], { x: 0.36 }))).toEqual([
    'Orange patch',
  ]);
});

test('ignores uncertain keypoints', () => {
  expect(getLabels(() => ORANGE, createKeypoints(['eye', 'eye', 'nose'], { score: 0.2 }))).toEqual([
    'Orange patch',
  ]);
});

test.each([
  [FOX, 'Legs'],
  [ROBIN, 'Orange patch'],
])('labels the leg keypoints of a wholly visible %s "%s"', (scientificName, expectedLabel) => {
  const keypoints = [
    ...createKeypoints(['lowerLeg', 'lowerLeg']),
    ...createKeypoints(['tailRoot'], { x: 0.9 }),
  ];
  expect(getLabels(() => ORANGE, keypoints, scientificName)).toEqual([expectedLabel]);
});

test('names no legs on a portrait', () => {
  expect(getLabels(() => ORANGE, createKeypoints(['lowerLeg', 'lowerLeg']))).toEqual(['Orange patch']);
});
