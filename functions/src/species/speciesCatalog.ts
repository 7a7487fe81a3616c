import type { Species } from '@fernlark/contract';
import type { AssetDirectories } from '@fernlark/functions/src/assetDirectories';
import { createTopicTextReader } from './layeredContent';
import { createTaxonFinder, getNameKey, listNames, type TaxonFinder } from './nameIndex';
import { createProfileIndex } from './profileIndex';
import { listProfiles, loadPopularGroups, loadProfileFiles, type Profile } from './profiles';
import type { PopularGroupProfile } from './profileSchema';
import { createSpeciesInfo } from './speciesInfo';
import { readBundledPhoto } from './speciesPhotos';
import { createTaxonSearch } from './speciesSearch';
import { createTaxon, loadSpeciesTable } from './speciesTable';
import {
  getGenus,
  GROUP_ROOT_NAMES,
  type ContentTopic,
  type Taxon,
  type TaxonLabel,
  type TopicText,
} from './taxon';

export interface SpeciesCatalog {
  /** Every taxon of the species table. */
  taxa: Taxon[];
  /** Looks up a scientific name, a synonym or a common name, ignoring case, accents and punctuation. */
  findTaxon: (name: string) => Taxon | null;
  /**
   * Like `findTaxon`, but a label such as Accipitridae "Eagle" gets its popular group, and a label without a match
   * gets a taxon under its genus's family or its group.
   */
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
  const { scientificName, commonName, taxonGroup } = label;
  const groupTaxa = taxa.filter((taxon) => taxon.taxonGroup === taxonGroup);
  const relative = groupTaxa.find((taxon) => taxon.scientificName.startsWith(`${getGenus(scientificName)} `));
  const unlistedTaxon = createTaxon(
    { name: scientificName, commonName: commonName || scientificName },
    taxonGroup,
  );
  unlistedTaxon.lineage =
    relative?.lineage ?? groupTaxa.filter((taxon) => taxon.scientificName === GROUP_ROOT_NAMES[taxonGroup]);
  return unlistedTaxon;
}

/** A label's own name survives when it names a group, a breed or two forms; a checklist's name gives way to the table's. */
function chooseCommonName(label: TaxonLabel, taxon: Taxon): string {
  const labelKey = getNameKey(label.commonName);
  const replacedNames = taxon.rank === 'species' ? listNames(taxon) : [taxon.scientificName];
  return labelKey === '' || replacedNames.some((name) => getNameKey(name) === labelKey)
    ? taxon.commonName
    : label.commonName;
}

function createSpeciesCatalog(
  taxa: Taxon[],
  profiles: Profile[],
  popularGroups: PopularGroupProfile[],
  photoDirectory: string,
): SpeciesCatalog {
  const findTaxon = createTaxonFinder(taxa);
  const profileIndex = createProfileIndex(profiles, popularGroups, findTaxon);
  const getTopicTexts = createTopicTextReader(taxa, profileIndex);
  const hasProfile = (taxon: Taxon) => profileIndex.findProfile(taxon) !== undefined;
  const searchTaxa = createTaxonSearch(taxa, hasProfile);
  let findBird: TaxonFinder | undefined;

  function resolveLabel(label: TaxonLabel): Taxon {
    const taxon = findTaxon(label.scientificName) ?? createUnlistedTaxon(label, taxa);
    return profileIndex.findPopularGroup(taxon, label.commonName) ?? taxon;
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
  return createSpeciesCatalog(
    await loadSpeciesTable(dataDirectory),
    listProfiles(loadProfileFiles(dataDirectory)),
    loadPopularGroups(dataDirectory),
    photoDirectory,
  );
}
