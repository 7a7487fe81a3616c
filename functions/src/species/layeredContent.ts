import type { ProfileIndex } from './profileIndex';
import type { Profile } from './profiles';
import { describeTraits } from './sentences/traitSentences';
import type { ContentTopic, Taxon, TopicText } from './taxon';

export type TopicTextReader = (taxon: Taxon, topic: ContentTopic) => TopicText[];

/** A wider answer warns when at least this share of its species do: true of snakes, not of moths. */
const MIN_DANGEROUS_MEMBER_SHARE = 0.5;
const DANGEROUS_MEMBERS_CAUTION =
  'Some animals of this group are venomous or otherwise dangerous. Keep well back, and never try to handle it.';

function readProfileTexts(profile: Profile | undefined, topic: ContentTopic): string[] {
  if (!profile) return [];
  const texts: Partial<Record<ContentTopic, string | string[]>> = {
    ...profile.topics,
    highlight: profile.highlight,
    tips: profile.tips,
    caution: profile.caution,
  };
  return [texts[topic] ?? []].flat();
}

function isMemberOf(species: Taxon, group: Taxon): boolean {
  return group.rank === 'genus'
    ? species.scientificName.startsWith(`${group.scientificName} `)
    : species.lineage.includes(group);
}

/** Returns the reader of the three content layers: own profile, traits, and the wider groups' profiles. */
export function createTopicTextReader(
  taxa: Taxon[],
  { findProfile, listProfiledGroups }: ProfileIndex,
): TopicTextReader {
  function getGroupTexts(taxon: Taxon, topic: ContentTopic): TopicText[] {
    const profiledGroups = listProfiledGroups(taxon);
    // The nearest profile decides on a caution: an order's warning about its vipers is false of its geckos.
    const groups = topic === 'caution' ? profiledGroups.slice(0, findProfile(taxon) ? 0 : 1) : profiledGroups;
    const texts = groups.flatMap((group) => {
      const profile = findProfile(group);
      const pluralName = profile && 'pluralName' in profile ? profile.pluralName : group.scientificName;
      return readProfileTexts(profile, topic).map((text) => ({
        text,
        layer: 'group' as const,
        group: { rank: group.rank, pluralName },
      }));
    });
    // Readers tell groups apart by `pluralName`, so of a family and a clade both named "anteaters" the nearer wins.
    return texts.filter(
      ({ group }) =>
        texts.find((text) => text.group.pluralName === group.pluralName)?.group.rank === group.rank,
    );
  }

  function hasDangerousMembers(group: Taxon): boolean {
    const members = taxa.filter((taxon) => taxon.rank === 'species' && isMemberOf(taxon, group));
    const dangerousCount = members.filter((member) => getTopicTexts(member, 'caution').length > 0).length;
    return dangerousCount > 0 && dangerousCount >= members.length * MIN_DANGEROUS_MEMBER_SHARE;
  }

  function getTopicTexts(taxon: Taxon, topic: ContentTopic): TopicText[] {
    const profile = findProfile(taxon);
    const profileTraits = profile && 'traits' in profile ? profile.traits : undefined;
    const texts: TopicText[] = [
      ...readProfileTexts(profile, topic).map((text) => ({ text, layer: 'profile' as const, group: null })),
      ...describeTraits(taxon, topic, profileTraits).map((text) => ({
        text,
        layer: 'traits' as const,
        group: null,
      })),
      ...getGroupTexts(taxon, topic),
    ];
    if (topic === 'caution' && texts.length === 0 && taxon.rank !== 'species' && hasDangerousMembers(taxon)) {
      return [{ text: DANGEROUS_MEMBERS_CAUTION, layer: 'traits', group: null }];
    }
    return texts;
  }

  return getTopicTexts;
}
