import { identifyPhotoResponseSchema } from '@fernlark/contract';
import { createFakePhotoClassifier } from '@fernlark/dev/server/fakePhotoClassifier';
import { createFakeRangeModel } from '@fernlark/dev/server/fakeRangeModel';
import { createActivationMap, createClassScore, drawImage } from '@fernlark/dev/server/testing/photoFixtures';
import { expect, test } from 'vitest';
import { ASSET_DIRECTORIES } from '../../../scripts/repositoryPaths';
import { loadSpeciesCatalog } from '../species/speciesCatalog';
import type { ClassScore, PhotoClassifier } from './photoClassifier';
import { createPhotoIdentifier } from './photoIdentifier';
import { createPipeline } from './rgbImage';

const catalog = await loadSpeciesCatalog(ASSET_DIRECTORIES);
const photo = await createPipeline(
  drawImage(90, 60, (x, y) => (x < 0.3 && y < 0.3 ? [240, 130, 20] : [0, 0, 0])),
)
  .png()
  .toBuffer();

function identifyWith(classifier: PhotoClassifier, image = photo) {
  return createPhotoIdentifier({ classifier, catalog, rangeModel: createFakeRangeModel() })(image, null);
}

function createFixedClassifier(scores: ClassScore[]): PhotoClassifier {
  return {
    classifyPhoto: () =>
      Promise.resolve({ scores, animalBox: null, locateKeypoints: () => Promise.resolve([]) }),
  };
}

test('returns ranked candidates and marks in the format of the contract', async () => {
  const response = identifyPhotoResponseSchema.parse(await identifyWith(createFakePhotoClassifier()));
  expect(response.candidates).toMatchObject([
    { rank: 1, commonName: 'Dog' },
    { rank: 2, commonName: 'Red Fox' },
  ]);
  expect(response.featureMarks).not.toEqual([]);
});

test('returns nothing for a blank image', async () => {
  const blankImage = await createPipeline(drawImage(90, 60, () => [0, 0, 0]))
    .png()
    .toBuffer();
  expect(await identifyWith(createFakePhotoClassifier(), blankImage)).toEqual({
    candidates: [],
    featureMarks: [],
  });
});

test('marks each candidate by its own evidence', async () => {
  const { candidates, featureMarks } = await identifyWith(
    createFixedClassifier([
      createClassScore('Canis familiaris', 0.5, { activationMap: createActivationMap([[1, 4]]) }),
      createClassScore('Felis catus', 0.4, { activationMap: createActivationMap([[7, 4]]) }),
    ]),
  );
  expect(featureMarks.map(({ candidateId, x }) => [candidateId, x < 0.5])).toEqual([
    [candidates[0]?.id, true],
    [candidates[1]?.id, false],
  ]);
});

test.each([
  ['Canis familiaris', 'Beagle', 'Dog (Beagle)'],
  ['Gallus gallus', '', 'Chicken'],
  ['Accipitridae', 'Hawk', 'Hawk'],
  ['Anura', '', 'Frog'],
])('shows %s of the variety "%s" as "%s", with facts', async (scientificName, variety, expectedName) => {
  const { candidates } = await identifyWith(
    createFixedClassifier([createClassScore(scientificName, 0.9, { variety })]),
  );
  expect(candidates[0]?.commonName).toBe(expectedName);
  expect(candidates[0]?.speciesInfo.keyFacts).not.toEqual([]);
});
