import NetInfo from '@react-native-community/netinfo';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

/** Keeps TanStack Query's managers current, and reports whether the app is online and in front. */
export function followDevice(onChange: (awake: boolean) => void): void {
  const report = (): void => onChange(onlineManager.isOnline() && focusManager.isFocused());

  // NetInfo would otherwise probe an address of Google's.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  NetInfo.addEventListener(({ isConnected }) => {
    onlineManager.setOnline(isConnected !== false);
    report();
  });
  AppState.addEventListener('change', (state) => {
    focusManager.setFocused(state === 'active');
    report();
  });
}

const subscribe = (listener: () => void): (() => void) => onlineManager.subscribe(listener);

/** Whether the device has a network. A call can fail as `offline` even so. */
export function useIsOnline(): boolean {
  return useSyncExternalStore(subscribe, () => onlineManager.isOnline());
}
