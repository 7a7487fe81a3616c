import type { Taxon } from '@fernlark/functions/src/species/taxon';
import type { Traits } from '@fernlark/functions/src/species/traitsSchema';
import { FOOD_NAMES, HABITAT_PHRASES, joinPhrases, joinSentences, STRATUM_PHRASES } from './wording';

const DIET_SENTENCES = {
  herbivore: 'It feeds mainly on plants.',
  omnivore: 'It eats both plants and animals.',
  // The family's profile names the prey, which says more.
  carnivore: null,
};

const ACTIVITY_SENTENCES = {
  diurnal: 'It is active mainly by day.',
  nocturnal: 'It is active mainly at night.',
  crepuscular: 'It is most active around dawn and dusk.',
  cathemeral: 'It can be active by day or by night.',
};

const SOCIALITY_SENTENCES = {
  colonial: 'It often nests in colonies.',
  flocks: 'It often gathers in flocks.',
  families: 'It usually goes about in pairs or family parties.',
  pairs: 'It is usually seen alone or in pairs.',
  solitary: 'It spends most of its time alone.',
};

const MIGRATION_SENTENCES = {
  resident: 'It makes no regular migration, and can be found in its range all year.',
  altitudinal:
    'It makes no long migration, but some populations move up and down the hills with the seasons.',
  partial: 'It migrates in at least part of its range, so in some places it is only a seasonal visitor.',
  migratory: 'It is a migrant, and travels each year between its breeding and non-breeding grounds.',
};

export function describeDiet({ diet, stapleFood, foods = [], hostPlants }: Traits): string | null {
  if (hostPlants) return `Its caterpillars feed on ${hostPlants}.`;
  const otherFoods = joinPhrases(foods.map((food) => FOOD_NAMES[food]));
  if (!stapleFood)
    return otherFoods ? `Its diet is a mix of ${otherFoods}.` : diet ? DIET_SENTENCES[diet] : null;

  const staple = stapleFood === 'invertebrates' ? 'insects or other invertebrates' : FOOD_NAMES[stapleFood];
  return otherFoods
    ? `It eats mostly ${staple}, along with ${otherFoods}.`
    : `It feeds almost entirely on ${staple}.`;
}

export function describeHabitat({ mainHabitat, habitats = [], maxElevationM }: Traits): string | null {
  const otherHabitats = joinPhrases(habitats.map((habitat) => HABITAT_PHRASES[habitat]));
  if (!mainHabitat) return otherHabitats ? `It lives ${otherHabitats}.` : null;
  return joinSentences(
    otherHabitats
      ? `It lives mainly ${HABITAT_PHRASES[mainHabitat]}, but also ${otherHabitats}.`
      : `It lives almost entirely ${HABITAT_PHRASES[mainHabitat]}.`,
    maxElevationM !== undefined && `It usually stays below an altitude of {${maxElevationM} m}.`,
  );
}

export function describeRange({ regions }: Traits): string | null {
  return regions ? `It is found in ${joinPhrases(regions)}.` : null;
}

export function describeActivity(activity: Traits['activity']): string | null {
  return activity ? ACTIVITY_SENTENCES[activity] : null;
}

export function describeBehaviour({ taxonGroup, traits }: Taxon): string | null {
  const { strata, sociality, activity, isFlightless } = traits;
  const isBird = taxonGroup === 'bird';
  return joinSentences(
    isFlightless && 'It cannot fly.',
    // Activity by day goes without saying for a bird.
    !(isBird && activity === 'diurnal') && describeActivity(activity),
    strata &&
      `It ${taxonGroup === 'reptile' ? 'spends most of its time' : 'finds most of its food'} ${joinPhrases(strata.map((stratum) => STRATUM_PHRASES[stratum]))}.`,
    sociality && SOCIALITY_SENTENCES[sociality],
  );
}

export function describeMigration({ migration }: Traits): string | null {
  return migration ? MIGRATION_SENTENCES[migration] : null;
}
