import type { Species } from '@fernlark/contract';
import type { AssetDirectories } from '@fernlark/functions/src/assetDirectories';
import { createTopicTextReader } from './layeredContent';
import { createTaxonFinder, getNameKey, listNames, type TaxonFinder } from './nameIndex';
import { listProfiles, loadProfileFiles, type Profile } from './profiles';
import { createSpeciesInfo } from './speciesInfo';
import { readBundledPhoto } from './speciesPhotos';
import { createTaxonSearch } from './speciesSearch';
import { createTaxon, loadSpeciesTable } from './speciesTable';
import { GROUP_ROOT_NAMES, type ContentTopic, type Taxon, type TaxonLabel, type TopicText } from './taxon';

export interface SpeciesCatalog {
  /** Every taxon of the species table. */
  taxa: Taxon[];
  /** Looks up a scientific name, a synonym or a common name, ignoring case, accents and punctuation. */
  findTaxon: (name: string) => Taxon | null;
  /** Like `findTaxon`, but a label without a match gets a taxon under its genus's family or its group. */
  resolveLabel: (label: TaxonLabel) => Taxon;
  findBirdCode: (name: string) => string | null;
  /** True when `taxon` has a written profile of its own. */
  hasProfile: (taxon: Taxon) => boolean;
  /** The texts of every layer that covers `topic`, the most specific first. Each tip is one text. */
  getTopicTexts: (taxon: Taxon, topic: ContentTopic) => TopicText[];
  getSpecies: (label: TaxonLabel) => Promise<Species>;
  searchSpecies: (query: string) => Promise<Species[]>;
}

/** Returns a taxon for a label that the table lacks, in the family of its genus or else in its group. */
function createUnlistedTaxon(label: TaxonLabel, taxa: Taxon[]): Taxon {
  const genusPrefix = `${label.scientificName.split(' ')[0]} `;
  const groupTaxa = taxa.filter(({ taxonGroup }) => taxonGroup === label.taxonGroup);
  const relative = groupTaxa.find(({ scientificName }) => scientificName.startsWith(genusPrefix));
  return {
    ...createTaxon(
      { name: label.scientificName, commonName: label.commonName || label.scientificName },
      label.taxonGroup,
    ),
    lineage:
      relative?.lineage ??
      groupTaxa.filter(({ scientificName }) => scientificName === GROUP_ROOT_NAMES[label.taxonGroup]),
  };
}

/** A label's own name survives when it names a group, a breed or two forms; a checklist's name gives way to the table's. */
function chooseCommonName(label: TaxonLabel, taxon: Taxon): string {
  const labelKey = getNameKey(label.commonName);
  const replacedNames = taxon.rank === 'species' ? listNames(taxon) : [taxon.scientificName];
  return labelKey === '' || replacedNames.some((name) => getNameKey(name) === labelKey)
    ? taxon.commonName
    : label.commonName;
}

export function createSpeciesCatalog(
  taxa: Taxon[],
  profiles: Profile[],
  photoDirectory: string,
): SpeciesCatalog {
  const findTaxon = createTaxonFinder(taxa);
  const profilesByTaxon = new Map<Taxon, Profile>();
  for (const profile of profiles) {
    const taxon = findTaxon(profile.scientificName);
    if (taxon) profilesByTaxon.set(taxon, profile);
  }
  const getTopicTexts = createTopicTextReader(taxa, profilesByTaxon);
  const hasProfile = (taxon: Taxon) => profilesByTaxon.has(taxon);
  const searchTaxa = createTaxonSearch(taxa, hasProfile);
  let findBird: TaxonFinder | undefined;

  function resolveLabel(label: TaxonLabel): Taxon {
    return findTaxon(label.scientificName) ?? createUnlistedTaxon(label, taxa);
  }

  async function createSpecies(taxon: Taxon, commonName: string): Promise<Species> {
    const photo = await readBundledPhoto(photoDirectory, taxon.photo);
    return {
      commonName,
      scientificName: taxon.scientificName,
      taxonGroup: taxon.taxonGroup,
      externalCode: taxon.birdCode,
      speciesInfo: createSpeciesInfo(taxon, getTopicTexts, photo),
    };
  }

  return {
    taxa,
    findTaxon,
    resolveLabel,
    hasProfile,
    getTopicTexts,
    findBirdCode(name) {
      // Birds have their own index because a butterfly or a genus can share a bird's common name.
      findBird ??= createTaxonFinder(taxa.filter(({ birdCode }) => birdCode !== null));
      return findBird(name)?.birdCode ?? null;
    },
    getSpecies(label) {
      const taxon = resolveLabel(label);
      return createSpecies(taxon, chooseCommonName(label, taxon));
    },
    searchSpecies: (query) =>
      Promise.all(searchTaxa(query).map((taxon) => createSpecies(taxon, taxon.commonName))),
  };
}

export async function loadSpeciesCatalog({
  dataDirectory,
  photoDirectory,
}: AssetDirectories): Promise<SpeciesCatalog> {
  const [taxa, profileFiles] = await Promise.all([
    loadSpeciesTable(dataDirectory),
    loadProfileFiles(dataDirectory),
  ]);
  return createSpeciesCatalog(taxa, listProfiles(profileFiles), photoDirectory);
}
