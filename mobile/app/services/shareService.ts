import { getFilePaths, MEDIA_TYPES, type Find } from '@fernlark/mobile/app/datatypes/find';
import { formatCsv, formatGpx } from '@fernlark/mobile/app/datatypes/findExport';
import type { AppDependencies } from '@fernlark/mobile/app/dependencies';
import { format } from 'date-fns';

const UNSAFE_FILE_NAME_CHARACTERS = /[\\/:*?"<>|#%]/g;

function formatFileNameDate(date: Date | string): string {
  return format(date, 'yyyy-MM-dd');
}

export function createShareService({
  mediaStore,
  fileSharer,
}: Pick<AppDependencies, 'mediaStore' | 'fileSharer'>) {
  return {
    shareCsv: (finds: readonly Find[]) =>
      fileSharer.shareFile(
        `fernlark-finds-${formatFileNameDate(new Date())}.csv`,
        'text/csv',
        formatCsv(finds),
      ),

    shareGpx: (finds: readonly Find[], unidentifiedName: string) =>
      fileSharer.shareFile(
        `fernlark-finds-${formatFileNameDate(new Date())}.gpx`,
        'application/gpx+xml',
        formatGpx(finds, unidentifiedName),
      ),

    /** Shares the media under `name`. Stored media has no metadata, so no position goes with it. */
    async shareMedia(find: Find, name: string): Promise<void> {
      const bytes = await mediaStore.get(find.mediaPath);
      if (!bytes) throw new Error(`Media file ${find.mediaPath} is missing.`);
      const baseName = `${name.replace(UNSAFE_FILE_NAME_CHARACTERS, '-')} ${formatFileNameDate(find.createdAt)}`;
      await fileSharer.shareFile(getFilePaths(baseName)[find.method], MEDIA_TYPES[find.method], bytes);
    },
  };
}
