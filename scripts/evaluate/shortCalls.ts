import { createNoiseSamples, encodeWav, mixSamples } from '@fernlark/dev/server/testing/syntheticAudio';
import { readRecording } from '@fernlark/functions/src/sound/recording';
import { MODEL_SAMPLE_RATE } from '@fernlark/functions/src/sound/soundClassifier';
import { randomLcg } from 'd3-random';

const CALL_SAMPLE_COUNT = 2.5 * MODEL_SAMPLE_RATE;
const CLIP_SAMPLE_COUNT = 30 * MODEL_SAMPLE_RATE;
const NOISE_LEVEL_DBFS = -50;

function findLoudestCall(samples: Float32Array): Float32Array {
  let energy = 0;
  let bestEnergy = 0;
  let bestStart = 0;
  for (const [index, sample] of samples.entries()) {
    energy += sample ** 2 - (samples[index - CALL_SAMPLE_COUNT] ?? 0) ** 2;
    if (energy > bestEnergy) {
      bestEnergy = energy;
      bestStart = Math.max(0, index + 1 - CALL_SAMPLE_COUNT);
    }
  }
  return samples.subarray(bestStart, bestStart + CALL_SAMPLE_COUNT);
}

/** Returns a function that places the loudest 2.5 s of a recording at a seeded offset in 30 s of noise. */
export function createShortCallGenerator(seed: number): (audio: Buffer) => Promise<Buffer> {
  const random = randomLcg(seed);
  return async (audio) => {
    const call = findLoudestCall(await readRecording(audio));
    const offset = Math.floor(random() * (CLIP_SAMPLE_COUNT - CALL_SAMPLE_COUNT));
    const noise = createNoiseSamples(CLIP_SAMPLE_COUNT, NOISE_LEVEL_DBFS, random());
    return encodeWav([mixSamples(noise, call, offset)], MODEL_SAMPLE_RATE, '32f');
  };
}
