import type { Spectrogram } from './melSpectrogram';

/** Below the median, so that a band stays measurable while an animal fills most of it. */
const NOISE_QUANTILE = 0.35;
/** Noise fluctuates up to this factor above its quantile. */
const NOISE_MARGIN = 6;
/** A band's noise is compared with this many bands on each side. */
const NEIGHBOUR_BAND_COUNT = 40;
/** A band whose steady level exceeds its neighbours' by this factor holds a continuous call, such as a cicada's. */
const MAX_NOISE_PROMINENCE = 3;
/** Power this far below the loudest call is background even in a noise-free recording. */
const MIN_RELATIVE_POWER = 1e-5;
const QUANTILE_SAMPLE_COUNT = 200;

/** Estimates a quantile from evenly spaced elements of `values`. */
function estimateQuantile(values: Float32Array, quantile: number): number {
  const sampled = new Float32Array(Math.min(QUANTILE_SAMPLE_COUNT, values.length));
  for (let index = 0; index < sampled.length; index++) {
    sampled[index] = values[Math.floor((index * values.length) / sampled.length)] ?? 0;
  }
  return sampled.sort()[Math.floor(quantile * (sampled.length - 1))] ?? 0;
}

function estimateNoisePowers(spectrogram: Spectrogram): Float32Array {
  const steadyPowers = Float32Array.from(spectrogram, (row) => estimateQuantile(row, NOISE_QUANTILE));
  const bandPeakPowers = Float32Array.from(spectrogram, (row) => estimateQuantile(row, 1));
  // The loudest bands are left out, or a gust of wind would hide faint song.
  const peakPower = estimateQuantile(bandPeakPowers, 0.92);
  return steadyPowers.map((steadyPower, band) => {
    // A symmetric neighbourhood follows the slope of rumble and wind, which rise towards the lowest band.
    const radius = Math.min(NEIGHBOUR_BAND_COUNT, band, steadyPowers.length - 1 - band);
    const neighbourPower = estimateQuantile(steadyPowers.subarray(band - radius, band + radius + 1), 0.5);
    const noisePower = NOISE_MARGIN * Math.min(steadyPower, MAX_NOISE_PROMINENCE * neighbourPower);
    return Math.max(noisePower, peakPower * MIN_RELATIVE_POWER, 1e-9);
  });
}

/** Converts each power to decibels above its band's noise. Noise, and isolated specks of it, become 0. */
export function denoiseSpectrogram(spectrogram: Spectrogram): Spectrogram {
  const noisePowers = estimateNoisePowers(spectrogram);
  return spectrogram.map((row, band) => {
    const noisePower = noisePowers[band] ?? 0;
    const lowerRow = spectrogram[band - 1] ?? row;
    const upperRow = spectrogram[band + 1] ?? row;
    const levels = new Float32Array(row.length);
    for (let frame = 1; frame < row.length - 1; frame++) {
      const power = row[frame] ?? 0;
      if (power <= noisePower) continue;
      const neighbourPower =
        ((row[frame - 1] ?? 0) + (row[frame + 1] ?? 0) + (lowerRow[frame] ?? 0) + (upperRow[frame] ?? 0)) / 4;
      const support = Math.min(1, neighbourPower / noisePower) ** 2;
      levels[frame] = support * 10 * Math.log10(power / noisePower);
    }
    return levels;
  });
}
