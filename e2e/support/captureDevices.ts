import { writeFile } from 'node:fs/promises';
import { encodeWav } from '@fernlark/dev/server/testing/syntheticAudio';
import { readSample } from '@fernlark/dev/server/testing/requestBodies';
import decode from 'audio-decode';
import sharp from 'sharp';
import { CAMERA_FILE, MICROPHONE_FILE } from './browserSettings';

export type SoundName = 'robin' | 'owl';

const SILENCE = { channelData: [new Float32Array(48_000)], sampleRate: 48_000 };

/** Points the camera at the sample dog. One JPEG is a valid MJPEG video. */
export async function writeCameraInput(): Promise<void> {
  await writeFile(
    CAMERA_FILE,
    await sharp(await readSample('dog'))
      .resize(720, 960)
      .jpeg()
      .toBuffer(),
  );
}

/** Sets what the next recording hears. */
export async function setMicrophoneInput(input: SoundName | 'silence'): Promise<void> {
  const { channelData, sampleRate } = input === 'silence' ? SILENCE : await decode(await readSample(input));
  await writeFile(MICROPHONE_FILE, encodeWav(channelData, sampleRate));
}
