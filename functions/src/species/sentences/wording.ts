import type { Food, Habitat, Range, Stratum } from '@fernlark/functions/src/species/traitsSchema';

const listFormat = new Intl.ListFormat('en-GB');

export const FOOD_NAMES: Record<Food, string> = {
  invertebrates: 'invertebrates',
  vertebrates: 'small vertebrates',
  birdsAndMammals: 'warm-blooded prey',
  reptilesAndAmphibians: 'reptiles or amphibians',
  fish: 'fish',
  carrion: 'carrion',
  fruit: 'fruit',
  nectar: 'nectar',
  seeds: 'seeds',
  plants: 'vegetation',
};

export const HABITAT_PHRASES: Record<Habitat, string> = {
  forest: 'in forest',
  bamboo: 'in bamboo thickets',
  woodland: 'in open woodland',
  scrub: 'in scrub',
  savanna: 'on savanna',
  grassland: 'on grassland',
  plains: 'on dry open plains',
  rock: 'in rocky country',
  desert: 'in desert',
  farmland: 'around farms or towns',
  river: 'along rivers',
  stream: 'along streams',
  pond: 'around ponds',
  lake: 'beside lakes',
  wetland: 'in wetlands',
  coast: 'along coasts',
  sea: 'at sea',
};

export const STRATUM_PHRASES: Record<Stratum, string> = {
  underwater: 'under water',
  water: 'in or beside water',
  underground: 'under the ground',
  ground: 'on the ground',
  rocks: 'among rocks',
  understorey: 'in low vegetation',
  midstorey: 'halfway up the trees',
  canopy: 'in the treetops',
  trees: 'in trees and bushes',
  air: 'in the air',
};

/** Joins `phrases` as "a, b and c". */
export function joinPhrases(phrases: string[]): string {
  return listFormat.format(phrases);
}

/** Joins the sentences that are present, or returns null when none is. */
export function joinSentences(...sentences: (string | null | undefined | false)[]): string | null {
  return sentences.filter(Boolean).join(' ') || null;
}

/** Formats a range with its noun, as "1 egg" or "2–4 eggs". */
export function formatCount([minimum, maximum]: Range, singular: string, plural = `${singular}s`): string {
  const values = new Set([minimum, maximum].map((value) => Math.max(1, Math.round(value))));
  const amount = [...values].map((value) => value.toLocaleString('en')).join('–');
  return `${amount} ${amount === '1' ? singular : plural}`;
}

function createToken(value: number | Range, unit: string, divisor: number): string {
  // A table's value has more digits than it deserves. A range of whole numbers is already rounded.
  const precision = Array.isArray(value) && value.every(Number.isInteger) ? 3 : 2;
  const values = [value].flat().map((bound) => Number((bound / divisor).toPrecision(precision)));
  return `{${[...new Set(values)].join('-')} ${unit}}`;
}

export function createLengthToken(lengthCm: number | Range): string {
  const largestCm = Math.max(...[lengthCm].flat());
  if (largestCm < 3) return createToken(lengthCm, 'mm', 0.1);
  return largestCm < 150 ? createToken(lengthCm, 'cm', 1) : createToken(lengthCm, 'm', 100);
}

export function createMassToken(massG: number | Range): string {
  return Math.max(...[massG].flat()) < 1000 ? createToken(massG, 'g', 1) : createToken(massG, 'kg', 1000);
}
