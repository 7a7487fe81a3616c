import { BAND_COUNT, type Spectrogram } from './melSpectrogram';
import { estimateNoiseFloor } from './noiseFloor';

/** Smoothed noise rarely exceeds its steady level by this factor, so a faint call needs no more to appear. */
const NOISE_MARGIN = 1.35;
/** The lowest band needs this much more, because it averages fewer FFT bins than the highest and fluctuates more. */
const LOWEST_BAND_MARGIN = 1.5;
/** A pixel is fully drawn where the smoothed power exceeds the noise floor by this factor, and fades out below it. */
const OPAQUE_POWER_RATIO = 2;
/** Full intensity stands for at least this level, so that a clip of noise stays pale. */
const MIN_FULL_SCALE_DB = 13;
/** The scale follows this quantile of the drawn levels, so that one loud call does not set it. */
const FULL_SCALE_QUANTILE = 0.8;
/** Full intensity lies up to this factor above the quantile, so that the loudest calls keep their detail. */
const FULL_SCALE_HEADROOM = 1.8;
/** The quantile is estimated from one frame in this many. */
const FULL_SCALE_FRAME_STRIDE = 5;
/** Lower levels are barely drawn, and would make the scale depend on the amount of noise. */
const MIN_DRAWN_DB = 1;
/** Below 1, so that faint calls get a strong colour. */
const GAMMA = 0.8;

/** Blurs with a 3 by 3 box filter. */
function smoothSpectrogram(spectrogram: Spectrogram): Spectrogram {
  return spectrogram.map((row, band) => {
    const lowerRow = spectrogram[band - 1] ?? row;
    const upperRow = spectrogram[band + 1] ?? row;
    const smoothedRow = new Float32Array(row.length);
    let previousSum = (lowerRow[0] ?? 0) + (row[0] ?? 0) + (upperRow[0] ?? 0);
    let sum = previousSum;
    for (let frame = 0; frame < row.length; frame++) {
      const nextFrame = Math.min(frame + 1, row.length - 1);
      const nextSum = (lowerRow[nextFrame] ?? 0) + (row[nextFrame] ?? 0) + (upperRow[nextFrame] ?? 0);
      smoothedRow[frame] = (previousSum + sum + nextSum) / 9;
      previousSum = sum;
      sum = nextSum;
    }
    return smoothedRow;
  });
}

/**
 * Returns decibels above the noise floor. Smoothing averages noise out and leaves calls, so the smoothed power
 * decides where to draw and the sharp power decides how strongly.
 */
function computeVisibleLevels(powers: Spectrogram): Spectrogram {
  const smoothedPowers = smoothSpectrogram(smoothSpectrogram(powers));
  const noiseFloor = estimateNoiseFloor(smoothedPowers, NOISE_MARGIN);
  return powers.map((row, band) => {
    const noisePower = (noiseFloor[band] ?? 0) * LOWEST_BAND_MARGIN ** (1 - band / BAND_COUNT);
    const smoothedRow = smoothedPowers[band] ?? row;
    const levels = new Float32Array(row.length);
    for (let frame = 0; frame < row.length; frame++) {
      const power = row[frame] ?? 0;
      const smoothedPower = smoothedRow[frame] ?? 0;
      if (power <= noisePower || smoothedPower <= noisePower) continue;
      const opacity = Math.min(1, (smoothedPower / noisePower - 1) / (OPAQUE_POWER_RATIO - 1)) ** 2;
      levels[frame] = opacity * 10 * Math.log10(power / noisePower);
    }
    return levels;
  });
}

function findFullScaleDb(levels: Spectrogram): number {
  const drawnLevels: number[] = [];
  for (const row of levels) {
    for (let frame = 0; frame < row.length; frame += FULL_SCALE_FRAME_STRIDE) {
      const level = row[frame] ?? 0;
      if (level > MIN_DRAWN_DB) drawnLevels.push(level);
    }
  }
  const sortedLevels = Float32Array.from(drawnLevels).sort();
  const quantileDb = sortedLevels[Math.floor(FULL_SCALE_QUANTILE * sortedLevels.length)] ?? 0;
  return Math.max(MIN_FULL_SCALE_DB, Math.min(FULL_SCALE_HEADROOM * quantileDb, sortedLevels.at(-1) ?? 0));
}

/** Converts `powers` to intensities from 0, the background, to 1. */
export function computeIntensities(powers: Spectrogram): Spectrogram {
  const levels = computeVisibleLevels(powers);
  const fullScaleDb = findFullScaleDb(levels);
  for (const row of levels) {
    for (let frame = 0; frame < row.length; frame++) {
      const level = row[frame] ?? 0;
      if (level > 0) row[frame] = Math.min(1, level / fullScaleDb) ** GAMMA;
    }
  }
  return levels;
}
