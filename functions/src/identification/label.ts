import type { Species } from '@fernlark/contract';
import type { TimeSpan } from './timeSpan';

/** A class of a model, under the model's own names. */
export type Label = Pick<Species, 'scientificName' | 'commonName' | 'taxonGroup'>;

export interface ScoredLabel {
  label: Label;
  /** From 0 to 1, before the range prior. */
  score: number;
  /** Where the animal calls. Absent for a photo. */
  span?: TimeSpan;
}
