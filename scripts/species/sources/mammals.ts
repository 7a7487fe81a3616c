import type { Food, Stratum, Traits } from '@fernlark/functions/src/species/traitsSchema';
import { summariseRange } from './regions';
import { createDietTraits, parseIucnCategory } from './sharedTraits';
import { parseQuantity, splitCell } from './cellValues';
import { indexSourceRows, readSourceRows, type SourceRow } from './sourceFiles';
import type { SourceSpecies } from './sourceSpecies';

/** The share of unspecified vertebrates (Diet-Vunk) is left out: it names no food. */
const FOOD_COLUMNS: [Food, string][] = [
  ['invertebrates', 'Diet-Inv'],
  ['birdsAndMammals', 'Diet-Vend'],
  ['reptilesAndAmphibians', 'Diet-Vect'],
  ['fish', 'Diet-Vfish'],

  ['carrion', 'Diet-Scav'],
  ['fruit', 'Diet-Fruit'],
  ['nectar', 'Diet-Nect'],
  ['seeds', 'Diet-Seed'],
  ['plants', 'Diet-PlantO'],
];

/** EltonTraits' ground class (G) also holds otters and beavers, so it states nothing. */
const STRATA: Record<string, Stratum[]> = {
  S: ['ground', 'trees'],
  Ar: ['trees'],
  A: ['air'],
  M: ['underwater'],
};

/** EltonTraits' certainty for a value that was observed in the species, not copied from its relatives. */
const OBSERVED = 'ABC';
const MAX_UNSPECIFIED_PERCENT = 20;

/** Length in cm over the cube root of mass in g: about 2.5 for a hedgehog and 5 for a weasel. */
const MIN_SLENDERNESS = 2.2;
const MAX_SLENDERNESS = 5.4;

function getActivity(elton: SourceRow): Traits['activity'] {
  if (elton('Activity-Certainty') !== OBSERVED) return undefined;
  const isNocturnal = elton('Activity-Nocturnal') === '1';
  if (elton('Activity-Diurnal') === '1') return isNocturnal ? 'cathemeral' : 'diurnal';
  return isNocturnal ? 'nocturnal' : 'crepuscular';
}

function getEltonTraits(elton: SourceRow): Traits {
  const hasObservedDiet =
    elton('Diet-Certainty') === OBSERVED && Number(elton('Diet-Vunk')) <= MAX_UNSPECIFIED_PERCENT;
  return {
    ...(hasObservedDiet &&
      createDietTraits(FOOD_COLUMNS.map(([food, column]) => [food, parseQuantity(elton(column))]))),
    strata: STRATA[elton('ForStrat-Value')],
    activity: getActivity(elton),
  };
}

/** Some of COMBINE's lengths include the tail or belong to a newborn. */
function hasPlausibleProportions(massG: number, lengthCm: number): boolean {
  const slenderness = lengthCm / Math.cbrt(massG);
  return slenderness >= MIN_SLENDERNESS && slenderness <= MAX_SLENDERNESS;
}

function getCombineTraits(combine: SourceRow): Traits {
  const massG = parseQuantity(combine('adult_mass_g'));
  const lengthCm = parseQuantity(combine('adult_body_length_mm'), 0.1);
  const litterSize = parseQuantity(combine('litter_size_n'));
  const bearsLiveYoung = litterSize !== undefined && combine('order') !== 'Monotremata';
  return {
    massG,
    lengthCm: massG && lengthCm && hasPlausibleProportions(massG, lengthCm) ? lengthCm : undefined,
    ...(bearsLiveYoung && {
      bearsLiveYoung,
      // The table holds a mean: 1.1 is a single young, and 3.5 is three or four.
      broodSize: [Math.max(1, Math.floor(litterSize + 0.2)), Math.max(1, Math.ceil(litterSize - 0.2))],
      gestationDays: parseQuantity(combine('gestation_length_d')),
    }),
  };
}

/** MDD marks an uncertain record with a question mark. */
function splitDistribution(cell: string): string[] {
  return splitCell(cell, '|').filter((name) => !name.endsWith('?') && name !== 'Domesticated');
}

/** Returns every species of the Mammal Diversity Database. */
export function loadMammals(): SourceSpecies[] {
  const findEltonRow = indexSourceRows(readSourceRows('traits/elton_mammals.csv'), (row) =>
    row('Scientific'),
  );
  const findCombineRow = indexSourceRows(readSourceRows('traits/combine.csv'), (row) =>
    row('iucn2020_binomial'),
  );

  return readSourceRows('taxonomy/mdd_2_5.csv').map((row) => {
    const getName = (column: string) => row(column).replaceAll('_', ' ');
    const names = ['sciName', 'CMW_sciName', 'MSW3_sciName'].map(getName);
    const elton = findEltonRow(names.toReversed());
    const combine = findCombineRow(names);
    const isMarine = elton?.('ForStrat-Value') === 'M';
    return {
      name: getName('sciName'),
      taxonGroup: 'mammal',
      family: row('family'),
      order: row('order'),
      commonNames: [row('mainCommonName'), ...splitCell(row('otherCommonNames'), '|')],
      synonyms: names,
      traits: {
        ...(combine && getCombineTraits(combine)),
        ...(elton && getEltonTraits(elton)),
        regions: isMarine
          ? undefined
          : summariseRange(
              splitDistribution(row('countryDistribution')),
              splitDistribution(row('continentDistribution')),
            ),
        iucnCategory: row('extinct') === '1' ? 'EX' : parseIucnCategory(row('iucnStatus')),
        isDomestic: row('domestic') === '1' || undefined,
      },
    };
  });
}
