import { LAYOUT, SPACING, useAppTheme } from '@fernlark/mobile/app/theme';
import { StyleSheet, View } from 'react-native';
import { AppText } from './AppText';

export function SectionHeader({ title }: { title: string }) {
  const { colors } = useAppTheme();
  return (
    <View style={[LAYOUT.row, styles.header, { backgroundColor: colors.divider }]}>
      <AppText role="heading" variant="captionLabel">
        {title}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({ header: { paddingHorizontal: SPACING.lg, paddingVertical: 7 } });
