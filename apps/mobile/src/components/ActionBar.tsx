import type { ReactNode } from 'react';
import { View } from 'react-native';

/** The main buttons of a screen or sheet, under the thumb and below whatever scrolls. */
export function ActionBar({ children }: { children: ReactNode }): ReactNode {
  return (
    <View className="w-full max-w-page flex-row items-center gap-sm self-center px-md pb-3 pt-sm">
      {children}
    </View>
  );
}
