import type { FindSeed } from '@fernlark/dev/preview/findSeeds';
import { subHours } from 'date-fns';
import { computeDestinationPoint } from 'geolib';
import { LONDON } from './browserSettings';
import { getSpecies } from './functionsClient';
import { createCatalogSeed, createGpsLocation, createPhotoSeed, createSoundSeed, HERON } from './seeds';

/** Needs `npm run photos:download`. */
export async function readCatalogPhoto(name: string): Promise<Buffer> {
  const { imageUrl } = (await getSpecies(name)).speciesInfo;
  if (!imageUrl) throw new Error(`The catalog has no photo of ${name}. Run npm run photos:download.`);
  return Buffer.from(await (await fetch(imageUrl)).arrayBuffer());
}

function createFields(ageHours: number, distanceMetres: number, bearing: number) {
  return {
    createdAt: subHours(new Date(), ageHours).toISOString(),
    ...createGpsLocation(computeDestinationPoint(LONDON, distanceMetres, bearing)),
  };
}

/** Finds of several days and groups. The first three form a cluster on the map. */
export async function createSampleFinds(): Promise<FindSeed[]> {
  return [
    await createSoundSeed('robin', {
      ...createFields(0, 0, 0),
      notes: 'Singing from the holly by the gate.',
    }),
    await createPhotoSeed(createFields(1, 20, 90), await readCatalogPhoto('Red Fox')),
    await createCatalogSeed({ 'Common Blackbird': 0.91 }, createFields(2, 20, 200)),
    await createCatalogSeed({ [HERON]: 0.37, 'Grey Heron': 0.22 }, createFields(24, 900, 340)),
    await createPhotoSeed(createFields(26, 700, 50), await readCatalogPhoto('Common Kingfisher')),
    await createCatalogSeed({ 'Tawny Owl': 0.84 }, createFields(70, 800, 150)),
    await createCatalogSeed({ 'Common Frog': 0.66 }, createFields(72, 650, 235)),
    await createPhotoSeed({ createdAt: subHours(new Date(), 200).toISOString() }),
  ];
}

/** A pending find and a failed one. The pending one is sent at launch. */
export async function createUnidentifiedSeeds(): Promise<FindSeed[]> {
  const { mediaUrl, fields, result } = await createSoundSeed('robin');
  return [
    { mediaUrl, fields: { ...fields, durationSec: result.durationSec } },
    { mediaUrl, fields, result: { ...result, candidates: [], backgroundSound: 'traffic' } },
  ];
}
