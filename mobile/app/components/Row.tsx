import { LAYOUT, SPACING, useAppTheme } from '@fernlark/mobile/app/theme';
import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Touchable } from './Touchable';

interface RowProps extends Omit<ComponentProps<typeof Touchable>, 'children'> {
  children: ReactNode;
  leading?: ReactNode;
  trailing?: ReactNode;
}

/** A flat, edge-to-edge list row. It is a control only when it has `onPress`. */
export function Row({ children, leading, trailing, style, ...touchableProps }: RowProps) {
  const { colors } = useAppTheme();
  const rowStyle = [
    LAYOUT.row,
    styles.row,
    { backgroundColor: colors.surface, borderColor: colors.divider },
    style,
  ];
  const content = (
    <>
      {leading}
      <View style={styles.columns}>
        <View style={styles.main}>{children}</View>
        {trailing}
      </View>
    </>
  );
  if (!touchableProps.onPress) return <View style={rowStyle}>{content}</View>;
  return (
    <Touchable {...touchableProps} style={rowStyle}>
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 52, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.sm, borderBottomWidth: 1 },
  // With large text, `trailing` wraps below the main column instead of squeezing it.
  columns: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACING.sm },
  main: { flexGrow: 1, flexShrink: 1, flexBasis: 142, gap: 2 },
});
