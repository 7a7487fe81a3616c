import { createHash } from 'node:crypto';
import { existsSync } from 'node:fs';
import { readFile } from 'node:fs/promises';
import path from 'node:path';
import type { ImageCredit, SpeciesInfo } from '@fernlark/contract';
import { z } from 'zod';

export const commonsPhotoSchema = z.strictObject({
  /** The file's name on Wikimedia Commons, with underscores for spaces. */
  file: z.string().min(1),
  author: z.string().min(1).optional(),
  licence: z.string().min(1).optional(),
  /** The name of this photo's copy in the photo mirror. */
  mirrorFile: z.string().min(1).optional(),
});
export type CommonsPhoto = z.infer<typeof commonsPhotoSchema>;

export function getImageCredit({ file, author, licence }: CommonsPhoto): ImageCredit {
  return {
    author: author ?? null,
    licence: licence ?? null,
    pageUrl: `https://commons.wikimedia.org/wiki/File:${encodeURIComponent(file)}`,
  };
}

/** The name derives from the Commons file, so a photo that the table has replaced never gets the new credit. */
export function getBundledPhotoPath(photoDirectory: string, photo: CommonsPhoto): string {
  const digest = createHash('sha256').update(photo.file).digest('hex');
  return path.join(photoDirectory, `${digest.slice(0, 16)}.webp`);
}

export type BundledPhoto = Pick<SpeciesInfo, 'imageUrl' | 'imageCredit'>;

/** Both fields are null when `photo` is null or has not been downloaded. */
export async function readBundledPhoto(
  photoDirectory: string,
  photo: CommonsPhoto | null,
): Promise<BundledPhoto> {
  const filePath = photo && getBundledPhotoPath(photoDirectory, photo);
  if (!filePath || !existsSync(filePath)) return { imageUrl: null, imageCredit: null };
  return {
    imageUrl: `data:image/webp;base64,${await readFile(filePath, 'base64')}`,
    imageCredit: getImageCredit(photo),
  };
}
