import type { Habitat, Stratum, Traits } from '@fernlark/functions/src/species/traitsSchema';
import { parseIucnCategory } from './sharedTraits';
import { parseQuantity, parseRange, splitCell, toOptionalList } from './cellValues';
import { readSourceRows, type SourceRow } from './sourceFiles';
import type { SourceSpecies } from './sourceSpecies';

const TOTAL_LENGTH_COLUMN = 'Maximum total length ("TL", mm)';
const SHELL_LENGTH_COLUMN = 'Maximum length ("SVL", mm)/straight carapace length for turtles ("SCL", mm)';

const HABITATS: Record<string, Habitat> = {
  Forest: 'forest',
  Shrubland: 'scrub',
  Savanna: 'savanna',
  Grassland: 'grassland',
  Rocky: 'rock',
  Desert: 'desert',
  Wetlands: 'wetland',
  Marine: 'sea',
};
const STRATA: Record<string, Stratum> = {
  Terrestrial: 'ground',
  Arboreal: 'trees',
  Fossorial: 'underground',
  Saxicolous: 'rocks',
  Aquatic: 'water',
  'Semi-Aquatic': 'water',
};
const DIETS: Record<string, Traits['diet']> = {
  Carnivorous: 'carnivore',
  Omnivorous: 'omnivore',
  Herbivorous: 'herbivore',
};
const ACTIVITIES: Record<string, Traits['activity']> = {
  Diurnal: 'diurnal',
  Nocturnal: 'nocturnal',
  Cathemeral: 'cathemeral',
  Crepuscular: 'crepuscular',
};

function getReptileTraits(row: SourceRow): Traits {
  const reproductiveMode = row('Reproductive mode');
  return {
    maxLengthCm: parseQuantity(
      row(row('Order') === 'Testudines' ? SHELL_LENGTH_COLUMN : TOTAL_LENGTH_COLUMN),
      0.1,
    ),
    diet: DIETS[row('Diet ')],
    habitats: toOptionalList(splitCell(row('Habitat type'), '/').map((name) => HABITATS[name])),
    strata: toOptionalList(splitCell(row('Microhabitat'), '/').map((name) => STRATA[name])),
    activity: ACTIVITIES[row('Active time')],
    broodSize: reproductiveMode
      ? parseRange(row('Smallest clutch size'), row('Largest clutch size'))
      : undefined,
    maxLifespanYears: parseQuantity(row('Maximum Longevity (years)')),
    iucnCategory: parseIucnCategory(row('IUCN redlist assessment')),
    bearsLiveYoung: reproductiveMode.endsWith('viviparous') || undefined,
    isVenomous: row('Venomous (yes or no)') === 'Yes' || row('Fangs') === 'front-fanged' || undefined,
  };
}

/** Returns every species of ReptTraits, which has no common names. */
export function loadReptiles(): SourceSpecies[] {
  return readSourceRows('traits/repttraits.csv').map((row) => ({
    name: row('Species'),
    taxonGroup: 'reptile',
    family: row('Family'),
    order: row('Order'),
    commonNames: [],
    synonyms: [],
    traits: getReptileTraits(row),
  }));
}
