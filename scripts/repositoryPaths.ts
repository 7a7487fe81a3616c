import path from 'node:path';
import { getAssetDirectories } from '@fernlark/functions/src/assetDirectories';

export const REPOSITORY_DIRECTORY = path.dirname(import.meta.dirname);
export const FUNCTIONS_DIRECTORY = path.join(REPOSITORY_DIRECTORY, 'functions');
export const ASSET_DIRECTORIES = getAssetDirectories(FUNCTIONS_DIRECTORY);
