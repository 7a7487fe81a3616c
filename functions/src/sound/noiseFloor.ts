import type { Spectrogram } from './melSpectrogram';

/** Below the median, so that a band stays measurable while an animal fills most of it. */
const NOISE_QUANTILE = 0.35;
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

/** Returns, for each band, the power up to which a sound is background: `margin` times its steady noise. */
export function estimateNoiseFloor(spectrogram: Spectrogram, margin: number): Float32Array {
  const steadyPowers = Float32Array.from(spectrogram, (row) => estimateQuantile(row, NOISE_QUANTILE));
  const bandPeakPowers = Float32Array.from(spectrogram, (row) => estimateQuantile(row, 1));
  // The loudest bands are left out, or a gust of wind would hide faint song.
  const peakPower = estimateQuantile(bandPeakPowers, 0.92);
  return steadyPowers.map((steadyPower, band) => {
    // A symmetric neighbourhood follows the slope of rumble and wind, which rise towards the lowest band.
    const radius = Math.min(NEIGHBOUR_BAND_COUNT, band, steadyPowers.length - 1 - band);
    const neighbourPower = estimateQuantile(steadyPowers.subarray(band - radius, band + radius + 1), 0.5);
    const noisePower = margin * Math.min(steadyPower, MAX_NOISE_PROMINENCE * neighbourPower);
    return Math.max(noisePower, peakPower * MIN_RELATIVE_POWER, 1e-9);
  });
}
