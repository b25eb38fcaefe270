import { Text, type TextProps } from 'react-native';
import type { ColorName } from '~/util/theme';
import { colors } from '../../look';

interface Props extends TextProps {
  size?: number;
  color?: ColorName;
  bold?: boolean;
}

export function Label({
  size = 13,
  color = 'text',
  bold,
  style,
  ...rest
}: Props) {
  return (
    <Text
      maxFontSizeMultiplier={1.3}
      {...rest}
      style={[
        {
          color: colors[color],
          fontSize: size,
          lineHeight: Math.round(size * (size > 20 ? 1.1 : 1.25)),
          fontWeight: bold ? '700' : '400',
          fontVariant: ['tabular-nums'],
          textAlign: 'center',
        },
        style,
      ]}
    />
  );
}
