import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';
import { useStore } from 'zustand';
import { useRuntime } from '../../runtime/use-runtime';

/** Turns the microphone off when its switch goes: with this screen, or with the voice setting. */
export function useMicOnlyInView(): void {
  const { preferences, handsFree } = useRuntime();
  const { turnOff } = handsFree.voice;
  const isOffered = useStore(preferences, ({ voiceEnabled }) => voiceEnabled);
  useFocusEffect(useCallback(() => (isOffered ? turnOff : undefined), [isOffered, turnOff]));
}
