import type { MapMarker, MapSurfaceProps } from '@fernlark/mobile/app/dependencies';
import { useAppTheme } from '@fernlark/mobile/app/theme';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { View } from 'react-native';
import MapView, {
  Marker,
  PROVIDER_GOOGLE,
  type MapMarker as NativeMarker,
  type Region,
} from 'react-native-maps';
import { fromNativeRegion, toNativeRegion } from './nativeRegion';

const CENTRE_ANCHOR = { x: 0.5, y: 0.5 };
const MOVE_DURATION_MS = 350;
/** Long enough for a marker's icon font and first layout to be drawn. */
const SNAPSHOT_TRACKING_MS = 1000;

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
  const requestedRegion = useRef(targetRegion);
  const isMovePending = useRef(false);

  function moveToTarget(): void {
    isMovePending.current = true;
    mapRef.current?.animateToRegion(toNativeRegion(targetRegion, size), MOVE_DURATION_MS);
  }

  const handleNewTarget = useEffectEvent(moveToTarget);
  useEffect(() => {
    if (requestedRegion.current === targetRegion) return;
    requestedRegion.current = targetRegion;
    handleNewTarget();
  }, [targetRegion]);

  function handleRegionChange(region: Region): void {
    // Android's first events can report an empty region at 0, 0.
    if (region.longitudeDelta === 0) return;
    isMovePending.current = false;
    onRegionChange?.(fromNativeRegion(region));
  }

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
      // A hidden Android map comes back with its earlier camera, and reports that it is ready again.
      onMapReady={() => isMovePending.current && moveToTarget()}
      onRegionChangeComplete={handleRegionChange}
    >
      {markers.map((marker) => (
        <SnapshotMarker key={marker.key} marker={marker} />
      ))}
    </MapView>
  );
}
