import { IconButton } from '@fernlark/mobile/app/components/IconButton';
import { createProjection, type MapRegion } from '@fernlark/mobile/app/datatypes/mapRegion';
import type { MapSurfaceProps } from '@fernlark/mobile/app/dependencies';
import { FLOATING_SHADOW, RADIUS, SPACING, useAppTheme } from '@fernlark/mobile/app/theme';
import { useEffect, useEffectEvent, useState } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Svg, { Path } from 'react-native-svg';

const GRID_SPACING = 64;
const MARKER_RADIUS = 32;
const MIN_LONGITUDE_DELTA = 0.0002;

/** Lines that move with the map, so that panning is visible without tiles. */
function getGridPath(region: MapRegion, size: MapSurfaceProps['size']): string {
  const origin = createProjection(region, size).toPoint({ latitude: 0, longitude: 0 });
  const lineCount = Math.ceil(Math.max(size.width, size.height) / GRID_SPACING) + 2;
  return Array.from({ length: lineCount }, (_, index) => {
    const [x, y] = [origin.x, origin.y].map((offset) => (offset % GRID_SPACING) + (index - 1) * GRID_SPACING);
    return `M${x} 0V${size.height}M0 ${y}H${size.width}`;
  }).join('');
}

/** A map without tiles that pans and zooms, for the browser preview and the screen tests. */
export function FakeMapSurface({
  size,
  targetRegion,
  markers,
  isInteractive,
  onRegionChange,
  onPress,
}: MapSurfaceProps) {
  const { colors } = useAppTheme();
  const [view, setView] = useState({ targetRegion, region: targetRegion });
  if (view.targetRegion !== targetRegion) setView({ targetRegion, region: targetRegion });
  const { region } = view;
  const { toPoint } = createProjection(region, size);

  const reportRegion = useEffectEvent(() => onRegionChange?.(region));
  useEffect(() => reportRegion(), [region]);

  function moveRegion(move: (current: MapRegion) => Partial<MapRegion>): void {
    setView((current) => ({ ...current, region: { ...current.region, ...move(current.region) } }));
  }

  function zoomBy(factor: number): void {
    moveRegion(({ longitudeDelta }) => ({
      longitudeDelta: Math.min(360, Math.max(MIN_LONGITUDE_DELTA, longitudeDelta / factor)),
    }));
  }

  const gesture = Gesture.Race(
    Gesture.Pan()
      .runOnJS(true)
      .onChange(({ changeX, changeY }) =>
        moveRegion((current) =>
          createProjection(current, size).toPosition({
            x: size.width / 2 - changeX,
            y: size.height / 2 - changeY,
          }),
        ),
      ),
    Gesture.Tap()
      .runOnJS(true)
      .onStart(() => onPress?.()),
  );

  return (
    <View testID="map" style={[size, styles.map, { backgroundColor: colors.divider }]}>
      <GestureDetector gesture={gesture}>
        <View collapsable={false}>
          <Svg {...size}>
            <Path d={getGridPath(region, size)} stroke={colors.background} />
          </Svg>
        </View>
      </GestureDetector>
      {markers.map(({ key, position, accessibilityLabel, renderContent, onPress: onMarkerPress }) => {
        const { x, y } = toPoint(position);
        return (
          <Pressable
            key={key}
            role="button"
            aria-label={accessibilityLabel}
            onPress={onMarkerPress}
            style={{ position: 'absolute', left: x - MARKER_RADIUS, top: y - MARKER_RADIUS }}
          >
            {renderContent()}
          </Pressable>
        );
      })}
      {isInteractive && (
        <View style={[styles.zoomButtons, { backgroundColor: colors.surface }]}>
          <IconButton icon="plus" label="Zoom in" onPress={() => zoomBy(2)} />
          <IconButton icon="minus" label="Zoom out" onPress={() => zoomBy(0.5)} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  map: { overflow: 'hidden' },
  zoomButtons: {
    position: 'absolute',
    top: SPACING.md,
    right: SPACING.md,
    borderRadius: RADIUS.button,
    boxShadow: FLOATING_SHADOW,
  },
});
