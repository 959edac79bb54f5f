import * as Notifications from 'expo-notifications';
import { defineTask } from 'expo-task-manager';
import notifyKit, { AndroidNotificationSetting } from 'react-native-notify-kit';
import { createAndroidNotifier } from './android-notifier';
import { createExpoNotifier } from './expo-notifier';
import { createIosNotifier } from './ios-notifier';

jest.mock('expo', () => ({ ...jest.requireActual('expo'), isRunningInExpoGo: () => false }));
// jest-expo has no mocks of these two.
jest.mock('expo-notifications/build/NotificationChannelManager', () => ({}));
jest.mock('expo-notifications/build/NotificationChannelGroupManager', () => ({}));
jest.mock('expo-notifications');
jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('react-native-notify-kit', () => require('react-native-notify-kit/jest-mock'));

const NOW = Date.parse('2027-03-01T17:00:00Z');
const library = jest.mocked(Notifications);
const button = { kind: 'done', runId: 'run', stepId: 'step', stepName: 'Roast' };
const data = { runId: 'run', at: NOW + 60_000, target: 'done/run/step' };
const ALLOWED = { status: 'granted', granted: true, canAskAgain: true };

const response = (actionIdentifier, content) => ({
  actionIdentifier,
  notification: { request: { identifier: 'alert', content } },
});

async function requestFor(at) {
  await createExpoNotifier().schedule(at, 'Check Roast', 'Dinner', {
    id: 'alert',
    runId: 'run',
    button,
  });
  return library.scheduleNotificationAsync.mock.lastCall[0];
}

beforeEach(() => {
  jest.useFakeTimers({ now: NOW });
  jest.clearAllMocks();
});

test('an alert is time-sensitive, has a sound, and a button that leaves the app closed', async () => {
  expect(await requestFor(data.at)).toMatchObject({
    identifier: 'alert',
    content: { sound: true, interruptionLevel: 'timeSensitive', categoryIdentifier: 'done', data },
    trigger: { type: 'date', date: data.at, channelId: 'step-alerts' },
  });
  expect(library.setNotificationCategoryAsync.mock.lastCall).toMatchObject([
    'done',
    [{ buttonTitle: 'Done', options: { opensAppToForeground: false } }],
  ]);
});

test('an alert is posted while the app is open too, so that it rings on its channel', async () => {
  createExpoNotifier();
  const [handler] = library.setNotificationHandler.mock.lastCall;

  expect(await handler.handleNotification()).toMatchObject({
    shouldPlaySound: true,
    shouldShowList: true,
  });
});

test('an alert never rings before its time', async () => {
  expect((await requestFor(NOW + 5400)).trigger.date).toBe(NOW + 6000);
});

test('an alert whose time has just passed still rings', async () => {
  expect((await requestFor(NOW - 20)).trigger.date).toBe(NOW + 1000);
});

test('a pending alert reads back with its run and its time', async () => {
  library.getAllScheduledNotificationsAsync.mockResolvedValue([await requestFor(data.at)]);
  expect(await createExpoNotifier().pending()).toEqual([
    { id: 'alert', runId: 'run', at: data.at },
  ]);
});

test("the oldest of six alerts is dismissed, and never a run's ongoing notification", async () => {
  const shown = (date, content) => ({ date, request: { identifier: `at ${date}`, content } });
  const alerts = [1, 2, 3, 4, 5, 6].map((date) => shown(date, { data }));
  library.getPresentedNotificationsAsync.mockResolvedValue([shown(0, { data: {} }), ...alerts]);

  await createExpoNotifier().dismissOld();

  expect(library.dismissNotificationAsync.mock.calls).toEqual([['at 1']]);
});

test.each([
  ['an alert opens its run', Notifications.DEFAULT_ACTION_IDENTIFIER, [['run']]],
  ['a button opens nothing', 'done', []],
])('a launch by %s', (_what, action, calls) => {
  library.getLastNotificationResponse.mockReturnValue(response(action, { data }));
  const onOpen = jest.fn();
  createExpoNotifier().onOpen(onOpen);
  expect(onOpen.mock.calls).toEqual(calls);
});

test.each([
  ['unasked', { status: 'undetermined', granted: false, canAskAgain: true }],
  ['denied', { status: 'denied', granted: false, canAskAgain: false }],
  ['silent', { ...ALLOWED, ios: { allowsSound: false } }],
  ['granted', { ...ALLOWED, ios: { allowsSound: true } }],
])('iOS reports alerts as %s', async (access, permissions) => {
  library.getPermissionsAsync.mockResolvedValue(permissions);
  expect(await createIosNotifier().access()).toBe(access);
});

describe('Android', () => {
  const { ENABLED, DISABLED } = AndroidNotificationSetting;
  const { HIGH, NONE } = Notifications.AndroidImportance;

  test.each([
    ['unasked', { status: 'denied', granted: false, canAskAgain: true }, HIGH, ENABLED],
    ['silent', ALLOWED, NONE, ENABLED],
    ['inexact', ALLOWED, HIGH, DISABLED],
    ['granted', ALLOWED, HIGH, ENABLED],
  ])('reports alerts as %s', async (access, permissions, importance, alarm) => {
    library.getPermissionsAsync.mockResolvedValue(permissions);
    library.setNotificationChannelAsync.mockResolvedValue({ importance, sound: 'default' });
    jest.mocked(notifyKit.getNotificationSettings).mockResolvedValue({ android: { alarm } });

    expect(await createAndroidNotifier().access()).toBe(access);
  });

  const tap = { kind: 'done', runId: 'run', stepId: 'step', at: NOW };

  test("hands a killed app's button over from a background task", async () => {
    const listener = jest.fn();
    createAndroidNotifier().onAction(listener);
    const [name, task] = jest.mocked(defineTask).mock.lastCall;

    await task({ data: response('done', { dataString: JSON.stringify(data) }) });

    expect(library.registerTaskAsync).toHaveBeenCalledWith(name);
    expect(listener.mock.calls).toEqual([[tap]]);
  });

  test("doesn't take a tap on the alert itself for its button", () => {
    const listener = jest.fn();
    createAndroidNotifier().onAction(listener);
    const [respond] = library.addNotificationResponseReceivedListener.mock.lastCall;

    respond(response(Notifications.DEFAULT_ACTION_IDENTIFIER, { data }));
    respond(response('done', { data }));

    expect(listener.mock.calls).toEqual([[tap]]);
  });
});
