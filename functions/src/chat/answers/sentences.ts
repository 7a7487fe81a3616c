import { formatMeasurements, unitsSchema } from '@fernlark/contract';
import { getNounPhrase, type Subject } from '@fernlark/functions/src/chat/subject';
import type { ContentTopic, TopicText } from '@fernlark/functions/src/species/taxon';
import pluralize from 'pluralize';
import type { AnswerContext } from './answerContext';

/** One sentence of the species content. */
export interface Sentence extends TopicText {
  topic: ContentTopic;
}

const SENTENCE_BOUNDARY = /(?<=[a-z}'"’”)\d][.!?]['"’”]?) (?=[A-Z])/;
/** Openings whose "it" is not the animal. */
const DUMMY_SUBJECT = /^It (is (best|illegal|worth|an offence)|takes (about )?\w+ (years|weeks|days) for)/;

export function capitalize(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

/** Returns the sentences on `topics`, in topic order and from the most specific layer to the widest. */
export function listSentences(
  subject: Subject,
  topics: readonly ContentTopic[],
  { catalog }: AnswerContext,
): Sentence[] {
  return topics.flatMap((topic) =>
    catalog
      .getTopicTexts(subject.taxon, topic)
      .flatMap((text) => text.text.split(SENTENCE_BOUNDARY).map((part) => ({ ...text, text: part, topic }))),
  );
}

/** Returns the sentences that share the topic and the layer of `first`. */
export function selectSameText(sentences: Sentence[], first: Sentence | undefined): Sentence[] {
  return sentences.filter(
    ({ topic, layer, group }) =>
      topic === first?.topic && layer === first.layer && group?.pluralName === first.group?.pluralName,
  );
}

/** Returns the most specific text on the first of `topics` that has one. */
export function getBestText(subject: Subject, topics: ContentTopic[], context: AnswerContext): Sentence[] {
  const sentences = listSentences(subject, topics, context);
  return selectSameText(sentences, sentences[0]);
}

export function wasSaid({ text }: Sentence, { earlierAnswers }: AnswerContext): boolean {
  // The first word may have been replaced by the name, and the units may have changed since.
  const tail = text.slice(text.indexOf(' '));
  return unitsSchema.options.some((units) =>
    earlierAnswers.some((answer) => answer.includes(formatMeasurements(tail, units))),
  );
}

/** Names the animal in `text`, unless it is the conversation's own and is domestic or has just been named. */
export function nameSubject(text: string, subject: Subject, context: AnswerContext): string {
  const isOwn = subject === context.ownSubject;
  const wasJustNamed = context.earlierAnswers.at(-1)?.includes(subject.name) ?? false;
  if (subject.taxon.rank !== 'species' || (isOwn && (wasJustNamed || subject.kinds.has('domestic'))))
    return text;

  const name = capitalize(getNounPhrase(subject));
  if (text.startsWith('It ') && !DUMMY_SUBJECT.test(text)) return name + text.slice('It'.length);
  if (text.startsWith('Its ')) return `${name}’s${text.slice('Its'.length)}`;
  if (text.startsWith('Adults ')) return `Adult ${pluralize(subject.name)}${text.slice('Adults'.length)}`;
  if (text.includes(' rates it ')) return text.replace(' rates it ', ` rates ${getNounPhrase(subject)} `);
  return isOwn || text.toLowerCase().includes(subject.name.toLowerCase())
    ? text
    : `About ${getNounPhrase(subject)}: ${text}`;
}

/** Says that `sentences` describe a wider group than `subject`, or returns null when they do not. */
function describeScope(sentences: Sentence[], subject: Subject): string | null {
  const group = sentences.find((sentence) => sentence.group)?.group;
  if (!group) return null;
  if (subject.taxon.rank !== 'species') {
    return group.pluralName === getNounPhrase(subject)
      ? null
      : `That describes ${group.pluralName} in general.`;
  }
  const groupName =
    group.rank === 'family' ? `its family, the ${group.pluralName},` : `${group.pluralName} in general`;
  return `That describes ${groupName} rather than ${getNounPhrase(subject)} itself.`;
}

export function joinParts(...parts: (string | null | undefined | false)[]): string {
  return parts.filter(Boolean).join(' ');
}

/** Joins `sentences` as they stand, for use after a sentence that has named the animal. */
export function quoteSentences(sentences: Sentence[], subject: Subject): string {
  return joinParts(...sentences.map(({ text }) => text), describeScope(sentences, subject));
}

/** Joins `sentences` as the opening of an answer. */
export function presentSentences(sentences: Sentence[], subject: Subject, context: AnswerContext): string {
  const text = quoteSentences(sentences, subject);
  return text === '' || sentences[0]?.group ? text : nameSubject(text, subject, context);
}
