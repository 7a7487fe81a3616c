import path from 'node:path';
import { formatMeasurements } from '@fernlark/contract';
import { loadChatContent } from '@fernlark/functions/src/chat/chatContent';
import { loadIntentModel } from '@fernlark/functions/src/chat/understanding/intentModel';
import { normalizeWords } from '@fernlark/functions/src/chat/understanding/questionText';
import { loadSpeciesCatalog } from '@fernlark/functions/src/species/speciesCatalog';
import { expect, test } from 'vitest';
import { ASSET_DIRECTORIES } from '../repositoryPaths';
import { readEvaluationCases } from './evaluation';
import { loadExamples, loadTrainingSet } from './trainingSamples';

const { dataDirectory } = ASSET_DIRECTORIES;
const content = await loadChatContent(dataDirectory);
const examples = await loadExamples(dataDirectory);
const trainingSet = await loadTrainingSet(dataDirectory);
const plans = [...content.topics.values()];
const generalAnswers = [...content.generalAnswers.values()];

test('the intent model matches the examples (run npm run chat:build after changing them)', async () => {
  expect((await loadIntentModel(dataDirectory)).trainingHash).toBe(trainingSet.hash);
});

test('every answer and every referenced intent has examples', () => {
  const intents = [
    ...content.topics.keys(),
    ...content.generalAnswers.keys(),
    ...content.replies.keys(),
    ...plans.flatMap(({ redirects, followUps }) => [...redirects, ...Object.values(followUps)]),
  ];
  expect(intents.filter((intent) => !examples.has(intent))).toEqual([]);
});

test('every note, warning and general answer names a defined kind', () => {
  const kindIds = [
    'domestic',
    'dangerous',
    'other',
    'unlisted',
    ...content.animalKinds.map(({ names }) => names[0]),
  ];
  const usedKinds = [
    ...plans.flatMap(({ notes }) => Object.keys(notes)),
    ...content.kindWarnings.keys(),
    ...generalAnswers.flatMap(({ kinds = [] }) => kinds),
  ];
  expect(usedKinds.filter((kind) => !kindIds.includes(kind))).toEqual([]);
});

test('every animal kind has a taxon in the catalog', async () => {
  const catalog = await loadSpeciesCatalog(ASSET_DIRECTORIES);
  expect(content.animalKinds.filter(({ taxa }) => !taxa.some(catalog.findTaxon))).toEqual([]);
});

test('every general answer has valid measurement tokens and no claim of safety', () => {
  const texts = generalAnswers.map(({ text }) => formatMeasurements(text, 'imperial'));
  expect(texts.filter((text) => /[{}]|\b(safe|harmless)\b/.test(text))).toEqual([]);
});

test('no held-out question is a training sample', async () => {
  const cases = await readEvaluationCases(path.join(import.meta.dirname, 'questions', 'heldOut.tsv'));
  const sampleTexts = new Set(trainingSet.samples.map(({ text }) => text));
  const overlap = cases.filter(({ question }) =>
    sampleTexts.has(normalizeWords(question, content.lexicon).join(' ')),
  );
  expect(overlap).toEqual([]);
});
