import type { ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { useTheme } from '~/hooks/use-theme';
import { Text } from '../text';

interface Props {
  title?: string;
  children: ReactNode;
  style?: StyleProp<ViewStyle>;
}

export function Card({ title, children, style }: Props) {
  const { colors, space, radius } = useTheme();
  return (
    <View
      style={[
        {
          backgroundColor: colors.surface,
          borderColor: colors.border,
          borderWidth: 1,
          borderRadius: radius,
          padding: space.l,
          gap: space.m,
        },
        style,
      ]}
    >
      {title && (
        <Text role="heading" bold size="lead">
          {title}
        </Text>
      )}
      {children}
    </View>
  );
}
