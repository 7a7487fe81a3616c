import { mkdtemp, readdir, readFile, rm, stat, symlink } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { WHOLE_IMAGE } from '@fernlark/functions/src/photo/geometry';
import { readPhotoLabels } from '@fernlark/functions/src/photo/photoLabels';
import { decodeImage } from '@fernlark/functions/src/photo/rgbImage';
import { loadViewClassifier } from '@fernlark/functions/src/photo/viewClassifier';
import { afterAll, expect, test } from 'vitest';
import { ASSET_DIRECTORIES } from '../../repositoryPaths';
import { MODEL_FILES } from '../modelManifest';
import { convertPhotoModels, PHOTO_MODEL_FILE_NAMES } from './convertPhotoModels';

const { modelDirectory, dataDirectory } = ASSET_DIRECTORIES;
const outputDirectory = await mkdtemp(path.join(tmpdir(), 'photo-models-'));
afterAll(() => rm(outputDirectory, { recursive: true }));

const sourceFileNames = MODEL_FILES.map(({ fileName }) => fileName);
for (const fileName of sourceFileNames) {
  await symlink(path.join(modelDirectory, fileName), path.join(outputDirectory, fileName));
}
await convertPhotoModels(outputDirectory);

test('writes exactly the files that the server needs', async () => {
  expect((await readdir(outputDirectory)).sort()).toEqual(
    [...sourceFileNames, ...PHOTO_MODEL_FILE_NAMES].sort(),
  );
});

test('rewrites nothing on a second call', async () => {
  const readModificationTimes = () =>
    Promise.all(
      PHOTO_MODEL_FILE_NAMES.map(async (name) => (await stat(path.join(outputDirectory, name))).mtimeMs),
    );
  const expectedTimes = await readModificationTimes();
  await convertPhotoModels(outputDirectory);
  expect(await readModificationTimes()).toEqual(expectedTimes);
});

test('yields a general model that recognises the sample photo', async () => {
  const { labelByRow } = await readPhotoLabels(dataDirectory);
  const classifyView = await loadViewClassifier(outputDirectory, 'general', labelByRow.general);
  const image = await decodeImage(await readFile(path.join(modelDirectory, 'sample-dog.webp')));
  const likelyScores = (await classifyView(image, WHOLE_IMAGE)).filter(
    ({ probability }) => probability > 0.4,
  );
  expect(likelyScores).toMatchObject([{ variety: 'German Shepherd' }]);
});
