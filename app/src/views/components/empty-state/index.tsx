import { View } from 'react-native';
import { useTheme } from '~/hooks/use-theme';
import { Button } from '../button';
import { Icon, type IconName } from '../icon';
import { Text } from '../text';

interface Props {
  icon: IconName;
  title: string;
  /** What to do next. */
  text?: string;
  action?: { label: string; onPress: () => void };
}

export function EmptyState({ icon, title, text, action }: Props) {
  const { space } = useTheme();
  return (
    <View style={{ alignItems: 'center', gap: space.s, padding: space.xl }}>
      <Icon name={icon} size={36} color="brand" />
      <Text bold centred size="lead">
        {title}
      </Text>
      {text && (
        <Text centred color="muted">
          {text}
        </Text>
      )}
      {action && <Button small {...action} />}
    </View>
  );
}
