import { MEDIA_COLORS } from '@fernlark/mobile/app/theme';
import Svg, { Rect } from 'react-native-svg';

/** A full-width scene on the spectrogram's background. */
export function LarkScene({ height }: { height: number }) {
  return (
    <Svg width="100%" height={height}>
      <Rect width="100%" height={height} fill={MEDIA_COLORS.spectrogram} />
    </Svg>
  );
}
