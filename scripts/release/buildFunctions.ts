import { existsSync } from 'node:fs';
import { copyFile, cp } from 'node:fs/promises';
import path from 'node:path';
import { getAssetDirectories } from '@fernlark/functions/src/assetDirectories';
import { PHOTO_MODEL_FILE_NAMES } from '@fernlark/functions/src/photo/photoModelFiles';
import { build } from 'esbuild';
import { execa } from 'execa';
import { downloadModels, formatModelFailures } from '../models/downloadModels';
import { ASSET_DIRECTORIES, REPOSITORY_DIRECTORY } from '../repositoryPaths';
import { createBundleDirectory, getBuildOptions, RELEASE_DIRECTORY } from './functionsBundle';

/** The files that the functions read. Samples and the sources of the converted photo models are left out. */
const DEPLOYED_MODEL_FILE_NAMES = [
  'BirdNET+_V3.0_Global_12K_FP16_pruned.onnx',
  'BirdNET+_V3.0_Global_12K_Labels.csv',
  'geomodel_int8.onnx',
  'geomodel_labels.txt',
  ...PHOTO_MODEL_FILE_NAMES,
];

async function copyAssets(): Promise<void> {
  const failures = await downloadModels();
  if (failures.length > 0) throw new Error(formatModelFailures(failures));

  const target = getAssetDirectories(RELEASE_DIRECTORY);
  for (const fileName of DEPLOYED_MODEL_FILE_NAMES) {
    await cp(
      path.join(ASSET_DIRECTORIES.modelDirectory, fileName),
      path.join(target.modelDirectory, fileName),
    );
  }
  if (!existsSync(ASSET_DIRECTORIES.photoDirectory)) {
    throw new Error('The species photos are missing. Run npm run photos:download.');
  }
  await cp(ASSET_DIRECTORIES.photoDirectory, target.photoDirectory, { recursive: true });
  await cp(ASSET_DIRECTORIES.dataDirectory, target.dataDirectory, { recursive: true });
}

/** npm prunes the repository's lock file to the bundle's dependencies, so the tested versions are deployed. */
async function writeLockFile(): Promise<void> {
  for (const fileName of ['package-lock.json', '.npmrc']) {
    await copyFile(path.join(REPOSITORY_DIRECTORY, fileName), path.join(RELEASE_DIRECTORY, fileName));
  }
  await execa`npm install --prefix ${RELEASE_DIRECTORY} --package-lock-only --prefer-offline --no-audit --omit-lockfile-registry-resolved`;
}

await createBundleDirectory(RELEASE_DIRECTORY);
await copyAssets();
await build(getBuildOptions('functions/src/index.ts', RELEASE_DIRECTORY));
await writeLockFile();
console.log(`Built the deployable functions in ${path.relative(REPOSITORY_DIRECTORY, RELEASE_DIRECTORY)}.`);
