import type { RangeModel } from '@fernlark/functions/src/identification/rangeModel';

/** Needs no model file. It covers only the scientific names in `occurrenceByName`, at every position and week. */
export function createFakeRangeModel(occurrenceByName: Record<string, number> = {}): RangeModel {
  return {
    predictOccurrences: (labels) =>
      Promise.resolve(labels.map(({ scientificName }) => occurrenceByName[scientificName] ?? null)),
  };
}
