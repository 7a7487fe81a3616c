import { createFakeRangeModel } from '@fernlark/dev/server/fakeRangeModel';
import { createClassScore } from '@fernlark/dev/server/testing/photoFixtures';
import { describe, expect, test } from 'vitest';
import { selectAnswers } from './answerSelection';
import type { ClassScore } from './photoClassifier';

function createScores(probabilityByName: Record<string, number>): ClassScore[] {
  return Object.entries(probabilityByName).map(([name, probability]) => createClassScore(name, probability));
}

async function selectNames(scores: ClassScore[]): Promise<string[]> {
  return (await selectAnswers(scores, null, createFakeRangeModel())).map(({ label }) => label.commonName);
}

test('lists a likely species and its alternatives by confidence', async () => {
  const scores = createScores({ 'Canis latrans': 0.05, 'Vulpes vulpes': 0.8, 'Felis catus': 0.01 });
  expect(await selectNames(scores)).toEqual(['Red Fox', 'Coyote']);
});

test('gives no answer when animals are unlikely', async () => {
  expect(await selectNames(createScores({ 'Vulpes vulpes': 0.15 }))).toEqual([]);
});

test('gives no answer when a large total is spread thinly over many classes', async () => {
  const scores = Array.from({ length: 50 }, () => createClassScore('Coleoptera', 0.01));
  expect(await selectNames(scores)).toEqual([]);
});

test('gives no answer when only the kingdom is likely', async () => {
  expect(await selectNames(createScores({ Animalia: 0.6, 'Vulpes vulpes': 0.05 }))).toEqual([]);
});

test('answers with the narrowest likely group when no species is likely', async () => {
  const scores = createScores({ Hylidae: 0.4, Ranidae: 0.4, 'Rhinella marina': 0.08, Caudata: 0.1 });
  expect((await selectNames(scores))[0]).toBe('Frog');
});

test('prefers a well-supported group to an uncertain species', async () => {
  const scores = createScores({ Hippocampus: 0.7, 'Odobenus rosmarus': 0.12 });
  expect(await selectNames(scores)).toEqual(['Seahorse', 'Walrus']);
});

test('calls a family by the popular group that prevails in it', async () => {
  expect(await selectNames([createClassScore('Accipitridae', 0.8, { variety: 'Hawk' })])).toEqual(['Hawk']);
});

test.each([
  [0.7, 'Dog (Border Collie)'],
  [0.3, 'Dog'],
])('names a dog whose likeliest breed scores %d "%s"', async (probability, expectedName) => {
  const scores = [
    createClassScore('Canis familiaris', probability, { variety: 'Border Collie' }),
    createClassScore('Canis familiaris', 0.9 - probability),
  ];
  expect(await selectNames(scores)).toEqual([expectedName]);
});

describe('with a range hint', () => {
  function selectLocated(
    probabilityByName: Record<string, number>,
    occurrenceByName: Record<string, number>,
  ) {
    const rangeHint = { latitude: 40, longitude: -75, week: 19 };
    return selectAnswers(createScores(probabilityByName), rangeHint, createFakeRangeModel(occurrenceByName));
  }

  test('puts the local species first in a close call', async () => {
    const answers = await selectLocated(
      { 'Corvus corone': 0.5, 'Corvus brachyrhynchos': 0.3 },
      { 'Corvus corone': 0, 'Corvus brachyrhynchos': 0.9 },
    );
    expect(answers.map(({ label, isUnusualHere }) => [label.commonName, isUnusualHere])).toEqual([
      ['American Crow', false],
      ['Carrion Crow', true],
    ]);
  });

  test('keeps a zoo animal first and marks it as unusual', async () => {
    const answers = await selectLocated(
      { 'Panthera leo': 0.9, 'Puma concolor': 0.03 },
      { 'Panthera leo': 0 },
    );
    expect(answers[0]).toMatchObject({ label: { commonName: 'Lion' }, isUnusualHere: true });
  });

  test('keeps a strong match on a list that local species could fill', async () => {
    const localSpecies = ['Canis latrans', 'Lynx rufus', 'Puma concolor', 'Vulpes vulpes', 'Procyon lotor'];
    const answers = await selectLocated(
      { 'Panthera leo': 0.4, ...Object.fromEntries(localSpecies.map((name) => [name, 0.12])) },
      { 'Panthera leo': 0 },
    );
    expect(answers.map(({ label }) => label.commonName)).toContain('Lion');
  });

  test('leaves a domestic animal unchanged', async () => {
    const answers = await selectLocated({ 'Gallus gallus': 0.6 }, { 'Gallus gallus': 0 });
    expect(answers).toMatchObject([{ confidence: 0.6, isUnusualHere: false }]);
  });
});
