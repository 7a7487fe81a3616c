import { clamp, containsPoint, getEnclosingBox, type Box, type Point } from './geometry';
import type { ActivationMap, ClassScore } from './photoClassifier';
import { findMaximum } from './pixelModel';
import { getLikeliestScores } from './scoreFusion';

export const EVIDENCE_GRID_SIDE = 64;
/** The number of an answer's likeliest classes whose activation maps are combined. */
const EVIDENCE_CLASS_COUNT = 3;

/** The evidence for one answer, from 0 to 1, on a grid of `EVIDENCE_GRID_SIDE` cells a side. */
export type EvidenceMap = ActivationMap;

/** Maps `baseline` and all below it to 0, and the peak to 1. */
function normalizeValues(values: Float32Array, baseline: number): Float32Array {
  const range = findMaximum(values).value - baseline;
  return values.map((value) => (range > 0 ? Math.max(0, value - baseline) / range : 0));
}

function interpolateAt(values: Float32Array, position: number): number {
  const index = Math.floor(position);
  const value = values[index] ?? 0;
  return value + ((values[Math.ceil(position)] ?? 0) - value) * (position - index);
}

/** Interpolates bilinearly between the cells. A point outside the map's view has no evidence. */
export function sampleMap({ view, values, cellAnchor }: ActivationMap, point: Point): number {
  if (!containsPoint(view, point)) return 0;
  const side = Math.sqrt(values.length);
  const x = clamp(((point.x - view.x) / view.w) * side - cellAnchor, 0, side - 1);
  const y = clamp(((point.y - view.y) / view.h) * side - cellAnchor, 0, side - 1);
  const upperValue = interpolateAt(values, Math.floor(y) * side + x);
  const lowerValue = interpolateAt(values, Math.ceil(y) * side + x);
  return upperValue + (lowerValue - upperValue) * (y - Math.floor(y));
}

/** Returns the centre of the cell at `index` in a square grid of `side` cells over `view`. */
export function getCellCentre(view: Box, side: number, index: number): Point {
  return {
    x: view.x + (view.w * ((index % side) + 0.5)) / side,
    y: view.y + (view.h * (Math.floor(index / side) + 0.5)) / side,
  };
}

/** Adds up the class activation maps of the likeliest of `classScores`, each weighted by its probability. */
export function computeEvidenceMap(classScores: ClassScore[]): EvidenceMap {
  const maps = getLikeliestScores(classScores, EVIDENCE_CLASS_COUNT).map(
    ({ probability, computeActivationMap }) => {
      const map = computeActivationMap();
      // The median cell stands for the background.
      const median = map.values.toSorted()[map.values.length >> 1] ?? 0;
      return { ...map, values: normalizeValues(map.values, median), probability };
    },
  );
  const view = getEnclosingBox(maps.map((map) => map.view));
  const values = new Float32Array(EVIDENCE_GRID_SIDE ** 2).map((_, index) => {
    const point = getCellCentre(view, EVIDENCE_GRID_SIDE, index);
    return maps.reduce((sum, map) => sum + map.probability * sampleMap(map, point), 0);
  });
  return { view, values: normalizeValues(values, 0), cellAnchor: 0.5 };
}
