import { getNameKey } from '@fernlark/functions/src/species/nameIndex';
import type { TaxonRow } from '@fernlark/functions/src/species/speciesTable';
import type { Traits } from '@fernlark/functions/src/species/traitsSchema';
import { CORRECTIONS } from './corrections';
import type { BirdNetTaxonomy } from './sources/birdNetTaxonomy';
import type { PhotoFinder } from './sources/photos';
import { toOptionalList } from './sources/cellValues';
import type { SelectedSpecies, SpeciesRequest } from './speciesSelection';

export interface SpeciesLookups {
  birdNet: BirdNetTaxonomy;
  /** The accepted names of all checklists. */
  checklistNames: Set<string>;
  findPhoto: PhotoFinder;
  findLongevityRecord: (names: string[]) => number | undefined;
  /** The breeds of the photo labels, such as "Border Collie". */
  getVarieties: (names: string[]) => string[];
}

const BINOMIAL = /^[A-Z][a-z]+ [a-z-]+$/;

/** Returns `names` without blanks and without those that differ only in spelling from an earlier one. */
export function dedupeNames(names: (string | undefined)[]): string[] {
  const presentNames = names.filter((name): name is string => Boolean(name));
  const keys = presentNames.map(getNameKey);
  return presentNames.filter((name, index) => keys.indexOf(getNameKey(name)) === index);
}

/** The sound model's taxonomy is newer than AmphibiaWeb's and matches the field guides, so its name is the accepted one. */
function getAcceptedName({ source, requests }: SelectedSpecies): string {
  const name = requests.find(({ origin }) => origin === 'sound')?.scientificName ?? source.name;
  return CORRECTIONS.acceptedNames[name] ?? name;
}

/** Returns the preferred name first. Birds follow AviList; for the rest, the labels' names are nearer to everyday use. */
function listCommonNames({ source, requests }: SelectedSpecies): string[] {
  const getNames = (origin: SpeciesRequest['origin']) =>
    requests
      .filter((request) => request.origin === origin && request.commonName !== request.scientificName)
      .map(({ commonName }) => commonName);
  return dedupeNames([
    ...getNames('profile'),
    ...(source.taxonGroup === 'bird' ? source.commonNames : []),
    ...getNames('photo'),
    // A label that names two forms ("Pig or Wild Boar") stays out of the table, so that results keep it.
    ...getNames('sound').filter((name) => !name.includes(' or ')),
    ...source.commonNames,
  ]);
}

function getTraits(name: string, sourceTraits: Traits, longevityRecord: number | undefined): Traits {
  // The sources describe a domestic animal's wild ancestor, and their present tense is false of an extinct one.
  if (sourceTraits.isDomestic || CORRECTIONS.domesticSpecies.includes(name)) return { isDomestic: true };
  if (sourceTraits.iucnCategory === 'EX') return { iucnCategory: 'EX' };

  const traits = { ...sourceTraits, maxLifespanYears: longevityRecord ?? sourceTraits.maxLifespanYears };
  for (const traitName of CORRECTIONS.rejectedTraits[name] ?? []) delete traits[traitName];
  return traits;
}

/** `commonName` is empty for a species that has none, and `parent` is left unset. */
export function createSpeciesRow(species: SelectedSpecies, lookups: SpeciesLookups): TaxonRow {
  const { source, requests } = species;
  const name = getAcceptedName(species);
  const ownNames = dedupeNames([name, source.name, ...requests.map(({ scientificName }) => scientificName)]);
  // A synonym that is another species' accepted name would bring in that species' photo and record.
  const synonyms = [...requests.flatMap(({ aliases }) => aliases), ...source.synonyms].filter(
    (synonym) => BINOMIAL.test(synonym) && !lookups.checklistNames.has(synonym),
  );
  const names = dedupeNames([...ownNames, ...synonyms]);
  const [commonName = '', ...otherNames] = listCommonNames(species);
  const traits = getTraits(name, source.traits, lookups.findLongevityRecord(names));
  return {
    name,
    commonName,
    synonyms: toOptionalList(names.slice(1)),
    otherNames: toOptionalList(
      dedupeNames([commonName, ...otherNames, ...lookups.getVarieties(ownNames)]).slice(1),
    ),
    code: source.taxonGroup === 'bird' ? (source.code ?? lookups.birdNet.findBirdCode(ownNames)) : undefined,
    commonness: lookups.birdNet.findCommonness(ownNames),
    photo: lookups.findPhoto(names, source.taxonGroup),
    traits: Object.values(traits).some(Boolean) ? traits : undefined,
  };
}
