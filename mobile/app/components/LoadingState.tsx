import { LAYOUT, useAppTheme } from '@fernlark/mobile/app/theme';
import { ActivityIndicator, View } from 'react-native';
import { AppText } from './AppText';

export function LoadingState({ label }: { label: string }) {
  const { colors } = useAppTheme();
  return (
    <View style={[LAYOUT.centred, LAYOUT.padded, LAYOUT.grow]}>
      <ActivityIndicator size="large" color={colors.action} aria-label={label} />
      <AppText color="secondaryText" isCentred>
        {label}
      </AppText>
    </View>
  );
}
