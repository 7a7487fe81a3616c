import path from 'node:path';

export interface AssetDirectories {
  /** The committed species table, profiles and chat content. */
  dataDirectory: string;
  modelDirectory: string;
  photoDirectory: string;
}

/** `rootDirectory` is the functions workspace or a deployable bundle; both have the same layout. */
export function getAssetDirectories(rootDirectory: string): AssetDirectories {
  return {
    dataDirectory: path.join(rootDirectory, 'data'),
    modelDirectory: path.join(rootDirectory, 'assets', 'models'),
    photoDirectory: path.join(rootDirectory, 'assets', 'photos'),
  };
}
