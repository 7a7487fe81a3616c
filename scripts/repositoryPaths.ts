import path from 'node:path';
import { getAssetDirectories } from '@fernlark/functions/src/assetDirectories';

export const REPOSITORY_DIRECTORY = path.dirname(import.meta.dirname);
export const FUNCTIONS_DIRECTORY = path.join(REPOSITORY_DIRECTORY, 'functions');
export const ASSET_DIRECTORIES = getAssetDirectories(FUNCTIONS_DIRECTORY);

/** The published tables that `npm run species:build` compiles; see docs/species.md. */
export const SPECIES_SOURCE_DIRECTORY = path.resolve(
  REPOSITORY_DIRECTORY,
  process.env.SPECIES_SOURCE_DIRECTORY ?? '../shared/species-data',
);
export const PHOTO_MIRROR_DIRECTORY = path.resolve(
  REPOSITORY_DIRECTORY,
  process.env.PHOTO_MIRROR_DIRECTORY ?? '../shared/species-data/photos/thumbs',
);
export const MODEL_MIRROR_DIRECTORY = path.resolve(
  REPOSITORY_DIRECTORY,
  process.env.MODEL_MIRROR_DIRECTORY ?? '../shared/models',
);
