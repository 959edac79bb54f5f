import { act } from '@testing-library/react-native';
import { AppState, type AppStateStatus } from 'react-native';
import { settle } from './launch-app';

// So that the apps of earlier tests hear nothing.
beforeEach(() => {
  jest.mocked(AppState.addEventListener).mockClear();
  AppState.currentState = 'active';
});

async function moveTo(state: AppStateStatus) {
  AppState.currentState = state;
  const listeners = jest.mocked(AppState.addEventListener).mock.calls.map((call) => call[1]);
  await act(async () => listeners.forEach((listener) => listener(state)));
  await settle();
}

export const leaveApp = () => moveTo('background');
export const returnToApp = () => moveTo('active');

/** Time passes and no timer fires, as when the app is suspended or killed. */
export const sleepMinutes = (minutes: number) => jest.setSystemTime(Date.now() + minutes * 60_000);
