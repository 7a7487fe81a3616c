import type { FeatureMark } from '@fernlark/contract';
import type { Find } from '@fernlark/mobile/app/datatypes/find';
import { layoutMarks, type MarkLayout, type Rectangle } from '@fernlark/mobile/app/datatypes/markLayout';
import { useLayoutSize } from '@fernlark/mobile/app/hooks/useLayoutSize';
import { useMediaUri } from '@fernlark/mobile/app/hooks/useServices';
import { LAYOUT, MEDIA_COLORS, RADIUS } from '@fernlark/mobile/app/theme';
import { Image } from 'expo-image';
import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, Text, useWindowDimensions, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { BlurredBackdrop } from './BlurredBackdrop';

const MIN_FRAME_HEIGHT = 180;
const MAX_FRAME_HEIGHT_FRACTION = 0.42;
const FADE_IN_MS = 280;

interface MarkedPhotoProps {
  find: Find;
  marks: FeatureMark[];
  /** Fills the parent, on black. Otherwise the height follows the photo, on a blurred copy of it. */
  isFullScreen?: boolean;
}

function getPositionStyle({ x, y, width, height }: Rectangle) {
  return { position: 'absolute', left: x, top: y, width, height } as const;
}

/** Fades its children in. Reanimated skips the animation under Reduce Motion. */
function FadeIn({ children }: { children: ReactNode }) {
  const opacity = useSharedValue(0);
  useEffect(() => opacity.set(withTiming(1, { duration: FADE_IN_MS })), [opacity]);
  const style = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  return <Animated.View style={[StyleSheet.absoluteFill, style]}>{children}</Animated.View>;
}

function MarkLabel({ mark, label }: MarkLayout) {
  return (
    <View style={getPositionStyle(label)}>
      <View style={[LAYOUT.centred, styles.label]}>
        {/* The layout reserves a fixed size for each label. */}
        <Text allowFontScaling={false} numberOfLines={1} style={styles.labelText}>
          {mark.label}
        </Text>
      </View>
    </View>
  );
}

export function MarkedPhoto({ find, marks, isFullScreen }: MarkedPhotoProps) {
  const { t } = useTranslation();
  const window = useWindowDimensions();
  const [size, handleLayout] = useLayoutSize();
  const uri = useMediaUri(find.mediaPath);
  const thumbnailUri = useMediaUri(find.thumbnailPath);
  const aspectRatio = find.aspectRatio ?? 1;
  const height = Math.max(
    MIN_FRAME_HEIGHT,
    Math.min(window.width / aspectRatio, window.height * MAX_FRAME_HEIGHT_FRACTION),
  );
  const layouts = size ? layoutMarks(marks, aspectRatio, size) : [];

  return (
    <View onLayout={handleLayout} style={[styles.frame, isFullScreen ? LAYOUT.fill : { height }]}>
      {!isFullScreen && <BlurredBackdrop uri={thumbnailUri} />}
      <Image
        source={uri}
        contentFit="contain"
        cachePolicy="memory"
        accessibilityLabel={t('photo.label')}
        style={StyleSheet.absoluteFill}
      />
      {layouts.map(({ mark, box }) => (
        <FadeIn key={mark.id}>
          <View testID="feature-box" style={[getPositionStyle(box), styles.box]} />
        </FadeIn>
      ))}
      {/* Labels come after all boxes, so that no outline crosses a label. */}
      {layouts.map((layout) => (
        <FadeIn key={layout.mark.id}>
          <MarkLabel {...layout} />
        </FadeIn>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { backgroundColor: MEDIA_COLORS.black, overflow: 'hidden' },
  box: {
    borderWidth: 2,
    borderColor: MEDIA_COLORS.white,
    borderRadius: RADIUS.thumbnail,
    boxShadow: '0 0 3px rgba(0, 0, 0, 0.7)',
  },
  label: {
    flex: 1,
    alignSelf: 'flex-start',
    maxWidth: '100%',
    paddingHorizontal: 8,
    borderRadius: 6,
    backgroundColor: MEDIA_COLORS.white,
    boxShadow: '0 1px 3px rgba(0, 0, 0, 0.4)',
  },
  labelText: { color: MEDIA_COLORS.spectrogramText, fontSize: 13, fontWeight: '600' },
});
