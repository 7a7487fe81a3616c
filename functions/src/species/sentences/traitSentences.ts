import type { SpeciesProfile } from '@fernlark/functions/src/species/profileSchema';
import type { ContentTopic, Taxon } from '@fernlark/functions/src/species/taxon';
import {
  describeActivity,
  describeBehaviour,
  describeDiet,
  describeHabitat,
  describeMigration,
  describeRange,
} from './ecologySentences';
import { describeBreeding, describeConservation, describeLifespan } from './lifeHistorySentences';
import { describeSize } from './sizeSentence';
import { getTraitTips } from './traitTips';

type TraitDescriber = (taxon: Taxon, profileTraits?: SpeciesProfile['traits']) => string | string[] | null;

const VENOM_CAUTION =
  'This species is venomous. Keep well back, never try to handle it, and get medical help at once after any bite.';

const DESCRIBERS: Partial<Record<ContentTopic, TraitDescriber>> = {
  size: describeSize,
  diet: ({ traits }) => describeDiet(traits),
  habitat: ({ traits }) => describeHabitat(traits),
  range: ({ traits }) => describeRange(traits),
  behaviour: describeBehaviour,
  activity: ({ traits }, profileTraits) => describeActivity(profileTraits?.activity ?? traits.activity),
  migration: ({ traits }) => describeMigration(traits),
  breeding: ({ traits }) => describeBreeding(traits),
  lifespan: ({ traits }, profileTraits) => describeLifespan(traits, profileTraits?.lifespanYears),
  conservation: ({ traits }) => describeConservation(traits),
  tips: getTraitTips,
  caution: ({ traits }) => (traits.isVenomous ? VENOM_CAUTION : null),
};

/** Returns the texts on `topic` that follow from the values in the table and in the species' profile. */
export function describeTraits(
  taxon: Taxon,
  topic: ContentTopic,
  profileTraits?: SpeciesProfile['traits'],
): string[] {
  return [DESCRIBERS[topic]?.(taxon, profileTraits) ?? []].flat();
}
