import manifestEntries from './modelManifest.json';

export interface ModelFile {
  fileName: string;
  byteCount: number;
  sha256: string;
  /** Tried in order. */
  urls: string[];
  author: string;
  licence: string;
  /** Sample media for tests and benchmarks. It is never deployed. */
  isTestOnly: boolean;
}

export const MODEL_FILES: ModelFile[] = manifestEntries;
