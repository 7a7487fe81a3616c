import { MEDIA_COLORS, SPACING } from '@fernlark/mobile/app/theme';
import { memo, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

const BAR_COUNT = 44;
/** A distant bird reaches a phone at about -55 dBFS, and must still move the meter. */
const QUIETEST_DB = -70;
const MIN_BAR_HEIGHT = 4;
const MAX_BAR_HEIGHT = 180;
const GROW_DURATION_MS = 120;

const LevelBar = memo(function LevelBar({ levelDb }: { levelDb: number }) {
  const level = Math.min(1, Math.max(0, 1 - levelDb / QUIETEST_DB));
  const height = useSharedValue(MIN_BAR_HEIGHT);
  useEffect(() => {
    height.set(withTiming(Math.max(MIN_BAR_HEIGHT, level * MAX_BAR_HEIGHT), { duration: GROW_DURATION_MS }));
  }, [height, level]);
  const style = useAnimatedStyle(() => ({ height: height.get() }));
  const backgroundColor = MEDIA_COLORS.magma[Math.round(level * (MEDIA_COLORS.magma.length - 1))];
  return <Animated.View style={[styles.bar, { backgroundColor }, style]} />;
});

/** One bar per reading. The bars fill the meter from the left and then scroll. */
export function LevelMeter({ levelsDb }: { levelsDb: number[] }) {
  const { t } = useTranslation();
  const firstIndex = Math.max(0, levelsDb.length - BAR_COUNT);
  return (
    <View accessible role="img" aria-label={t('recorder.meter')} style={styles.meter}>
      {Array.from({ length: BAR_COUNT }, (_, offset) => (
        <LevelBar key={firstIndex + offset} levelDb={levelsDb[firstIndex + offset] ?? QUIETEST_DB} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  meter: {
    flexGrow: 3,
    minHeight: MAX_BAR_HEIGHT + SPACING.xl,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: SPACING.lg,
    backgroundColor: MEDIA_COLORS.spectrogram,
  },
  bar: { width: 4, borderRadius: 2 },
});
