import type { Box, Point } from './geometry';
import { POSE_INPUT_SIDE } from './photoModelFiles';
import { findMaximum, loadPixelModel } from './pixelModel';
import { cropImage, getSquareAround, type RgbImage } from './rgbImage';

export type KeypointKind = 'eye' | 'nose' | 'neck' | 'tailRoot' | 'shoulder' | 'hip' | 'lowerLeg';

export interface Keypoint extends Point {
  kind: KeypointKind;
  score: number;
}

export type PoseEstimator = (image: RgbImage, animalBox: Box) => Promise<Keypoint[]>;

/** A keypoint below this score is a guess. */
export const MIN_KEYPOINT_SCORE = 0.4;

const FRONT_LEG: KeypointKind[] = ['shoulder', 'lowerLeg', 'lowerLeg'];
const HIND_LEG: KeypointKind[] = ['hip', 'lowerLeg', 'lowerLeg'];
/** The 17 keypoints of the AP-10K data set, in output order. */
const KEYPOINT_KINDS: KeypointKind[] = [
  'eye',
  'eye',
  'nose',
  'neck',
  'tailRoot',
  ...FRONT_LEG,
  ...FRONT_LEG,
  ...HIND_LEG,
  ...HIND_LEG,
];
/** The model scores this many positions along each axis for each keypoint. */
const POSITION_COUNT = 512;
const CROP_SCALE = 1.25;

export async function loadPoseEstimator(modelDirectory: string): Promise<PoseEstimator> {
  const runModel = await loadPixelModel(modelDirectory, 'pose', ['simcc_x', 'simcc_y']);

  return async (image, animalBox) => {
    const view = getSquareAround(animalBox, CROP_SCALE, image);
    const outputs = await runModel(await cropImage(image, view, POSE_INPUT_SIDE));
    return KEYPOINT_KINDS.map((kind, index) => {
      const findPosition = (scores: Float32Array) =>
        findMaximum(scores.subarray(index * POSITION_COUNT, (index + 1) * POSITION_COUNT));
      const column = findPosition(outputs.simcc_x);
      const row = findPosition(outputs.simcc_y);
      return {
        kind,
        x: view.x + (view.w * column.index) / POSITION_COUNT,
        y: view.y + (view.h * row.index) / POSITION_COUNT,
        score: Math.min(column.value, row.value),
      };
    });
  };
}
