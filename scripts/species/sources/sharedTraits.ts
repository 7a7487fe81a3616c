import type { Food, Traits } from '@fernlark/functions/src/species/traitsSchema';
import { parseQuantity, toOptionalList } from './cellValues';
import { indexSourceRows, readSourceRows } from './sourceFiles';

type IucnCategory = NonNullable<Traits['iucnCategory']>;

const IUCN_CATEGORY_NAMES: [IucnCategory, string][] = [
  ['LC', 'Least Concern'],
  ['NT', 'Near Threatened'],
  ['VU', 'Vulnerable'],
  ['EN', 'Endangered'],
  ['CR', 'Critically Endangered'],
  ['EW', 'Extinct in the Wild'],
  ['EX', 'Extinct'],
  ['DD', 'Data Deficient'],
];

const PLANT_FOODS: Food[] = ['fruit', 'nectar', 'seeds', 'plants'];
const MIN_FOOD_SHARE = 0.1;
const MAX_FOOD_COUNT = 4;
/** A diet with at least this share of plants, or of animals, is not omnivorous. */
const SPECIALIST_SHARE = 0.8;

/** Reads a code such as "CR (PE)" or a name such as "Least Concern (LC)". Provisional ratings are not IUCN's. */
export function parseIucnCategory(cell: string): IucnCategory | undefined {
  if (cell.includes('Provisional')) return undefined;
  return IUCN_CATEGORY_NAMES.find(([code, name]) => cell.startsWith(code) || cell.startsWith(name))?.[0];
}

/** `weights` holds each food's part of the diet, on any scale. */
export function createDietTraits(weights: [Food, number | undefined][]): Traits {
  const total = weights.reduce((sum, [, weight = 0]) => sum + weight, 0);
  const shares = weights
    .map(([food, weight = 0]) => ({ food, share: weight / total }))
    .filter(({ share }) => share >= MIN_FOOD_SHARE)
    .sort((first, second) => second.share - first.share)
    .slice(0, MAX_FOOD_COUNT);
  const [largest] = shares;
  if (!largest) return {};

  const plantShare =
    weights.reduce((sum, [food, weight = 0]) => sum + (PLANT_FOODS.includes(food) ? weight : 0), 0) / total;
  const stapleFood = largest.share > 0.5 ? largest.food : undefined;
  return {
    diet:
      plantShare >= SPECIALIST_SHARE
        ? 'herbivore'
        : plantShare <= 1 - SPECIALIST_SHARE
          ? 'carnivore'
          : 'omnivore',
    stapleFood,
    foods: toOptionalList(shares.map(({ food }) => food).filter((food) => food !== stapleFood)),
  };
}

/** Returns a lookup of AnAge's longevity records, without those that it rates as doubtful. */
export function loadLongevityRecords(): (names: string[]) => number | undefined {
  const findRow = indexSourceRows(
    readSourceRows('traits/anage.csv').filter((row) => ['acceptable', 'high'].includes(row('Data quality'))),
    (row) => `${row('Genus')} ${row('Species')}`,
  );
  return (names) => parseQuantity(findRow(names)?.('Maximum longevity (yrs)'));
}
