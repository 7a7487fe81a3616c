import { LAYOUT, SPACING, useAppTheme } from '@fernlark/mobile/app/theme';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

interface NoticeProps {
  icon: IconName;
  text: string;
  style?: StyleProp<ViewStyle>;
}

export function Notice({ icon, text, style }: NoticeProps) {
  const { colors } = useAppTheme();
  return (
    <View role="alert" style={[LAYOUT.row, styles.notice, { backgroundColor: colors.notice }, style]}>
      <Icon name={icon} size={20} color="noticeText" />
      <AppText color="noticeText" maxFontSizeMultiplier={1.6} style={styles.text}>
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { paddingHorizontal: SPACING.lg, paddingVertical: 10 },
  text: { flex: 1, fontSize: 15, lineHeight: 20 },
});
