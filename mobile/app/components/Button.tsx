import { RADIUS, SPACING, useAppTheme, type ColorName } from '@fernlark/mobile/app/theme';
import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

const VARIANTS = {
  filled: { content: 'onFill', fill: 'action', border: 'action' },
  outlined: { content: 'action', fill: 'surface', border: 'divider' },
  danger: { content: 'dangerText', fill: 'surface', border: 'divider' },
  text: { content: 'action', fill: null, border: null },
  dangerText: { content: 'dangerText', fill: null, border: null },
} satisfies Record<string, { content: ColorName; fill: ColorName | null; border: ColorName | null }>;

export interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  icon?: IconName;
  isDisabled?: boolean;
  isBusy?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** Paper's button truncates its label at large text sizes; this one wraps it. */
export function Button({ label, onPress, variant = 'filled', icon, isDisabled, isBusy, style }: ButtonProps) {
  const { colors } = useAppTheme();
  const { content, fill, border } = VARIANTS[variant];
  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={onPress}
      style={[styles.button, fill && { backgroundColor: colors[fill], borderColor: colors[border] }, style]}
    >
      {isBusy ? (
        <ActivityIndicator color={colors[content]} />
      ) : (
        icon && <Icon name={icon} size={20} color={content} />
      )}
      <AppText variant="label" color={content} isCentred style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 48,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.button,
    borderWidth: 1.5,
    borderColor: 'transparent',
  },
  label: { flexShrink: 1 },
});
