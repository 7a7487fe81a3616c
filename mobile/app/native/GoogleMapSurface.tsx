import { createProjection, type MapRegion, type Size } from '@fernlark/mobile/app/datatypes/mapRegion';
import { wrapLongitude } from '@fernlark/mobile/app/datatypes/position';
import type { MapMarker, MapSurfaceProps } from '@fernlark/mobile/app/dependencies';
import { useAppTheme } from '@fernlark/mobile/app/theme';
import { useEffect, useRef, useState } from 'react';
import { View } from 'react-native';
import MapView, {
  Marker,
  PROVIDER_GOOGLE,
  type MapMarker as NativeMarker,
  type Region,
} from 'react-native-maps';

const CENTRE_ANCHOR = { x: 0.5, y: 0.5 };
const MOVE_DURATION_MS = 350;
/** Long enough for a marker's icon font and first layout to be drawn. */
const SNAPSHOT_TRACKING_MS = 1000;
/** A region of 360 degrees has coinciding east and west edges, which the maps read as zero width. */
const MAX_LONGITUDE_DELTA = 340;

function toNativeRegion(region: MapRegion, size: Size): Region {
  const { toPosition } = createProjection(region, size);
  // Half the height, so that the width alone decides the zoom.
  const latitudeDelta =
    toPosition({ x: 0, y: size.height / 4 }).latitude -
    toPosition({ x: 0, y: (size.height * 3) / 4 }).latitude;
  return { ...region, latitudeDelta, longitudeDelta: Math.min(region.longitudeDelta, MAX_LONGITUDE_DELTA) };
}

/** Across the antimeridian, Android reports a negative delta and iOS a longitude above 180. */
function fromNativeRegion({ latitude, longitude, longitudeDelta }: Region): MapRegion {
  return {
    latitude,
    longitude: wrapLongitude(longitude),
    longitudeDelta: longitudeDelta < 0 ? longitudeDelta + 360 : longitudeDelta,
  };
}

/** Android draws a marker as a bitmap, which has to be taken again once its image has loaded. */
function SnapshotMarker({ marker }: { marker: MapMarker }) {
  const [nativeMarker, setNativeMarker] = useState<NativeMarker | null>(null);
  const [isTracking, setIsTracking] = useState(true);

  useEffect(() => {
    const timer = setTimeout(() => setIsTracking(false), SNAPSHOT_TRACKING_MS);
    return () => clearTimeout(timer);
  }, []);

  return (
    <Marker
      ref={setNativeMarker}
      coordinate={marker.position}
      anchor={CENTRE_ANCHOR}
      accessibilityLabel={marker.accessibilityLabel}
      accessibilityRole="button"
      tracksViewChanges={isTracking}
      stopPropagation
      onPress={marker.onPress}
    >
      <View collapsable={false}>{marker.renderContent(() => nativeMarker?.redraw())}</View>
    </Marker>
  );
}

export function GoogleMapSurface({
  size,
  targetRegion,
  markers,
  isInteractive,
  onRegionChange,
  onPress,
}: MapSurfaceProps) {
  const { colors, dark } = useAppTheme();
  const mapRef = useRef<MapView>(null);
  const shownRegion = useRef(targetRegion);

  useEffect(() => {
    if (shownRegion.current === targetRegion) return;
    shownRegion.current = targetRegion;
    mapRef.current?.animateToRegion(toNativeRegion(targetRegion, size), MOVE_DURATION_MS);
  }, [targetRegion, size]);

  return (
    <MapView
      ref={mapRef}
      provider={PROVIDER_GOOGLE}
      style={[size, { backgroundColor: colors.divider }]}
      userInterfaceStyle={dark ? 'dark' : 'light'}
      initialRegion={toNativeRegion(targetRegion, size)}
      // Without rotation and tilt, screen distances follow from the region.
      rotateEnabled={false}
      pitchEnabled={false}
      scrollEnabled={isInteractive}
      zoomEnabled={isInteractive}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      onPress={({ nativeEvent }) => nativeEvent.action !== 'marker-press' && onPress?.()}
      // Android's first events can report an empty region at 0, 0.
      onRegionChangeComplete={(region) =>
        region.longitudeDelta !== 0 && onRegionChange?.(fromNativeRegion(region))
      }
    >
      {markers.map((marker) => (
        <SnapshotMarker key={marker.key} marker={marker} />
      ))}
    </MapView>
  );
}
