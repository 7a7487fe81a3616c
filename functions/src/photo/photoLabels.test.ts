import path from 'node:path';
import { expect, test } from 'vitest';
import { listPhotoAnswerTaxa, readPhotoLabels } from './photoLabels';

const dataDirectory = path.resolve(import.meta.dirname, '../../data');
const { taxonByName, labelByRow } = await readPhotoLabels(dataDirectory);

test.each([
  ['bird', 10_964],
  ['insect', 1021],
] as const)('maps every row of the %s model to a species of its group', (taxonGroup, rowCount) => {
  const labels = [...labelByRow[taxonGroup].values()];
  expect(labels).toHaveLength(rowCount);
  expect(labels.filter(({ taxon }) => taxon.rank !== 'species' || taxon.taxonGroup !== taxonGroup)).toEqual(
    [],
  );
});

test('descends every taxon from the animal kingdom', () => {
  const roots = [...taxonByName.values()].map((taxon) => (taxon.lineage.at(-1) ?? taxon).scientificName);
  expect(new Set(roots)).toEqual(new Set(['Animalia']));
});

test.each([
  ['Canis familiaris', 'Dog', 'mammal'],
  ['Gallus gallus', 'Chicken', 'bird'],
  ['Sus domesticus', 'Pig', 'mammal'],
  ['Anura', 'Frog', 'amphibian'],
  ['Selachii', 'Shark', 'fish'],
  ['Araneae', 'Spider', 'other'],
])('names %s "%s" in the group %s', (scientificName, commonName, taxonGroup) => {
  expect(taxonByName.get(scientificName)).toMatchObject({ commonName, taxonGroup });
});

test('has no class for people', () => {
  expect(taxonByName.has('Homo sapiens')).toBe(false);
});

test('lists no unnamed taxon as an answer', async () => {
  const names = (await listPhotoAnswerTaxa(dataDirectory)).map(({ scientificName }) => scientificName);
  expect(names).toContain('Accipitridae');
  expect(names).not.toContain('Animalia');
});
