import type { FactTopic, SpeciesInfo } from '@fernlark/contract';
import type { TopicTextReader } from './layeredContent';
import type { BundledPhoto } from './speciesPhotos';
import type { ContentLayer, ContentTopic, Taxon, TopicText } from './taxon';

const MAX_KEY_FACT_COUNT = 5;
const MAX_TIP_COUNT = 4;

const DISPLAY_ORDER: FactTopic[] = [
  'highlight',
  'appearance',
  'size',
  'diet',
  'behaviour',
  'breeding',
  'migration',
  'range',
  'lifespan',
  'conservation',
];

export interface KeyFact extends TopicText {
  topic: FactTopic;
}

type FactSource = [ContentLayer, FactTopic];

/** The candidates for key facts, best first. A value that most species share ranks below a group's highlight. */
function listFactSources({ traits }: Taxon): FactSource[] {
  const isAtRisk = traits.iucnCategory !== undefined && !['LC', 'DD'].includes(traits.iucnCategory);
  const isMigrant = traits.migration !== undefined && traits.migration !== 'resident';
  const listSources = (layer: ContentLayer, ...topics: (FactTopic | false)[]) =>
    topics.filter((topic) => topic !== false).map((topic): FactSource => [layer, topic]);
  return [
    ...listSources('traits', 'size', isAtRisk && 'conservation'),
    ...listSources('profile', 'highlight', 'appearance', 'diet', 'behaviour', 'breeding'),
    ...listSources('traits', 'diet', 'breeding', isMigrant && 'migration', 'behaviour', 'range', 'lifespan'),
    ...listSources('group', 'highlight'),
    ...listSources('traits', 'conservation'),
    ...listSources('group', 'appearance', 'diet', 'behaviour', 'breeding'),
  ];
}

/** Returns the key facts with at most one on each topic, and those about a wider group last. */
export function selectKeyFacts(taxon: Taxon, getTopicTexts: TopicTextReader): KeyFact[] {
  const factsByTopic = new Map<FactTopic, KeyFact>();
  const isRangeInHabitat = getTopicTexts(taxon, 'habitat')[0]?.layer !== 'group';
  for (const [layer, topic] of listFactSources(taxon)) {
    if (factsByTopic.size === MAX_KEY_FACT_COUNT) break;
    if (factsByTopic.has(topic) || (topic === 'range' && isRangeInHabitat)) continue;
    const topicText = getTopicTexts(taxon, topic).find((candidate) => candidate.layer === layer);
    if (topicText) factsByTopic.set(topic, { ...topicText, topic });
  }
  const facts = DISPLAY_ORDER.flatMap((topic) => factsByTopic.get(topic) ?? []);
  return [...facts.filter(({ group }) => !group), ...facts.filter(({ group }) => group)];
}

/** Returns the text, preceded by a note when it describes a wider group and not the taxon itself. */
function formatTopicText({ text, group }: TopicText): string {
  if (!group) return text;
  return `About its ${group.rank === 'family' || group.rank === 'order' ? group.rank : 'wider group'}: ${text}`;
}

function getHabitat(taxon: Taxon, getTopicTexts: TopicTextReader): string {
  const [habitat] = getTopicTexts(taxon, 'habitat');
  if (!habitat) return '';
  const [range] = getTopicTexts(taxon, 'range');
  const hasOwnRange = habitat.layer !== 'group' && range !== undefined && range.layer !== 'group';
  return hasOwnRange ? `${habitat.text} ${range.text}` : formatTopicText(habitat);
}

/** A profile's tips stand alone. Tips from traits are followed by those of the nearest profiled group. */
function getTips(taxon: Taxon, getTopicTexts: TopicTextReader): string[] {
  const tips = getTopicTexts(taxon, 'tips');
  const nearestGroupName = tips.find((tip) => tip.group)?.group?.pluralName;
  const selectedTips =
    tips[0]?.layer === 'profile'
      ? tips.filter((tip) => tip.layer === 'profile')
      : tips.filter((tip) => !tip.group || tip.group.pluralName === nearestGroupName);
  return selectedTips.slice(0, MAX_TIP_COUNT).map(formatTopicText);
}

export function createSpeciesInfo(
  taxon: Taxon,
  getTopicTexts: TopicTextReader,
  photo: BundledPhoto,
): SpeciesInfo {
  // A group's voice or look-alikes would not help the user to check a match.
  const getOwnText = (topic: ContentTopic) =>
    getTopicTexts(taxon, topic).find(({ layer }) => layer === 'profile')?.text ?? null;
  const keyFacts = selectKeyFacts(taxon, getTopicTexts);
  const [caution] = getTopicTexts(taxon, 'caution');
  return {
    keyFacts: keyFacts.map(formatTopicText),
    keyFactTopics: keyFacts.map(({ topic }) => topic),
    habitat: getHabitat(taxon, getTopicTexts),
    observationTips: getTips(taxon, getTopicTexts),
    voice: getOwnText('voice'),
    lookAlikes: getOwnText('lookAlikes'),
    caution: caution ? formatTopicText(caution) : null,
    ...photo,
  };
}
