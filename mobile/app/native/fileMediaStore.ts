import type { MediaStore } from '@fernlark/mobile/app/dependencies';
import { Directory, File, Paths } from 'expo-file-system';
import { deleteIfExists } from './deleteIfExists';

const DIRECTORY_NAME = 'media';
/** Where Expo's capture libraries write. The rest of the cache holds the map tiles that serve offline. */
const CAPTURE_DIRECTORY_NAMES = ['Audio', 'ExpoAudio', 'Camera', 'ImagePicker', 'ImageManipulator'];

/** Stores files in the document directory, which the system backs up and never purges. */
export function createFileMediaStore(): MediaStore {
  const directory = new Directory(Paths.document, DIRECTORY_NAME);

  /** `File.write` is not atomic on iOS, so the file is renamed when complete. The orphan sweep removes a partial one. */
  function writeTemporaryFile(path: string, bytes: Uint8Array): File {
    const file = new File(directory, `${path}.partial`);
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
      deleteIfExists(new File(directory, path));
      return Promise.resolve();
    },

    list: () => Promise.resolve(directory.exists ? directory.list().map(({ name }) => name) : []),

    uri: (path) => new File(directory, path).uri,

    removeTemporaryFile: (uri) => deleteIfExists(new File(uri)),

    clearTemporaryFiles() {
      for (const name of CAPTURE_DIRECTORY_NAMES) deleteIfExists(new Directory(Paths.cache, name));
    },
  };
}
