import type { TimeSpan } from '@fernlark/functions/src/identification/timeSpan';
import { computeActivity, sliceFrames, sumFrames } from './activity';
import { FRAMES_PER_SECOND, type Spectrogram } from './melSpectrogram';
import { WINDOW_SECONDS } from './soundClassifier';

/** A species calls in the windows that reach this fraction of its best score. */
const CALLING_SCORE_FRACTION = 0.35;
/** A longer pause ends a span. It allows for one window and the gaps around it. */
const MAX_PAUSE_SECONDS = 1.2 * WINDOW_SECONDS;
/** A frame belongs to a call if it reaches this fraction of the highest activity in its window. */
const CALLING_ACTIVITY_FRACTION = 0.05;
/** Kept on both sides, so that playback does not clip a soft onset or an echo. */
const MARGIN_SECONDS = 0.3;

/** A window with one species' score. */
export interface SpeciesWindow extends TimeSpan {
  score: number;
  /** The sum of its frames' activity. */
  activity: number;
}

/** Returns the first and the last window of the bout of calls that includes `bestWindow`. */
function findBout(windows: SpeciesWindow[], bestWindow: SpeciesWindow): { first: TimeSpan; last: TimeSpan } {
  const callingWindows = windows.filter(({ score }) => score >= bestWindow.score * CALLING_SCORE_FRACTION);
  let first = bestWindow;
  let last = bestWindow;
  for (const window of callingWindows) {
    if (window.startSec > last.startSec && window.startSec - last.endSec <= MAX_PAUSE_SECONDS) last = window;
  }
  for (const window of callingWindows.toReversed()) {
    if (window.startSec < first.startSec && first.startSec - window.endSec <= MAX_PAUSE_SECONDS)
      first = window;
  }
  return { first, last };
}

/** Returns the part of `window` from its first to its last active frame; all of it if no frame stands out. */
function trimWindow(window: TimeSpan, levels: Spectrogram, bandWeights: number[]): TimeSpan {
  const activity = computeActivity(
    levels.map((row) => sliceFrames(row, window)),
    bandWeights,
  );
  const threshold = Math.max(...activity) * CALLING_ACTIVITY_FRACTION;
  return {
    startSec: window.startSec + activity.findIndex((value) => value >= threshold) / FRAMES_PER_SECOND,
    endSec: window.startSec + (activity.findLastIndex((value) => value >= threshold) + 1) / FRAMES_PER_SECOND,
  };
}

/** Returns the span of a species' best bout of calls. `windows` is in time order and not empty. */
export function findCallSpan(windows: SpeciesWindow[], levels: Spectrogram, durationSec: number): TimeSpan {
  const bestWindow = windows.reduce((best, window) => (window.score > best.score ? window : best));
  const { first, last } = findBout(windows, bestWindow);
  // Weighting by the bands of the best window ignores another animal that calls at a different pitch.
  const bandWeights = levels.map((row) => sumFrames(row, bestWindow) ** 2);
  const bounds = [...new Set([first, bestWindow, last])].map((window) =>
    trimWindow(window, levels, bandWeights),
  );
  const startSec = Math.min(...bounds.map((span) => span.startSec)) - MARGIN_SECONDS;
  const endSec = Math.max(...bounds.map((span) => span.endSec)) + MARGIN_SECONDS;
  return {
    startSec: Math.max(0, Math.round(startSec * 10) / 10),
    endSec: Math.min(durationSec, Math.round(endSec * 10) / 10),
  };
}
