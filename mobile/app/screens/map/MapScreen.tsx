import { getPosition } from '@fernlark/mobile/app/datatypes/find';
import { useLayoutSize } from '@fernlark/mobile/app/hooks/useLayoutSize';
import { useFinds } from '@fernlark/mobile/app/hooks/useServices';
import { LAYOUT, useAppTheme } from '@fernlark/mobile/app/theme';
import { useMemo } from 'react';
import { View } from 'react-native';
import { FindsMap } from './FindsMap';

export function MapScreen() {
  const { colors } = useAppTheme();
  const finds = useFinds();
  const locatedFinds = useMemo(() => finds.filter(getPosition), [finds]);
  const [size, handleLayout] = useLayoutSize();
  return (
    <View onLayout={handleLayout} style={[LAYOUT.fill, { backgroundColor: colors.divider }]}>
      {size && <FindsMap locatedFinds={locatedFinds} size={size} />}
    </View>
  );
}
