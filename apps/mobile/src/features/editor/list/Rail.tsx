import type { ReactNode } from 'react';
import { View, type ViewStyle } from 'react-native';
import { useTheme } from '../../../theme/use-theme';

export type RailProps = { color: string; joinsAbove: boolean; joinsBelow: boolean };

/** A step's stop on its track's line. The line is drawn only between steps that are chained. */
export function Rail({ color, joinsAbove, joinsBelow }: RailProps): ReactNode {
  const drawn = useTheme().trackColor(color);
  const line = (joins: boolean): ViewStyle => ({ backgroundColor: joins ? drawn : 'transparent' });
  return (
    <View className="w-2.5 items-center">
      <View className="h-3.5 w-0.5 opacity-50" style={line(joinsAbove)} />
      <View className="h-2.5 w-2.5 rounded-full border-2" style={{ borderColor: drawn }} />
      <View className="w-0.5 flex-1 opacity-50" style={line(joinsBelow)} />
    </View>
  );
}
