import path from 'node:path';
import { findMatch, isTopMatch, type EvaluationResult } from './scoring';

/** Formats how many of `values` satisfy `predicate`, as in `3/4 (75 %)`. */
export function formatShare<Value>(values: Value[], predicate: (value: Value) => boolean): string {
  if (values.length === 0) return '–';
  const count = values.filter(predicate).length;
  return `${count}/${values.length} (${Math.round((100 * count) / values.length)} %)`;
}

function formatGroupRow(name: string, results: EvaluationResult[], rankLimit: number): string {
  const speciesResults = results.filter(({ item }) => item.labelLevel === 'species');
  const cells = [
    name,
    formatShare(speciesResults, isTopMatch),
    formatShare(speciesResults, (result) => findMatch(result, rankLimit) !== undefined),
    formatShare(results, ({ item, candidates }) => candidates[0]?.taxonGroup === item.taxonGroup),
  ];
  return `| ${cells.join(' | ')} |`;
}

function formatMultiSpeciesLines(results: EvaluationResult[]): string[] {
  const detections = results
    .filter(({ item }) => item.labelLevel === 'multi')
    .flatMap(({ item, candidates }) =>
      item.expectedSpecies.map((names) =>
        candidates.some(({ scientificName }) => names.includes(scientificName)),
      ),
    );
  return detections.length === 0
    ? []
    : [`Species listed in multi-species files: ${formatShare(detections, Boolean)}`];
}

/** Formats a Markdown table per taxon group and the false animals. `rankLimit` is the N of the top-N column. */
export function formatAccuracyReport(results: EvaluationResult[], rankLimit: number): string {
  const animalResults = results.filter(({ item }) => ['species', 'group'].includes(item.labelLevel));
  const nonAnimalResults = results.filter(({ item }) => item.labelLevel === 'none');
  const taxonGroups = [...new Set(animalResults.map(({ item }) => item.taxonGroup))].sort();
  return [
    `| Group | Top-1 | Top-${rankLimit} | Right group first |`,
    '| --- | --- | --- | --- |',
    ...taxonGroups.map((taxonGroup) =>
      formatGroupRow(
        taxonGroup,
        animalResults.filter(({ item }) => item.taxonGroup === taxonGroup),
        rankLimit,
      ),
    ),
    formatGroupRow('all', animalResults, rankLimit),
    '',
    `False animals: ${formatShare(nonAnimalResults, ({ candidates }) => candidates.length > 0)}`,
    `Refused files, counted as wrong: ${results.filter(({ isRefused }) => isRefused).length}`,
    ...formatMultiSpeciesLines(results),
  ].join('\n');
}

function isError(result: EvaluationResult): boolean {
  const { item, candidates } = result;
  if (item.labelLevel === 'none') return candidates.length > 0;
  return item.labelLevel === 'group' ? candidates[0]?.taxonGroup !== item.taxonGroup : !isTopMatch(result);
}

/** Formats one line for each file whose first candidate is wrong. */
export function formatErrors(results: EvaluationResult[]): string {
  return results
    .filter(isError)
    .map(({ item, candidates }) => {
      const names = candidates.map(({ commonName, confidence }) => `${commonName} ${confidence.toFixed(2)}`);
      return `${path.basename(item.filePath)}: ${names.join(', ') || 'no candidate'}`;
    })
    .join('\n');
}
