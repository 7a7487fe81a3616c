import { readFile } from 'node:fs/promises';
import type { IdentifiedCandidate, RangeHint } from '@fernlark/contract';
import { ApiError } from '@fernlark/functions/src/apiError';
import type { EvaluationItem } from './manifest';

export type EvaluatedCandidate = Pick<
  IdentifiedCandidate,
  'scientificName' | 'commonName' | 'taxonGroup' | 'confidence'
>;

export type Identifier = (
  media: Buffer,
  rangeHint: RangeHint | null,
) => Promise<{ candidates: EvaluatedCandidate[] }>;

export interface EvaluationResult {
  item: EvaluationItem;
  candidates: EvaluatedCandidate[];
  isRefused?: boolean;
}

/** Identifies the items one at a time. A refused file is named on stderr and counts as having no candidate. */
export async function identifyItems(
  items: EvaluationItem[],
  identifyMedia: Identifier,
  rangeHint: RangeHint | null,
): Promise<EvaluationResult[]> {
  const results: EvaluationResult[] = [];
  for (const item of items) {
    try {
      const { candidates } = await identifyMedia(await readFile(item.filePath), rangeHint);
      results.push({ item, candidates });
    } catch (error) {
      if (!(error instanceof ApiError) || error.code === 'model_unavailable') throw error;
      console.error(`${item.filePath}: ${error.code}: ${error.message}`);
      results.push({ item, candidates: [], isRefused: true });
    }
  }
  return results;
}

/** Returns the best candidate among the first `rankLimit` that is a labelled species. */
export function findMatch(
  { item, candidates }: EvaluationResult,
  rankLimit = candidates.length,
): EvaluatedCandidate | undefined {
  return candidates
    .slice(0, rankLimit)
    .find(
      ({ scientificName, commonName }) =>
        item.expectedSpecies.flat().includes(scientificName) ||
        commonName.toLowerCase() === item.commonName.toLowerCase(),
    );
}

export function isTopMatch(result: EvaluationResult): boolean {
  return findMatch(result, 1) !== undefined;
}
