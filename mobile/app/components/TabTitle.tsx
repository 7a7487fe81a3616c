import { SPACING } from '@fernlark/mobile/app/theme';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from './AppText';

/** The large title of a tab, with its icon buttons as `children`. */
export function TabTitle({ title, children }: { title: string; children?: ReactNode }) {
  return (
    <View style={styles.bar}>
      <AppText role="heading" variant="title" maxFontSizeMultiplier={1.4} style={styles.title}>
        {title}
      </AppText>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: 56,
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.sm,
  },
  title: { flex: 1 },
});
