import { type RunAlert, SECOND_MS } from '@meanwhile/core';
import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { AppState } from 'react-native';
import { createStore, type StoreApi } from 'zustand/vanilla';

/** An older alert came due while the app was away, and the system has shown it. */
const JUST_DUE_MS = 3 * SECOND_MS;

/** The alert to show inside the app while it is open. The system adds the sound. */
export type Banner = StoreApi<{ alert?: RunAlert }> & {
  /** Takes the alerts that lie ahead, and shows the one that has come due since the last call. */
  follow: (upcoming: RunAlert[], now: number) => void;
  hide: () => void;
};

export function createBanner(): Banner {
  const store = createStore<{ alert?: RunAlert }>(() => ({}));
  let awaited: RunAlert[] = [];

  return {
    ...store,
    follow(upcoming, now) {
      const alert = awaited.find(({ at }) => at <= now && now - at < JUST_DUE_MS);
      awaited = upcoming;
      if (!alert || AppState.currentState === 'background') return;
      store.setState({ alert });
      void notificationAsync(NotificationFeedbackType.Warning);
    },
    hide: () => store.setState({ alert: undefined }),
  };
}
