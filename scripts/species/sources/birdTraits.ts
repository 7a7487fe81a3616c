import type { Food, Habitat, Nest, Stratum, Traits } from '@fernlark/functions/src/species/traitsSchema';
import { createDietTraits } from './sharedTraits';
import { parseNarrowRange, parseQuantity, parseRange, splitCell, toOptionalList } from './cellValues';
import type { SourceRow } from './sourceFiles';

export interface BirdRows {
  birdbase: SourceRow | undefined;
  avonet: SourceRow | undefined;
  elton: SourceRow | undefined;
}

const FOOD_COLUMNS: [Food, string][] = [
  ['invertebrates', 'in_wt'],
  ['fruit', 'fr_wt'],
  ['nectar', 'ne_wt'],
  ['seeds', 'se_wt'],
  ['vertebrates', 've_wt'],
  ['fish', 'fi_wt'],
  ['carrion', 'sc_wt'],
  ['plants', 'pl_wt'],
];

/** Each of these BIRDBASE columns holds the habitat's rank, with 1 for the main one. */
const HABITAT_COLUMNS: Record<string, Habitat> = {
  f: 'forest',
  bm: 'bamboo',
  wd: 'woodland',
  sh: 'scrub',
  sv: 'savanna',
  g: 'grassland',
  pl: 'plains',
  r: 'rock',
  d: 'desert',
  a: 'farmland',
  rv: 'river',
  c: 'coast',
  w: 'wetland',
  se: 'sea',
};
const MAX_HABITAT_COUNT = 3;
/** A lower limit is the height of an island, or a value in kilometres. */
const MIN_ELEVATION_LIMIT_M = 200;

const STRATUM_COLUMNS: Record<string, Stratum> = {
  'ForStrat-watbelowsurf': 'underwater',
  'ForStrat-wataroundsurf': 'water',
  'ForStrat-ground': 'ground',
  'ForStrat-understory': 'understorey',
  'ForStrat-midhigh': 'midstorey',
  'ForStrat-canopy': 'canopy',
  'ForStrat-aerial': 'air',
};
const MIN_STRATUM_PERCENT = 40;

/** EltonTraits flags few of the night-active members of these families, so a missing flag says nothing. */
const PARTLY_NOCTURNAL_FAMILIES = [
  'Ardeidae',
  'Burhinidae',
  'Caprimulgidae',
  'Glareolidae',
  'Hydrobatidae',
  'Procellariidae',
  'Rallidae',
  'Rostratulidae',
  'Scolopacidae',
  'Strigidae',
];

const NESTS: Record<string, Nest> = {
  BU: 'burrow',
  CP: 'cup',
  CR: 'crevice',
  CV: 'cavity',
  DM: 'dome',
  HC: 'halfCup',
  NO: 'none',
  PL: 'platform',
  PN: 'pendant',
  SA: 'saucer',
  SC: 'scrape',
  SP: 'sphere',
  M: 'mound',
};
const OTHER_BIRDS_NEST = 'O';
const BROOD_PARASITE_FAMILIES = ['Cuculidae', 'Icteridae', 'Indicatoridae', 'Viduidae'];

const SOCIALITY_COLUMNS: Record<string, Traits['sociality']> = {
  social_1: 'colonial',
  social_2: 'flocks',
  social_3: 'families',
  social_4: 'pairs',
  social_5: 'solitary',
};

/** BIRDBASE's realm letters. Its cosmopolitan (C) and Eastern Hemisphere (E) codes name no region. */
const REALMS: Record<string, string> = {
  A: 'Australasia',
  F: 'Africa',
  I: 'tropical Asia',
  L: 'Latin America',
  M: 'the Madagascar region',
  N: 'North America',
  O: 'the Pacific islands',
  P: 'temperate Eurasia',
  S: 'the Antarctic region',
  W: 'Wallacea in eastern Indonesia',
  Z: 'New Zealand',
};

function getHabitatTraits(birdbase: SourceRow): Traits {
  const [mainHabitat, ...otherHabitats] = Object.entries(HABITAT_COLUMNS)
    .filter(([column]) => parseQuantity(birdbase(column)))
    .sort(([first], [second]) => Number(birdbase(first)) - Number(birdbase(second)))
    .slice(0, MAX_HABITAT_COUNT)
    .map(([, habitat]) => habitat);
  const maxElevationM = parseQuantity(birdbase('normmax')) ?? 0;
  const livesInland = mainHabitat !== 'sea' && mainHabitat !== 'coast';
  return {
    mainHabitat,
    habitats: toOptionalList(otherHabitats),
    maxElevationM: livesInland && maxElevationM >= MIN_ELEVATION_LIMIT_M ? maxElevationM : undefined,
  };
}

function getStrata(elton: SourceRow): Stratum[] | undefined {
  if (elton('ForStrat-SpecLevel') !== '1') return undefined;
  return toOptionalList(
    Object.entries(STRATUM_COLUMNS)
      .filter(([column]) => Number(elton(column)) >= MIN_STRATUM_PERCENT)
      .sort(([first], [second]) => Number(elton(second)) - Number(elton(first)))
      .map(([, stratum]) => stratum),
  );
}

function getActivity(elton: SourceRow): Traits['activity'] {
  if (elton('Nocturnal') === '1') return 'nocturnal';
  return PARTLY_NOCTURNAL_FAMILIES.includes(elton('BLFamilyLatin')) ? undefined : 'diurnal';
}

function getNest(birdbase: SourceRow): Nest | undefined {
  const ownNests = splitCell(birdbase('nest_type'), ',').filter((code) => code !== OTHER_BIRDS_NEST);
  // The parasitism flag also marks species that only sometimes lay in another bird's nest.
  const isParasite =
    birdbase('para_1') === '1' && BROOD_PARASITE_FAMILIES.includes(birdbase('family_avilist_v1_2025'));
  if (isParasite && ownNests.every((code) => NESTS[code] === 'none')) return 'parasitic';
  return ownNests.length === 1 ? NESTS[ownNests.join()] : undefined;
}

/** Either source alone overstates: AVONET calls partial migrants migratory. Where they disagree, nothing is stated. */
function getMigration(birdbase: SourceRow, avonet: SourceRow | undefined): Traits['migration'] {
  const avonetCode = avonet?.('Migration');
  if (birdbase('mig') === '') {
    if (avonetCode !== '1' || birdbase('sed') !== '1') return undefined;
    return birdbase('alt') === '1' ? 'altitudinal' : 'resident';
  }
  if (avonetCode === '1') return undefined;
  return birdbase('mig') === '1' && birdbase('sed') === '' && avonetCode === '3' ? 'migratory' : 'partial';
}

/** Narrows the widest realms by the position of the range, which AVONET gives in degrees. */
function getRealmName(
  realm: string,
  isIslandBird: boolean,
  avonet: SourceRow | undefined,
): string | undefined {
  if (!avonet?.('Centroid.Longitude')) return REALMS[realm];
  const southLimit = Number(avonet('Min.Latitude'));
  const northLimit = Number(avonet('Max.Latitude'));
  const longitude = Number(avonet('Centroid.Longitude'));
  if (realm === 'L' && isIslandBird && southLimit > 10 && longitude > -86 && longitude < -58)
    return 'the Caribbean';
  if (realm === 'L' && southLimit > 14 && longitude < -93) return 'Mexico';
  if (realm === 'L' && southLimit < 7 && northLimit < 12.5 && longitude > -78) return 'South America';
  if (realm === 'A' && northLimit < -10.5 && longitude < 154) return 'Australia';
  if (realm === 'A' && southLimit > -10.9 && longitude > 130 && longitude < 151)
    return 'the New Guinea region';
  if (realm === 'P' && longitude > 85) return 'temperate Asia';
  if (realm === 'P' && northLimit < 42 && longitude < 60)
    return 'the region from North Africa to western Asia';
  return REALMS[realm];
}

function getRegions(birdbase: SourceRow, avonet: SourceRow | undefined): string[] | undefined {
  const realms = [...birdbase('rlm')];
  if (realms.some((realm) => !(realm in REALMS))) return undefined;
  const position = realms.length === 1 ? avonet : undefined;
  return toOptionalList(realms.map((realm) => getRealmName(realm, birdbase('isl') === '1', position)));
}

/** AVONET fills gaps from relatives; only measured masses are facts about the species. */
function getMass({ birdbase, avonet }: BirdRows): number | undefined {
  const isMeasured = avonet && /^(Dunning|Updated)/.test(avonet('Mass.Source'));
  return parseQuantity(isMeasured ? avonet('Mass') : birdbase?.('average_mass'));
}

export function getBirdTraits(rows: BirdRows): Traits {
  const { birdbase, avonet, elton } = rows;
  const commonTraits: Traits = {
    massG: getMass(rows),
    strata: elton && getStrata(elton),
    activity: elton && getActivity(elton),
  };
  if (!birdbase) return commonTraits;

  const nest = getNest(birdbase);
  return {
    ...commonTraits,
    ...createDietTraits(FOOD_COLUMNS.map(([food, column]) => [food, parseQuantity(birdbase(column))])),
    ...getHabitatTraits(birdbase),
    regions: getRegions(birdbase, avonet),
    sociality: Object.entries(SOCIALITY_COLUMNS).find(([column]) => birdbase(column) === '1')?.[1],
    migration: getMigration(birdbase, avonet),
    nest,
    broodSize: parseRange(birdbase('clutch_min'), birdbase('clutch_max')),
    incubationDays: parseNarrowRange(birdbase('incu1'), birdbase('incu2')),
    isFlightless: birdbase('flightlessness') === 'Yes' || undefined,
  };
}
