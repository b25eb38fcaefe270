import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useTheme } from '~/hooks/use-theme';
import { Text } from '../text';

export function SectionHeader({
  title,
  trailing,
}: {
  title: string;
  trailing?: ReactNode;
}) {
  const { colors, space } = useTheme();
  return (
    <View
      style={{
        minHeight: 32,
        flexDirection: 'row',
        alignItems: 'center',
        paddingHorizontal: space.m,
        backgroundColor: colors.ground,
        borderBottomWidth: 1,
        borderColor: colors.border,
      }}
    >
      <Text
        role="heading"
        bold
        size="small"
        color="muted"
        style={{ flex: 1, paddingVertical: space.s }}
      >
        {title}
      </Text>
      {trailing}
    </View>
  );
}
