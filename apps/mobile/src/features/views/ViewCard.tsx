import type { ReactNode } from 'react';
import { View } from 'react-native';

/** What every view sits in. It is opaque, so that a label can blot out the lines behind it. */
export function ViewCard({ children }: { children: ReactNode }): ReactNode {
  return (
    <View className="mx-md mb-sm flex-1 overflow-hidden rounded-card border border-line bg-panel">
      {children}
    </View>
  );
}
