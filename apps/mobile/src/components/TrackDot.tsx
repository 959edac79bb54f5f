import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useTheme } from '../theme/use-theme';

export function TrackDot({ color }: { color: string }): ReactNode {
  const { trackColor } = useTheme();
  return (
    <View className="h-2.5 w-2.5 rounded-full" style={{ backgroundColor: trackColor(color) }} />
  );
}
