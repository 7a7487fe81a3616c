import {
  LAYOUT,
  MEDIA_COLORS,
  RADIUS,
  SPACING,
  useAppTheme,
  type ColorName,
} from '@fernlark/mobile/app/theme';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from './AppText';
import type { IconName } from './Icon';
import { IconDisc } from './IconDisc';
import { Touchable } from './Touchable';

interface ActionCardProps {
  title: string;
  subtitle: string;
  icon: IconName;
  color: ColorName;
  onPress: () => void;
  /** Drawn above the title. The card then takes the artwork's background in both themes. */
  artwork?: ReactNode;
}

export function ActionCard({ title, subtitle, icon, color, onPress, artwork }: ActionCardProps) {
  const { colors } = useAppTheme();
  const cardStyle = artwork
    ? { backgroundColor: MEDIA_COLORS.spectrogram }
    : { backgroundColor: colors.surface, borderColor: colors.divider, borderWidth: 1 };
  const textStyle = artwork ? { color: MEDIA_COLORS.spectrogramText } : null;
  return (
    <Touchable
      aria-label={title}
      accessibilityHint={subtitle}
      onPress={onPress}
      style={[styles.card, cardStyle]}
    >
      {artwork}
      <View style={[LAYOUT.row, styles.content]}>
        <IconDisc icon={icon} color={color} size={60} />
        <View style={styles.texts}>
          <AppText variant="large" maxFontSizeMultiplier={1.6} style={textStyle}>
            {title}
          </AppText>
          <AppText variant="caption" color="secondaryText" style={textStyle}>
            {subtitle}
          </AppText>
        </View>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: RADIUS.sheet, overflow: 'hidden' },
  content: { padding: SPACING.lg, gap: SPACING.lg },
  texts: { flex: 1, gap: 2 },
});
