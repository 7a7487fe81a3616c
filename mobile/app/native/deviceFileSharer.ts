import type { FileSharer } from '@fernlark/mobile/app/dependencies';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { deleteIfExists } from './deleteIfExists';

const DIRECTORY_NAME = 'shared';

function removeSharedFile(): void {
  deleteIfExists(new Directory(Paths.cache, DIRECTORY_NAME));
}

export const deviceFileSharer: FileSharer = {
  removeSharedFile,

  /** Keeps the file, because Android's receiving app reads it after `shareAsync` resolves. */
  async shareFile(fileName, mimeType, content) {
    removeSharedFile();
    const file = new File(Paths.cache, DIRECTORY_NAME, fileName);
    file.create({ intermediates: true });
    file.write(content);
    await shareAsync(file.uri, { mimeType, dialogTitle: fileName });
  },
};
