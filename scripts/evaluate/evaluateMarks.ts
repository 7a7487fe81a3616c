import { readFile } from 'node:fs/promises';
import { loadEnsembleClassifier } from '@fernlark/functions/src/photo/ensembleClassifier';
import { getArea, type Box } from '@fernlark/functions/src/photo/geometry';
import { FALLBACK_LABEL } from '@fernlark/functions/src/photo/markLabels';
import type { PhotoClassifier } from '@fernlark/functions/src/photo/photoClassifier';
import { decodeImage, type RgbImage } from '@fernlark/functions/src/photo/rgbImage';
import { rollUpScores } from '@fernlark/functions/src/photo/taxonScores';
import { createPipelines } from '@fernlark/functions/src/pipelines';
import fc from 'fast-check';
import { getMedian } from '../benchmark/measurement';
import { ASSET_DIRECTORIES } from '../repositoryPaths';
import { readManifest } from './manifest';
import { formatShare } from './report';

const GREY = 128;
const RANDOM_SEED = 1;

function maskBoxes({ pixels, width, height }: RgbImage, boxes: Box[]): RgbImage {
  const maskedPixels = Uint8Array.from(pixels);
  for (const { x, y, w, h } of boxes) {
    const left = Math.round(x * width);
    const right = Math.round((x + w) * width);
    for (let row = Math.round(y * height); row < Math.round((y + h) * height); row++) {
      maskedPixels.fill(GREY, 3 * (row * width + left), 3 * (row * width + right));
    }
  }
  return { pixels: maskedPixels, width, height };
}

function randomizeBoxPositions(boxes: Box[], seed: number): Box[] {
  const fractions = fc
    .sample(fc.noBias(fc.nat(1000)), { seed, numRuns: 2 * boxes.length })
    .map((value) => value / 1000);
  return boxes.map(({ w, h }, index) => {
    const [xFraction = 0, yFraction = 0] = fractions.slice(2 * index);
    return { x: xFraction * (1 - w), y: yFraction * (1 - h), w, h };
  });
}

async function getProbability(classifier: PhotoClassifier, image: RgbImage, scientificName: string) {
  const taxonScores = rollUpScores((await classifier.classifyPhoto(image)).scores);
  return taxonScores.find(({ taxon }) => taxon.scientificName === scientificName)?.probability ?? 0;
}

/**
 * Prints, for the first candidate of each file, how many have descriptive labels, and the deletion test: the
 * share of the confidence that remains when the marks are greyed out, against random boxes of the same size.
 */
async function evaluateMarks(filePaths: string[]): Promise<void> {
  const identifyPhoto = await createPipelines(ASSET_DIRECTORIES).loadPhotoIdentifier();
  const classifier = await loadEnsembleClassifier(ASSET_DIRECTORIES);
  const labelLists: string[][] = [];
  const trials: { area: number; markedShare: number; randomShare: number }[] = [];
  for (const [index, filePath] of filePaths.entries()) {
    const bytes = await readFile(filePath);
    const { candidates, featureMarks } = await identifyPhoto(bytes, null);
    const [candidate] = candidates;
    if (!candidate) continue;
    const marks = featureMarks.filter(({ candidateId }) => candidateId === candidate.id);
    labelLists.push(marks.map(({ label }) => label));

    const image = await decodeImage(bytes);
    const getMaskedProbability = (boxes: Box[]) =>
      getProbability(classifier, maskBoxes(image, boxes), candidate.scientificName);
    const probability = await getMaskedProbability([]);
    // The catalog has renamed the classifier's taxon, so the deletion cannot be followed.
    if (probability === 0) continue;
    trials.push({
      area: marks.reduce((sum, mark) => sum + getArea(mark), 0),
      markedShare: (await getMaskedProbability(marks)) / probability,
      randomShare:
        (await getMaskedProbability(randomizeBoxPositions(marks, RANDOM_SEED + index))) / probability,
    });
  }

  const isDescriptive = (label: string) => label !== FALLBACK_LABEL;
  const formatMedian = (field: keyof (typeof trials)[number]) =>
    `${Math.round(100 * getMedian(trials.map((trial) => trial[field])))} %`;
  console.log(`
## Feature marks

Answers with a mark: ${formatShare(labelLists, (labels) => labels.length > 0)}
Answers with a descriptive label: ${formatShare(labelLists, (labels) => labels.some(isDescriptive))}
Median of ${trials.length} answers:
  Image area under the marks: ${formatMedian('area')}
  Confidence left without the marks: ${formatMedian('markedShare')}
  Confidence left without random boxes of the same size: ${formatMedian('randomShare')}`);
}

const [directory] = process.argv.slice(2);
if (directory === undefined) {
  console.error('Usage: npm run evaluate:marks -- <directory>');
  process.exit(2);
}
await evaluateMarks((await readManifest(directory)).map(({ filePath }) => filePath));
