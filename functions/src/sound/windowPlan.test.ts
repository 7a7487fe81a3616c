import fc from 'fast-check';
import { expect, test } from 'vitest';
import { FRAMES_PER_SECOND } from './melSpectrogram';
import { planCallWindows, planEvenWindows, planOverlappingWindows } from './windowPlan';

function createActivity(durationSec: number, startSec = 0, endSec = durationSec): Float32Array {
  const activity = new Float32Array(Math.floor(durationSec * FRAMES_PER_SECOND));
  return activity.fill(100, startSec * FRAMES_PER_SECOND, endSec * FRAMES_PER_SECOND);
}

test('tiles continuous song without overlap', () => {
  const evenWindows = planEvenWindows(12);
  expect(evenWindows.map(({ startSec }) => startSec)).toEqual([0, 3, 6, 9]);
  expect(planCallWindows(evenWindows, createActivity(12), 12)).toEqual([]);
});

test('adds the windows between the planned ones in a second pass', () => {
  const activity = createActivity(9);
  expect(planOverlappingWindows(planEvenWindows(9), activity)).toEqual([
    { startSec: 1.5, endSec: 4.5 },
    { startSec: 4.5, endSec: 7.5 },
  ]);
});

test('holds a short call in one window, with at most eleven windows inside the recording', () => {
  const fraction = fc.double({ min: 0, max: 1, noNaN: true });
  fc.assert(
    fc.property(fc.double({ min: 2.8, max: 31.2, noNaN: true }), fraction, (durationSec, offsetFraction) => {
      const callStartSec = offsetFraction * (durationSec - 2);
      const activity = createActivity(durationSec, callStartSec, callStartSec + 2);
      const evenWindows = planEvenWindows(durationSec);
      const plannedWindows = [...evenWindows, ...planCallWindows(evenWindows, activity, durationSec)];
      const windows = [...plannedWindows, ...planOverlappingWindows(plannedWindows, activity)];

      expect(windows.length).toBeLessThanOrEqual(11);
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
