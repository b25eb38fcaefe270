import { View } from 'react-native';
import { useTheme } from '~/hooks/use-theme';
import { TONES, type Tone } from '~/util/theme';
import { Text } from '../text';

/** A word of status, such as Private or Full. */
export function Tag({
  label,
  tone = 'neutral',
}: {
  label: string;
  tone?: Tone;
}) {
  const { colors, radius } = useTheme();
  return (
    <View
      style={{
        alignSelf: 'flex-start',
        paddingHorizontal: 6,
        paddingVertical: 2,
        borderRadius: radius,
        backgroundColor: colors[TONES[tone].tint],
      }}
    >
      <Text bold size="caption" color={TONES[tone].ink}>
        {label}
      </Text>
    </View>
  );
}
