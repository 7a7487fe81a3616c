import path from 'node:path';
import { getAssetDirectories } from '@fernlark/functions/src/assetDirectories';

const REPOSITORY_DIRECTORY = path.resolve(import.meta.dirname, '..', '..');

export const ASSET_DIRECTORIES = getAssetDirectories(path.join(REPOSITORY_DIRECTORY, 'functions'));

/** The published tables that `npm run species:build` compiles; see docs/species.md. */
export const SOURCE_DIRECTORY = path.resolve(
  REPOSITORY_DIRECTORY,
  process.env.SPECIES_SOURCE_DIRECTORY ?? '../shared/species-data',
);

export const PHOTO_MIRROR_DIRECTORY = path.resolve(
  REPOSITORY_DIRECTORY,
  process.env.PHOTO_MIRROR_DIRECTORY ?? '../shared/species-data/photos/thumbs',
);
