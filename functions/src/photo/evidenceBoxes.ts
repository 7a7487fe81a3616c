import { EVIDENCE_GRID_SIDE as SIDE, type EvidenceMap } from './evidenceMap';
import { clampMarkBox, getArea, intersectBoxes, resizeBoxWithinImage, type Box } from './geometry';
import { findMaximum } from './pixelModel';

const MAX_BOX_COUNT = 3;
/** A peak below this share of the highest peak gets no box. */
const MIN_PEAK_EVIDENCE = 0.6;
/** A peak's region ends where the evidence falls below this share of the highest peak. */
const MIN_REGION_EVIDENCE = 0.5;
/** The largest share of the smaller box that two boxes may have in common. */
export const MAX_BOX_OVERLAP = 0.2;
/** The boxes of a distant animal grow to this side, which puts them above `MIN_FEATURE_MARK_AREA`. */
const MIN_BOX_SIDE = 0.075;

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

function getRegionBox(cells: number[], view: Box): Box {
  const columns = cells.map((cell) => cell % SIDE);
  const rows = cells.map((cell) => Math.floor(cell / SIDE));
  const left = Math.min(...columns);
  const top = Math.min(...rows);
  const box = {
    x: view.x + (view.w * left) / SIDE,
    y: view.y + (view.h * top) / SIDE,
    w: (view.w * (Math.max(...columns) + 1 - left)) / SIDE,
    h: (view.h * (Math.max(...rows) + 1 - top)) / SIDE,
  };
  return resizeBoxWithinImage(box, Math.max(box.w, MIN_BOX_SIDE), Math.max(box.h, MIN_BOX_SIDE));
}

export function getOverlap(first: Box, second: Box): number {
  return getArea(intersectBoxes(first, second)) / Math.min(getArea(first), getArea(second));
}

/** Returns a box around each of the highest peaks of the evidence, the strongest first. */
export function findEvidenceBoxes({ view, values }: EvidenceMap): Box[] {
  const remainingValues = values.slice();
  const boxes: Box[] = [];
  while (boxes.length < MAX_BOX_COUNT) {
    const peak = findMaximum(remainingValues);
    if (peak.value < MIN_PEAK_EVIDENCE) break;
    const box = clampMarkBox(getRegionBox(takeRegion(remainingValues, peak.index), view));
    if (box && boxes.every((other) => getOverlap(box, other) <= MAX_BOX_OVERLAP)) boxes.push(box);
  }
  return boxes;
}
