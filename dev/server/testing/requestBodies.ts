import { readFile } from 'node:fs/promises';
import path from 'node:path';
import sharp from 'sharp';
import { ASSET_DIRECTORIES } from '../../../scripts/repositoryPaths';
import { createToneSamples, encodeWav } from './syntheticAudio';

export const SAMPLE_FILES = {
  robin: path.join(ASSET_DIRECTORIES.modelDirectory, 'sample-european-robin.m4a'),
  owl: path.join(ASSET_DIRECTORIES.modelDirectory, 'sample-eastern-screech-owl.mp3'),
  dog: path.join(ASSET_DIRECTORIES.modelDirectory, 'sample-dog.webp'),
};

export function readSample(sampleName: keyof typeof SAMPLE_FILES): Promise<Buffer> {
  return readFile(SAMPLE_FILES[sampleName]);
}

export function createToneWav(): Buffer {
  const sampleRate = 32_000;
  return encodeWav(
    [createToneSamples(5, [{ frequencyHz: 4000, startSec: 1, endSec: 3 }], sampleRate)],
    sampleRate,
  );
}

/** Returns a JPEG of a white square on a green background. */
export function createSquareImage(): Promise<Buffer> {
  return sharp({ create: { width: 100, height: 100, channels: 3, background: 'white' } })
    .extend({ top: 70, bottom: 70, left: 110, right: 110, background: 'green' })
    .jpeg()
    .toBuffer();
}

export function createChatRequest(question = 'What does it eat?') {
  return { species: { scientificName: 'Strix aluco', commonName: 'Tawny Owl' }, messages: [], question };
}
