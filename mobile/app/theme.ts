import { DarkTheme, DefaultTheme, type Theme as NavigationTheme } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { MD3DarkTheme, MD3LightTheme, useTheme, type MD3Theme } from 'react-native-paper';
import { PALETTE } from './components/artwork/drawings/palette';

const lightColors = {
  background: '#F7F7F7',
  surface: '#FFFFFF',
  divider: '#E5E5EA',
  text: '#1C1C1E',
  secondaryText: '#6B6B70',
  action: '#0062CC',
  /** Text and icons on an `action`, `record` or `danger` fill. */
  onFill: '#FFFFFF',
  selection: '#EDF4FF',
  record: '#237A1E',
  danger: '#E31A1C',
  dangerText: '#C8161A',
  noticeText: '#8A4B00',
  notice: '#FFF3D6',
  accent: '#822681',
  backdrop: 'rgba(0, 0, 0, 0.45)',
};

const darkColors: typeof lightColors = {
  background: '#121214',
  surface: '#1E1E21',
  divider: '#2C2C30',
  text: '#F2F2F5',
  secondaryText: '#A5A5AC',
  action: '#6CB2FF',
  onFill: '#121214',
  selection: '#1B2A3D',
  record: '#5FC95A',
  danger: '#FF6B6B',
  dangerText: '#FF6B6B',
  noticeText: '#FFD48A',
  notice: '#3A2C10',
  accent: '#FE9F6D',
  backdrop: 'rgba(0, 0, 0, 0.65)',
};

export type ColorName = keyof typeof lightColors;
type AppTheme = MD3Theme & { colors: typeof lightColors };

/** Colours on spectrograms, photos and the camera, which are the same in both themes. */
export const MEDIA_COLORS = {
  spectrogram: PALETTE.background,
  spectrogramText: '#1C1C1E',
  playhead: '#E31A1C',
  /** Reversed magma, from quiet to loud. */
  magma: [
    PALETTE.peach,
    PALETTE.orange,
    PALETTE.coral,
    PALETTE.rose,
    PALETTE.magenta,
    PALETTE.purple,
    PALETTE.indigo,
    PALETTE.ink,
  ],
  black: '#000000',
  white: '#FFFFFF',
  scrim: 'rgba(0, 0, 0, 0.6)',
} as const;

const RANK_COLORS = ['#1F77B4', '#FF7F0E', '#2CA02C', '#D62728', '#9467BD'];
const OWN_CHOICE_COLOR = '#7F7F7F';

export function getRankColor(rank: number): string {
  return RANK_COLORS[rank - 1] ?? OWN_CHOICE_COLOR;
}

export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 } as const;
export const RADIUS = { thumbnail: 8, button: 12, sheet: 16 } as const;
export const MIN_TARGET_SIZE = 44;
/** For the controls and cards that lie on the map. */
export const FLOATING_SHADOW = '0 2px 10px rgba(0, 0, 0, 0.2)';

export const TEXT_STYLES = StyleSheet.create({
  title: { fontSize: 28, fontWeight: '700', letterSpacing: -0.3 },
  large: { fontSize: 22, fontWeight: '600' },
  heading: { fontSize: 17, fontWeight: '600' },
  label: { fontSize: 16, fontWeight: '600' },
  body: { fontSize: 16, lineHeight: 23 },
  caption: { fontSize: 13, lineHeight: 18 },
  captionLabel: { fontSize: 13, fontWeight: '600' },
});

export const LAYOUT = StyleSheet.create({
  fill: { flex: 1 },
  /** Takes the free space, and never shrinks below its content. */
  grow: { flexGrow: 1 },
  centred: { alignItems: 'center', justifyContent: 'center' },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  wrappingRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACING.sm },
  padded: { padding: SPACING.lg, gap: SPACING.md },
});

function createTheme(base: MD3Theme, colors: typeof lightColors): AppTheme {
  return {
    ...base,
    colors: {
      ...base.colors,
      ...colors,
      primary: colors.action,
      onPrimary: colors.onFill,
      onSurface: colors.text,
      onSurfaceVariant: colors.secondaryText,
      inverseSurface: colors.text,
      inverseOnSurface: colors.surface,
    },
  };
}

export const LIGHT_THEME = createTheme(MD3LightTheme, lightColors);
export const DARK_THEME = createTheme(MD3DarkTheme, darkColors);

export function getNavigationTheme({ dark, colors }: AppTheme): NavigationTheme {
  return {
    ...(dark ? DarkTheme : DefaultTheme),
    colors: {
      primary: colors.action,
      background: colors.background,
      card: colors.background,
      text: colors.text,
      border: colors.divider,
      notification: colors.danger,
    },
  };
}

export function useAppTheme(): AppTheme {
  return useTheme<AppTheme>();
}
