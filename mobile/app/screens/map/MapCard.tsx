import { FLOATING_SHADOW, LAYOUT, RADIUS, SPACING, useAppTheme } from '@fernlark/mobile/app/theme';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

export function MapCard({ children }: { children: ReactNode }) {
  const { colors } = useAppTheme();
  return <View style={[LAYOUT.row, styles.card, { backgroundColor: colors.surface }]}>{children}</View>;
}

const styles = StyleSheet.create({
  // The bottom margin leaves the map provider's logo visible, as its terms require.
  card: {
    marginHorizontal: SPACING.md,
    marginBottom: 32,
    padding: SPACING.md,
    borderRadius: RADIUS.sheet,
    boxShadow: FLOATING_SHADOW,
  },
});
