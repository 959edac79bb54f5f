import { type ReactNode, useLayoutEffect } from 'react';
import { Keyboard, Pressable, StyleSheet } from 'react-native';
import Animated, { FadeIn, FadeOut } from 'react-native-reanimated';

/** Dims what lies behind a sheet or dialog. Screen readers use their own buttons instead. */
export function Scrim({ onPress }: { onPress: () => void }): ReactNode {
  // A covered field gives up the keyboard, before any field above can take it.
  useLayoutEffect(() => Keyboard.dismiss(), []);

  return (
    <Animated.View
      entering={FadeIn.duration(150)}
      exiting={FadeOut.duration(150)}
      style={StyleSheet.absoluteFill}
    >
      <Pressable aria-hidden tabIndex={-1} onPress={() => onPress()} className="flex-1 bg-scrim" />
    </Animated.View>
  );
}
