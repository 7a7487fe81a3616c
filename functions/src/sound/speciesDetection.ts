import type { TimeSpan } from '@fernlark/functions/src/identification/timeSpan';
import { MODEL_SAMPLE_RATE, type SoundClassifier } from './soundClassifier';
import { computeSpeciesScores, type SpeciesScore } from './speciesScores';
import { planCallWindows, planEvenWindows, planOverlappingWindows } from './windowPlan';
import { scoreWindows, type ScoredWindow } from './windowScores';

/** The best species is settled once it leads the second by this much. */
const MIN_DECISIVE_MARGIN = 0.25;

export interface Detection {
  /** In time order. */
  windows: ScoredWindow[];
  speciesScores: SpeciesScore[];
}

function isDecisive(speciesScores: SpeciesScore[]): boolean {
  const [bestScore = 0, secondScore = 0] = speciesScores
    .map(({ score }) => score)
    .sort((first, second) => second - first);
  return bestScore - secondScore >= MIN_DECISIVE_MARGIN;
}

function sortByStart<Window extends TimeSpan>(windows: Window[]): Window[] {
  return windows.toSorted((first, second) => first.startSec - second.startSec);
}

/**
 * Starts to classify the windows that tile the recording, which need no spectrogram. Returns a function that takes
 * each frame's activity and completes the detection; the caller must call it without awaiting anything first.
 */
export function startDetection(
  samples: Float32Array,
  classifier: SoundClassifier,
): (activity: Float32Array) => Promise<Detection> {
  const durationSec = samples.length / MODEL_SAMPLE_RATE;
  const evenWindows = planEvenWindows(durationSec);
  const evenScoring = scoreWindows(samples, evenWindows, classifier);

  return async function completeDetection(activity) {
    function createDetection(scoredWindows: ScoredWindow[]): Detection {
      const windows = sortByStart(scoredWindows);
      return { windows, speciesScores: computeSpeciesScores(windows, classifier.classes, activity) };
    }

    const callWindows = planCallWindows(evenWindows, activity, durationSec);
    const firstPass = await Promise.all([evenScoring, scoreWindows(samples, callWindows, classifier)]);
    const detection = createDetection(firstPass.flat());
    if (isDecisive(detection.speciesScores)) return detection;

    // Weak and close scores vary with a window's offset, so they get a second, overlapping pass.
    const overlappingWindows = planOverlappingWindows(
      sortByStart([...evenWindows, ...callWindows]),
      activity,
    );
    const secondPass = await scoreWindows(samples, overlappingWindows, classifier);
    return createDetection([...detection.windows, ...secondPass]);
  };
}
