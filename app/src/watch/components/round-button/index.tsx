import Ionicons from '@expo/vector-icons/Ionicons';
import { Pressable } from 'react-native';
import { colors, touch } from '../../look';

interface Props {
  icon: keyof typeof Ionicons.glyphMap;
  label: string;
  onPress: () => void;
  main?: boolean;
}

export function RoundButton({ icon, label, onPress, main }: Props) {
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={onPress}
      style={({ pressed }) => ({
        width: touch,
        height: touch,
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: touch / 2,
        backgroundColor: main ? colors.brand : colors.pressed,
        opacity: pressed ? 0.7 : 1,
      })}
    >
      <Ionicons aria-hidden name={icon} size={20} color={colors.onBrand} />
    </Pressable>
  );
}
