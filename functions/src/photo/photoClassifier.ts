import type { Box } from './geometry';
import type { ClassLabel } from './photoLabels';
import type { Keypoint } from './poseEstimator';
import type { RgbImage } from './rgbImage';

/** How much each part of one view of the image adds to a class's logit. */
export interface ActivationMap {
  view: Box;
  /** A square grid over `view`, in row order. */
  values: Float32Array;
  /** Where in its cell each value lies, along both axes: 0 is the cell's start, 0.5 its centre. */
  cellAnchor: number;
}

/** The probability that one model gives to one class in one view. */
export interface ClassScore extends ClassLabel {
  probability: number;
  computeActivationMap: () => ActivationMap;
}

export interface PhotoClassification {
  /** Animals only, so the probabilities sum to the probability that the photo shows one. A taxon may repeat. */
  scores: ClassScore[];
  /** The detector's box of the likeliest animal, or null. */
  animalBox: Box | null;
  /** Runs the pose model. The list is empty when no animal was located. */
  locateKeypoints: () => Promise<Keypoint[]>;
}

export interface PhotoClassifier {
  classifyPhoto: (image: RgbImage) => Promise<PhotoClassification>;
}
