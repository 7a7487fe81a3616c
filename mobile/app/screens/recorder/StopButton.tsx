import { AppText } from '@fernlark/mobile/app/components/AppText';
import { Touchable } from '@fernlark/mobile/app/components/Touchable';
import { LAYOUT, RADIUS, SPACING, useAppTheme } from '@fernlark/mobile/app/theme';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

const SIZE = 104;
const RING_WIDTH = 5;
const RING = { cx: SIZE / 2, cy: SIZE / 2, r: (SIZE - RING_WIDTH) / 2, strokeWidth: RING_WIDTH };
const CIRCUMFERENCE = 2 * Math.PI * RING.r;

interface StopButtonProps {
  /** The elapsed fraction of the time limit. */
  progress: number;
  isDisabled: boolean;
  onPress: () => void;
}

export function StopButton({ progress, isDisabled, onPress }: StopButtonProps) {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  return (
    <Touchable aria-label={t('recorder.stop')} disabled={isDisabled} onPress={onPress} style={styles.button}>
      <View style={[LAYOUT.centred, styles.disc]}>
        <View style={[StyleSheet.absoluteFill, styles.ring]}>
          <Svg width={SIZE} height={SIZE}>
            <Circle {...RING} fill={colors.surface} stroke={colors.divider} />
            <Circle
              {...RING}
              fill="none"
              stroke={colors.danger}
              strokeDasharray={[progress * CIRCUMFERENCE, CIRCUMFERENCE]}
            />
          </Svg>
        </View>
        <View style={[styles.square, { backgroundColor: colors.danger }]} />
      </View>
      <AppText variant="label">{t('recorder.stop')}</AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignSelf: 'center', alignItems: 'center', gap: SPACING.sm, marginBottom: SPACING.xl },
  disc: { width: SIZE, height: SIZE },
  ring: { transform: [{ rotate: '-90deg' }] },
  square: { width: 38, height: 38, borderRadius: RADIUS.thumbnail },
});
