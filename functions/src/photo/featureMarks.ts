import { randomUUID } from 'node:crypto';
import type { FeatureMark } from '@fernlark/contract';
import { findEvidenceBoxes } from './evidenceBoxes';
import { computeEvidenceMap } from './evidenceMap';
import { createColourReader } from './markColours';
import { describeMark, FALLBACK_LABEL, findBodyPart } from './markLabels';
import type { ClassScore } from './photoClassifier';
import type { Keypoint } from './poseEstimator';
import type { RgbImage } from './rgbImage';

/** Marks the parts of `image` that gave `classScores`, the classes of one candidate. The strongest comes first. */
export function createFeatureMarks(
  candidateId: string,
  classScores: ClassScore[],
  image: RgbImage,
  keypoints: Keypoint[],
): FeatureMark[] {
  const evidenceMap = computeEvidenceMap(classScores);
  const readColours = createColourReader(image, evidenceMap);
  const marks: FeatureMark[] = [];
  for (const box of findEvidenceBoxes(evidenceMap)) {
    const description = describeMark(box, findBodyPart(box, keypoints), readColours(box));
    // A weaker mark is shown only if its label tells something new.
    if (marks.length > 0 && (description === null || marks.some(({ label }) => label === description)))
      continue;
    marks.push({ id: randomUUID(), candidateId, label: description ?? FALLBACK_LABEL, ...box });
  }
  return marks;
}
