import { LAYOUT, SPACING, useAppTheme } from '@fernlark/mobile/app/theme';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  onPress: () => void;
  icon?: IconName;
  /** Makes the chip a filter that can be on or off. */
  isSelected?: boolean;
  isDisabled?: boolean;
}

export function Chip({ label, onPress, icon, isSelected, isDisabled }: ChipProps) {
  const { colors } = useAppTheme();
  const contentColor = isSelected ? 'onFill' : 'text';
  const shownIcon = isSelected ? 'check' : icon;
  return (
    <Touchable
      role={isSelected === undefined ? 'button' : 'checkbox'}
      aria-label={label}
      aria-checked={isSelected}
      disabled={isDisabled}
      onPress={onPress}
      style={LAYOUT.centred}
    >
      <View
        style={[
          styles.chip,
          {
            backgroundColor: isSelected ? colors.action : colors.surface,
            borderColor: isSelected ? colors.action : colors.divider,
          },
        ]}
      >
        {shownIcon && <Icon name={shownIcon} size={16} color={contentColor} />}
        <AppText variant="captionLabel" color={contentColor} style={styles.label}>
          {label}
        </AppText>
      </View>
    </Touchable>
  );
}

export function ChipRow({ children }: { children: ReactNode }) {
  return (
    <View>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.row}
      >
        {children}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { gap: 6, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.xs },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: 11,
    paddingVertical: SPACING.sm,
    borderRadius: 99,
    borderWidth: 1,
  },
  label: { fontSize: 14 },
});
