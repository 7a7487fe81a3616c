import {
  MAX_AUDIO_BYTES,
  MAX_RECORDING_SECONDS,
  MIN_RECORDING_SECONDS,
  RECORDING_OVERSHOOT_SECONDS,
} from '@fernlark/contract';
import { ApiError } from '@fernlark/functions/src/apiError';
import { decodeAudio } from './audioDecoder';
import { readAudioHeader } from './audioHeader';
import { downmixChannels } from './downmix';
import { resampleAudio } from './resample';
import { MODEL_SAMPLE_RATE } from './soundClassifier';

/** Encoder delay and recorder start-up make a file this much shorter or longer than its nominal duration. */
const DURATION_TOLERANCE_SECONDS = 0.2;
/** A file that decodes to this much less than its container declares is truncated or damaged. */
const MAX_MISSING_SECONDS = 0.5;
const MIN_SAMPLE_RATE = 8000;
const MAX_SAMPLE_RATE = 192_000;
const MAX_CHANNEL_COUNT = 8;

function throwInvalidMedia(cause: unknown): never {
  throw new ApiError('invalid_media', 'The body is not a complete audio file in a supported format.', {
    cause,
  });
}

function checkDuration(durationSec: number): void {
  const actual = `The recording lasts ${durationSec.toFixed(1)} s`;
  if (durationSec < MIN_RECORDING_SECONDS - DURATION_TOLERANCE_SECONDS) {
    throw new ApiError('media_too_short', `${actual}; the minimum is ${MIN_RECORDING_SECONDS} s.`);
  }
  if (durationSec > MAX_RECORDING_SECONDS + RECORDING_OVERSHOOT_SECONDS + DURATION_TOLERANCE_SECONDS) {
    throw new ApiError('media_too_long', `${actual}; the maximum is ${MAX_RECORDING_SECONDS} s.`);
  }
}

function checkFormat(sampleRate: number, channelCount: number): void {
  if (!(
    sampleRate >= MIN_SAMPLE_RATE &&
    sampleRate <= MAX_SAMPLE_RATE &&
    channelCount <= MAX_CHANNEL_COUNT
  )) {
    throw new ApiError(
      'invalid_media',
      `The audio has ${channelCount} channels at ${sampleRate} Hz; expected at most ${MAX_CHANNEL_COUNT} channels at ${MIN_SAMPLE_RATE} to ${MAX_SAMPLE_RATE} Hz.`,
    );
  }
}

/** Subtracts the mean in place. A constant offset would otherwise count as sound. */
function removeDcOffset(samples: Float32Array): void {
  let sum = 0;
  for (let index = 0; index < samples.length; index++) sum += samples[index] ?? 0;
  if (!Number.isFinite(sum)) throw new ApiError('invalid_media', 'The audio holds NaN or infinite samples.');
  const mean = sum / samples.length;
  for (let index = 0; index < samples.length; index++) samples[index] = (samples[index] ?? 0) - mean;
}

/** Validates and decodes `audio` to mono samples at `MODEL_SAMPLE_RATE`, or throws an `ApiError`. */
export async function readRecording(audio: Buffer): Promise<Float32Array> {
  if (audio.length > MAX_AUDIO_BYTES) {
    throw new ApiError(
      'payload_too_large',
      `The audio has ${audio.length} bytes; the maximum is ${MAX_AUDIO_BYTES}.`,
    );
  }
  const header = await readAudioHeader(audio).catch(throwInvalidMedia);
  checkFormat(header.sampleRate, header.channelCount);
  checkDuration(header.durationSec);

  // The codec's own values can differ from the container's, so they are checked too.
  const { channelData, sampleRate } = await decodeAudio(audio, header.isWebm).catch(throwInvalidMedia);
  const durationSec = (channelData[0]?.length ?? 0) / (sampleRate || 1);
  if (durationSec < header.durationSec - MAX_MISSING_SECONDS) {
    throw new ApiError(
      'invalid_media',
      `The audio is truncated: ${durationSec.toFixed(1)} s of ${header.durationSec.toFixed(1)} s decode.`,
    );
  }
  checkFormat(sampleRate, channelData.length);
  checkDuration(durationSec);

  const samples = downmixChannels(channelData);
  removeDcOffset(samples);
  return resampleAudio(samples, sampleRate, MODEL_SAMPLE_RATE);
}
