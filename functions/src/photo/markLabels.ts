import { containsPoint, getArea, type Box } from './geometry';
import type { MarkColours } from './markColours';
import type { Keypoint, KeypointKind } from './poseEstimator';

export type BodyPart = 'head' | 'head and shoulders' | 'legs' | 'hindquarters';

/** The label of a first mark in which neither a body part nor a colour could be measured. */
export const FALLBACK_LABEL = 'Strongest clue';

const MIN_KEYPOINT_SCORE = 0.4;
/** A larger area of one colour is the animal's colouring, not a patch. */
const MAX_PATCH_AREA = 0.04;

/** Returns the body part that `box` shows, or null if it shows most of the body or the keypoints do not tell. */
export function findBodyPart(box: Box, keypoints: Keypoint[]): BodyPart | null {
  const confidentKeypoints = keypoints.filter(({ score }) => score >= MIN_KEYPOINT_SCORE);
  const countInBox = (...kinds: KeypointKind[]) =>
    confidentKeypoints.filter((keypoint) => kinds.includes(keypoint.kind) && containsPoint(box, keypoint))
      .length;
  // The model places limbs on a portrait too, so they count only when it also finds the rear of the body.
  const showsWholeBody = confidentKeypoints.some(({ kind }) => kind === 'tailRoot');

  if (countInBox('eye', 'nose') >= 2 && countInBox('tailRoot', 'hip') === 0 && countInBox('lowerLeg') <= 2) {
    return showsWholeBody && countInBox('shoulder') > 0 ? 'head and shoulders' : 'head';
  }
  if (!showsWholeBody || countInBox('eye', 'nose', 'neck') > 0) return null;
  if (countInBox('tailRoot') > 0)
    return countInBox('hip') > 0 && countInBox('shoulder') === 0 ? 'hindquarters' : null;
  return countInBox('lowerLeg') >= 2 ? 'legs' : null;
}

function getDescription(
  box: Box,
  bodyPart: BodyPart | null,
  { names, isUniform }: MarkColours,
): string | null {
  if (bodyPart !== null) return bodyPart;
  if (names.length === 0) return null;
  const colours = names.toSorted().join(' and ');
  if (!isUniform) return `${colours} markings`;
  return `${colours} ${getArea(box) <= MAX_PATCH_AREA ? 'patch' : 'colouring'}`;
}

/** Returns a label such as "Head", "Black and white markings" or "Orange patch", or null if nothing is known. */
export function describeMark(box: Box, bodyPart: BodyPart | null, colours: MarkColours): string | null {
  return getDescription(box, bodyPart, colours)?.replace(/^./, (letter) => letter.toUpperCase()) ?? null;
}
