import type { Turn } from '@fernlark/functions/src/chat/conversation';
import { getNounPhrase, type Subject } from '@fernlark/functions/src/chat/subject';
import type { ContentTopic } from '@fernlark/functions/src/species/taxon';
import type { AnswerContext } from './answerContext';
import { findMeasurement, type Dimension } from './measurements';
import { findKindWarning } from './safetyFacts';
import { capitalize, getBestText, joinParts, listSentences, presentSentences } from './sentences';

/** Two animals count as the same size within this ratio. */
const SIMILAR_SIZE_RATIO = 1.15;

const TOPIC_PATTERNS: [RegExp, ContentTopic][] = [
  [/\b(lives? (the )?long|lifespan|older|outlive)/, 'lifespan'],
  [/\b(eats?|diet|food)\b/, 'diet'],
  [/\b(song|calls?|sounds?|sing|voice|louder)\b/, 'voice'],
  [/\b(eggs|babies|nests?|young)\b/, 'breeding'],
  [/\b(rare|rarer|endangered|common)\b/, 'conservation'],
  [/\b(habitat|live)\b/, 'habitat'],
  [/\bmigrat/, 'migration'],
  [/\b(dangerous|venomous|poisonous|deadly|deadlier|aggressive)\b/, 'caution'],
];
const DIMENSION_PATTERNS: [RegExp, Dimension[], string][] = [
  [/\b(wingspan|wings)\b/, ['wingspan'], 'has the wider wingspan'],
  [/\b(heav|weigh|lighter)/, ['weight'], 'is heavier'],
  [/\b(longer|shorter|length)\b/, ['length'], 'is longer'],
  [/\b(big|larg|small|size|tall|win\b|strong)/, ['weight', 'length'], 'is bigger'],
];
const UNRANKED_QUALITY = /\b(fast|slow|quick|smart|clever|strong|win\b)/;

function compareSizes(
  first: Subject,
  second: Subject,
  question: string,
  context: AnswerContext,
): string | null {
  const [, dimensions = [], verdict] = DIMENSION_PATTERNS.find(([pattern]) => pattern.test(question)) ?? [];
  for (const dimension of dimensions) {
    const [larger, smaller] = [first, second]
      .flatMap((subject) => {
        const measurement = findMeasurement(subject, dimension, context);
        return measurement ? { ...measurement, name: getNounPhrase(subject) } : [];
      })
      .sort((one, other) => other.value - one.value);
    if (!larger || !smaller) continue;
    const opening =
      larger.value / smaller.value < SIMILAR_SIZE_RATIO
        ? `They are much the same: ${larger.name}`
        : `${capitalize(larger.name)} ${verdict}: it`;
    return `${opening} ${larger.predicate}, while ${smaller.name} ${smaller.predicate}.`;
  }
  return null;
}

/** Returns a look-alike sentence of `subject` that names `other`. */
function findLookAlikeNote(subject: Subject, other: Subject, context: AnswerContext): string | undefined {
  return listSentences(subject, ['lookAlikes'], context).find(
    ({ text, group }) => !group && text.toLowerCase().includes(other.name.toLowerCase()),
  )?.text;
}

function describeSubject(subject: Subject, topic: ContentTopic, context: AnswerContext): string {
  // With two animals in one answer, both need their names.
  const neutralContext = { ...context, ownSubject: { ...subject } };
  const sentences = getBestText(subject, [topic], context).slice(0, 1);
  if (topic === 'caution' && sentences.length === 0) {
    return findKindWarning(subject, context) ?? `I cannot rule out a risk from ${getNounPhrase(subject)}.`;
  }
  return (
    presentSentences(sentences, subject, neutralContext) ||
    `I have no notes on that for ${getNounPhrase(subject)}.`
  );
}

export function answerComparison({ subject, otherSubject, words }: Turn, context: AnswerContext): string {
  if (!otherSubject) {
    const lookAlikes = presentSentences(getBestText(subject, ['lookAlikes'], context), subject, context);
    return joinParts(
      `Name another species and I will compare it with ${getNounPhrase(subject)}.`,
      lookAlikes,
    );
  }
  const question = words.join(' ');
  const describeBoth = (topic: ContentTopic) =>
    joinParts(describeSubject(subject, topic, context), describeSubject(otherSubject, topic, context));

  const topic = TOPIC_PATTERNS.find(([pattern]) => pattern.test(question))?.[1];
  if (topic) return describeBoth(topic);

  const caveat = UNRANKED_QUALITY.test(question) && 'I have no figures to rank them on that.';
  const sizes = compareSizes(subject, otherSubject, caveat ? 'size' : question, context);
  if (sizes) return joinParts(caveat, sizes);

  const asksSize = DIMENSION_PATTERNS.some(([pattern]) => pattern.test(question));
  if (asksSize) {
    const [known, unknown] = findMeasurement(subject, 'length', context)
      ? [subject, otherSubject]
      : [otherSubject, subject];
    return joinParts(
      `I have no single size for ${getNounPhrase(unknown)}, so name a species for a direct comparison.`,
      known.taxon.rank === 'species' && describeSubject(known, 'size', context),
    );
  }
  const lookAlikeNote = findLookAlikeNote(subject, otherSubject, context);
  return joinParts(
    caveat,
    lookAlikeNote
      ? joinParts(describeSubject(subject, 'appearance', context), lookAlikeNote)
      : describeBoth('appearance'),
  );
}
