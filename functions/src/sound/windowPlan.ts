import type { TimeSpan } from '@fernlark/functions/src/identification/timeSpan';
import { sumFrames } from './activity';
import { FRAMES_PER_SECOND } from './melSpectrogram';
import { WINDOW_SECONDS } from './soundClassifier';

/** Inference is most of a request's time, so the second pass stops at this many windows in all. */
const MAX_WINDOW_COUNT = 10;
/** The fraction of a recording that may fall between windows before another window is added. */
const MAX_UNCOVERED_FRACTION = 0.04;
/** A call is isolated if one window can hold this fraction of the recording's activity. */
const ISOLATED_ACTIVITY_FRACTION = 0.5;
/** A window that holds this fraction of an isolated call does not split it. */
const WHOLE_CALL_FRACTION = 0.95;

function createWindow(startSec: number, durationSec: number): TimeSpan {
  return { startSec, endSec: Math.min(durationSec, startSec + WINDOW_SECONDS) };
}

/** Returns windows that tile the recording, which suffices for continuous song. */
export function planEvenWindows(durationSec: number): TimeSpan[] {
  const windowCount = Math.ceil((durationSec * (1 - MAX_UNCOVERED_FRACTION)) / WINDOW_SECONDS);
  const hopSec = (durationSec - WINDOW_SECONDS) / Math.max(1, windowCount - 1);
  return Array.from({ length: windowCount }, (_, index) => createWindow(index * hopSec, durationSec));
}

/** Returns the window with the most activity. Among near ties it takes the middle one, which centres a short call. */
function findMostActiveWindow(activity: Float32Array, durationSec: number): TimeSpan {
  const stepSec = 8 / FRAMES_PER_SECOND;
  const stepCount = Math.floor(Math.max(0, durationSec - WINDOW_SECONDS) / stepSec) + 1;
  const sums = Array.from({ length: stepCount }, (_, step) =>
    sumFrames(activity, createWindow(step * stepSec, durationSec)),
  );
  const minSum = Math.max(...sums) * 0.99;
  const bestSteps = [...sums.keys()].filter((step) => (sums[step] ?? 0) >= minSum);
  return createWindow((bestSteps[Math.floor(bestSteps.length / 2)] ?? 0) * stepSec, durationSec);
}

/** Returns a window of its own for an isolated call that `evenWindows` split, or none. */
export function planCallWindows(
  evenWindows: TimeSpan[],
  activity: Float32Array,
  durationSec: number,
): TimeSpan[] {
  const callWindow = findMostActiveWindow(activity, durationSec);
  const callActivity = sumFrames(activity, callWindow);
  const isIsolated =
    callActivity > ISOLATED_ACTIVITY_FRACTION * sumFrames(activity, { startSec: 0, endSec: durationSec });
  const isSplit = evenWindows.every(
    (window) => sumFrames(activity, window) < WHOLE_CALL_FRACTION * callActivity,
  );
  return isIsolated && isSplit ? [callWindow] : [];
}

/** Returns the windows halfway between neighbouring `windows`, the most active first, as far as the limit allows. */
export function planOverlappingWindows(windows: TimeSpan[], activity: Float32Array): TimeSpan[] {
  return windows
    .flatMap((window, index) => {
      const next = windows[index + 1];
      return next
        ? [{ startSec: (window.startSec + next.startSec) / 2, endSec: (window.endSec + next.endSec) / 2 }]
        : [];
    })
    .sort((first, second) => sumFrames(activity, second) - sumFrames(activity, first))
    .slice(0, Math.max(0, MAX_WINDOW_COUNT - windows.length));
}
