import type { ScoredLabel } from './label';
import { areOverlapping } from './timeSpan';

/** At this occurrence score and above, the prior leaves a score unchanged. */
const EXPECTED_OCCURRENCE = 0.1;
/** At this occurrence score and below, a species is marked as unusual and yields fully to an expected one. */
const ABSENT_OCCURRENCE = 0.005;
/** The occurrence score of a species from another continent. One just outside its range scores higher. */
const REMOTE_OCCURRENCE = 0.00001;

/** The fraction of its score that a remote species always loses. */
const REMOTE_PENALTY = 0.22;
/**
 * The further fraction that an absent species loses to a close, expected one.
 * Both penalties together keep a score of `LOW_CONFIDENCE` above `MIN_CONFIDENCE`.
 */
const COMPETITION_PENALTY = 0.52;
/** An expected species is close once it reaches this fraction of the other's score. */
const CLOSE_SCORE_RATIO = 0.3;

export type WithRangePrior<Item> = Item & {
  /** `score` after the range prior. */
  confidence: number;
  isUnusualHere: boolean;
};

/** 0 for an expected or uncovered species and 1 at `lowestOccurrence`, linear in the logarithm between them. */
function getRarity(occurrence: number | null, lowestOccurrence: number): number {
  if (occurrence === null || occurrence >= EXPECTED_OCCURRENCE) return 0;
  if (occurrence <= lowestOccurrence) return 1;
  return Math.log(EXPECTED_OCCURRENCE / occurrence) / Math.log(EXPECTED_OCCURRENCE / lowestOccurrence);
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
  const entries = items.map((item, index) => ({
    item,
    absence: getRarity(occurrences[index] ?? null, ABSENT_OCCURRENCE),
    remoteness: getRarity(occurrences[index] ?? null, REMOTE_OCCURRENCE),
  }));
  return entries.map(({ item, absence, remoteness }) => {
    const alternativeScores = entries
      .filter((other) => other.item !== item && areCompeting(item, other.item))
      .map((other) => other.item.score * (1 - other.absence));
    const closeScore = item.score * CLOSE_SCORE_RATIO;
    const bestAlternativeScore = Math.max(0, ...alternativeScores);
    const closeness = bestAlternativeScore >= closeScore ? 1 : bestAlternativeScore / closeScore;
    const penalty = REMOTE_PENALTY * remoteness + COMPETITION_PENALTY * absence * closeness;
    return { ...item, confidence: item.score * (1 - penalty), isUnusualHere: absence === 1 };
  });
}
