import { loadSpeciesCatalog } from '@fernlark/functions/src/species/speciesCatalog';
import { ASSET_DIRECTORIES, PHOTO_MIRROR_DIRECTORY } from '../repositoryPaths';
import { downloadPhotoFiles, type PhotoDownloadResult } from './downloadPhotoFiles';

/**
 * Fills the photo directory, commonest species first. The `profiled` scope covers only the species that have a
 * written profile. A photo that fails is reported in the result, not thrown.
 */
export async function downloadPhotos(scope: 'profiled' | 'all'): Promise<PhotoDownloadResult> {
  const catalog = await loadSpeciesCatalog(ASSET_DIRECTORIES);
  const photos = catalog.taxa
    .filter((taxon) => scope === 'all' || catalog.hasProfile(taxon))
    .sort((first, second) => second.commonness - first.commonness)
    .flatMap(({ photo }) => photo ?? []);
  return downloadPhotoFiles(photos, {
    photoDirectory: ASSET_DIRECTORIES.photoDirectory,
    mirrorDirectory: PHOTO_MIRROR_DIRECTORY,
    commonsUrl: 'https://commons.wikimedia.org',
    requestIntervalMs: 500,
    log: console.log,
  });
}
