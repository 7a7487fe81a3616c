import { MODEL_SAMPLE_RATE, type SoundClassifier } from './soundClassifier';
import { computeSpeciesScores, type SpeciesScore } from './speciesScores';
import { planOverlappingWindows, planWindows } from './windowPlan';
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

/** Scores the recording. Weak and close scores vary with a window's offset, so they get a second, overlapping pass. */
export async function detectSpecies(
  samples: Float32Array,
  activity: Float32Array,
  classifier: SoundClassifier,
): Promise<Detection> {
  function createDetection(windows: ScoredWindow[]): Detection {
    return { windows, speciesScores: computeSpeciesScores(windows, classifier.classes, activity) };
  }

  const plannedWindows = planWindows(activity, samples.length / MODEL_SAMPLE_RATE);
  const detection = createDetection(await scoreWindows(samples, plannedWindows, classifier));
  if (isDecisive(detection.speciesScores)) return detection;

  const addedWindows = await scoreWindows(
    samples,
    planOverlappingWindows(plannedWindows, activity),
    classifier,
  );
  return createDetection(
    [...detection.windows, ...addedWindows].sort((first, second) => first.startSec - second.startSec),
  );
}
