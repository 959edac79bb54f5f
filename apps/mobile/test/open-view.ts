import type { Schedule } from '@meanwhile/core';
import { act } from '@testing-library/react-native';
import { router } from 'expo-router';
import { launchApp, PHONE, press, settle } from './launch-app';

/** 17:00 in whatever zone the tests run. */
const now = new Date(2027, 2, 1, 17).getTime();

/** A view of a schedule's plan, in the Editor. */
export async function openView(view: string, schedule: Schedule, { window = PHONE } = {}) {
  const app = await launchApp({
    url: `/schedule/${schedule.id}`,
    schedules: [schedule],
    window,
    now,
  });
  await press(view, 'tab');
  return app;
}

/** A view of a run that has just started. */
export async function openLiveView(view: string, schedule: Schedule) {
  const { runtime } = await launchApp({ schedules: [schedule], now });
  const runId = await act(async () => runtime.runs.start(schedule, { at: now }));
  act(() => router.push(`/run/${runId}`));
  await settle();
  await press(view, 'tab');

  const play = (action) => act(async () => runtime.runs.act(runId, { at: Date.now(), ...action }));
  return { play };
}
