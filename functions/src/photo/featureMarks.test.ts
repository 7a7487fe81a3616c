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

/** The evidence is in the centre cell, and the animal is a vertical band through it, on grass. */
function getLabels(getAnimalColour: (y: number) => Rgb, keypoints: Keypoint[] = []): string[] {
  const image = drawImage(180, 180, (x, y) =>
    Math.abs(x - 0.5) < 0.04 && Math.abs(y - 0.5) < 0.07 ? getAnimalColour(y) : GRASS,
  );
  const score = createClassScore('Vulpes vulpes', 0.9, { activationMap: createActivationMap([[4, 4]]) });
  return createFeatureMarks('candidate', [score], image, keypoints).map(({ label }) => label);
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

test('falls back when the box looks like the background', () => {
  expect(getLabels(() => GRASS)).toEqual(['Strongest clue']);
});

test('names the head where the face lies in the box', () => {
  expect(getLabels(() => ORANGE, createKeypoints(['eye', 'eye', 'nose']))).toEqual(['Head']);
});

test('ignores uncertain keypoints', () => {
  expect(getLabels(() => ORANGE, createKeypoints(['eye', 'eye', 'nose'], { score: 0.2 }))).toEqual([
    'Orange patch',
  ]);
});

test('names the legs of an animal whose whole body is visible', () => {
  const keypoints = [
    ...createKeypoints(['lowerLeg', 'lowerLeg']),
    ...createKeypoints(['tailRoot'], { x: 0.9 }),
  ];
  expect(getLabels(() => ORANGE, keypoints)).toEqual(['Legs']);
});

test('names no legs on a portrait', () => {
  expect(getLabels(() => ORANGE, createKeypoints(['lowerLeg', 'lowerLeg']))).toEqual(['Orange patch']);
});
