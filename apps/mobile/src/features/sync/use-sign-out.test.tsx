import { buildSchedule } from '@meanwhile/core/test';
import { screen } from '@testing-library/react-native';
import { answerDialog, LAUNCH_AT, launchApp, press } from '../../../test/launch-app';

const dinner = buildSchedule({ Roast: { minutes: 20 } });
const SETTINGS = { url: '/settings', signedIn: true, schedules: [dinner] };

test('signing out warns of unsynced edits', async () => {
  await launchApp({ ...SETTINGS, online: false });

  await press('Sign out');

  expect(screen.getByText(/^Changes to 1 schedule haven't synced/)).toBeVisible();
});

test('Cancel keeps the unsynced edits', async () => {
  const { runtime } = await launchApp({ ...SETTINGS, online: false });
  await press('Sign out');

  await answerDialog('Cancel');

  expect(runtime.local.schedules.all()).toHaveLength(1);
});

test('signing out warns of a run in progress', async () => {
  await launchApp({ ...SETTINGS, prepare: ({ runs }) => runs.start(dinner, { at: LAUNCH_AT }) });

  await press('Sign out');

  expect(screen.getByText('A run in progress will be lost.')).toBeVisible();
});

test('signing out first sends what it can', async () => {
  const { server } = await launchApp({ ...SETTINGS, online: false });
  server.reachable = true;

  await press('Sign out');

  expect(server.schedules.has(dinner.id)).toBe(true);
  expect(screen.queryByText(/will be lost/)).toBeNull();
});
