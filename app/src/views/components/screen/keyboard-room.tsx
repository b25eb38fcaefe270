import { use, useState, type ReactNode } from 'react';
import { KeyboardAvoidingView, useWindowDimensions, View } from 'react-native';
import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';

/** Fills its parent, less what the keyboard covers. */
export function KeyboardRoom({ children }: { children: ReactNode }) {
  const windowHeight = useWindowDimensions().height;
  const tabBarHeight = use(BottomTabBarHeightContext) ?? 0;
  const [height, setHeight] = useState(windowHeight);
  return (
    <View
      style={{ flex: 1 }}
      onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
    >
      {/* The offset is whatever stands above: a header, and the gap over a modal sheet. */}
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={windowHeight - height - tabBarHeight}
        style={{ flex: 1 }}
      >
        {children}
      </KeyboardAvoidingView>
    </View>
  );
}
