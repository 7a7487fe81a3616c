import { LAYOUT, type ColorName } from '@fernlark/mobile/app/theme';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  color?: ColorName;
  size?: number;
}

export function IconButton({ icon, label, onPress, color = 'action', size = 26 }: IconButtonProps) {
  return (
    <Touchable aria-label={label} onPress={onPress} style={LAYOUT.centred}>
      <Icon name={icon} size={size} color={color} />
    </Touchable>
  );
}
