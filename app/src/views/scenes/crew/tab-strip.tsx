import { Pressable, View } from 'react-native';
import { useTheme } from '~/hooks/use-theme';
import { Text } from '~/views/components/text';

interface Props {
  tabs: { name: string; label: string }[];
  chosen: string;
  onChoose: (name: string) => void;
}

export function TabStrip({ tabs, chosen, onChoose }: Props) {
  const { colors, space, touch, column } = useTheme();
  return (
    <View
      style={{
        backgroundColor: colors.surface,
        borderBottomWidth: 1,
        borderColor: colors.border,
      }}
    >
      <View
        role="tablist"
        style={{
          flexDirection: 'row',
          flexWrap: 'wrap',
          width: '100%',
          maxWidth: column,
          alignSelf: 'center',
        }}
      >
        {tabs.map(({ name, label }) => (
          <Pressable
            key={name}
            role="tab"
            aria-label={label}
            aria-selected={name === chosen}
            onPress={() => onChoose(name)}
            style={({ pressed }) => ({
              flexGrow: 1,
              minHeight: touch,
              justifyContent: 'center',
              paddingHorizontal: space.xs,
              borderBottomWidth: 3,
              borderColor: name === chosen ? colors.brand : 'transparent',
              opacity: pressed ? 0.6 : 1,
            })}
          >
            <Text bold centred color={name === chosen ? 'brandText' : 'muted'}>
              {label}
            </Text>
          </Pressable>
        ))}
      </View>
    </View>
  );
}
