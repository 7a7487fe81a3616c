import FFT from 'fft.js';
import { MODEL_SAMPLE_RATE } from './soundClassifier';

export const FRAMES_PER_SECOND = 80;
export const BAND_COUNT = 160;

/** `BAND_COUNT` rows from the lowest frequency up, each with one value per frame. */
export type Spectrogram = Float32Array[];

const HOP_SAMPLE_COUNT = MODEL_SAMPLE_RATE / FRAMES_PER_SECOND;
const FFT_SIZE = 1024;
const MIN_FREQUENCY_HZ = 80;
const MAX_FREQUENCY_HZ = 14_000;
/** Above the mel scale's usual 700 Hz, which would give speech frequencies more rows than birdsong. */
const BREAK_FREQUENCY_HZ = 1500;
/** Shorter than the transform, so that fast trills stay sharp. */
const TAPER_SAMPLE_COUNT = 768;

const HANN_TAPER = Float64Array.from(
  { length: TAPER_SAMPLE_COUNT },
  (_, index) => Math.sin((Math.PI * (index + 0.5)) / TAPER_SAMPLE_COUNT) ** 2,
);

/** Returns the centre of `band` as a fractional FFT bin. */
function getCentreBin(band: number): number {
  const ratio = (MAX_FREQUENCY_HZ + BREAK_FREQUENCY_HZ) / (MIN_FREQUENCY_HZ + BREAK_FREQUENCY_HZ);
  const frequencyHz =
    (MIN_FREQUENCY_HZ + BREAK_FREQUENCY_HZ) * ratio ** (band / (BAND_COUNT - 1)) - BREAK_FREQUENCY_HZ;
  return (frequencyHz * FFT_SIZE) / MODEL_SAMPLE_RATE;
}

/** A triangular filter of unit area. It is at least one bin wide on each side, so that no low band is empty. */
function createBandFilter(band: number): { firstBin: number; weights: Float64Array } {
  const centreBin = getCentreBin(band);
  const halfWidth = Math.max(1, getCentreBin(band + 1) - centreBin);
  const firstBin = Math.ceil(centreBin - halfWidth);
  const weights = Float64Array.from(
    { length: Math.floor(centreBin + halfWidth) - firstBin + 1 },
    (_, index) => (1 - Math.abs(firstBin + index - centreBin) / halfWidth) / halfWidth,
  );
  return { firstBin, weights };
}

const BAND_FILTERS = Array.from({ length: BAND_COUNT }, (_, band) => createBandFilter(band));

/** Returns the power of each band and frame of `samples`, which are at `MODEL_SAMPLE_RATE`. */
export function computeMelSpectrogram(samples: Float32Array): Spectrogram {
  const frameCount = Math.floor(samples.length / HOP_SAMPLE_COUNT);
  const rows = BAND_FILTERS.map((filter) => ({ ...filter, powers: new Float32Array(frameCount) }));
  const fft = new FFT(FFT_SIZE);
  const frameSamples = new Float64Array(FFT_SIZE);
  const spectrum = new Float64Array(2 * FFT_SIZE);
  const binPowers = new Float64Array(FFT_SIZE / 2);

  for (let frame = 0; frame < frameCount; frame++) {
    const centredOffset = (frame + 0.5) * HOP_SAMPLE_COUNT - TAPER_SAMPLE_COUNT / 2;
    // Zero padding at the clip's ends would draw a click.
    const offset = Math.min(Math.max(0, centredOffset), samples.length - TAPER_SAMPLE_COUNT);
    for (let index = 0; index < TAPER_SAMPLE_COUNT; index++) {
      frameSamples[index] = (samples[offset + index] ?? 0) * (HANN_TAPER[index] ?? 0);
    }
    fft.realTransform(spectrum, frameSamples);
    for (let bin = 0; bin < binPowers.length; bin++) {
      const real = spectrum[2 * bin] ?? 0;
      const imaginary = spectrum[2 * bin + 1] ?? 0;
      binPowers[bin] = real * real + imaginary * imaginary;
    }
    for (const { firstBin, weights, powers } of rows) {
      let power = 0;
      for (let index = 0; index < weights.length; index++) {
        power += (weights[index] ?? 0) * (binPowers[firstBin + index] ?? 0);
      }
      powers[frame] = power;
    }
  }
  return rows.map(({ powers }) => powers);
}
