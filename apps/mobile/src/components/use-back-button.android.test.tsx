import { buildSchedule } from '@meanwhile/core/test';
import { act, screen } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';
import { launchApp, press, settle } from '../../test/launch-app';
import { launchRun } from '../../test/launch-run';

const roast = buildSchedule({ Roast: { minutes: 75 } }, { title: 'Roast chicken' });
const pudding = buildSchedule({ Bake: { minutes: 40 } }, { title: 'Pudding' });

async function pressBack() {
  act(() => DeviceEventEmitter.emit('hardwareBackPress'));
  await settle();
}

test('Back closes a sheet and stays on its screen', async () => {
  const { pathname } = await launchApp({ schedules: [roast] });
  await press(/^Roast chicken/);
  await press('Run');

  await pressBack();

  expect(screen.queryByRole('button', { name: 'Close' })).toBeNull();
  expect(pathname()).toBe(`/schedule/${roast.id}`);
});

test('Back dismisses a dialog without agreeing to it', async () => {
  const { runtime } = await launchRun(roast);
  await press('End run');

  await pressBack();

  expect(screen.queryByTestId('dialog')).toBeNull();
  expect(runtime.runs.live()).toHaveLength(1);
});

test("Back isn't taken by a screen that lies behind another", async () => {
  const { pathname } = await launchApp({ schedules: [roast, pudding] });
  await press('Combine');
  await press('Settings');

  await pressBack();

  expect(pathname()).toBe('/');
});
