import { speciesSchema } from '@fernlark/contract';
import { listPhotoAnswerTaxa } from '@fernlark/functions/src/photo/photoLabels';
import { listProfiles, loadPopularGroups, loadProfileFiles } from '@fernlark/functions/src/species/profiles';
import { loadSpeciesCatalog } from '@fernlark/functions/src/species/speciesCatalog';
import { getGenus, type TaxonLabel } from '@fernlark/functions/src/species/taxon';
import { describe, expect, it } from 'vitest';
import { ASSET_DIRECTORIES } from '../repositoryPaths';
import { findResultProblems, findTextProblems } from './contentValidation';

const catalog = await loadSpeciesCatalog(ASSET_DIRECTORIES);
const photoLabels = await listPhotoAnswerTaxa(ASSET_DIRECTORIES.dataDirectory);
const popularGroups = loadPopularGroups(ASSET_DIRECTORIES.dataDirectory);

async function findProblems(labels: TaxonLabel[]): Promise<string[]> {
  const problems: string[] = [];
  for (const label of labels)
    problems.push(...findResultProblems(speciesSchema.parse(await catalog.getSpecies(label))));
  return problems;
}

function getSpecies(scientificName: string, commonName = '') {
  return catalog.getSpecies({ scientificName, commonName, taxonGroup: 'other' });
}

describe('the committed species content', () => {
  it('gives every species of the table its facts, habitat and tips', async () => {
    expect(await findProblems(catalog.taxa.filter(({ rank }) => rank === 'species'))).toEqual([]);
  });

  it('has a row for every photo label', () => {
    expect(photoLabels.filter(({ scientificName }) => !catalog.findTaxon(scientificName))).toEqual([]);
  });

  it('gives every wider photo label its facts, habitat and tips', async () => {
    expect(await findProblems(photoLabels.filter(({ rank }) => rank !== 'species'))).toEqual([]);
  });

  it('has no forbidden wording in any profile text', async () => {
    const profiles = [...listProfiles(loadProfileFiles(ASSET_DIRECTORIES.dataDirectory)), ...popularGroups];
    const texts = profiles.flatMap(({ highlight, topics, tips, caution = '' }) => [
      highlight,
      ...Object.values(topics),
      ...tips,
      caution,
    ]);
    expect(texts.flatMap(findTextProblems)).toEqual([]);
  });

  it('has a profile for every named clade of the photo labels', () => {
    const clades = photoLabels.filter(({ rank }) => rank === 'clade').map(catalog.resolveLabel);
    expect(clades.filter((clade) => !catalog.hasProfile(clade)).map(({ commonName }) => commonName)).toEqual(
      [],
    );
  });

  it("lists only members of a popular group's own taxon", () => {
    const misplacedMembers = popularGroups.flatMap(({ scientificName, members }) => {
      const names = catalog.taxa
        .filter(({ lineage }) => lineage.some((group) => group.scientificName === scientificName))
        .flatMap((taxon) => [taxon.scientificName, getGenus(taxon.scientificName)]);
      return members.filter((member) => !names.includes(member));
    });
    expect(misplacedMembers).toEqual([]);
  });

  it('names the subject once in the habitat of a wider answer', async () => {
    expect((await getSpecies('Laridae', 'Gull')).speciesInfo.habitat).toMatch(
      /^Gulls live .+\. They are found /,
    );
  });

  it('has a profile for every bird family', () => {
    const birdFamilies = catalog.taxa.filter(
      ({ taxonGroup, rank }) => taxonGroup === 'bird' && rank === 'family',
    );
    expect(
      birdFamilies
        .filter((family) => !catalog.hasProfile(family))
        .map(({ scientificName }) => scientificName),
    ).toEqual([]);
  });

  it.each([
    ['Canis familiaris', 'Domestic Dog', 'Dog'],
    ['Canis familiaris', 'Dog (Border Collie)', 'Dog (Border Collie)'],
    ['Gallus gallus', 'Chicken', 'Chicken'],
    ['Accipitridae', 'Hawk', 'Hawk'],
    ['Tanna viridis', 'Tanna viridis', 'Tanna Cicada'],
  ])('names %s, labelled "%s", "%s"', async (scientificName, labelName, expectedName) => {
    expect((await getSpecies(scientificName, labelName)).commonName).toBe(expectedName);
  });

  it.each(['Gallus gallus', 'Canis familiaris', 'Equus caballus', 'Bos taurus'])(
    'gives the domestic %s none of the traits of its wild ancestor',
    (name) => {
      expect(catalog.findTaxon(name)?.traits).toEqual({ isDomestic: true });
    },
  );

  it.each([
    'Serpentes',
    'Araneae',
    'Scorpiones',
    'Selachii',
    'Crocodilia',
    'Ursidae',
    'Crotalus viridis',
    'Heloderma suspectum',
  ])('warns of %s', async (name) => {
    expect((await getSpecies(name)).speciesInfo.caution).not.toBeNull();
  });

  it.each(['Aves', 'Erithacus rubecula', 'Papilionoidea'])('has no caution for %s', async (name) => {
    expect((await getSpecies(name)).speciesInfo.caution).toBeNull();
  });

  it.each([
    ['Accipiter cooperii', 'coohaw'],
    ['coopers hawk', 'coohaw'],
    ['Eurasian Blackbird', 'eurbla'],
    ['Corvus cornix', 'hoocro1'],
  ])('finds the bird code of "%s"', (name, expectedCode) => {
    expect(catalog.findBirdCode(name)).toBe(expectedCode);
  });
});
