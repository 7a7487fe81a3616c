import type { TaxonGroup } from '@fernlark/contract';
import type { EvidenceBox } from './evidenceBoxes';
import { containsPoint, getArea, type Box } from './geometry';
import type { MarkColours } from './markColours';
import { MIN_KEYPOINT_SCORE, type Keypoint, type KeypointKind } from './poseEstimator';

export type BodyPart = 'Head' | 'Head and bill' | 'Legs' | 'Hindquarters';

/** The label of a first mark in which neither a body part nor a colour could be measured. */
export const FALLBACK_LABEL = 'Strongest clue';

/** A larger area of one colour is the animal's colouring, not a patch. */
const MAX_PATCH_AREA = 0.04;

/** Returns the body part that `box` shows, or null if it shows most of the body or the keypoints do not tell. */
export function findBodyPart(
  box: EvidenceBox,
  keypoints: Keypoint[],
  taxonGroup: TaxonGroup,
): BodyPart | null {
  const confidentKeypoints = keypoints.filter(({ score }) => score >= MIN_KEYPOINT_SCORE);
  const countInBox = (...kinds: KeypointKind[]) =>
    confidentKeypoints.filter((keypoint) => kinds.includes(keypoint.kind) && containsPoint(box, keypoint))
      .length;
  if (box.isHead) return taxonGroup === 'bird' && countInBox('nose') > 0 ? 'Head and bill' : 'Head';

  // The model places limbs on a portrait too, so they count only when it also finds the rear of the body.
  const showsWholeBody = confidentKeypoints.some(({ kind }) => kind === 'tailRoot');
  if (taxonGroup !== 'mammal' || !showsWholeBody || countInBox('eye', 'nose', 'neck') > 0) return null;
  if (countInBox('tailRoot') > 0)
    return countInBox('hip') > 0 && countInBox('shoulder') === 0 ? 'Hindquarters' : null;
  const showsTrunk = countInBox('shoulder') > 0 && countInBox('hip') > 0;
  return countInBox('lowerLeg') >= 2 && !showsTrunk ? 'Legs' : null;
}

function getColourDescription(box: Box, { names, texture }: MarkColours, taxonGroup: TaxonGroup): string {
  const colours = names.toSorted().join(' and ');
  if (texture === 'mixed') return `${colours} markings`;
  if (texture === 'patterned') return `${colours} pattern`;
  if (getArea(box) <= MAX_PATCH_AREA) return `${colours} patch`;
  return `${colours} ${taxonGroup === 'bird' ? 'plumage' : 'colouring'}`;
}

/** Returns a label such as "Black and white markings" or "Orange patch", or null if no colour prevails. */
export function describeColours(box: Box, colours: MarkColours, taxonGroup: TaxonGroup): string | null {
  if (colours.names.length === 0) return null;
  return getColourDescription(box, colours, taxonGroup).replace(/^./, (letter) => letter.toUpperCase());
}
