import { View } from 'react-native';
import { useTheme } from '~/hooks/use-theme';
import { Text } from '../text';

/** A row of figures, each over its name. It wraps when the text is large. */
export function Stats({
  items,
}: {
  items: { label: string; value: string }[];
}) {
  const { space } = useTheme();
  return (
    <View style={{ flexDirection: 'row', flexWrap: 'wrap', gap: space.m }}>
      {items.map(({ label, value }) => (
        <View
          key={label}
          accessible
          role="group"
          aria-label={`${label}: ${value}`}
          style={{ flexGrow: 1 }}
        >
          <Text bold figures size="title">
            {value}
          </Text>
          <Text size="caption" color="muted">
            {label}
          </Text>
        </View>
      ))}
    </View>
  );
}
