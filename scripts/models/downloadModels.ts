import { ASSET_DIRECTORIES, MODEL_MIRROR_DIRECTORY } from '../repositoryPaths';
import { downloadModelFiles, type ModelFailure } from './downloadModelFiles';
import { MODEL_FILES } from './modelManifest';
import { convertPhotoModels } from './photo/convertPhotoModels';

const { modelDirectory } = ASSET_DIRECTORIES;

/** Fills the model directory and converts the photo models, with progress on stdout. Returns the files that failed; see `formatModelFailures`. */
export async function downloadModels(): Promise<ModelFailure[]> {
  const failures = await downloadModelFiles(MODEL_FILES, {
    modelDirectory,
    mirrorDirectory: MODEL_MIRROR_DIRECTORY,
    log: console.log,
  });
  try {
    await convertPhotoModels(modelDirectory);
  } catch (error) {
    failures.push({ fileName: 'converted photo models', reason: String(error) });
  }
  return failures;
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
