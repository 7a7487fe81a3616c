import type { ScoredLabel } from './label';
import { areOverlapping } from './timeSpan';

/** At this occurrence score and above, the prior leaves a score unchanged. */
const EXPECTED_OCCURRENCE = 0.01;
/** At this occurrence score and below, the prior applies in full. */
const ABSENT_OCCURRENCE = 0.0001;
/** The fraction of its score that an absent species loses when no expected species competes with it. */
const MIN_PENALTY = 0.15;
/** The largest penalty. It keeps a score of `LOW_CONFIDENCE` above `MIN_CONFIDENCE`. */
const MAX_PENALTY = 0.72;
/** An expected species that reaches this fraction of an absent species' score outranks it. */
const CLOSE_SCORE_RATIO = 0.3;

export type WithRangePrior<Item> = Item & {
  /** `score` after the range prior. */
  confidence: number;
  isUnusualHere: boolean;
};

/** 0 for an expected or uncovered species and 1 for an absent one, linear in the logarithm between them. */
function getAbsence(occurrence: number | null): number {
  if (occurrence === null || occurrence >= EXPECTED_OCCURRENCE) return 0;
  if (occurrence <= ABSENT_OCCURRENCE) return 1;
  return Math.log(EXPECTED_OCCURRENCE / occurrence) / Math.log(EXPECTED_OCCURRENCE / ABSENT_OCCURRENCE);
}

/** Two labels compete unless they explain separate parts of a recording. */
function areCompeting({ span: first }: ScoredLabel, { span: second }: ScoredLabel): boolean {
  return !first || !second || areOverlapping(first, second);
}

/**
 * Lowers the scores of species that are not expected. `occurrences` is parallel to `items`.
 * The penalty grows with the best expected alternative, so a zoo animal or a pet with none keeps most of its score.
 */
export function applyRangePrior<Item extends ScoredLabel>(
  items: Item[],
  occurrences: (number | null)[],
): WithRangePrior<Item>[] {
  const entries = items.map((item, index) => ({ item, absence: getAbsence(occurrences[index] ?? null) }));
  return entries.map(({ item, absence }) => {
    const alternativeScores = entries
      .filter((other) => other.item !== item && areCompeting(item, other.item))
      .map((other) => other.item.score * (1 - other.absence));
    const closeScore = item.score * CLOSE_SCORE_RATIO;
    const bestAlternativeScore = Math.max(0, ...alternativeScores);
    const closeness = bestAlternativeScore >= closeScore ? 1 : bestAlternativeScore / closeScore;
    const penalty = absence * (MIN_PENALTY + (MAX_PENALTY - MIN_PENALTY) * closeness);
    return { ...item, confidence: item.score * (1 - penalty), isUnusualHere: absence > 0.5 };
  });
}
