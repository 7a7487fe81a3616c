import type { Turn } from '@fernlark/functions/src/chat/conversation';
import { getNounPhrase, type Subject } from '@fernlark/functions/src/chat/subject';
import type { AnswerContext } from './answerContext';
import { capitalize, getBestText, joinParts } from './sentences';

export type Dimension = 'weight' | 'length' | 'wingspan';

export interface Measurement {
  /** Follows the animal's name, as in "weighs about {18 g}". */
  predicate: string;
  /** The midpoint of the range, in grams or centimetres. */
  value: number;
}

const AMOUNT = String.raw`(?:about |up to )?\{([\d.]+)(?:-([\d.]+))? (\w+)\}`;
/** The clauses of the catalog's size sentence, so that the chat and the Result screen give the same figures. */
const CLAUSE_PATTERNS: Record<Dimension, RegExp> = {
  weight: new RegExp(`weigh ${AMOUNT}(?:, roughly as much as [^.]+)?`),
  length: new RegExp(`(?:are|grow|measure|have a shell) ${AMOUNT} (?:long|in head and body)`),
  wingspan: new RegExp(`have a wingspan of ${AMOUNT}`),
};
const SINGULAR_VERBS: Partial<Record<string, string>> = { are: 'is', have: 'has' };
const UNIT_FACTORS: Partial<Record<string, number>> = { mm: 0.1, m: 100, kg: 1000 };
const DIMENSIONS: Dimension[] = ['length', 'wingspan', 'weight'];
const listFormat = new Intl.ListFormat('en-GB');

export function findMeasurement(
  subject: Subject,
  dimension: Dimension,
  context: AnswerContext,
): Measurement | null {
  const sizeText = getBestText(subject, ['size'], context)[0]?.text ?? '';
  const [clause, low, high = low, unit = ''] = CLAUSE_PATTERNS[dimension].exec(sizeText) ?? [];
  if (!clause) return null;
  return {
    predicate: clause.replace(/^\w+/, (verb) => SINGULAR_VERBS[verb] ?? `${verb}s`),
    value: ((Number(low) + Number(high)) / 2) * (UNIT_FACTORS[unit] ?? 1),
  };
}

function describeMeasurements(
  subject: Subject,
  dimensions: Dimension[],
  context: AnswerContext,
): string | null {
  const predicates = dimensions.flatMap(
    (dimension) => findMeasurement(subject, dimension, context)?.predicate ?? [],
  );
  return predicates.length > 0 ? `An adult ${subject.name} ${listFormat.format(predicates)}.` : null;
}

/** Answers with the dimension that `turn.intent` names, or with all of them for `size`. */
export function answerMeasurement({ intent, subject, words }: Turn, context: AnswerContext): string | null {
  const dimension = DIMENSIONS.find((name) => name === intent);
  const name = getNounPhrase(subject);
  if (subject.taxon.rank !== 'species') {
    return `${capitalize(name)} differ in size from one species to the next. Name a species and I can give you figures.`;
  }
  const asksHeight = words.some((word) => ['tall', 'height', 'high'].includes(word));
  const answer = describeMeasurements(subject, dimension ? [dimension] : DIMENSIONS, context);
  if (answer)
    return joinParts(
      answer,
      dimension === 'length' && asksHeight && 'I have no figure for its standing height.',
    );

  const otherMeasurements = describeMeasurements(subject, DIMENSIONS, context);
  return otherMeasurements && `I have no figure for its ${dimension}. ${otherMeasurements}`;
}
