import { mkdir } from 'node:fs/promises';
import { downloadModelFile, hasValidFile, type DownloadSettings } from './downloadModelFile';
import type { ModelFile } from './modelManifest';

export interface ModelFailure {
  fileName: string;
  reason: string;
}

/** Fetches each of `files` that is missing or damaged, and returns those that failed. */
export async function downloadModelFiles(
  files: ModelFile[],
  settings: DownloadSettings,
): Promise<ModelFailure[]> {
  await mkdir(settings.modelDirectory, { recursive: true });
  const failures: ModelFailure[] = [];
  for (const file of files) {
    if (await hasValidFile(file, settings.modelDirectory)) continue;
    try {
      await downloadModelFile(file, settings);
    } catch (error) {
      failures.push({ fileName: file.fileName, reason: String(error) });
    }
  }
  return failures;
}
