import * as Notifications from 'expo-notifications';
import { defineTask } from 'expo-task-manager';
import notifyKit, { AndroidNotificationSetting } from 'react-native-notify-kit';
import { z } from 'zod';
import { t } from '../../i18n';
import type { Notifier } from '../../services/notifier';
import type { TapListener } from '../../services/step-tap';
import { tapOn } from '../tap-target';
import { ALERT_CHANNEL_ID, alertDataSchema, createExpoNotifier, refusalOf } from './expo-notifier';

const BUTTON_TASK = 'alert-button';

/** A background task is handed an alert's data as JSON text. */
const taskContentSchema = z.object({ dataString: z.string() });

export function createAndroidNotifier(): Notifier {
  return {
    ...createExpoNotifier(),

    async access() {
      // Android 13 prompts only once there is a channel, so that comes first.
      const channel = await ensureChannel();
      const refusal = refusalOf(await Notifications.getPermissionsAsync());
      if (refusal) return refusal;
      if (channel && isMuted(channel)) return 'silent';
      const { android } = await notifyKit.getNotificationSettings();
      return android.alarm === AndroidNotificationSetting.DISABLED ? 'inexact' : 'granted';
    },

    async requestAccess(present) {
      if (present === 'unasked') await Notifications.requestPermissionsAsync();
      else if (present === 'inexact') await notifyKit.openAlarmPermissionSettings();
      else if (present === 'silent') await notifyKit.openNotificationSettings(ALERT_CHANNEL_ID);
      else await notifyKit.openNotificationSettings();
    },

    onAction: followButtons,
  };
}

/** Resolves to the channel as the user has set it, or to nothing before Android 8. */
function ensureChannel(): Promise<Notifications.NotificationChannel | null> {
  return Notifications.setNotificationChannelAsync(ALERT_CHANNEL_ID, {
    name: t('handsFree.channel.alerts'),
    importance: Notifications.AndroidImportance.HIGH,
    lockscreenVisibility: Notifications.AndroidNotificationVisibility.PUBLIC,
    // At the alarm volume, as a kitchen timer is, so that a muted ringer burns nothing.
    audioAttributes: { usage: Notifications.AndroidAudioUsage.ALARM },
    enableVibrate: true,
    vibrationPattern: [0, 400, 200, 400],
    showBadge: false,
  });
}

function isMuted({ importance, sound }: Notifications.NotificationChannel): boolean {
  return sound === null || importance < Notifications.AndroidImportance.DEFAULT;
}

/** A suspended app hears of a tap both ways, which is harmless: the second changes nothing. */
function followButtons(listener: TapListener): void {
  async function deliver(alertData: unknown): Promise<void> {
    const tap = tapOn(alertDataSchema.parse(alertData).target, Date.now());
    if (tap) await listener(tap);
  }

  Notifications.addNotificationResponseReceivedListener(({ actionIdentifier, notification }) => {
    if (actionIdentifier === Notifications.DEFAULT_ACTION_IDENTIFIER) return;
    void Notifications.dismissNotificationAsync(notification.request.identifier);
    void deliver(notification.request.content.data);
  });

  defineTask<Notifications.NotificationTaskPayload>(BUTTON_TASK, async ({ data: response }) => {
    if (!('actionIdentifier' in response)) return;
    const { identifier, content } = response.notification.request;
    void Notifications.dismissNotificationAsync(identifier);
    await deliver(JSON.parse(taskContentSchema.parse(content).dataString));
  });
  void Notifications.registerTaskAsync(BUTTON_TASK);
}
