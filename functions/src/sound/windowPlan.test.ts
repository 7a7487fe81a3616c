import fc from 'fast-check';
import { expect, test } from 'vitest';
import { FRAMES_PER_SECOND } from './melSpectrogram';
import { planOverlappingWindows, planWindows } from './windowPlan';

function createActivity(durationSec: number, startSec = 0, endSec = durationSec): Float32Array {
  const activity = new Float32Array(Math.floor(durationSec * FRAMES_PER_SECOND));
  return activity.fill(100, startSec * FRAMES_PER_SECOND, endSec * FRAMES_PER_SECOND);
}

test('tiles continuous song without overlap', () => {
  expect(planWindows(createActivity(12), 12).map(({ startSec }) => startSec)).toEqual([0, 3, 6, 9]);
});

test('adds the windows between the planned ones in a second pass', () => {
  const activity = createActivity(9);
  expect(planOverlappingWindows(planWindows(activity, 9), activity)).toEqual([
    { startSec: 1.5, endSec: 4.5 },
    { startSec: 4.5, endSec: 7.5 },
  ]);
});

test('holds a short call in one window, with at most ten windows inside the recording', () => {
  const fraction = fc.double({ min: 0, max: 1, noNaN: true });
  fc.assert(
    fc.property(fc.double({ min: 2.8, max: 31.2, noNaN: true }), fraction, (durationSec, offsetFraction) => {
      const callStartSec = offsetFraction * (durationSec - 2);
      const activity = createActivity(durationSec, callStartSec, callStartSec + 2);
      const plannedWindows = planWindows(activity, durationSec);
      const windows = [...plannedWindows, ...planOverlappingWindows(plannedWindows, activity)];

      expect(windows.length).toBeLessThanOrEqual(10);
      expect(windows.every(({ startSec, endSec }) => startSec >= 0 && endSec <= durationSec)).toBe(true);
      expect(
        plannedWindows.some(
          ({ startSec, endSec }) => startSec <= callStartSec + 0.15 && endSec >= callStartSec + 1.85,
        ),
      ).toBe(true);
    }),
    { seed: 5, numRuns: 200 },
  );
});
