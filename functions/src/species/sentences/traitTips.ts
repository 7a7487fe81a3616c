import type { Taxon } from '@fernlark/functions/src/species/taxon';
import type { Food, Habitat, Stratum } from '@fernlark/functions/src/species/traitsSchema';
import { HABITAT_PHRASES } from './wording';

const BIRD_STRATUM_TIPS: Partial<Record<Stratum, string>> = {
  underwater: 'watch the surface after each dive, as it may come up some way off',
  water: 'scan the water and its edges, where it feeds',
  ground: 'watch the ground ahead of you, where it does most of its feeding',
  understorey: 'watch for movement in low vegetation, where it does most of its feeding',
  midstorey: 'scan the branches halfway up the trees, where it does most of its feeding',
  canopy: 'find a gap or a slope with a view of the treetops, where it feeds',
  air: 'keep an eye on the sky, as it catches its food on the wing',
};

const STAPLE_FOOD_TIPS: Partial<Record<Food, string>> = {
  fruit: 'Find a tree or bush in fruit and wait nearby, as fruit is its main food.',
  nectar: 'Wait near plants in full flower, as it returns to them for nectar.',
  seeds: 'Check plants that have gone to seed and the ground beneath them, as seeds are its main food.',
};

/** Habitats where a tip about the feeding level would describe another habitat. */
const OPEN_WATER_HABITATS: Habitat[] = ['sea', 'coast'];

function getSearchTip({ taxonGroup, traits: { mainHabitat, strata } }: Taxon): string | undefined {
  const mainStratum = strata?.[0];
  if (taxonGroup !== 'bird' || !mainHabitat || !mainStratum) return undefined;
  const advice = BIRD_STRATUM_TIPS[mainStratum];
  if (!advice || OPEN_WATER_HABITATS.includes(mainHabitat)) return undefined;
  return `Look for it ${HABITAT_PHRASES[mainHabitat]}, and ${advice}.`;
}

function getTimeTip({ traits: { activity } }: Taxon): string | undefined {
  if (activity === 'nocturnal')
    return 'It rests by day, so your best chance comes in the first hours after sunset.';
  if (activity === 'crepuscular') return 'Be in position at first light or at dusk, when it is most active.';
  return undefined;
}

function getFoodTip({ traits: { stapleFood, hostPlants } }: Taxon): string | undefined {
  if (hostPlants) return `Check ${hostPlants} for its caterpillars and for females laying eggs.`;
  return stapleFood && STAPLE_FOOD_TIPS[stapleFood];
}

/** Returns observation tips that follow from where, when and on what the species feeds. */
export function getTraitTips(taxon: Taxon): string[] {
  return [getSearchTip(taxon), getFoodTip(taxon), getTimeTip(taxon)].filter((tip) => tip !== undefined);
}
