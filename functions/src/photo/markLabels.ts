import type { TaxonGroup } from '@fernlark/contract';
import type { ColourName } from './colourNames';
import { containsPoint, getArea, type Box } from './geometry';
import type { Keypoint, KeypointKind } from './poseEstimator';

export type BodyPart = 'head' | 'legs';

/** The labels of marks in which neither a body part nor a colour could be measured. */
export const FALLBACK_LABELS = { first: 'Strongest clue', other: 'Another clue' };

const MIN_KEYPOINT_SCORE = 0.4;
/** A larger area of one colour is the animal's colouring, not a patch. */
const MAX_PATCH_AREA = 0.06;

/** The pose model was trained on mammals. It also finds a bird's head, and nothing on other animals. */
export function hasKeypoints(taxonGroup: TaxonGroup): boolean {
  return taxonGroup === 'mammal' || taxonGroup === 'bird';
}

/** Returns the body part that `box` shows, or null if it shows several or the keypoints do not tell. */
export function findBodyPart(box: Box, keypoints: Keypoint[], taxonGroup: TaxonGroup): BodyPart | null {
  if (!hasKeypoints(taxonGroup)) return null;
  const confidentKeypoints = keypoints.filter(({ score }) => score >= MIN_KEYPOINT_SCORE);
  const countInBox = (...kinds: KeypointKind[]) =>
    confidentKeypoints.filter((keypoint) => kinds.includes(keypoint.kind) && containsPoint(box, keypoint))
      .length;

  const faceCount = countInBox('eye', 'nose');
  if (faceCount >= 2 && countInBox('tailRoot', 'lowerLeg') === 0) return 'head';
  // The model places legs on a portrait too, so they count only when it also sees the rear of the body.
  const showsWholeBody = confidentKeypoints.some(({ kind }) => kind === 'tailRoot');
  const showsOnlyLegs = countInBox('lowerLeg') >= 2 && faceCount + countInBox('neck', 'tailRoot') === 0;
  return taxonGroup === 'mammal' && showsWholeBody && showsOnlyLegs ? 'legs' : null;
}

/** Returns a label such as "Red head", "Black and white markings" or "Orange patch", or null if nothing is known. */
export function describeMark(box: Box, bodyPart: BodyPart | null, colours: ColourName[]): string | null {
  if (bodyPart === null && colours.length === 0) return null;
  const plainNoun = getArea(box) <= MAX_PATCH_AREA ? 'patch' : 'colouring';
  const noun = bodyPart ?? (colours.length > 1 ? 'markings' : plainNoun);
  const description = `${colours.toSorted().join(' and ')} ${noun}`.trim();
  return description.charAt(0).toUpperCase() + description.slice(1);
}
