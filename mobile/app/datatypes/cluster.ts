import { getDistance } from 'geolib';
import { getPosition, type Find } from './find';
import { createProjection, type MapRegion, type Size } from './mapRegion';
import type { Position } from './position';

const CLUSTER_DISTANCE_POINTS = 60;

const VIEW_MARGIN_POINTS = 2 * CLUSTER_DISTANCE_POINTS;
const EQUATOR_METRES_PER_DEGREE = 111_319.5;
const DISTANCE_ACCURACY_METRES = 0.01;
/** Two points in one cell of this size are always within the cluster distance. */
const CELL_SIZE_POINTS = CLUSTER_DISTANCE_POINTS / Math.SQRT2;
const NEIGHBOUR_OFFSETS = [0, -1, 1, -2, 2];
/** Larger than the column count of any view. */
const GRID_ROW_STRIDE = 10_000;

/** One pin. It stands at the position of its first find. */
export interface Cluster {
  position: Position;
  finds: [Find, ...Find[]];
}

function getScreenDistance(first: Position, second: Position, degreesPerPoint: number): number {
  const meanLatitudeRadians = ((first.latitude + second.latitude) / 2) * (Math.PI / 180);
  const metresPerPoint = degreesPerPoint * EQUATOR_METRES_PER_DEGREE * Math.cos(meanLatitudeRadians);
  return getDistance(first, second, DISTANCE_ACCURACY_METRES) / metresPerPoint;
}

function isInView(coordinate: number, viewLength: number): boolean {
  return coordinate >= -VIEW_MARGIN_POINTS && coordinate <= viewLength + VIEW_MARGIN_POINTS;
}

/**
 * Groups the located finds in and around the view. Each find joins a pin within the cluster distance or
 * becomes a pin, so no two pins are that close. A grid limits the comparisons to nearby pins.
 */
export function clusterFinds(finds: readonly Find[], region: MapRegion, size: Size): Cluster[] {
  const { toPoint } = createProjection(region, size);
  const degreesPerPoint = region.longitudeDelta / size.width;
  const clustersByCell = new Map<number, Cluster>();

  function findNearbyCluster(cell: number, position: Position): Cluster | undefined {
    for (const rowOffset of NEIGHBOUR_OFFSETS) {
      for (const columnOffset of NEIGHBOUR_OFFSETS) {
        const cluster = clustersByCell.get(cell + rowOffset * GRID_ROW_STRIDE + columnOffset);
        if (!cluster) continue;
        if (getScreenDistance(cluster.position, position, degreesPerPoint) <= CLUSTER_DISTANCE_POINTS)
          return cluster;
      }
    }
    return undefined;
  }

  for (const find of finds) {
    const position = getPosition(find);
    if (!position) continue;
    const { x, y } = toPoint(position);
    if (!isInView(x, size.width) || !isInView(y, size.height)) continue;
    const cell = Math.floor(y / CELL_SIZE_POINTS) * GRID_ROW_STRIDE + Math.floor(x / CELL_SIZE_POINTS);
    const cluster = clustersByCell.get(cell) ?? findNearbyCluster(cell, position);
    if (cluster) cluster.finds.push(find);
    else clustersByCell.set(cell, { position, finds: [find] });
  }
  return [...clustersByCell.values()];
}
