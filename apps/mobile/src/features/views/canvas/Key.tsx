import type { ReactNode } from 'react';
import { View } from 'react-native';
import { CanvasText } from './CanvasText';

/** Says what a drawing's marks mean. */
export function Key({ children }: { children: ReactNode }): ReactNode {
  return (
    <View className="flex-row flex-wrap items-center gap-x-3 gap-y-0.5 py-xs">{children}</View>
  );
}

export function KeyEntry({ label, children }: { label: string; children?: ReactNode }): ReactNode {
  return (
    <View className="flex-row items-center gap-1.5">
      {children}
      <CanvasText tone="muted">{label}</CanvasText>
    </View>
  );
}
