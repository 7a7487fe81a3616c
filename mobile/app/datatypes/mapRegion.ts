import { wrapLongitude, type Position } from './position';

/** The centre of a map view and the degrees of longitude that its width covers. */
export interface MapRegion extends Position {
  longitudeDelta: number;
}

export interface Size {
  width: number;
  height: number;
}

export interface Point {
  x: number;
  y: number;
}

/** About one kilometre across. */
const STREET_LONGITUDE_DELTA = 0.012;
export const WORLD_REGION: MapRegion = { latitude: 25, longitude: 0, longitudeDelta: 120 };

const MAX_MERCATOR_LATITUDE = 85;
const FIT_MARGIN_FACTOR = 1.5;
const RADIANS_PER_DEGREE = Math.PI / 180;

/** The Web Mercator ordinate of `latitude`, on the scale of degrees of longitude. */
export function toMercatorY(latitude: number): number {
  const clampedLatitude = Math.max(-MAX_MERCATOR_LATITUDE, Math.min(MAX_MERCATOR_LATITUDE, latitude));
  return Math.asinh(Math.tan(clampedLatitude * RADIANS_PER_DEGREE)) / RADIANS_PER_DEGREE;
}

export function fromMercatorY(mercatorY: number): number {
  return Math.atan(Math.sinh(mercatorY * RADIANS_PER_DEGREE)) / RADIANS_PER_DEGREE;
}

/** Converts between positions and screen points for a view of `size` that shows `region`. */
export function createProjection(region: MapRegion, size: Size) {
  const pointsPerDegree = size.width / region.longitudeDelta;
  const centreY = toMercatorY(region.latitude);
  return {
    toPoint: ({ latitude, longitude }: Position): Point => ({
      x: size.width / 2 + wrapLongitude(longitude - region.longitude) * pointsPerDegree,
      y: size.height / 2 - (toMercatorY(latitude) - centreY) * pointsPerDegree,
    }),
    toPosition: ({ x, y }: Point): Position => ({
      latitude: fromMercatorY(centreY - (y - size.height / 2) / pointsPerDegree),
      longitude: wrapLongitude(region.longitude + (x - size.width / 2) / pointsPerDegree),
    }),
  };
}

export function getStreetRegion(position: Position): MapRegion {
  return { ...position, longitudeDelta: STREET_LONGITUDE_DELTA };
}

/** The shortest arc that holds every longitude: the circle without its widest empty gap. */
function getLongitudeArc(longitudes: number[]): { west: number; span: number } {
  const sortedLongitudes = Float64Array.from(longitudes).sort();
  let previous = (sortedLongitudes.at(-1) ?? 0) - 360;
  let widestGap = 0;
  let west = 0;
  for (const longitude of sortedLongitudes) {
    if (longitude - previous > widestGap) {
      widestGap = longitude - previous;
      west = longitude;
    }
    previous = longitude;
  }
  return { west, span: 360 - widestGap };
}

/** The region that shows all `positions` with a margin, also across the antimeridian. */
export function getFittedRegion(positions: Position[], size: Size): MapRegion {
  if (positions.length === 0) return WORLD_REGION;
  const { west, span } = getLongitudeArc(positions.map(({ longitude }) => longitude));
  const ordinates = positions.map(({ latitude }) => toMercatorY(latitude));
  const south = ordinates.reduce((lowest, y) => Math.min(lowest, y));
  const north = ordinates.reduce((highest, y) => Math.max(highest, y));
  const requiredDelta = Math.max(span, ((north - south) * size.width) / size.height) * FIT_MARGIN_FACTOR;
  return {
    latitude: fromMercatorY((south + north) / 2),
    longitude: wrapLongitude(west + span / 2),
    longitudeDelta: Math.min(360, Math.max(STREET_LONGITUDE_DELTA, requiredDelta)),
  };
}
