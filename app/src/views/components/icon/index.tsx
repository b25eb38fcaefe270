import Ionicons from '@expo/vector-icons/Ionicons';
import { useTheme } from '~/hooks/use-theme';
import type { ColorName } from '~/util/theme';

export type IconName = keyof typeof Ionicons.glyphMap;

interface Props {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** Decoration only: the control around it carries the label. */
export function Icon({ name, size = 20, color = 'text' }: Props) {
  return (
    <Ionicons
      name={name}
      size={size}
      color={useTheme().colors[color]}
      aria-hidden
    />
  );
}
