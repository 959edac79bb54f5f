import { atMinute, buildRun, stepNamed } from '@meanwhile/core/test';
import notifyKit, { AlarmType, EventType } from 'react-native-notify-kit';
import { lockScreenView } from '../../lock-screen/view';
import { createOngoingNotifications } from './ongoing-notification';

// The library's own JavaScript runs, with all its validation. Only its native half is replaced.
jest.mock('react-native/Libraries/Utilities/Platform', () =>
  jest.requireActual('react-native/Libraries/Utilities/Platform.android')
);
const native = {
  createChannel: jest.fn(async () => {}),
  displayNotification: jest.fn(async (_notification) => {}),
  createTriggerNotification: jest.fn(async (_notification, _trigger) => {}),
  cancelAllNotificationsWithIds: jest.fn(async () => {}),
  getDisplayedNotifications: jest.fn(),
  getConstants: () => ({ ANDROID_API_LEVEL: 35 }),
};
jest.spyOn(notifyKit, 'native', 'get').mockReturnValue(native);
const onBackgroundEvent = jest.spyOn(notifyKit, 'onBackgroundEvent');

const soup = buildRun({ Simmer: { minutes: 10, variable: true } }, { title: 'Soup' });

async function show(run) {
  jest.useFakeTimers({ now: atMinute(4) });
  const lockScreen = createOngoingNotifications();
  await lockScreen.start(lockScreenView(run, Date.now()));
  const [current] = native.displayNotification.mock.lastCall;
  const [stale, trigger] = native.createTriggerNotification.mock.lastCall;
  const [wakeApp] = onBackgroundEvent.mock.lastCall;
  return { lockScreen, current, stale, trigger, wakeApp };
}

test('a run is an ongoing notification with a countdown, a bar and its button', async () => {
  expect((await show(soup)).current).toMatchObject({
    subtitle: 'Soup',
    android: {
      ongoing: true,
      chronometerDirection: 'down',
      timestamp: atMinute(10),
      progress: { max: 100, current: 40 },
      actions: [{ title: 'Done: Simmer' }],
    },
  });
});

test('an alarm replaces it at the next change', async () => {
  const { current, stale, trigger } = await show(soup);

  expect(stale).toMatchObject({ id: current.id, title: 'Simmer · Check now' });
  expect(trigger).toMatchObject({
    timestamp: atMinute(10),
    alarmManager: { type: AlarmType.SET_ALARM_CLOCK },
  });
});

test('only the stale face wakes the app to redraw', async () => {
  const { lockScreen, current, stale, wakeApp } = await show(soup);
  const onStale = jest.fn();
  lockScreen.onStale(onStale);

  await wakeApp({ type: EventType.DELIVERED, detail: { notification: current } });
  await wakeApp({ type: EventType.DELIVERED, detail: { notification: stale } });

  expect(onStale).toHaveBeenCalledTimes(1);
});

test('its button names its step and the time of the tap', async () => {
  const { lockScreen, current, wakeApp } = await show(soup);
  const onAction = jest.fn();
  lockScreen.onAction(onAction);

  await wakeApp({ type: EventType.ACTION_PRESS, detail: current.android.actions[0] });

  const stepId = stepNamed(soup.schedule, 'Simmer').id;
  expect(onAction).toHaveBeenCalledWith({ kind: 'done', runId: soup.id, stepId, at: atMinute(4) });
});

test("a step's name stays text", async () => {
  const { current } = await show(buildRun({ 'pH <7 & <b>cold': { minutes: 10 } }));
  expect(current.title).toMatch(/^pH &lt;7 &amp; &lt;b>cold/);
});

test('a delivered alert is not taken for an activity', async () => {
  const { lockScreen, current } = await show(soup);
  native.getDisplayedNotifications.mockResolvedValue([
    { id: '0', notification: { android: { channelId: 'step-alerts' } } },
    { id: current.id, notification: current },
  ]);

  expect(await lockScreen.activeIds()).toEqual([soup.id]);
});
