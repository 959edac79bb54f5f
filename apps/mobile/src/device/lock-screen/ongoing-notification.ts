import { SECOND_MS } from '@meanwhile/core';
import notifyKit, {
  AlarmType,
  AndroidImportance,
  AndroidVisibility,
  type Event,
  EventType,
  TriggerType,
} from 'react-native-notify-kit';
import { t } from '../../i18n';
import type { LockScreen, LockScreenView } from '../../services/lock-screen';
import type { TapListener } from '../../services/step-tap';
import { tapOn } from '../tap-target';
import { PROGRESS_CHANNEL_ID, runNotification } from './run-notification';

/** Android: an ongoing notification, whose id is its run's. */
export function createOngoingNotifications(): LockScreen {
  let onAction: TapListener | undefined;
  let onOpen: ((runId: string) => void) | undefined;
  let onStale: (() => Promise<void>) | undefined;

  async function handle({ type, detail: { notification, pressAction } }: Event): Promise<void> {
    const tap = tapOn(pressAction?.id, Date.now());
    if (type === EventType.ACTION_PRESS && tap) await onAction?.(tap);
    if (type === EventType.PRESS && notification?.id) onOpen?.(notification.id);
    if (type === EventType.DELIVERED && notification?.data?.face === 'stale') await onStale?.();
  }

  // Android starts a killed app for a background event, and keeps it awake until that is handled.
  notifyKit.onBackgroundEvent(handle);
  notifyKit.onForegroundEvent((event) => void handle(event));

  return {
    async start(view) {
      await ensureChannel();
      await display(view);
      return view.runId;
    },
    update: (_id, view) => display(view),
    end: (id) => notifyKit.cancelNotification(id),
    async activeIds() {
      const displayed = await notifyKit.getDisplayedNotifications();
      return displayed
        .filter(({ notification }) => notification.android?.channelId === PROGRESS_CHANNEL_ID)
        .flatMap(({ id }) => id ?? []);
    },
    onAction: (listener) => (onAction = listener),
    onStale: (listener) => (onStale = listener),
    onOpen(listener) {
      onOpen = listener;
      void reportLaunch(listener);
    },
  };
}

/** It has no sound, but at a lower importance many phones leave it off the lock screen. */
function ensureChannel(): Promise<string> {
  return notifyKit.createChannel({
    id: PROGRESS_CHANNEL_ID,
    name: t('handsFree.channel.progress'),
    importance: AndroidImportance.DEFAULT,
    visibility: AndroidVisibility.PUBLIC,
    vibration: false,
    lights: false,
    badge: false,
  });
}

/** At the run's next change an alarm puts the stale face up, which wakes the app to redraw. */
async function display({ runId, current, stale }: LockScreenView): Promise<void> {
  await notifyKit.cancelTriggerNotification(runId);
  await notifyKit.displayNotification(runNotification(runId, current));
  if (!stale) return;
  await notifyKit.createTriggerNotification(
    { ...runNotification(runId, stale.face), data: { face: 'stale' } },
    {
      type: TriggerType.TIMESTAMP,
      timestamp: Math.max(stale.at, Date.now() + SECOND_MS),
      // Doze rations every other kind of alarm, and this kind ends Doze for the alert that is due too.
      alarmManager: { type: AlarmType.SET_ALARM_CLOCK },
    }
  );
}

async function reportLaunch(onOpen: (runId: string) => void): Promise<void> {
  const runId = (await notifyKit.getInitialNotification())?.notification.id;
  if (runId) onOpen(runId);
}
