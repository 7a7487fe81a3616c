import type { MediaStore } from '@fernlark/mobile/app/dependencies';
import { Directory, File, Paths } from 'expo-file-system';

const DIRECTORY_NAME = 'media';

/** Stores files in the document directory, which the system backs up and never purges. */
export function createFileMediaStore(): MediaStore {
  const directory = new Directory(Paths.document, DIRECTORY_NAME);

  /** `File.write` is not atomic on iOS, so bytes go to the cache first and are then moved. */
  function writeTemporaryFile(path: string, bytes: Uint8Array): File {
    const file = new File(Paths.cache, `${path}.partial`);
    file.write(bytes);
    return file;
  }

  return {
    async put(path, source) {
      directory.create({ idempotent: true });
      const file =
        'temporaryUri' in source ? new File(source.temporaryUri) : writeTemporaryFile(path, source);
      await file.move(new File(directory, path), { overwrite: true });
    },

    async get(path) {
      const file = new File(directory, path);
      return file.exists ? await file.bytes() : null;
    },

    remove(path) {
      const file = new File(directory, path);
      if (file.exists) file.delete();
      return Promise.resolve();
    },

    list: () => Promise.resolve(directory.exists ? directory.list().map(({ name }) => name) : []),

    uri: (path) => new File(directory, path).uri,
  };
}
