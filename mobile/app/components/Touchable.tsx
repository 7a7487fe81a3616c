import { MIN_TARGET_SIZE } from '@fernlark/mobile/app/theme';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';

interface TouchableProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
}

/** The base of every control: a button role, a full-size target, and pressed and disabled looks. */
export function Touchable({ style, disabled, ...props }: TouchableProps) {
  return (
    <Pressable
      role="button"
      disabled={disabled}
      {...props}
      style={({ pressed }) => [
        { minHeight: MIN_TARGET_SIZE, minWidth: MIN_TARGET_SIZE },
        style,
        (pressed || disabled) && { opacity: disabled ? 0.45 : 0.65 },
      ]}
    />
  );
}
