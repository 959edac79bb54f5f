import { GlassView, isLiquidGlassAvailable } from 'expo-glass-effect';
import type { ReactNode } from 'react';
import { View } from 'react-native';

/** A round or pill-shaped surface: the system's glass where it has one. */
export function Glass({ children }: { children: ReactNode }): ReactNode {
  if (isLiquidGlassAvailable()) {
    return <GlassView style={{ borderRadius: 999 }}>{children}</GlassView>;
  }
  return <View className="rounded-full border border-line bg-card">{children}</View>;
}
