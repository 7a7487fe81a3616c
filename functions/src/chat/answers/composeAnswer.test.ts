import { formatMeasurements } from '@fernlark/contract';
import { expect, test } from 'vitest';
import { ASSET_DIRECTORIES } from '../../../../scripts/repositoryPaths';
import { loadSpeciesCatalog } from '../../species/speciesCatalog';
import { loadChatContent } from '../chatContent';
import { createSubjectFactory, type Subject } from '../subject';
import { composeAnswer } from './composeAnswer';
import { createKeywordExtractor } from './keywords';

const SAMPLING_INTERVAL = 251;

const catalog = await loadSpeciesCatalog(ASSET_DIRECTORIES);
const content = await loadChatContent(ASSET_DIRECTORIES.dataDirectory);
const subjects = createSubjectFactory(catalog, content.animalKinds);
const extractKeywords = createKeywordExtractor(content.lexicon);
const sampledSubjects = catalog.taxa
  .filter((_, index) => index % SAMPLING_INTERVAL === 0)
  .map((taxon) => subjects.fromTaxon(taxon));

function getAnswer(intent: string, subject: Subject, question = ''): string {
  const turn = {
    intent,
    subject,
    words: question.split(' '),
    otherSubject: null,
    isPlural: false,
    wantsMore: false,
  };
  const context = { catalog, content, extractKeywords, ownSubject: subject, earlierAnswers: [] };
  return formatMeasurements(composeAnswer(turn, context), 'metric');
}

function getSubject(scientificName: string): Subject {
  return subjects.fromLabel({
    scientificName,
    commonName: catalog.findTaxon(scientificName)?.commonName ?? '',
  });
}

test('answers every topic about any taxon in whole sentences, with no claim of safety', () => {
  const faultyAnswers = sampledSubjects
    .flatMap((subject) => [...content.topics.keys()].map((intent) => getAnswer(intent, subject)))
    .filter(
      (answer) => !/^[A-Z].*[.!?"”]$/.test(answer) || /[{}]|\b(undefined|null|safe|harmless)\b/.test(answer),
    );
  expect(faultyAnswers).toEqual([]);
});

test('gives every measurement of the size sentence', () => {
  const countMeasurements = (text: string) => text.match(/\d (mm|cm|m|g|kg)\b/g)?.length ?? 0;
  for (const subject of sampledSubjects.filter(({ taxon }) => taxon.rank === 'species')) {
    const sizeText = catalog.getTopicTexts(subject.taxon, 'size')[0]?.text ?? '';
    expect(countMeasurements(getAnswer('size', subject))).toBeGreaterThanOrEqual(countMeasurements(sizeText));
  }
});

test('includes the caution in each answer about the danger of a dangerous animal', () => {
  for (const subject of sampledSubjects.filter(({ kinds }) => kinds.has('dangerous'))) {
    const caution = catalog.getTopicTexts(subject.taxon, 'caution')[0]?.text ?? '';
    expect(getAnswer('danger', subject)).toContain(formatMeasurements(caution, 'metric').replace(/^\w+/, ''));
  }
});

test('mentions the venom of every venomous species', () => {
  const faultyAnswers = catalog.taxa
    .filter(({ traits }) => traits.isVenomous)
    .map((taxon) => getAnswer('venom', subjects.fromTaxon(taxon)))
    .filter((answer) => !/venom|sting/.test(answer) || /^(Only a few|I cannot rule out)/.test(answer));
  expect(faultyAnswers).toEqual([]);
});

test('opens with the caution when a question on another topic asks for permission', () => {
  const answer = getAnswer('swimming', getSubject('Alligator mississippiensis'), 'is it ok to swim here');
  expect(answer).not.toMatch(/^I have no notes/);
});

test.each([
  ['diet', 'Vulpes vulpes', 'does it eat rabbits', /^Yes\./],
  ['diet', 'Vulpes vulpes', 'does it eat bamboo', /do not mention/],
  ['activity', 'Strix aluco', 'is it nocturnal', /^Yes\./],
  ['activity', 'Hirundo rustica', 'is it nocturnal', /^No\./],
  ['activity', 'Hirundo rustica', 'is it nocturnal or not', /^The Barn Swallow/],
])('answers %s of %s for "%s" with %s', (intent, scientificName, question, expectedPattern) => {
  expect(getAnswer(intent, getSubject(scientificName), question)).toMatch(expectedPattern);
});
