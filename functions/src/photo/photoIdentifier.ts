import { randomUUID } from 'node:crypto';
import type { IdentifyPhotoResponse, RangeHint, TaxonGroup } from '@fernlark/contract';
import type { RankingDependencies } from '@fernlark/functions/src/identification/ranking';
import { selectAnswers } from './answerSelection';
import { createFeatureMarks } from './featureMarks';
import type { PhotoClassifier } from './photoClassifier';
import { decodeImage } from './rgbImage';

export interface PhotoIdentifierDependencies extends RankingDependencies {
  classifier: PhotoClassifier;
}

export type PhotoIdentifier = (image: Buffer, rangeHint: RangeHint | null) => Promise<IdentifyPhotoResponse>;

/** The pose model was trained on mammals, and also finds the head of a bird. */
const POSE_TAXON_GROUPS: TaxonGroup[] = ['mammal', 'bird'];

/** The identifier rejects with an `ApiError` for an invalid or oversized image. It keeps no state between calls. */
export function createPhotoIdentifier({
  classifier,
  rangeModel,
  catalog,
}: PhotoIdentifierDependencies): PhotoIdentifier {
  return async (imageBytes, rangeHint) => {
    const image = await decodeImage(imageBytes);
    const { scores, animalBox, locateKeypoints } = await classifier.classifyPhoto(image);
    const answers = await selectAnswers(scores, rangeHint, rangeModel);
    const hasPose = answers[0] !== undefined && POSE_TAXON_GROUPS.includes(answers[0].taxon.taxonGroup);
    const markContext = { image, animalBox, keypoints: hasPose ? await locateKeypoints() : [] };

    const response: IdentifyPhotoResponse = { candidates: [], featureMarks: [] };
    for (const answer of answers) {
      const species = await catalog.getSpecies(answer.label);
      // Two labels can be synonyms of one accepted species.
      if (response.candidates.some(({ scientificName }) => scientificName === species.scientificName))
        continue;
      const { confidence, isUnusualHere } = answer;
      const id = randomUUID();
      const rank = response.candidates.length + 1;
      response.candidates.push({
        ...species,
        id,
        rank,
        confidence,
        isUnusualHere,
        startSec: null,
        endSec: null,
      });
      response.featureMarks.push(...createFeatureMarks(id, answer, markContext));
    }
    return response;
  };
}
