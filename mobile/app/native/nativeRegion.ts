// A native region's latitude is the mean of its edges. Under Mercator, that is not the centre of the view.
import {
  createProjection,
  fromMercatorY,
  toMercatorY,
  type MapRegion,
  type Size,
} from '@fernlark/mobile/app/datatypes/mapRegion';
import { wrapLongitude } from '@fernlark/mobile/app/datatypes/position';
import type { Region } from 'react-native-maps';

/** A region of 360 degrees has coinciding east and west edges, which the maps read as zero width. */
const MAX_LONGITUDE_DELTA = 340;

export function toNativeRegion(region: MapRegion, size: Size): Region {
  const { toPosition } = createProjection(region, size);
  // Half the height, so that the width alone decides the zoom.
  const north = toPosition({ x: 0, y: size.height / 4 }).latitude;
  const south = toPosition({ x: 0, y: (size.height * 3) / 4 }).latitude;
  return {
    latitude: (north + south) / 2,
    latitudeDelta: north - south,
    longitude: region.longitude,
    longitudeDelta: Math.min(region.longitudeDelta, MAX_LONGITUDE_DELTA),
  };
}

/** Across the antimeridian, Android reports a negative delta and iOS a longitude above 180. */
export function fromNativeRegion({ latitude, latitudeDelta, longitude, longitudeDelta }: Region): MapRegion {
  const northY = toMercatorY(latitude + latitudeDelta / 2);
  const southY = toMercatorY(latitude - latitudeDelta / 2);
  return {
    latitude: fromMercatorY((northY + southY) / 2),
    longitude: wrapLongitude(longitude),
    longitudeDelta: longitudeDelta < 0 ? longitudeDelta + 360 : longitudeDelta,
  };
}
