import { intersectBoxes, type Box, type Point } from './geometry';
import { MIN_KEYPOINT_SCORE, type Keypoint, type KeypointKind } from './poseEstimator';
import type { RgbImage } from './rgbImage';

/** A weaker pair of eyes can lie on a wing tip or a tail, since the pose model was trained on mammals only. */
const MIN_EYE_SCORE = 0.45;
/** The side of a head as a multiple of the distance from the middle of the eyes to each kind of keypoint. */
const HEAD_SIDE_PER_DISTANCE: Partial<Record<KeypointKind, number>> = { eye: 5.5, nose: 2.8, neck: 1.5 };
/** The smallest side of a head as a share of the animal's longer side. */
const MIN_HEAD_SHARE = 0.27;

/** Returns a square around the eyes, cut to `animalBox`, or null unless both eyes are found. */
export function locateHead(keypoints: Keypoint[], animalBox: Box, { width, height }: RgbImage): Box | null {
  const [leftEye, rightEye] = keypoints.filter(({ kind, score }) => kind === 'eye' && score >= MIN_EYE_SCORE);
  if (!leftEye || !rightEye) return null;

  const centre: Point = { x: (leftEye.x + rightEye.x) / 2, y: (leftEye.y + rightEye.y) / 2 };
  const sideEstimates = keypoints
    .filter(({ score }) => score >= MIN_KEYPOINT_SCORE)
    .map(
      ({ kind, x, y }) =>
        (HEAD_SIDE_PER_DISTANCE[kind] ?? 0) * Math.hypot((x - centre.x) * width, (y - centre.y) * height),
    );
  const minSide = MIN_HEAD_SHARE * Math.max(animalBox.w * width, animalBox.h * height);
  const side = Math.max(minSide, ...sideEstimates);
  const w = side / width;
  const h = side / height;
  return intersectBoxes({ x: centre.x - w / 2, y: centre.y - h / 2, w, h }, animalBox);
}
