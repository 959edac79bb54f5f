import type { Schedule } from '@meanwhile/core';
import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { LAUNCH_AT, launchApp, settle } from './launch-app';

/** The app on the Run screen of a saved schedule that starts at 17:00, unless `at` says otherwise. */
export async function launchRun(
  schedule: Schedule,
  at = LAUNCH_AT,
  options: Parameters<typeof launchApp>[0] = {}
) {
  let runId = '';
  const app = await launchApp({
    ...options,
    schedules: [schedule],
    prepare: ({ runs }) => (runId = runs.start(schedule, { at })),
  });
  act(() => router.replace(`/run/${runId}`));
  await settle();
  return { ...app, runId };
}

export const topCard = () => screen.getByTestId('top-card');
