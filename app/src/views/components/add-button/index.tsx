import { Pressable } from 'react-native';
import { useTheme } from '~/hooks/use-theme';
import { Icon, type IconName } from '../icon';

/** The room that a list leaves under its last row for the button. */
export const ADD_BUTTON_ROOM = 88;

interface Props {
  label: string;
  onPress: () => void;
  icon?: IconName;
}

export function AddButton({ label, onPress, icon = 'add' }: Props) {
  const { colors, space } = useTheme();
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={onPress}
      style={({ pressed }) => ({
        position: 'absolute',
        right: space.l,
        bottom: space.l,
        width: 56,
        height: 56,
        borderRadius: 28,
        alignItems: 'center',
        justifyContent: 'center',
        backgroundColor: pressed ? colors.brandEdge : colors.brand,
        boxShadow: '0 2px 6px rgba(0, 0, 0, 0.3)',
      })}
    >
      <Icon name={icon} size={30} color="onBrand" />
    </Pressable>
  );
}
