import type { AssetDirectories } from '@fernlark/functions/src/assetDirectories';
import { loadAnimalDetector, type AnimalDetector } from './animalDetector';
import { getArea, intersectBoxes, WHOLE_IMAGE, type Box } from './geometry';
import type { ClassScore, PhotoClassifier } from './photoClassifier';
import { readPhotoLabels, type ClassifierName } from './photoLabels';
import { CLASSIFIER_INPUT_SIDE } from './photoModelFiles';
import { loadPoseEstimator, type PoseEstimator } from './poseEstimator';
import { getCentreSquare, getSquareAround, type RgbImage } from './rgbImage';
import {
  filterByGroup,
  fuseBirdScores,
  fuseInsectScores,
  scaleScores,
  sumProbabilities,
} from './scoreFusion';
import { loadViewClassifier, type ViewClassifier } from './viewClassifier';

export interface EnsembleModels {
  detectAnimal: AnimalDetector;
  classifiers: Record<ClassifierName, ViewClassifier>;
  estimatePose: PoseEstimator;
}

const ANIMAL_CROP_SCALE = 1.15;
/** A smaller crop is enlarged to a blur, in which the general model takes a rock for an animal. */
const MIN_CROP_SIDE_PIXELS = CLASSIFIER_INPUT_SIDE.general / 2;
/** Below this probability for a group, its specialist cannot produce a first candidate. */
const MIN_SPECIALIST_GROUP_PROBABILITY = 0.1;
/** A second view is classified when no class reaches this probability in the first. */
const DECISIVE_CLASS_PROBABILITY = 0.15;
/** Views whose intersection over union exceeds this give the same scores. */
const MAX_VIEW_OVERLAP = 0.9;

function areDistinctViews(first: Box, second: Box): boolean {
  const sharedArea = getArea(intersectBoxes(first, second));
  return sharedArea / (getArea(first) + getArea(second) - sharedArea) <= MAX_VIEW_OVERLAP;
}

/** Runs only the models and views that can still change the answer. */
export function createEnsembleClassifier(models: EnsembleModels): PhotoClassifier {
  const { detectAnimal, classifiers, estimatePose } = models;

  async function classifyView(image: RgbImage, view: Box): Promise<ClassScore[]> {
    let scores = await classifiers.general(image, view);
    const isPlausible = (taxonGroup: 'bird' | 'insect') =>
      sumProbabilities(filterByGroup(scores, taxonGroup)) > MIN_SPECIALIST_GROUP_PROBABILITY;
    if (isPlausible('bird')) scores = fuseBirdScores(scores, await classifiers.bird(image, view));
    if (isPlausible('insect')) scores = fuseInsectScores(scores, await classifiers.insect(image, view));
    return scores;
  }

  async function classifyViews(image: RgbImage, animalBox: Box | null): Promise<ClassScore[]> {
    const centreSquare = getCentreSquare(image);
    const [firstView, secondView] = animalBox
      ? [getSquareAround(animalBox, ANIMAL_CROP_SCALE, image, MIN_CROP_SIDE_PIXELS), centreSquare]
      : [centreSquare, WHOLE_IMAGE];

    const scores = await classifyView(image, firstView);
    const isDecisive = scores.some(({ probability }) => probability >= DECISIVE_CLASS_PROBABILITY);
    if (isDecisive || !areDistinctViews(firstView, secondView)) {
      return scores;
    }
    return scaleScores([...scores, ...(await classifyView(image, secondView))], 1 / 2);
  }

  return {
    async classifyPhoto(image) {
      const animalBox = await detectAnimal(image);
      return {
        scores: await classifyViews(image, animalBox),
        animalBox,
        locateKeypoints: async () => (animalBox ? estimatePose(image, animalBox) : []),
      };
    },
  };
}

export async function loadEnsembleClassifier({
  dataDirectory,
  modelDirectory,
}: AssetDirectories): Promise<PhotoClassifier> {
  const { labelByRow } = await readPhotoLabels(dataDirectory);
  const loadClassifier = (name: ClassifierName) => loadViewClassifier(modelDirectory, name, labelByRow[name]);
  return createEnsembleClassifier({
    classifiers: {
      general: await loadClassifier('general'),
      bird: await loadClassifier('bird'),
      insect: await loadClassifier('insect'),
    },
    detectAnimal: await loadAnimalDetector(modelDirectory),
    estimatePose: await loadPoseEstimator(modelDirectory),
  });
}
