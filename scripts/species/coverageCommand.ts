import { listPhotoAnswerTaxa } from '@fernlark/functions/src/photo/photoLabels';
import { loadSpeciesCatalog } from '@fernlark/functions/src/species/speciesCatalog';
import { selectKeyFacts } from '@fernlark/functions/src/species/speciesInfo';
import type { Taxon, TaxonLabel } from '@fernlark/functions/src/species/taxon';
import { rollup } from 'd3-array';
import { ASSET_DIRECTORIES } from '../repositoryPaths';
import { listSoundLabels } from './soundLabels';

const LISTED_FAMILY_COUNT = 25;

const catalog = await loadSpeciesCatalog(ASSET_DIRECTORIES);

function printShare<Item>(name: string, items: Item[], isCounted: (item: Item) => unknown): void {
  const count = items.filter(isCounted).length;
  console.log(`  ${name}: ${count} of ${items.length} (${((100 * count) / items.length).toFixed(1)} %)`);
}

function findFamily({ lineage }: Taxon): Taxon | undefined {
  return lineage.find(({ rank }) => rank === 'family');
}

function hasFamilyProfile(taxon: Taxon): boolean {
  const family = findFamily(taxon);
  return family !== undefined && catalog.hasProfile(family);
}

function printLayerShares(taxa: Taxon[]): void {
  const factLists = taxa.map((taxon) => ({ taxon, facts: selectKeyFacts(taxon, catalog.getTopicTexts) }));
  const getBestLayer = ({ taxon, facts }: (typeof factLists)[number]) =>
    catalog.hasProfile(taxon)
      ? 'profile'
      : facts.some(({ layer }) => layer === 'traits')
        ? 'traits'
        : 'group';
  const allFacts = factLists.flatMap(({ facts }) => facts);
  for (const layer of ['profile', 'traits', 'group']) {
    printShare(
      `Labels whose most specific layer is ${layer}`,
      factLists,
      (entry) => getBestLayer(entry) === layer,
    );
    printShare(`Key facts from the ${layer} layer`, allFacts, (fact) => fact.layer === layer);
  }
}

function printUnprofiledFamilies(species: Taxon[]): void {
  const labelCounts = rollup(
    species.filter((taxon) => !hasFamilyProfile(taxon)),
    (members) => members.length,
    (taxon) => findFamily(taxon)?.scientificName ?? 'no family',
  );
  const largestFamilies = [...labelCounts]
    .sort(([, first], [, second]) => second - first)
    .slice(0, LISTED_FAMILY_COUNT);
  console.log(`  Families without a profile: ${labelCounts.size}. By label count:`);
  console.log(`    ${largestFamilies.map(([name, count]) => `${name} ${count}`).join(', ')}`);
}

function printCoverage(title: string, labels: TaxonLabel[]): void {
  const taxa = labels.map((label) => catalog.resolveLabel(label));
  const species = taxa.filter(({ rank }) => rank === 'species');
  const birds = species.filter(({ taxonGroup }) => taxonGroup === 'bird');
  const otherSpecies = species.filter(({ taxonGroup }) => taxonGroup !== 'bird');

  console.log(`${title}: ${taxa.length}, of which ${species.length} are species`);
  printLayerShares(taxa);
  printShare('Birds with a code', birds, ({ birdCode }) => birdCode);
  printShare('Birds with a photo', birds, ({ photo }) => photo);
  printShare('Birds whose photo names its author in the table', birds, ({ photo }) => photo?.author);
  printShare('Other species with a photo', otherSpecies, ({ photo }) => photo);
  printShare('Birds with a family profile', birds, hasFamilyProfile);
  printShare('Other species with a family profile', otherSpecies, hasFamilyProfile);
  printUnprofiledFamilies(species);
}

const soundLabels = await listSoundLabels(ASSET_DIRECTORIES);
const photoLabels = await listPhotoAnswerTaxa(ASSET_DIRECTORIES.dataDirectory);
printCoverage('Sound labels', soundLabels);
printCoverage('Photo labels', photoLabels);

console.log(`Table: ${catalog.taxa.length} taxa`);
printShare(
  'Species with a profile',
  catalog.taxa.filter(({ rank }) => rank === 'species'),
  catalog.hasProfile,
);
printShare(
  'Wider groups with a profile',
  catalog.taxa.filter(({ rank }) => rank !== 'species'),
  catalog.hasProfile,
);
