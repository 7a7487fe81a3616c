import { LAYOUT, MEDIA_COLORS } from '@fernlark/mobile/app/theme';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

const CORNERS =
  'M2 18V8a6 6 0 0 1 6-6h10M82 2h10a6 6 0 0 1 6 6v10M98 82v10a6 6 0 0 1-6 6H82M18 98H8a6 6 0 0 1-6-6V82';

export function CentringFrame() {
  return (
    <View testID="centring-frame" style={[StyleSheet.absoluteFill, LAYOUT.centred, styles.overlay]}>
      <Svg width="72%" height="72%" viewBox="0 0 100 100" fill="none" strokeLinecap="round">
        <Path d={CORNERS} stroke={MEDIA_COLORS.scrim} strokeWidth={2} />
        <Path d={CORNERS} stroke={MEDIA_COLORS.white} strokeWidth={1.3} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({ overlay: { pointerEvents: 'none' } });
