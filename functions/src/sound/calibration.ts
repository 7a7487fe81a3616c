import { MIN_CONFIDENCE } from '@fernlark/contract';

const THRESHOLD_ODDS = MIN_CONFIDENCE / (1 - MIN_CONFIDENCE);
/**
 * The model understates its precision: in BirdNET Live's published baseline, scores of 0.3 to 0.4 are right 54 % of
 * the time. This exponent raises the odds above the threshold and leaves the threshold itself in place.
 */
const ODDS_EXPONENT = 1.25;

/** Converts a pooled score to a confidence. */
export function calibrateScore(score: number): number {
  const odds = THRESHOLD_ODDS * (score / (1 - score) / THRESHOLD_ODDS) ** ODDS_EXPONENT;
  return 1 - 1 / (1 + odds);
}
