import type { PhotoLabels, PhotoTaxon } from '@fernlark/functions/src/photo/photoLabels';
import type { ProfileFile } from '@fernlark/functions/src/species/profiles';
import { getGenus, GROUP_ROOT_NAMES, type TaxonLabel } from '@fernlark/functions/src/species/taxon';
import { CORRECTIONS } from './corrections';
import { createGroupRows, getPhotoParent, type FamilyRecord, type GroupedRow } from './groupRows';
import { loadAmphibians } from './sources/amphibians';
import { loadBirdNetTaxonomy } from './sources/birdNetTaxonomy';
import { loadBirds } from './sources/birds';
import { loadInsects } from './sources/insects';
import { loadMammals } from './sources/mammals';
import { loadPhotoIndex, readPopularSpeciesNames } from './sources/photos';
import { loadReptiles } from './sources/reptiles';
import { loadLongevityRecords } from './sources/sharedTraits';
import { indexSourceRows, readSourceRows } from './sources/sourceFiles';
import type { SourceSpecies } from './sources/sourceSpecies';
import { createSpeciesRow } from './speciesRows';
import { selectSpecies, type SelectedSpecies, type SpeciesRequest } from './speciesSelection';

export interface TableInputs {
  soundLabels: TaxonLabel[];
  photoLabels: PhotoLabels;
  profileFiles: ProfileFile[];
}

function listRequests(
  { soundLabels, profileFiles }: TableInputs,
  photoTaxa: PhotoTaxon[],
  getAliases: (name: string) => string[],
): SpeciesRequest[] {
  const createRequest = (
    origin: SpeciesRequest['origin'],
    { scientificName, commonName, taxonGroup }: TaxonLabel,
    parent?: string,
  ) => ({
    origin,
    scientificName,
    commonName,
    taxonGroup,
    parent,
    aliases: getAliases(scientificName),
  });
  return [
    ...soundLabels.map((label) => createRequest('sound', label)),
    ...photoTaxa
      .filter(({ rank }) => rank === 'species')
      .map((taxon) => createRequest('photo', taxon, getPhotoParent(taxon))),
    ...profileFiles.flatMap(({ taxonGroup, profile }) =>
      profile.species.map((species) =>
        createRequest('profile', { ...species, taxonGroup }, profile.scientificName),
      ),
    ),
  ];
}

/** Returns a lookup of a species' family: from its labels, its checklist, OpenFauna, or a relative in its genus. */
function loadFamilyFinder(
  checklist: SourceSpecies[],
): (species: SelectedSpecies) => FamilyRecord | undefined {
  const openFaunaRows = readSourceRows('taxonomy/openfauna_classification.csv').filter((row) =>
    row('family'),
  );
  const findOpenFaunaRow = indexSourceRows(openFaunaRows, (row) => row('scientific_name'));
  const relativesByGenus = new Map(checklist.map((source) => [getGenus(source.name), source]));

  return ({ source, requests }) => {
    const genus = getGenus(source.name);
    const openFauna = findOpenFaunaRow([source.name]);
    const relative = relativesByGenus.get(genus);
    const family = [
      CORRECTIONS.familyByGenus[genus],
      requests.find(({ origin }) => origin === 'photo')?.parent,
      source.family,
      requests.find(({ origin }) => origin === 'profile')?.parent,
      relative?.family,
      openFauna?.('family'),
    ].find(Boolean);
    if (!family) return undefined;
    return {
      taxonGroup: source.taxonGroup,
      family: CORRECTIONS.familySynonyms[family] ?? family,
      order: source.order ?? relative?.order ?? openFauna?.('order'),
    };
  };
}

/** Names a species after its genus and its nearest named group, as "Okanagana Cicada". */
function createDescriptiveName(
  scientificName: string,
  parentName: string | undefined,
  groups: Map<string, GroupedRow>,
): string {
  const group = groups.get(parentName ?? '')?.row;
  if (!group) return scientificName;
  if (group.commonName === group.name) return createDescriptiveName(scientificName, group.parent, groups);
  // Of alternatives such as "Trig or Sword-tailed Cricket", the longest says most.
  const [groupName] = group.commonName.split(/, | or /).sort((first, second) => second.length - first.length);
  return `${getGenus(scientificName)} ${groupName ?? group.commonName}`;
}

/** Compiles the rows of every bird, model label and profile, and of the other animals that people look up most. */
export function compileTable(inputs: TableInputs): GroupedRow[] {
  const { photoLabels, profileFiles } = inputs;
  const birdNet = loadBirdNetTaxonomy();
  const birds = loadBirds(birdNet.getAliases);
  const checklist = [...birds, ...loadMammals(), ...loadAmphibians(), ...loadReptiles(), ...loadInsects()];
  const photoTaxa = [...photoLabels.taxonByName.values()];
  const selection = selectSpecies(checklist, listRequests(inputs, photoTaxa, birdNet.getAliases), [
    ...birds.map(({ name }) => name),
    ...readPopularSpeciesNames().filter((name) => name !== 'Homo sapiens'),
  ]);

  const varietyLabels = [...photoLabels.labelByRow.general.values()].filter(({ variety }) => variety !== '');
  const getVarieties = (names: string[]) =>
    varietyLabels.filter(({ taxon }) => names.includes(taxon.scientificName)).map(({ variety }) => variety);
  const families = selection.map(loadFamilyFinder(checklist));
  const groups = createGroupRows({
    photoTaxa,
    families: families.filter((family) => family !== undefined),
    profileFiles,
    getVarieties,
  });

  const lookups = {
    birdNet,
    checklistNames: new Set(checklist.map(({ name }) => name)),
    getVarieties,
    findPhoto: loadPhotoIndex(),
    findLongevityRecord: loadLongevityRecords(),
  };
  const speciesRows = selection.map((species, index) => {
    const { taxonGroup } = species.source;
    const { name, commonName, ...fields } = createSpeciesRow(species, lookups);
    const parent = families[index]?.family ?? GROUP_ROOT_NAMES[taxonGroup];
    return {
      taxonGroup,
      row: { name, commonName: commonName || createDescriptiveName(name, parent, groups), parent, ...fields },
    };
  });
  return [...groups.values(), ...speciesRows];
}
