import { TEXT_STYLES, useAppTheme, type ColorName } from '@fernlark/mobile/app/theme';
import { Text, type TextProps } from 'react-native';

interface AppTextProps extends TextProps {
  variant?: keyof typeof TEXT_STYLES;
  color?: ColorName;
  isCentred?: boolean;
  isItalic?: boolean;
}

export function AppText({
  variant = 'body',
  color = 'text',
  isCentred,
  isItalic,
  style,
  ...props
}: AppTextProps) {
  const { colors } = useAppTheme();
  return (
    <Text
      {...props}
      style={[
        TEXT_STYLES[variant],
        { color: colors[color] },
        isCentred && { textAlign: 'center' },
        isItalic && { fontStyle: 'italic' },
        style,
      ]}
    />
  );
}
