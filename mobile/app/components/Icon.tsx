import { useAppTheme, type ColorName } from '@fernlark/mobile/app/theme';
import { MaterialDesignIcons } from '@react-native-vector-icons/material-design-icons';
import type { ComponentProps } from 'react';

export type IconName = ComponentProps<typeof MaterialDesignIcons>['name'];

export const METHOD_ICONS = { sound: 'microphone', photo: 'camera' } as const;
export const METHOD_COLORS = { sound: 'record', photo: 'action' } as const;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** Decorative: the control or the text beside it carries the label. */
export function Icon({ name, size = 24, color = 'secondaryText' }: IconProps) {
  const { colors } = useAppTheme();
  return <MaterialDesignIcons name={name} size={size} color={colors[color]} aria-hidden />;
}
