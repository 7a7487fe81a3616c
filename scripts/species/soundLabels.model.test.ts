import { loadSpeciesCatalog } from '@fernlark/functions/src/species/speciesCatalog';
import { describe, expect, it } from 'vitest';
import { ASSET_DIRECTORIES } from '../repositoryPaths';
import { findResultProblems } from './contentValidation';
import { listSoundLabels } from './soundLabels';

const catalog = await loadSpeciesCatalog(ASSET_DIRECTORIES);
const labels = await listSoundLabels(ASSET_DIRECTORIES);
const birds = labels.filter(({ taxonGroup }) => taxonGroup === 'bird').map(catalog.resolveLabel);

describe("the sound model's labels", () => {
  it('each have a row of their own in the species table', () => {
    const taxa = new Set(labels.map(({ scientificName }) => catalog.findTaxon(scientificName)));
    expect(taxa.has(null)).toBe(false);
    expect(taxa.size).toBe(labels.length);
  });

  it('each get a readable name, facts, a habitat and tips', async () => {
    for (const label of labels) {
      const species = await catalog.getSpecies(label);
      expect(findResultProblems(species)).toEqual([]);
      expect(species.commonName).not.toBe(species.scientificName);
    }
  });

  it.each([
    ['Gallus gallus', /Chicken.*Junglefowl/],
    ['Sus scrofa', /Pig.*Wild Boar/],
  ])('name both the domestic and the wild form of %s', async (scientificName, expectedName) => {
    const [label] = labels.filter((candidate) => candidate.scientificName === scientificName);
    expect((await catalog.getSpecies(label)).commonName).toMatch(expectedName);
  });

  it('have a code for at least 97 % of the birds', () => {
    expect(birds.filter(({ birdCode }) => birdCode).length / birds.length).toBeGreaterThanOrEqual(0.97);
  });

  it('have a credited photo for at least 90 % of the birds', () => {
    expect(birds.filter(({ imageCredit }) => imageCredit).length / birds.length).toBeGreaterThanOrEqual(0.9);
  });
});
