import { LAYOUT, useAppTheme, type ColorName } from '@fernlark/mobile/app/theme';
import { View } from 'react-native';
import { Icon, type IconName } from './Icon';

export function IconDisc({ icon, color, size }: { icon: IconName; color: ColorName; size: number }) {
  const { colors } = useAppTheme();
  return (
    <View
      style={[
        LAYOUT.centred,
        { width: size, height: size, borderRadius: size / 2, backgroundColor: colors[color] },
      ]}
    >
      <Icon name={icon} size={Math.round(size * 0.58)} color="onFill" />
    </View>
  );
}
