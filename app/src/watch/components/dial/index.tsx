import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { colors } from '../../look';

/** The largest Wear OS screens. The smallest are 192 across. */
const LARGEST_DIAL = 240;

/** The round screen. A browser's window may be larger than any watch. */
export function Dial({ children }: { children: ReactNode }) {
  const { width, height } = useWindowDimensions();
  const size = Math.min(width, height, LARGEST_DIAL);
  const isWindow = Math.max(width, height) > LARGEST_DIAL;
  return (
    <View
      style={{
        flex: 1,
        alignItems: 'center',
        justifyContent: 'center',
        backgroundColor: isWindow ? colors.border : colors.ground,
      }}
    >
      <View
        style={{
          width: size,
          height: size,
          borderRadius: size / 2,
          overflow: 'hidden',
          backgroundColor: colors.ground,
        }}
      >
        {children}
      </View>
    </View>
  );
}
