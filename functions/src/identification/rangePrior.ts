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

interface Entry<Item extends ScoredLabel = ScoredLabel> {
  item: Item;
  /** From 0 at `EXPECTED_OCCURRENCE` to 1 at `ABSENT_OCCURRENCE`. */
  absence: number;
  /** From 0 at `EXPECTED_OCCURRENCE` to 1 at `REMOTE_OCCURRENCE`. */
  remoteness: number;
  loss: number;
  gain: number;
}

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

function areCongeners(first: ScoredLabel, second: ScoredLabel): boolean {
  return first.label.scientificName.split(' ')[0] === second.label.scientificName.split(' ')[0];
}

/** Returns the part of a score that speaks for an expected species. */
function getExpectedScore({ item, absence }: Entry): number {
  return item.score * (1 - absence);
}

/** Returns the score that `entry` loses. It grows with the best expected competitor, so a pet with none keeps most. */
function computeLoss({ item, absence, remoteness }: Entry, competitors: Entry[]): number {
  const closeScore = item.score * CLOSE_SCORE_RATIO;
  const bestExpectedScore = Math.max(0, ...competitors.map(getExpectedScore));
  const closeness = bestExpectedScore >= closeScore ? 1 : bestExpectedScore / closeScore;
  return item.score * (REMOTE_PENALTY * remoteness + COMPETITION_PENALTY * absence * closeness);
}

/**
 * Divides the loss of `donor` among the more expected species of its genus, by their scores. The models confuse
 * sibling species, which range tells apart, so evidence for the absent one is evidence for the local one.
 * Congeners that are not close get only a part, and none rises above the chance that either of the two is there.
 */
function transferLoss(donor: Entry, competitors: Entry[]): void {
  const recipients = competitors.filter(
    (other) => other.absence < donor.absence && areCongeners(donor.item, other.item),
  );
  const totalScore = recipients.reduce((sum, recipient) => sum + getExpectedScore(recipient), 0);
  const gainPerScore = donor.loss / Math.max(totalScore, donor.item.score * CLOSE_SCORE_RATIO);
  for (const recipient of recipients) {
    const maxGain = donor.item.score * (1 - recipient.item.score - recipient.gain);
    recipient.gain += Math.min(maxGain, gainPerScore * getExpectedScore(recipient));
  }
}

/** Lowers the scores of unexpected species, in favour of their expected congeners. `occurrences` is parallel to `items`. */
export function applyRangePrior<Item extends ScoredLabel>(
  items: Item[],
  occurrences: (number | null)[],
): WithRangePrior<Item>[] {
  const entries = items.map((item, index): Entry<Item> => ({
    item,
    absence: getRarity(occurrences[index] ?? null, ABSENT_OCCURRENCE),
    remoteness: getRarity(occurrences[index] ?? null, REMOTE_OCCURRENCE),
    loss: 0,
    gain: 0,
  }));
  for (const entry of entries) {
    const competitors = entries.filter((other) => other !== entry && areCompeting(entry.item, other.item));
    entry.loss = computeLoss(entry, competitors);
    if (entry.loss > 0) transferLoss(entry, competitors);
  }
  return entries.map(({ item, absence, loss, gain }) => ({
    ...item,
    confidence: item.score - loss + gain,
    isUnusualHere: absence === 1,
  }));
}
