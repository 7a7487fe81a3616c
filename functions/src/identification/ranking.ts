import { randomUUID } from 'node:crypto';
import {
  LOW_CONFIDENCE,
  MAX_CANDIDATE_COUNT,
  MIN_CONFIDENCE,
  type IdentifiedCandidate,
  type RangeHint,
} from '@fernlark/contract';
import type { SpeciesCatalog } from '@fernlark/functions/src/species/speciesCatalog';
import type { ScoredLabel } from './label';
import type { RangeModel } from './rangeModel';
import { applyRangePrior, type WithRangePrior } from './rangePrior';

export interface RankingDependencies {
  rangeModel: RangeModel;
  catalog: Pick<SpeciesCatalog, 'getSpecies'>;
}

/** Lower scores can neither become a candidate nor noticeably compete with one. */
export const MIN_RELEVANT_SCORE = 0.02;
/** Bounds the work of the range prior, which compares every pair. */
const MAX_RELEVANT_LABEL_COUNT = 50;

/** Strong matches come first, by their own score, so that the range prior cannot push one off the list. */
function getSelectionPriority({ score, confidence }: WithRangePrior<ScoredLabel>): number {
  return score >= LOW_CONFIDENCE ? 1 + score : confidence;
}

/**
 * Applies the range prior and returns the best species above `MIN_CONFIDENCE`, each once, by descending confidence.
 * `scoredLabels` may be in any order.
 */
export async function rankCandidates(
  scoredLabels: ScoredLabel[],
  rangeHint: RangeHint | null,
  { rangeModel, catalog }: RankingDependencies,
): Promise<IdentifiedCandidate[]> {
  const relevantLabels = scoredLabels
    .filter(({ score }) => score >= MIN_RELEVANT_SCORE)
    .sort((first, second) => second.score - first.score)
    .slice(0, MAX_RELEVANT_LABEL_COUNT);
  const labels = relevantLabels.map(({ label }) => label);
  const occurrences = rangeHint ? await rangeModel.predictOccurrences(labels, rangeHint) : [];
  const matches = applyRangePrior(relevantLabels, occurrences)
    .filter(({ confidence }) => confidence > MIN_CONFIDENCE)
    .sort((first, second) => getSelectionPriority(second) - getSelectionPriority(first));

  const candidates: Omit<IdentifiedCandidate, 'rank'>[] = [];
  for (const { label, span, confidence, isUnusualHere } of matches) {
    if (candidates.length === MAX_CANDIDATE_COUNT) break;
    const species = await catalog.getSpecies(label);
    // Two labels can be synonyms of one accepted species.
    if (candidates.some(({ scientificName }) => scientificName === species.scientificName)) continue;
    candidates.push({
      ...species,
      id: randomUUID(),
      confidence,
      startSec: span?.startSec ?? null,
      endSec: span?.endSec ?? null,
      isUnusualHere,
    });
  }
  return candidates
    .sort((first, second) => second.confidence - first.confidence)
    .map((candidate, index) => ({ ...candidate, rank: index + 1 }));
}
