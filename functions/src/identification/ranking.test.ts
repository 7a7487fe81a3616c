import {
  identifiedCandidateSchema,
  LOW_CONFIDENCE,
  MAX_CANDIDATE_COUNT,
  MIN_CONFIDENCE,
} from '@fernlark/contract';
import { createFakeRangeModel } from '@fernlark/dev/server/fakeRangeModel';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { ASSET_DIRECTORIES } from '../../../scripts/repositoryPaths';
import { loadSpeciesCatalog } from '../species/speciesCatalog';
import type { ScoredLabel } from './label';
import { rankCandidates } from './ranking';
import type { TimeSpan } from './timeSpan';

const catalog = await loadSpeciesCatalog(ASSET_DIRECTORIES);
const RANGE_HINT = { latitude: 43.5, longitude: -6, week: 30 };

interface Match {
  name: string;
  score: number;
  occurrence?: number;
  span?: TimeSpan;
}

function createScoredLabel({ name, score, span }: Match): ScoredLabel {
  return { label: { scientificName: name, commonName: name, taxonGroup: 'bird' }, score, span };
}

function rankMatches(matches: Match[], rangeHint: typeof RANGE_HINT | null = RANGE_HINT) {
  const occurrences = matches.flatMap(({ name, occurrence }) =>
    occurrence === undefined ? [] : [[name, occurrence]],
  );
  const rangeModel = createFakeRangeModel(Object.fromEntries(occurrences));
  return rankCandidates(matches.map(createScoredLabel), rangeHint, { rangeModel, catalog });
}

describe('the range prior', () => {
  test('ranks a local toad above an owl from another continent', async () => {
    const candidates = await rankMatches([
      { name: 'Aegolius acadicus', score: 0.98, occurrence: 0 },
      { name: 'Alytes obstetricans', score: 0.35, occurrence: 0.33 },
    ]);
    expect(candidates).toMatchObject([
      { scientificName: 'Alytes obstetricans', isUnusualHere: false, confidence: 0.35 },
      { scientificName: 'Aegolius acadicus', isUnusualHere: true },
    ]);
  });

  test('keeps an American Robin from becoming a European Robin', async () => {
    const [first] = await rankMatches([
      { name: 'Erithacus rubecula', score: 0.7, occurrence: 0 },
      { name: 'Turdus migratorius', score: 0.6, occurrence: 0.9 },
    ]);
    expect(first?.scientificName).toBe('Turdus migratorius');
  });

  test('keeps a zoo animal first and confident when no local species comes close', async () => {
    const [first] = await rankMatches([
      { name: 'Panthera leo', score: 0.9, occurrence: 0 },
      { name: 'Felis catus', score: 0.05, occurrence: 0.5 },
    ]);
    expect(first).toMatchObject({ scientificName: 'Panthera leo', isUnusualHere: true });
    expect(first?.confidence).toBeGreaterThan(LOW_CONFIDENCE);
  });

  test('passes the score of an absent species to its local congener', async () => {
    const candidates = await rankMatches([
      { name: 'Tyto furcata', score: 0.6, occurrence: 0 },
      { name: 'Strix aluco', score: 0.2, occurrence: 0.5 },
      { name: 'Tyto alba', score: 0.11, occurrence: 0.5 },
    ]);
    expect(candidates.slice(0, 2)).toMatchObject([
      { scientificName: 'Tyto alba' },
      { scientificName: 'Strix aluco', confidence: 0.2 },
    ]);
  });

  test('keeps a zoo animal ahead of a local congener that barely matches', async () => {
    const [first] = await rankMatches([
      { name: 'Panthera leo', score: 0.9, occurrence: 0 },
      { name: 'Panthera pardus', score: 0.05, occurrence: 0.5 },
    ]);
    expect(first?.scientificName).toBe('Panthera leo');
  });

  test('prefers a species just outside its range to one from another continent', async () => {
    const [first] = await rankMatches([
      { name: 'Turdus migratorius', score: 0.6, occurrence: 0 },
      { name: 'Turdus torquatus', score: 0.56, occurrence: 0.002 },
    ]);
    expect(first).toMatchObject({ scientificName: 'Turdus torquatus', isUnusualHere: true });
  });

  test('does not let a local species compete with a call at another time', async () => {
    const [first] = await rankMatches([
      { name: 'Ara macao', score: 0.9, occurrence: 0, span: { startSec: 0, endSec: 3 } },
      { name: 'Passer domesticus', score: 0.5, occurrence: 0.9, span: { startSec: 9, endSec: 12 } },
    ]);
    expect(first).toMatchObject({ scientificName: 'Ara macao', startSec: 0, endSec: 3 });
  });

  test('leaves a species that the range model does not cover unchanged', async () => {
    expect(await rankMatches([{ name: 'Gekko gecko', score: 0.5 }])).toMatchObject([
      { confidence: 0.5, isUnusualHere: false },
    ]);
  });

  test('does not apply without a range hint', async () => {
    expect(await rankMatches([{ name: 'Panthera leo', score: 0.9, occurrence: 0 }], null)).toMatchObject([
      { confidence: 0.9, isUnusualHere: false },
    ]);
  });
});

test('lists a species once when two labels name it', async () => {
  const candidates = await rankMatches([
    { name: 'Bos bison', score: 0.3 },
    { name: 'Bison bison', score: 0.6 },
  ]);
  expect(candidates).toMatchObject([{ confidence: 0.6 }]);
});

describe('for any scores and occurrences', () => {
  const matchesArbitrary = fc.uniqueArray(
    fc.record({
      name: fc.integer({ min: 0, max: 99 }).map((index) => `Genus${index % 4} species${index}`),
      score: fc.integer({ min: 0, max: 1000 }).map((value) => value / 1000),
      occurrence: fc.constantFrom(undefined, 0, 0.0005, 0.004, 0.02, 0.9),
    }),
    { selector: ({ name }) => name, maxLength: 15 },
  );

  function assertForAnyMatches(check: (matches: Match[]) => Promise<void>): Promise<void> {
    return fc.assert(fc.asyncProperty(matchesArbitrary, check), { seed: 20, numRuns: 300 });
  }

  test('candidates are valid, capped, above the threshold and ranked by confidence', () =>
    assertForAnyMatches(async (matches) => {
      const candidates = await rankMatches(matches);
      expect(identifiedCandidateSchema.array().max(MAX_CANDIDATE_COUNT).parse(candidates)).toEqual(
        candidates,
      );
      for (const [index, { rank, confidence }] of candidates.entries()) {
        expect(rank).toBe(index + 1);
        expect(confidence).toBeGreaterThan(MIN_CONFIDENCE);
        expect(confidence).toBeLessThanOrEqual(candidates[index - 1]?.confidence ?? 1);
      }
    }));

  test('the range prior never hides a strong match', () =>
    assertForAnyMatches(async (matches) => {
      const strongNames = (await rankMatches(matches, null))
        .filter(({ confidence }) => confidence >= LOW_CONFIDENCE)
        .map(({ scientificName }) => scientificName);
      const locatedNames = (await rankMatches(matches)).map(({ scientificName }) => scientificName);
      expect(locatedNames).toEqual(expect.arrayContaining(strongNames));
    }));

  test('the range prior never raises a confidence above the sum of its genus', () =>
    assertForAnyMatches(async (matches) => {
      for (const { scientificName, confidence } of await rankMatches(matches)) {
        const [genus = ''] = scientificName.split(' ');
        const genusScore = matches
          .filter(({ name }) => name.startsWith(genus))
          .reduce((sum, { score }) => sum + score, 0);
        expect(confidence).toBeLessThanOrEqual(genusScore + Number.EPSILON);
      }
    }));
});
