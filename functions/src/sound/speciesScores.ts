import type { Label } from '@fernlark/functions/src/identification/label';
import { MIN_RELEVANT_SCORE } from '@fernlark/functions/src/identification/ranking';
import { areOverlapping } from '@fernlark/functions/src/identification/timeSpan';
import { sumFrames } from './activity';
import type { SpeciesWindow } from './callSpan';
import type { SoundClass } from './soundClassifier';
import type { ScoredWindow } from './windowScores';

/** The weight of a species' best window. The rest goes to the mean over all windows, weighted by their activity. */
const BEST_WINDOW_WEIGHT = 0.35;
/** The least score of an unmistakable call, however loud the other animals are. */
const CLEAR_CALL_FLOOR = 0.5;
/** Above 1, so that the foreground outweighs a background that sings for longer. */
const ACTIVITY_EXPONENT = 1.5;
/** About twice the activity of a window of steady noise. */
const MAX_NOISE_ACTIVITY = 2500;
/** A voice hides other mammals from this score on, if it also reaches `VOICE_SCORE_RATIO` of theirs. */
const MIN_VOICE_SCORE = 0.3;
const VOICE_SCORE_RATIO = 0.75;

export interface SpeciesScore {
  label: Label;
  score: number;
  windows: SpeciesWindow[];
}

/** Returns, for each window, the highest voice score among the windows that overlap it. */
function getVoiceScores(windows: ScoredWindow[], classes: SoundClass[]): number[] {
  const voiceIndex = classes.findIndex(
    (entry) => entry.kind === 'background' && entry.backgroundSound === 'voices',
  );
  return windows.map((window) =>
    Math.max(
      ...windows
        .filter((other) => areOverlapping(window, other))
        .map(({ scores }) => scores[voiceIndex] ?? 0),
    ),
  );
}

/** Crying and laughter also score as other mammals. */
function isHumanVoice(label: Label, score: number, voiceScore: number): boolean {
  return label.taxonGroup === 'mammal' && voiceScore >= Math.max(MIN_VOICE_SCORE, VOICE_SCORE_RATIO * score);
}

/**
 * A mean alone would lose one call in a long recording, and a maximum alone would rank a passing background bird
 * with the singer that the user is recording.
 */
function poolScores(windows: SpeciesWindow[]): number {
  let weightedSum = 0;
  let totalWeight = 0;
  for (const { score, activity } of windows) {
    const weight = (MAX_NOISE_ACTIVITY + activity) ** ACTIVITY_EXPONENT;
    weightedSum += weight * score;
    totalWeight += weight;
  }
  const meanScore = weightedSum / totalWeight;
  // The model now and then hears a call in featureless noise, so such a window cannot be the best one.
  const activeScores = windows
    .filter(({ activity }) => activity > MAX_NOISE_ACTIVITY)
    .map(({ score }) => score);
  const bestScore = Math.max(meanScore, ...activeScores);
  const blendedScore = BEST_WINDOW_WEIGHT * bestScore + (1 - BEST_WINDOW_WEIGHT) * meanScore;
  return Math.max(blendedScore, CLEAR_CALL_FLOOR * bestScore ** 2);
}

/** Pools each animal's window scores into one score. `activity` holds a value for each spectrogram frame. */
export function computeSpeciesScores(
  windows: ScoredWindow[],
  classes: SoundClass[],
  activity: Float32Array,
): SpeciesScore[] {
  const voiceScores = getVoiceScores(windows, classes);

  return classes.flatMap((soundClass, classIndex) => {
    if (soundClass.kind !== 'animal') return [];
    if (windows.every(({ scores }) => (scores[classIndex] ?? 0) < MIN_RELEVANT_SCORE)) return [];
    const { label } = soundClass;
    const speciesWindows = windows.map(({ scores, ...span }, windowIndex) => {
      const score = scores[classIndex] ?? 0;
      const isVoice = isHumanVoice(label, score, voiceScores[windowIndex] ?? 0);
      return { ...span, score: isVoice ? 0 : score, activity: sumFrames(activity, span) };
    });
    return [{ label, score: poolScores(speciesWindows), windows: speciesWindows }];
  });
}
