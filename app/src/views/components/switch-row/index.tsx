import { Switch } from 'react-native';
import { useTheme } from '~/hooks/use-theme';
import { ListRow } from '../list-row';

interface Props {
  title: string;
  subtitle?: string;
  value: boolean;
  onChange: (value: boolean) => void;
}

export function SwitchRow({ title, subtitle, value, onChange }: Props) {
  const { colors } = useTheme();
  // The browser's switch is teal when on, unless told by a prop of its own.
  const thumb = {
    thumbColor: colors.onBrand,
    activeThumbColor: colors.onBrand,
  };
  return (
    <ListRow
      title={title}
      subtitle={subtitle}
      trailing={
        <Switch
          aria-label={title}
          value={value}
          onValueChange={onChange}
          trackColor={{ true: colors.brand }}
          {...thumb}
        />
      }
    />
  );
}
