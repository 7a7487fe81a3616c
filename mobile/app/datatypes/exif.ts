import { isValid, parse } from 'date-fns';
import { z } from 'zod';
import type { GalleryOrigin } from './find';
import { positionSchema, type Position } from './position';

const gpsTagsSchema = z.object({
  GPSLatitude: z.number(),
  GPSLongitude: z.number(),
  GPSLatitudeRef: z.string().optional(),
  GPSLongitudeRef: z.string().optional(),
});

function readPosition(exif: Record<string, unknown>): Position | null {
  const tags = gpsTagsSchema.safeParse(exif).data;
  // Android reports 0, 0 for a position that it has removed.
  if (!tags || (tags.GPSLatitude === 0 && tags.GPSLongitude === 0)) return null;
  // iOS reports unsigned values with a hemisphere tag; Android's values are already signed.
  const latitude = tags.GPSLatitudeRef === 'S' ? -Math.abs(tags.GPSLatitude) : tags.GPSLatitude;
  const longitude = tags.GPSLongitudeRef === 'W' ? -Math.abs(tags.GPSLongitude) : tags.GPSLongitude;
  return positionSchema.safeParse({ latitude, longitude }).data ?? null;
}

function readTakenAt({ DateTimeOriginal }: Record<string, unknown>): string | null {
  if (typeof DateTimeOriginal !== 'string') return null;
  const date = parse(DateTimeOriginal, 'yyyy:MM:dd HH:mm:ss', new Date());
  return isValid(date) ? date.toISOString() : null;
}

export function readGalleryOrigin(exif: Record<string, unknown>): GalleryOrigin {
  return { position: readPosition(exif), takenAt: readTakenAt(exif) };
}
