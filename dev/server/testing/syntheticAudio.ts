import { randomLcg } from 'd3-random';
import wavefile from 'wavefile';

export interface Tone {
  frequencyHz: number;
  startSec: number;
  endSec: number;
}

/** Returns `durationSec` of silence with `tones` at half of full scale. */
export function createToneSamples(durationSec: number, tones: Tone[], sampleRate: number): Float32Array {
  return Float32Array.from({ length: Math.round(durationSec * sampleRate) }, (_, index) => {
    const timeSec = index / sampleRate;
    const tone = tones.find(({ startSec, endSec }) => timeSec >= startSec && timeSec < endSec);
    return tone ? 0.5 * Math.sin(2 * Math.PI * tone.frequencyHz * timeSec) : 0;
  });
}

/** Returns reproducible white noise whose RMS level is `levelDbfs`. */
export function createNoiseSamples(sampleCount: number, levelDbfs: number, seed: number): Float32Array {
  const random = randomLcg(seed);
  const amplitude = Math.sqrt(3) * 10 ** (levelDbfs / 20);
  return Float32Array.from({ length: sampleCount }, () => amplitude * (2 * random() - 1));
}

/** Returns a copy of `background` with `samples` added from index `offset` on. */
export function mixSamples(background: Float32Array, samples: Float32Array, offset: number): Float32Array {
  return background.map((sample, index) => sample + (samples[index - offset] ?? 0));
}

export function encodeWav(
  channels: Float32Array[],
  sampleRate: number,
  bitDepth: '8' | '16' | '24' | '32f' = '16',
): Buffer {
  const wav = new wavefile.WaveFile();
  // wavefile converts with parseInt, which reads 6e-17 as 6, so the samples are first rounded to 24 bits.
  const roundedChannels = channels.map((channel) =>
    channel.map((sample) => Math.round(sample * 2 ** 23) / 2 ** 23),
  );
  wav.fromScratch(channels.length, sampleRate, '32f', roundedChannels);
  if (bitDepth !== '32f') wav.toBitDepth(bitDepth);
  return Buffer.from(wav.toBuffer());
}
