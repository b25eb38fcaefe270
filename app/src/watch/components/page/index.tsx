import type { ReactNode } from 'react';
import { Platform, ScrollView } from 'react-native';
import { Label } from '../label';

/** A scrolling column, with room at both ends to bring any row into the wide part of the circle. */
export function Page({
  title,
  children,
}: {
  title: string;
  children: ReactNode;
}) {
  return (
    <ScrollView
      // A browser's bar would take its width from the dial.
      showsVerticalScrollIndicator={Platform.OS !== 'web'}
      contentContainerStyle={{
        flexGrow: 1,
        justifyContent: 'center',
        gap: 6,
        paddingHorizontal: 22,
        paddingTop: 24,
        paddingBottom: 32,
      }}
    >
      <Label
        role="heading"
        bold
        size={14}
        color="brandText"
        numberOfLines={2}
        style={{ paddingHorizontal: 12 }}
      >
        {title}
      </Label>
      {children}
    </ScrollView>
  );
}
