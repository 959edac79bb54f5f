import { useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import { BackHandler, Platform } from 'react-native';

/** Takes over Android's back button while its screen is in front. The last to ask comes first. */
export function useBackButton(onBack: () => void, enabled = true): void {
  const handleBack = useEffectEvent(onBack);
  const isActive = useIsFocused() && enabled;
  useEffect(() => {
    if (!isActive || Platform.OS !== 'android') return undefined;
    const listener = BackHandler.addEventListener('hardwareBackPress', () => {
      handleBack();
      return true;
    });
    return () => listener.remove();
  }, [isActive]);
}
