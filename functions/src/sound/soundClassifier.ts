import type { BackgroundSound } from '@fernlark/contract';
import type { Label } from '@fernlark/functions/src/identification/label';

export const MODEL_SAMPLE_RATE = 32_000;
export const WINDOW_SECONDS = 3;
export const WINDOW_SAMPLE_COUNT = WINDOW_SECONDS * MODEL_SAMPLE_RATE;

export type SoundClass =
  { kind: 'animal'; label: Label } | { kind: 'background'; backgroundSound: BackgroundSound };

export interface SoundClassifier {
  classes: SoundClass[];
  /**
   * Returns an independent score from 0 to 1 for each of `classes`.
   * `samples` holds up to `WINDOW_SAMPLE_COUNT` mono samples at `MODEL_SAMPLE_RATE`. Calls may overlap.
   */
  classifyWindow: (samples: Float32Array) => Promise<Float32Array>;
}
