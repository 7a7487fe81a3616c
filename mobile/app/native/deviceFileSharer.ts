import type { FileSharer } from '@fernlark/mobile/app/dependencies';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

export const deviceFileSharer: FileSharer = {
  async shareFile(fileName, mimeType, content) {
    // Android's receiving app reads the file after `shareAsync` resolves, so it is removed on the next share.
    const directory = new Directory(Paths.cache, 'shared');
    if (directory.exists) directory.delete();
    directory.create();
    const file = new File(directory, fileName);
    file.write(content);
    await shareAsync(file.uri, { mimeType, dialogTitle: fileName });
  },
};
