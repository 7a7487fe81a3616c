import { randomUUID } from 'node:crypto';
import type { FeatureMark } from '@fernlark/contract';
import { findEvidenceBoxes } from './evidenceBoxes';
import { computeEvidenceMap } from './evidenceMap';
import { createColourReader } from './markColours';
import { describeMark, FALLBACK_LABELS, findBodyPart } from './markLabels';
import type { Keypoint } from './poseEstimator';
import type { RgbImage } from './rgbImage';
import type { TaxonScore } from './taxonScores';

/** Marks the parts of `image` from which the classifiers took their evidence for one candidate. */
export function createFeatureMarks(
  candidateId: string,
  { taxon, classScores }: TaxonScore,
  image: RgbImage,
  keypoints: Keypoint[],
): FeatureMark[] {
  const evidenceMap = computeEvidenceMap(classScores);
  const readColours = createColourReader(image, evidenceMap);
  return findEvidenceBoxes(evidenceMap).map((box, index) => {
    const description = describeMark(box, findBodyPart(box, keypoints, taxon.taxonGroup), readColours(box));
    const label = description ?? (index === 0 ? FALLBACK_LABELS.first : FALLBACK_LABELS.other);
    return { id: randomUUID(), candidateId, label, ...box };
  });
}
