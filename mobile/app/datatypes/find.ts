import { backgroundSoundSchema, taxonGroupSchema } from '@fernlark/contract';
import { z } from 'zod';
import { positionSchema, type Position } from './position';

export const MAX_NOTES_LENGTH = 500;

const failureReasonSchema = z.enum([
  'offline',
  'timeout',
  'unauthorized',
  'notEntitled',
  'rateLimited',
  'invalidMedia',
  'noAnimal',
  'server',
  'storage',
]);
export type FailureReason = z.infer<typeof failureReasonSchema>;

/** A copy of the chosen candidate's names, so that lists and the map read no other record. */
const chosenSpeciesSchema = z.object({
  commonName: z.string(),
  scientificName: z.string(),
  taxonGroup: taxonGroupSchema,
  /** Null for a species that the user picked by name. */
  confidence: z.number().nullable(),
  photoPath: z.string().nullable(),
});
type ChosenSpecies = z.infer<typeof chosenSpeciesSchema>;

const galleryOriginSchema = z.object({
  position: positionSchema.nullable(),
  takenAt: z.iso.datetime().nullable(),
});
/** The EXIF position and date of a photo from the gallery. */
export type GalleryOrigin = z.infer<typeof galleryOriginSchema>;

/** Every path is relative to the `MediaStore`. */
export const findSchema = z.object({
  id: z.uuid(),
  createdAt: z.iso.datetime(),
  method: z.enum(['sound', 'photo']),
  status: z.enum(['pending', 'identified', 'failed']),
  mediaPath: z.string(),
  thumbnailPath: z.string().nullable(),
  spectrogramPath: z.string().nullable(),
  /** The photos of all candidates. Finds share these files. */
  speciesPhotoPaths: z.array(z.string()),
  durationSec: z.number().nullable(),
  /** Width divided by height, for a photo. */
  aspectRatio: z.number().positive().nullable(),
  galleryOrigin: galleryOriginSchema.nullable(),
  lat: z.number().nullable(),
  lng: z.number().nullable(),
  locationSource: z.enum(['gps', 'manual', 'exif', 'none']),
  chosenCandidateId: z.uuid().nullable(),
  species: chosenSpeciesSchema.nullable(),
  failureReason: failureReasonSchema.nullable(),
  backgroundSound: backgroundSoundSchema.nullable(),
  notes: z.string().max(MAX_NOTES_LENGTH),
  practice: z.object({ streak: z.int().nonnegative(), dueAt: z.iso.datetime() }).nullable(),
});
export type Find = z.infer<typeof findSchema>;
export type FindMethod = Find['method'];
export type IdentifiedFind = Find & { species: ChosenSpecies };
export type FindLocation = Pick<Find, 'lat' | 'lng' | 'locationSource'>;

export const NO_LOCATION: FindLocation = { lat: null, lng: null, locationSource: 'none' };

export function createLocation(position: Position | null, source: 'gps' | 'manual' | 'exif'): FindLocation {
  return position ? { lat: position.latitude, lng: position.longitude, locationSource: source } : NO_LOCATION;
}

export function getPosition({ lat, lng }: Find): Position | null {
  return lat === null || lng === null ? null : { latitude: lat, longitude: lng };
}

export function isIdentified(find: Find): find is IdentifiedFind {
  return find.species !== null;
}

/** The names of a find's own files start with its id, which lets the orphan sweep attribute them. */
export function getFilePaths(findId: string) {
  return {
    sound: `${findId}.m4a`,
    photo: `${findId}.jpg`,
    thumbnail: `${findId}-thumbnail.jpg`,
    spectrogram: `${findId}-spectrogram.webp`,
  };
}

export function getReferencedPaths(find: Find): string[] {
  return [find.mediaPath, find.thumbnailPath, find.spectrogramPath, ...find.speciesPhotoPaths].filter(
    (path) => path !== null,
  );
}

export const MEDIA_TYPES = { sound: 'audio/mp4', photo: 'image/jpeg' } as const;

export function createPendingFind(id: string, method: FindMethod, createdAt: Date): Find {
  return {
    id,
    createdAt: createdAt.toISOString(),
    method,
    status: 'pending',
    mediaPath: getFilePaths(id)[method],
    thumbnailPath: null,
    spectrogramPath: null,
    speciesPhotoPaths: [],
    durationSec: null,
    aspectRatio: null,
    galleryOrigin: null,
    ...NO_LOCATION,
    chosenCandidateId: null,
    species: null,
    failureReason: null,
    backgroundSound: null,
    notes: '',
    practice: null,
  };
}
