import { EVIDENCE_GRID_SIDE as SIDE, getCellCentre, sampleMap, type EvidenceMap } from './evidenceMap';
import {
  clampMarkBox,
  containsPoint,
  getArea,
  intersectBoxes,
  resizeBoxWithinImage,
  type Box,
  type Point,
} from './geometry';
import { findMaximum } from './pixelModel';

export interface EvidenceBox extends Box {
  isHead: boolean;
}

/** Where the detector and the pose model found the animal and its head, if they did. */
export interface AnimalLayout {
  animalBox: Box | null;
  headBox: Box | null;
}

const MAX_BOX_COUNT = 3;
/** A peak below this share of the highest peak gets no box. */
const MIN_PEAK_EVIDENCE = 0.65;
/** A peak's region ends where the evidence falls below this share of the highest peak. */
const MIN_REGION_EVIDENCE = 0.55;
/** The head gets a box when the mean evidence in it reaches this share of the highest peak. */
const MIN_HEAD_EVIDENCE = 0.3;
/** A region gets a box next to the head's only if this share of it lies there. */
const MIN_SHARE_BESIDE_HEAD = 0.3;
/** The largest share of the smaller box that two boxes may have in common. */
export const MAX_BOX_OVERLAP = 0.2;
/** The boxes of a distant animal grow to this side, which puts them above `MIN_FEATURE_MARK_AREA`. */
const MIN_BOX_SIDE = 0.075;
const MEAN_GRID_SIDE = 8;

function listNeighbours(cell: number): number[] {
  const column = cell % SIDE;
  return [cell - SIDE, cell + SIDE, column > 0 ? cell - 1 : -1, column < SIDE - 1 ? cell + 1 : -1];
}

/** Returns the connected cells around `peakCell` that reach `MIN_REGION_EVIDENCE`, and clears them in `values`. */
function takeRegion(values: Float32Array, peakCell: number): number[] {
  const region = [peakCell];
  values[peakCell] = 0;
  for (const cell of region) {
    for (const neighbour of listNeighbours(cell)) {
      if ((values[neighbour] ?? 0) < MIN_REGION_EVIDENCE) continue;
      values[neighbour] = 0;
      region.push(neighbour);
    }
  }
  return region;
}

/** Returns the cell centres of the region around each high peak, the highest first. */
function listRegions({ view, values }: EvidenceMap): Point[][] {
  const remainingValues = values.slice();
  const regions: Point[][] = [];
  let peak = findMaximum(remainingValues);
  while (peak.value >= MIN_PEAK_EVIDENCE) {
    regions.push(takeRegion(remainingValues, peak.index).map((cell) => getCellCentre(view, SIDE, cell)));
    peak = findMaximum(remainingValues);
  }
  return regions;
}

/**
 * The maps are coarse, so a region spills over the animal's box. A region that lies mostly outside it is kept only
 * if it is the strongest, as when the classifier saw another animal of a herd.
 */
function trimToAnimal(regions: Point[][], animalBox: Box): Point[][] {
  return regions.flatMap((region, index) => {
    const innerPoints = region.filter((point) => containsPoint(animalBox, point));
    if (innerPoints.length >= region.length / 2) return [innerPoints];
    return index === 0 ? [region] : [];
  });
}

/** Returns the largest part of `region` that lies on one side of `headBox`, or no points if that part is small. */
function trimBesideHead(region: Point[], { x, y, w, h }: Box): Point[] {
  const largestPart = [
    region.filter((point) => point.y > y + h),
    region.filter((point) => point.y < y),
    region.filter((point) => point.x > x + w),
    region.filter((point) => point.x < x),
  ].reduce((largest, part) => (part.length > largest.length ? part : largest));
  return largestPart.length >= MIN_SHARE_BESIDE_HEAD * region.length ? largestPart : [];
}

function getRegionBox(region: Point[], view: Box): Box {
  const xValues = region.map(({ x }) => x);
  const yValues = region.map(({ y }) => y);
  const x = Math.min(...xValues) - view.w / SIDE / 2;
  const y = Math.min(...yValues) - view.h / SIDE / 2;
  return {
    x,
    y,
    w: Math.max(...xValues) + view.w / SIDE / 2 - x,
    h: Math.max(...yValues) + view.h / SIDE / 2 - y,
  };
}

function getMeanEvidence(evidenceMap: EvidenceMap, box: Box): number {
  const values = Array.from({ length: MEAN_GRID_SIDE ** 2 }, (_, index) =>
    sampleMap(evidenceMap, getCellCentre(box, MEAN_GRID_SIDE, index)),
  );
  return values.reduce((sum, value) => sum + value) / values.length;
}

export function getOverlap(first: Box, second: Box): number {
  return getArea(intersectBoxes(first, second)) / Math.min(getArea(first), getArea(second));
}

/** Returns the head's box if the evidence covers it, then a box around each other high peak, the highest first. */
export function findEvidenceBoxes(
  evidenceMap: EvidenceMap,
  { animalBox, headBox }: AnimalLayout,
): EvidenceBox[] {
  const boxes: EvidenceBox[] = [];
  function addBox(tightBox: Box, isHead: boolean): void {
    const box = clampMarkBox(
      resizeBoxWithinImage(tightBox, Math.max(tightBox.w, MIN_BOX_SIDE), Math.max(tightBox.h, MIN_BOX_SIDE)),
    );
    if (box && boxes.every((other) => getOverlap(box, other) <= MAX_BOX_OVERLAP)) {
      boxes.push({ ...box, isHead });
    }
  }

  let regions = listRegions(evidenceMap);
  if (animalBox) regions = trimToAnimal(regions, animalBox);
  if (headBox && getMeanEvidence(evidenceMap, headBox) >= MIN_HEAD_EVIDENCE) {
    addBox(headBox, true);
    regions = regions.map((region) => trimBesideHead(region, headBox)).filter(({ length }) => length > 0);
  }
  for (const region of regions) addBox(getRegionBox(region, evidenceMap.view), false);
  return boxes.slice(0, MAX_BOX_COUNT);
}
