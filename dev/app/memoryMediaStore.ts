import type { MediaStore } from '@fernlark/mobile/app/dependencies';

type Bytes = Uint8Array<ArrayBuffer>;

export type MemoryMediaStore = ReturnType<typeof createMemoryMediaStore>;

/** Keeps files in memory. `temporaryFiles` stands for the cache directory, by URI. */
export function createMemoryMediaStore() {
  const files = new Map<string, Bytes>();
  const temporaryFiles = new Map<string, Bytes>();
  /** `directoryUri` changes on an iOS update. */
  const disk = { directoryUri: 'file:///documents/first-install', isFull: false };

  const store: MediaStore = {
    put(path, source) {
      if (disk.isFull) return Promise.reject(new Error('ENOSPC: no space left on device'));
      const bytes = 'temporaryUri' in source ? temporaryFiles.get(source.temporaryUri) : source;
      if (!bytes) return Promise.reject(new Error(`The source file of ${path} does not exist.`));
      if ('temporaryUri' in source) temporaryFiles.delete(source.temporaryUri);
      files.set(path, bytes);
      return Promise.resolve();
    },
    get: (path) => Promise.resolve(files.get(path) ?? null),
    remove: (path) => Promise.resolve(void files.delete(path)),
    list: () => Promise.resolve([...files.keys()]),
    uri: (path) => `${disk.directoryUri}/${path}`,
    removeTemporaryFile: (uri) => void temporaryFiles.delete(uri),
    clearTemporaryFiles: () => temporaryFiles.clear(),
  };
  return { ...store, files, temporaryFiles, disk };
}
