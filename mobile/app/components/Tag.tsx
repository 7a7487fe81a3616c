import { SPACING, useAppTheme } from '@fernlark/mobile/app/theme';
import { StyleSheet } from 'react-native';
import { AppText } from './AppText';

export function Tag({ text }: { text: string }) {
  const { colors } = useAppTheme();
  return (
    <AppText
      variant="captionLabel"
      color="noticeText"
      style={[styles.tag, { backgroundColor: colors.notice }]}
    >
      {text}
    </AppText>
  );
}

const styles = StyleSheet.create({
  tag: {
    alignSelf: 'flex-start',
    maxWidth: '100%',
    paddingHorizontal: 6,
    paddingVertical: 2,
    borderRadius: SPACING.xs,
    overflow: 'hidden',
  },
});
