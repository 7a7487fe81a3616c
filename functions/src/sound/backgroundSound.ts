import type { BackgroundSound } from '@fernlark/contract';
import type { SoundClass } from './soundClassifier';
import { getSampleRange, type ScoredWindow } from './windowScores';

/** Peaks at -50 dBFS: the noise of a microphone in a quiet room. */
const MAX_QUIET_RANGE = 2 * 10 ** (-50 / 20);
const MIN_MEAN_SCORE = 0.15;

/** Says what a recording without an animal mostly holds. */
export function findBackgroundSound(
  samples: Float32Array,
  windows: ScoredWindow[],
  classes: SoundClass[],
): BackgroundSound {
  if (windows.length === 0) return 'silence';
  let bestSound: BackgroundSound = getSampleRange(samples) <= MAX_QUIET_RANGE ? 'silence' : 'noise';
  let bestScore = MIN_MEAN_SCORE;
  for (const [classIndex, soundClass] of classes.entries()) {
    if (soundClass.kind !== 'background') continue;
    const meanScore =
      windows.reduce((sum, { scores }) => sum + (scores[classIndex] ?? 0), 0) / windows.length;
    if (meanScore > bestScore) {
      bestSound = soundClass.backgroundSound;
      bestScore = meanScore;
    }
  }
  return bestSound;
}
