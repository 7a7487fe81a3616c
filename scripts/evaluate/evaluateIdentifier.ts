import type { EvaluationOptions } from './evaluationOptions';
import { readManifest } from './manifest';
import { formatAccuracyReport, formatErrors, formatShare } from './report';
import { findMatch, identifyItems, isTopMatch, type EvaluationResult, type Identifier } from './scoring';

/**
 * Prints the accuracy of `identifyMedia` without a position and, if `options` has one, with it.
 * `rankLimit` is the N of top-N. Returns the results without a position.
 */
export async function evaluateIdentifier(
  identifyMedia: Identifier,
  rankLimit: number,
  { directory, sourceFilter, rangeHint, listsErrors }: EvaluationOptions,
): Promise<EvaluationResult[]> {
  function printResults(title: string, results: EvaluationResult[]): void {
    console.log(`\n## ${title}\n\n${formatAccuracyReport(results, rankLimit)}`);
    if (listsErrors) console.log(`\n${formatErrors(results)}`);
  }

  const items = (await readManifest(directory)).filter((item) =>
    item.sourceRepository.includes(sourceFilter),
  );
  const results = await identifyItems(items, identifyMedia, null);
  printResults('Without a position', results);

  if (rangeHint) {
    const locatedResults = await identifyItems(items, identifyMedia, rangeHint);
    printResults(
      `At ${rangeHint.latitude}, ${rangeHint.longitude} in week ${rangeHint.week}`,
      locatedResults,
    );
    const correctItems = new Set(results.filter(isTopMatch).map(({ item }) => item));
    const retainedShare = formatShare(
      locatedResults.filter(({ item }) => item.labelLevel === 'species' && correctItems.has(item)),
      (result) => findMatch(result) !== undefined,
    );
    console.log(`Right without a position and still listed: ${retainedShare}`);
  }
  return results;
}
