import type { TimeSpan } from '@fernlark/functions/src/identification/timeSpan';
import { MODEL_SAMPLE_RATE, type SoundClassifier } from './soundClassifier';

/** Just above the dither of 16-bit audio. The model scores such a window as an animal, so it never sees one. */
const MAX_SILENT_RANGE = 1e-4;

export interface ScoredWindow extends TimeSpan {
  /** Parallel to the classifier's `classes`. */
  scores: Float32Array;
}

/** Returns the difference between the largest and the smallest of `samples`. */
export function getSampleRange(samples: Float32Array): number {
  let minimum = Infinity;
  let maximum = -Infinity;
  for (let index = 0; index < samples.length; index++) {
    const sample = samples[index] ?? 0;
    if (sample < minimum) minimum = sample;
    if (sample > maximum) maximum = sample;
  }
  return maximum - minimum;
}

/**
 * Classifies each window that is not silent, at a fixed level so that the recording's gain does not matter.
 * All windows are queued before this returns, so the classifier stays busy while the caller computes.
 */
export function scoreWindows(
  samples: Float32Array,
  windows: TimeSpan[],
  classifier: SoundClassifier,
): Promise<ScoredWindow[]> {
  return Promise.all(
    windows.flatMap((window) => {
      const input = samples.slice(
        Math.round(window.startSec * MODEL_SAMPLE_RATE),
        Math.round(window.endSec * MODEL_SAMPLE_RATE),
      );
      const range = getSampleRange(input);
      if (range <= MAX_SILENT_RANGE) return [];
      for (let index = 0; index < input.length; index++) input[index] = (input[index] ?? 0) / range;
      return [classifier.classifyWindow(input).then((scores) => ({ ...window, scores }))];
    }),
  );
}
