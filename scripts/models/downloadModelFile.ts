import { createHash } from 'node:crypto';
import { createReadStream, createWriteStream, existsSync } from 'node:fs';
import { rename, rm } from 'node:fs/promises';
import path from 'node:path';
import { pipeline } from 'node:stream/promises';
import type { ModelFile } from './modelManifest';

export interface DownloadSettings {
  modelDirectory: string;
  /** Where this directory exists, files are copied from it and no URL is requested. */
  mirrorDirectory: string;
  log: (message: string) => void;
}

const PROGRESS_STEP_BYTES = 10_000_000;

function formatMegabytes(byteCount: number): string {
  return `${(byteCount / 1e6).toFixed(1)} MB`;
}

async function* fetchChunks(url: string): AsyncIterable<Uint8Array> {
  const response = await fetch(url);
  if (!response.ok || !response.body) {
    await response.body?.cancel();
    throw new Error(`HTTP status ${response.status}`);
  }
  yield* response.body;
}

export async function hasValidFile(file: ModelFile, modelDirectory: string): Promise<boolean> {
  const filePath = path.join(modelDirectory, file.fileName);
  if (!existsSync(filePath)) return false;
  const hash = createHash('sha256');
  await pipeline(createReadStream(filePath), hash);
  return hash.digest('hex') === file.sha256;
}

/** Writes to a temporary file and renames it once verified, so that an interrupted run leaves no partial model. */
async function writeVerifiedFile(
  file: ModelFile,
  source: AsyncIterable<Uint8Array>,
  { modelDirectory, log }: DownloadSettings,
): Promise<void> {
  async function* verifyChunks(chunks: AsyncIterable<Uint8Array>): AsyncIterable<Uint8Array> {
    const hash = createHash('sha256');
    let byteCount = 0;
    let nextProgressBytes = PROGRESS_STEP_BYTES;
    for await (const chunk of chunks) {
      byteCount += chunk.length;
      if (byteCount > file.byteCount) throw new Error(`More than the expected ${file.byteCount} bytes`);
      if (byteCount >= nextProgressBytes) {
        log(`  ${formatMegabytes(byteCount)} of ${formatMegabytes(file.byteCount)}`);
        nextProgressBytes += PROGRESS_STEP_BYTES;
      }
      hash.update(chunk);
      yield chunk;
    }
    if (hash.digest('hex') !== file.sha256) throw new Error('SHA-256 mismatch');
  }

  const filePath = path.join(modelDirectory, file.fileName);
  const temporaryPath = `${filePath}.partial`;
  try {
    await pipeline(source, verifyChunks, createWriteStream(temporaryPath));
    await rename(temporaryPath, filePath);
  } finally {
    await rm(temporaryPath, { force: true });
  }
}

/** Fetches `file` from the mirror or from the first URL that serves it intact. The error names every source. */
export async function downloadModelFile(file: ModelFile, settings: DownloadSettings): Promise<void> {
  const usesMirror = existsSync(settings.mirrorDirectory);
  const locations = usesMirror ? [path.join(settings.mirrorDirectory, file.fileName)] : file.urls;
  settings.log(
    `${usesMirror ? 'Copying' : 'Downloading'} ${file.fileName} (${formatMegabytes(file.byteCount)})`,
  );

  const reasons: string[] = [];
  for (const location of locations) {
    try {
      return await writeVerifiedFile(
        file,
        usesMirror ? createReadStream(location) : fetchChunks(location),
        settings,
      );
    } catch (error) {
      reasons.push(`${location}: ${String(error)}`);
    }
  }
  throw new Error(reasons.join('; '));
}
