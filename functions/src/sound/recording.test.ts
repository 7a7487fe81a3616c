import { MAX_AUDIO_BYTES } from '@fernlark/contract';
import { createToneSamples, encodeWav } from '@fernlark/dev/server/testing/syntheticAudio';
import { createSilentM4a, createSilentWebm } from '@fernlark/dev/server/testing/silentAudio';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { ApiError } from '../apiError';
import { readRecording } from './recording';
import { MODEL_SAMPLE_RATE } from './soundClassifier';

function createTone(sampleRate: number, durationSec = 3, frequencyHz = 1000): Float32Array {
  return createToneSamples(durationSec, [{ frequencyHz, startSec: 0, endSec: durationSec }], sampleRate);
}

/** Returns the largest difference from the tone, away from the ends where the resampler fades. */
async function measureToneError(audio: Buffer, gain = 1): Promise<number> {
  const expected = createTone(MODEL_SAMPLE_RATE);
  return (await readRecording(audio))
    .map((sample, index) => Math.abs(sample - gain * (expected[index] ?? 0)))
    .subarray(100, -100)
    .reduce((maximum, error) => Math.max(maximum, error));
}

describe('gives the same samples', () => {
  const tone = createTone(48_000);

  test.each([8000, 11_025, 22_050, 32_000, 44_100, 48_000, 96_000])('at %i Hz', async (sampleRate) => {
    expect(await measureToneError(encodeWav([createTone(sampleRate)], sampleRate))).toBeLessThan(0.005);
  });

  test.each(['8', '16', '24', '32f'] as const)('at bit depth %s', async (bitDepth) => {
    expect(await measureToneError(encodeWav([tone], 48_000, bitDepth))).toBeLessThan(0.02);
  });

  test('with an inverted channel', async () => {
    expect(await measureToneError(encodeWav([tone, tone.map((sample) => -sample)], 48_000))).toBeLessThan(
      0.005,
    );
  });

  test('with a dead channel, at half the level', async () => {
    expect(await measureToneError(encodeWav([tone.map(() => 0), tone], 48_000), 0.5)).toBeLessThan(0.005);
  });

  test('with a DC offset', async () => {
    expect(await measureToneError(encodeWav([tone.map((sample) => sample + 0.3)], 48_000))).toBeLessThan(
      0.005,
    );
  });
});

test('removes ultrasound instead of aliasing it', async () => {
  expect(await measureToneError(encodeWav([createTone(96_000, 3, 28_000)], 96_000), 0)).toBeLessThan(0.005);
});

describe.each([
  ['m4a', (durationSec: number) => createSilentM4a(durationSec)],
  ['WebM without a declared duration', createSilentWebm],
  ['WAV', (durationSec: number) => encodeWav([new Float32Array(durationSec * 8000)], 8000)],
])('%s', (_format, createAudio) => {
  test.each([3, 31])('of %i s is accepted', async (durationSec) => {
    const samples = await readRecording(await createAudio(durationSec));
    expect(samples.length / MODEL_SAMPLE_RATE).toBeCloseTo(durationSec, 1);
  });

  test.each([
    [2, 'media_too_short'],
    [32, 'media_too_long'],
  ])('of %i s is refused with %s', async (durationSec, code) => {
    await expect(readRecording(await createAudio(durationSec))).rejects.toMatchObject({ code });
  });
});

test.each([
  ['m4a', createSilentM4a],
  ['WebM', createSilentWebm],
])('refuses an hour in a small %s file', async (_format, createAudio) => {
  await expect(readRecording(await createAudio(3600))).rejects.toMatchObject({ code: 'media_too_long' });
});

test('refuses an oversized body', async () => {
  await expect(readRecording(Buffer.alloc(MAX_AUDIO_BYTES + 1))).rejects.toMatchObject({
    code: 'payload_too_large',
  });
});

test.each<[string, () => Buffer | Promise<Buffer>]>([
  ['an empty body', () => Buffer.alloc(0)],
  ['text', () => Buffer.from('This is not audio.'.repeat(100))],
  ['an m4a cut before its index', async () => (await createSilentM4a(12)).subarray(0, 2000)],
  ['an m4a cut after its index', async () => (await createSilentM4a(12, 'in-memory')).subarray(0, -1500)],
  ['NaN samples', () => encodeWav([createTone(8000).fill(NaN, 10, 20)], 8000, '32f')],
  ['a sample rate of 100 Hz', () => encodeWav([createTone(100)], 100)],
])('refuses %s as invalid', async (_name, createAudio) => {
  await expect(readRecording(await createAudio())).rejects.toMatchObject({ code: 'invalid_media' });
});

test('survives a sample table that exhausts the decoder, and decodes the next file', async () => {
  const audio = await createSilentM4a(5);
  const tableOffset = audio.indexOf('stsz');
  audio.writeUInt32BE(6, tableOffset + 8);
  audio.writeUInt32BE(400_000_000, tableOffset + 12);
  await expect(readRecording(audio)).rejects.toBeInstanceOf(ApiError);
  expect(await measureToneError(encodeWav([createTone(48_000)], 48_000))).toBeLessThan(0.005);
});

test('decodes a corrupted m4a or refuses it with a typed error', async () => {
  const original = await createSilentM4a(4);
  const corruptions = fc.array(fc.tuple(fc.nat(original.length - 1), fc.nat(255)), {
    minLength: 1,
    maxLength: 6,
  });
  await fc.assert(
    fc.asyncProperty(corruptions, async (changes) => {
      const audio = Buffer.from(original);
      for (const [offset, byte] of changes) audio[offset] = byte;
      const outcome = await readRecording(audio).catch((error: unknown) => error);
      expect(outcome instanceof Float32Array || outcome instanceof ApiError).toBe(true);
    }),
    { seed: 3, numRuns: 60 },
  );
});
