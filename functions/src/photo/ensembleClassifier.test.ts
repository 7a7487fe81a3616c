import { createClassScore, drawImage } from '@fernlark/dev/server/testing/photoFixtures';
import { expect, test, vi } from 'vitest';
import { createEnsembleClassifier } from './ensembleClassifier';
import type { ClassScore } from './photoClassifier';
import { rollUpScores } from './taxonScores';

const image = drawImage(400, 200, () => [0, 0, 0]);

async function classifyWith(generalScores: ClassScore[]) {
  const classifiers = {
    general: vi.fn().mockResolvedValue(generalScores),
    bird: vi.fn().mockResolvedValue([createClassScore('Erithacus rubecula', 1)]),
    insect: vi.fn().mockResolvedValue([createClassScore('Danaus plexippus', 1)]),
  };
  const { scores } = await createEnsembleClassifier({
    classifiers,
    detectAnimal: () => Promise.resolve({ x: 0.05, y: 0.3, w: 0.2, h: 0.4 }),
    estimatePose: () => Promise.resolve([]),
  }).classifyPhoto(image);
  const entries = rollUpScores(scores).map(({ taxon, probability }) => [taxon.scientificName, probability]);
  return { classifiers, probabilityByName: Object.fromEntries(entries) as Record<string, number> };
}

test('classifies a clear mammal with one run of the general model', async () => {
  const { classifiers } = await classifyWith([createClassScore('Vulpes vulpes', 0.9)]);
  expect(Object.values(classifiers).map(({ mock }) => mock.calls.length)).toEqual([1, 0, 0]);
});

test('widens the crop of a distant animal to 144 pixels', async () => {
  const { classifiers } = await classifyWith([createClassScore('Vulpes vulpes', 0.9)]);
  expect(classifiers.general).toHaveBeenCalledWith(image, expect.objectContaining({ w: 144 / image.width }));
});

test('averages two views when the first is indecisive', async () => {
  const { classifiers, probabilityByName } = await classifyWith([createClassScore('Vulpes vulpes', 0.1)]);
  expect(classifiers.general).toHaveBeenCalledTimes(2);
  expect(probabilityByName['Vulpes vulpes']).toBeCloseTo(0.1);
});

test('lets the bird model choose the species without changing the probability of a bird', async () => {
  const { probabilityByName } = await classifyWith([createClassScore('Aves', 0.6)]);
  expect(probabilityByName['Erithacus rubecula']).toBeGreaterThan(0.5);
  expect(probabilityByName.Aves).toBeCloseTo(0.6);
});

test('accepts the insect model within the order that the general model sees', async () => {
  const { probabilityByName } = await classifyWith([createClassScore('Papilionoidea', 0.9)]);
  expect(probabilityByName['Danaus plexippus']).toBeGreaterThan(0.6);
});

test('ignores the insect model outside that order', async () => {
  const { probabilityByName } = await classifyWith([createClassScore('Coleoptera', 0.9)]);
  expect(probabilityByName['Danaus plexippus']).toBe(0);
});
