import type { TimeSpan } from '@fernlark/functions/src/identification/timeSpan';
import { FRAMES_PER_SECOND, type Spectrogram } from './melSpectrogram';

/** Returns a view of the elements of `frameValues` that lie in `span`. */
export function sliceFrames(frameValues: Float32Array, { startSec, endSec }: TimeSpan): Float32Array {
  return frameValues.subarray(
    Math.round(startSec * FRAMES_PER_SECOND),
    Math.round(endSec * FRAMES_PER_SECOND),
  );
}

export function sumFrames(frameValues: Float32Array, span: TimeSpan): number {
  const values = sliceFrames(frameValues, span);
  let sum = 0;
  for (let index = 0; index < values.length; index++) sum += values[index] ?? 0;
  return sum;
}

/** Returns, for each frame of denoised `levels`, how far its sounds stand out from the noise. */
export function computeActivity(levels: Spectrogram, bandWeights?: number[]): Float32Array {
  const activity = new Float32Array(levels[0]?.length ?? 0);
  for (const [band, row] of levels.entries()) {
    const weight = bandWeights?.[band] ?? 1;
    if (weight === 0) continue;
    for (let frame = 0; frame < row.length; frame++) {
      const level = row[frame] ?? 0;
      activity[frame] = (activity[frame] ?? 0) + weight * level * level;
    }
  }
  return activity;
}
