import { existsSync } from 'node:fs';
import { mkdir, readFile, rename, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { setTimeout } from 'node:timers/promises';
import { getBundledPhotoPath, type CommonsPhoto } from '@fernlark/functions/src/species/speciesPhotos';
import sharp from 'sharp';

export interface PhotoDownloadSettings {
  photoDirectory: string;
  /** Where this directory exists, photos are copied from it and no URL is requested. */
  mirrorDirectory: string;
  /** The origin of Wikimedia Commons. */
  commonsUrl: string;
  /** The pause after each request. */
  requestIntervalMs: number;
  log: (message: string) => void;
}

export interface PhotoDownloadResult {
  savedCount: number;
  failures: { file: string; reason: string }[];
  /** True when the download gave up before it had tried every photo. */
  isInterrupted: boolean;
}

const PHOTO_SIDE_PIXELS = 400;
/** The smallest of Wikimedia's standard thumbnail widths above `PHOTO_SIDE_PIXELS`. Other widths are throttled. */
const THUMBNAIL_WIDTH_PIXELS = 500;
const USER_AGENT =
  'FernlarkPhotoDownloader/1.0 (bundles credited species photos for the Fernlark wildlife app)';
const REQUEST_TIMEOUT_MS = 30_000;
const MAX_ATTEMPT_COUNT = 3;
const DEFAULT_RETRY_SECONDS = 5;
/** This many failures in a row mean that the network or the host is down. */
const MAX_CONSECUTIVE_FAILURE_COUNT = 10;
const PROGRESS_STEP_COUNT = 100;

class HttpStatusError extends Error {
  constructor(readonly status: number) {
    super(`HTTP status ${status}`);
  }
}

/** Waits and tries again when the host answers 429, for as long as its Retry-After header asks. */
async function fetchThumbnail(
  photo: CommonsPhoto,
  { commonsUrl }: PhotoDownloadSettings,
): Promise<ArrayBuffer> {
  const url = `${commonsUrl}/wiki/Special:FilePath/${encodeURIComponent(photo.file)}?width=${THUMBNAIL_WIDTH_PIXELS}`;
  for (let attempt = 1; ; attempt++) {
    const response = await fetch(url, {
      headers: { 'User-Agent': USER_AGENT },
      signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
    });
    if (response.ok) return response.arrayBuffer();
    await response.body?.cancel();
    if (response.status !== 429 || attempt === MAX_ATTEMPT_COUNT) throw new HttpStatusError(response.status);
    const retrySeconds = Number(response.headers.get('retry-after') ?? Number.NaN);
    await setTimeout((Number.isNaN(retrySeconds) ? DEFAULT_RETRY_SECONDS : retrySeconds) * 1000);
  }
}

async function fetchPhoto(photo: CommonsPhoto, settings: PhotoDownloadSettings): Promise<Buffer> {
  try {
    return await sharp(await fetchThumbnail(photo, settings))
      .rotate()
      .resize(PHOTO_SIDE_PIXELS, PHOTO_SIDE_PIXELS, { fit: 'inside', withoutEnlargement: true })
      .webp()
      .toBuffer();
  } finally {
    await setTimeout(settings.requestIntervalMs);
  }
}

/** Saves each missing photo in the given order, one at a time. A later run continues where this one stopped. */
export async function downloadPhotoFiles(
  photos: CommonsPhoto[],
  settings: PhotoDownloadSettings,
): Promise<PhotoDownloadResult> {
  const { photoDirectory, mirrorDirectory, log } = settings;
  const usesMirror = existsSync(mirrorDirectory);
  const result: PhotoDownloadResult = { savedCount: 0, failures: [], isInterrupted: false };
  let consecutiveFailureCount = 0;
  await mkdir(photoDirectory, { recursive: true });

  for (const photo of photos) {
    const filePath = getBundledPhotoPath(photoDirectory, photo);
    const mirrorPath = usesMirror && photo.mirrorFile && path.join(mirrorDirectory, photo.mirrorFile);
    if (existsSync(filePath) || (usesMirror && !mirrorPath)) continue;
    if (consecutiveFailureCount === MAX_CONSECUTIVE_FAILURE_COUNT) return { ...result, isInterrupted: true };
    try {
      // The rename keeps an interrupted run from leaving a partial photo under the final name.
      await writeFile(
        `${filePath}.partial`,
        await (mirrorPath ? readFile(mirrorPath) : fetchPhoto(photo, settings)),
      );
      await rename(`${filePath}.partial`, filePath);
      consecutiveFailureCount = 0;
      if (++result.savedCount % PROGRESS_STEP_COUNT === 0) log(`Saved ${result.savedCount} species photos.`);
    } catch (error) {
      // A deleted file stays missing on every run, so it must not count as an outage.
      const isDeleted = error instanceof HttpStatusError && error.status === 404;
      if (!isDeleted) consecutiveFailureCount++;
      result.failures.push({ file: photo.file, reason: String(error) });
    }
  }
  return result;
}
