import { LAYOUT, useAppTheme, type ColorName } from '@fernlark/mobile/app/theme';
import type { ReactNode } from 'react';
import { SafeAreaView, type Edge } from 'react-native-safe-area-context';

interface ScreenProps {
  children: ReactNode;
  /** The edges that no navigation bar covers. A stack screen has a header, so the default is the bottom. */
  edges?: Edge[];
  background?: ColorName;
}

export function Screen({ children, edges = ['bottom'], background = 'background' }: ScreenProps) {
  const { colors } = useAppTheme();
  return (
    <SafeAreaView
      edges={['left', 'right', ...edges]}
      style={[LAYOUT.fill, { backgroundColor: colors[background] }]}
    >
      {children}
    </SafeAreaView>
  );
}
