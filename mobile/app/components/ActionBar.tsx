import { LAYOUT, SPACING, useAppTheme } from '@fernlark/mobile/app/theme';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

/** The buttons at the bottom of a screen. They wrap when the text is large. */
export function ActionBar({ children }: { children: ReactNode }) {
  const { colors } = useAppTheme();
  return <View style={[LAYOUT.wrappingRow, styles.bar, { borderColor: colors.divider }]}>{children}</View>;
}

const styles = StyleSheet.create({
  bar: { paddingHorizontal: SPACING.md, paddingVertical: 10, borderTopWidth: 1 },
});
