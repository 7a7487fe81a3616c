import { expect, test } from 'vitest';
import { ASSET_DIRECTORIES } from '../../../scripts/repositoryPaths';
import { loadRangeModel } from './rangeModel';

const rangeModel = await loadRangeModel(ASSET_DIRECTORIES.modelDirectory);

async function predictInLondon(scientificName: string, commonName: string, week: number) {
  const label = { scientificName, commonName, taxonGroup: 'bird' } as const;
  const [occurrence] = await rangeModel.predictOccurrences([label], { latitude: 51.5, longitude: 0, week });
  return occurrence;
}

test('expects a swift in summer and not in winter', async () => {
  expect(await predictInLondon('Apus apus', 'Common Swift', 24)).toBeGreaterThan(0.5);
  expect(await predictInLondon('Apus apus', 'Common Swift', 2)).toBeLessThan(0.001);
});

test('expects a dog', async () => {
  expect(await predictInLondon('Canis familiaris', 'Dog', 2)).toBeGreaterThan(0.1);
});

test('finds a species under an older scientific name by its common name', async () => {
  expect(await predictInLondon('Parus caeruleus', 'Eurasian Blue Tit', 2)).toBeGreaterThan(0.5);
});

test.each([
  [90, 180],
  [-90, -180],
])('gives a valid score at the end of the coordinate range, %i, %i', async (latitude, longitude) => {
  const label = { scientificName: 'Apus apus', commonName: 'Common Swift', taxonGroup: 'bird' } as const;
  const [occurrence] = await rangeModel.predictOccurrences([label], { latitude, longitude, week: 2 });
  expect(occurrence).toBeLessThan(0.1);
});

test('returns null for a label that it does not cover', async () => {
  expect(await predictInLondon('Accipitridae', 'Hawk', 2)).toBeNull();
});
