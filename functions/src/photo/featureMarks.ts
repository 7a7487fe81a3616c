import { randomUUID } from 'node:crypto';
import type { FeatureMark } from '@fernlark/contract';
import { findEvidenceBoxes } from './evidenceBoxes';
import { computeEvidenceMap } from './evidenceMap';
import type { Box } from './geometry';
import { locateHead } from './headLocation';
import { createColourReader } from './markColours';
import { describeColours, FALLBACK_LABEL, findBodyPart } from './markLabels';
import type { Keypoint } from './poseEstimator';
import type { RgbImage } from './rgbImage';
import type { TaxonScore } from './taxonScores';

/** What all the candidates of one photo share. */
export interface MarkContext {
  image: RgbImage;
  animalBox: Box | null;
  keypoints: Keypoint[];
}

/** Marks the parts of the image that gave one candidate's `classScores`. */
export function createFeatureMarks(
  candidateId: string,
  { taxon: { taxonGroup }, classScores }: Pick<TaxonScore, 'taxon' | 'classScores'>,
  { image, animalBox, keypoints }: MarkContext,
): FeatureMark[] {
  const evidenceMap = computeEvidenceMap(classScores);
  const headBox = animalBox && locateHead(keypoints, animalBox, image);
  const readColours = createColourReader(image, evidenceMap, animalBox, taxonGroup);
  const marks: FeatureMark[] = [];
  for (const evidenceBox of findEvidenceBoxes(evidenceMap, { animalBox, headBox })) {
    const { x, y, w, h } = evidenceBox;
    const description =
      findBodyPart(evidenceBox, keypoints, taxonGroup) ??
      describeColours(evidenceBox, readColours(evidenceBox), taxonGroup);
    // A further mark is shown only if its label tells something new.
    if (marks.length > 0 && (description === null || marks.some(({ label }) => label === description)))
      continue;
    marks.push({ id: randomUUID(), candidateId, label: description ?? FALLBACK_LABEL, x, y, w, h });
  }
  return marks;
}
