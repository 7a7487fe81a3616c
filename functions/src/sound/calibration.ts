import { MIN_CONFIDENCE } from '@fernlark/contract';

const THRESHOLD_ODDS = MIN_CONFIDENCE / (1 - MIN_CONFIDENCE);
/**
 * The model understates its precision: in BirdNET Live's published baseline, scores of 0.3 to 0.4 are right 54 % of
 * the time. This exponent raises the odds above the threshold and leaves the threshold itself in place.
 */
const ODDS_EXPONENT = 1.25;
/** Scales the odds of a species that people hardly ever report. It decides weak matches and barely moves strong ones. */
const RARE_SPECIES_ODDS_FACTOR = 0.5;

/** Converts a pooled score to a confidence. `commonness` is the catalog's value from 0 to 100. */
export function calibrateScore(score: number, commonness: number): number {
  const priorFactor = RARE_SPECIES_ODDS_FACTOR + (1 - RARE_SPECIES_ODDS_FACTOR) * (commonness / 100) ** 2;
  const odds = priorFactor * THRESHOLD_ODDS * (score / (1 - score) / THRESHOLD_ODDS) ** ODDS_EXPONENT;
  return 1 - 1 / (1 + odds);
}
