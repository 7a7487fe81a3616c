import type { Species } from '@fernlark/contract';

/** A class of a model, under the model's own names. */
export type Label = Pick<Species, 'scientificName' | 'commonName' | 'taxonGroup'>;

/** The interval of a recording in which an animal calls. */
export interface TimeSpan {
  startSec: number;
  endSec: number;
}

export interface ScoredLabel {
  label: Label;
  /** From 0 to 1, before the range prior. */
  score: number;
  /** Absent for a photo. */
  span?: TimeSpan;
}
