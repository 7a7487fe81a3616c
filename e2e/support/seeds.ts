import { randomUUID } from 'node:crypto';
import type { IdentifiedCandidate } from '@fernlark/contract';
import type { FindSeed } from '@fernlark/dev/preview/findSeeds';
import { readSample } from '@fernlark/dev/server/testing/requestBodies';
import type { Find, FindLocation } from '@fernlark/mobile/app/datatypes/find';
import type { Position } from '@fernlark/mobile/app/datatypes/position';
import sharp from 'sharp';
import { getSpecies, identifyPhoto, identifySound } from './functionsClient';
import type { SoundName } from './captureDevices';

export const ROBIN = 'European Robin';
export const OWL = 'Eastern Screech-Owl';
export const HERON = 'Black-crowned Night Heron';

function toDataUrl(bytes: Buffer): string {
  return `data:;base64,${bytes.toString('base64')}`;
}

export function createGpsLocation({ latitude, longitude }: Position): FindLocation {
  return { lat: latitude, lng: longitude, locationSource: 'gps' };
}

/** A sample recording, identified by the real model. */
export async function createSoundSeed(soundName: SoundName, fields: Partial<Find> = {}) {
  const audio = await readSample(soundName);
  return {
    mediaUrl: toDataUrl(audio),
    fields: { method: 'sound', ...fields },
    result: await identifySound(audio),
  } satisfies FindSeed;
}

/** A photo, by default the sample dog, identified by the real model. */
export async function createPhotoSeed(fields: Partial<Find> = {}, image?: Buffer): Promise<FindSeed> {
  const { data: jpeg, info } = await sharp(image ?? (await readSample('dog')))
    .jpeg()
    .toBuffer({ resolveWithObject: true });
  return {
    mediaUrl: toDataUrl(jpeg),
    fields: { method: 'photo', aspectRatio: info.width / info.height, ...fields },
    result: await identifyPhoto(jpeg),
  };
}

/** Candidates with the catalog's content, for species that have no sample recording. */
export async function createCatalogCandidates(confidenceByName: Record<string, number>) {
  const candidates: IdentifiedCandidate[] = [];
  for (const [index, [name, confidence]] of Object.entries(confidenceByName).entries()) {
    const fields = { rank: index + 1, confidence, startSec: index, endSec: index + 2, isUnusualHere: false };
    candidates.push({ ...(await getSpecies(name)), ...fields, id: randomUUID() });
  }
  return candidates;
}

/** The robin recording, with catalog candidates in place of the model's. */
export async function createCatalogSeed(
  confidenceByName: Record<string, number>,
  fields: Partial<Find> = {},
) {
  const seed = await createSoundSeed('robin', fields);
  return { ...seed, result: { ...seed.result, candidates: await createCatalogCandidates(confidenceByName) } };
}
