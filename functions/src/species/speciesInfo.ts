import type { FactTopic, SpeciesInfo } from '@fernlark/contract';
import type { TopicTextReader } from './layeredContent';
import type { BundledPhoto } from './speciesPhotos';
import type { ContentLayer, Taxon, TaxonRank, TopicText } from './taxon';

const MAX_KEY_FACT_COUNT = 5;
const MAX_TIP_COUNT = 4;

/** The order of a taxon's own facts. Facts about a group follow in the order of `listFactSources`. */
const DISPLAY_ORDER: FactTopic[] = [
  'highlight',
  'appearance',
  'size',
  'diet',
  'behaviour',
  'breeding',
  'migration',
  'lifespan',
  'conservation',
];

const GROUP_NOUNS: Partial<Record<TaxonRank, string>> = { family: 'family', clade: 'group', order: 'order' };

/** The subject of a sentence on range, such as "Robber flies" in "Robber flies occur in Africa." */
const RANGE_SUBJECT = /^(?!Most |Many ).+?(?= (?:are|live|occur|range) )/;

export interface KeyFact extends TopicText {
  topic: FactTopic;
}

type FactSource = [ContentLayer, FactTopic];

/** The candidates for key facts, best first. A group's appearance helps to check a match, so it outranks minor traits. */
function listFactSources({ traits }: Taxon): FactSource[] {
  const isAtRisk = traits.iucnCategory !== undefined && !['LC', 'DD'].includes(traits.iucnCategory);
  const isMigrant = traits.migration === 'migratory' || traits.migration === 'partial';
  const listSources = (layer: ContentLayer, ...topics: (FactTopic | false)[]) =>
    topics.filter((topic) => topic !== false).map((topic): FactSource => [layer, topic]);
  return [
    ...listSources('traits', 'size', isAtRisk && 'conservation'),
    ...listSources('profile', 'highlight', 'appearance', 'diet', 'behaviour', 'breeding'),
    ...listSources('group', 'appearance'),
    ...listSources('traits', 'diet', 'breeding', isMigrant && 'migration', 'behaviour'),
    ...listSources('group', 'diet', 'highlight'),
    ...listSources('traits', 'lifespan', 'conservation'),
    ...listSources('group', 'behaviour', 'breeding'),
  ];
}

/** Returns the key facts with at most one on each topic, and those about a wider group last. */
export function selectKeyFacts(taxon: Taxon, getTopicTexts: TopicTextReader): KeyFact[] {
  const factsByTopic = new Map<FactTopic, KeyFact>();
  for (const [layer, topic] of listFactSources(taxon)) {
    if (factsByTopic.size === MAX_KEY_FACT_COUNT) break;
    if (factsByTopic.has(topic)) continue;
    const topicText = getTopicTexts(taxon, topic).find((candidate) => candidate.layer === layer);
    if (topicText) factsByTopic.set(topic, { ...topicText, topic });
  }
  const ownFacts = DISPLAY_ORDER.flatMap((topic) => factsByTopic.get(topic) ?? []).filter(
    ({ group }) => !group,
  );
  return [...ownFacts, ...[...factsByTopic.values()].filter(({ group }) => group)];
}

/** Returns the text, preceded by a note when it describes a wider group and not the taxon itself. */
function formatTopicText({ text, group }: TopicText): string {
  if (!group) return text;
  return `About its ${GROUP_NOUNS[group.rank] ?? 'wider group'}: ${text}`;
}

/** Of consecutive texts about one group, only the first gets the note. */
function formatTextList(texts: TopicText[]): string[] {
  return texts.map((topicText, index) =>
    topicText.group?.pluralName === texts[index - 1]?.group?.pluralName
      ? topicText.text
      : formatTopicText(topicText),
  );
}

/** Joins the habitat and the taxon's own range, with a group's habitat last so that its note covers nothing else. */
function getHabitat(taxon: Taxon, getTopicTexts: TopicTextReader): string {
  const [habitat] = getTopicTexts(taxon, 'habitat');
  if (!habitat) return '';
  const range = getTopicTexts(taxon, 'range').find(({ group }) => !group)?.text;
  if (!range) return formatTopicText(habitat);
  if (habitat.group) return `${range} ${formatTopicText(habitat)}`;
  const rangeWithPronoun = range.replace(RANGE_SUBJECT, (subject) =>
    habitat.text.startsWith(`${subject} live `) ? 'They' : subject,
  );
  return `${habitat.text} ${rangeWithPronoun}`;
}

/** A profile's tips stand alone. Tips from traits are followed by those of the nearest profiled group. */
function getTips(taxon: Taxon, getTopicTexts: TopicTextReader): string[] {
  const tips = getTopicTexts(taxon, 'tips');
  const nearestGroupName = tips.find((tip) => tip.group)?.group?.pluralName;
  const selectedTips =
    tips[0]?.layer === 'profile'
      ? tips.filter((tip) => tip.layer === 'profile')
      : tips.filter((tip) => !tip.group || tip.group.pluralName === nearestGroupName);
  return formatTextList(selectedTips.slice(0, MAX_TIP_COUNT));
}

/** Only the profile that gave the appearance gives the voice: a silent family must not get its order's song. */
function getVoice(taxon: Taxon, getTopicTexts: TopicTextReader): string | null {
  const [appearance] = getTopicTexts(taxon, 'appearance');
  const [voice] = getTopicTexts(taxon, 'voice');
  return voice && voice.group?.pluralName === appearance?.group?.pluralName ? formatTopicText(voice) : null;
}

export function createSpeciesInfo(
  taxon: Taxon,
  getTopicTexts: TopicTextReader,
  photo: BundledPhoto,
): SpeciesInfo {
  const keyFacts = selectKeyFacts(taxon, getTopicTexts);
  const [caution] = getTopicTexts(taxon, 'caution');
  return {
    keyFacts: formatTextList(keyFacts),
    keyFactTopics: keyFacts.map(({ topic }) => topic),
    habitat: getHabitat(taxon, getTopicTexts),
    observationTips: getTips(taxon, getTopicTexts),
    voice: getVoice(taxon, getTopicTexts),
    // A group's look-alikes would not help the user to check a match.
    lookAlikes: getTopicTexts(taxon, 'lookAlikes').find(({ group }) => !group)?.text ?? null,
    caution: caution ? formatTopicText(caution) : null,
    ...photo,
  };
}
