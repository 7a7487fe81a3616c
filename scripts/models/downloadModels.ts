import path from 'node:path';
import { ASSET_DIRECTORIES, REPOSITORY_DIRECTORY } from '../repositoryPaths';
import { downloadModelFiles, type ModelFailure } from './downloadModelFiles';
import { MODEL_FILES } from './modelManifest';

const { modelDirectory } = ASSET_DIRECTORIES;

/** Fills the model directory, with progress on stdout. Returns the files that failed; see `formatModelFailures`. */
export async function downloadModels(): Promise<ModelFailure[]> {
  const mirrorDirectory = path.resolve(
    REPOSITORY_DIRECTORY,
    process.env.MODEL_MIRROR_DIRECTORY ?? '../shared/models',
  );
  return downloadModelFiles(MODEL_FILES, { modelDirectory, mirrorDirectory, log: console.log });
}

/** Names the failed files and the remedies. */
export function formatModelFailures(failures: ModelFailure[]): string {
  return [
    'These model files are unavailable:',
    ...failures.map(({ fileName, reason }) => `  ${fileName}: ${reason}`),
    'Identification that needs them fails with model_unavailable. Do one of the following:',
    '  - Check the network and run npm run models:download again.',
    `  - Fetch the files from the URLs in scripts/models/modelManifest.json into ${modelDirectory}.`,
    '  - Set MODEL_MIRROR_DIRECTORY to a directory that holds them.',
    '  - Run npm run dev -- --fake-models to work without models.',
  ].join('\n');
}
