import { View } from 'react-native';
import { useTheme } from '~/hooks/use-theme';
import { Text } from '../text';

/** A round badge for a rank or a count. */
export function Badge({ label }: { label: string | number }) {
  const { colors } = useTheme();
  return (
    <View
      style={{
        minWidth: 28,
        minHeight: 28,
        paddingHorizontal: 4,
        borderRadius: 20,
        alignItems: 'center',
        justifyContent: 'center',
        backgroundColor: colors.brandFill,
      }}
    >
      <Text bold figures size="small" color="onBrand">
        {label}
      </Text>
    </View>
  );
}
