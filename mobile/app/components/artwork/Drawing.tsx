import { memo } from 'react';
import { View } from 'react-native';
import Svg, { G, Path } from 'react-native-svg';
import type { Shape } from './drawings/shape';

interface DrawingProps {
  shapes: Shape[];
  viewBox: string;
  width: number | '100%';
  height: number;
  backgroundColor?: string;
}

/**
 * Decorative artwork, fitted to the bottom centre of its frame. Memoised, so that a parent's render does not
 * parse the transforms again.
 */
export const Drawing = memo(function Drawing({
  shapes,
  viewBox,
  width,
  height,
  backgroundColor,
}: DrawingProps) {
  return (
    <View aria-hidden style={{ width, height, backgroundColor }}>
      <Svg width={width} height={height} viewBox={viewBox} preserveAspectRatio="xMidYMax meet">
        <G strokeLinecap="round" strokeLinejoin="round">
          {shapes.map((shape, index) => (
            <Path key={index} {...shape} />
          ))}
        </G>
      </Svg>
    </View>
  );
});
