import { SECOND_MS } from '@meanwhile/core';
import * as Notifications from 'expo-notifications';
import { z } from 'zod';
import { t } from '../../i18n';
import type { Notifier } from '../../services/notifier';
import { targetOf } from '../tap-target';

export const ALERT_CHANNEL_ID = 'step-alerts';

/** Android drops an app's new notifications once a few dozen are showing. */
const MAX_DELIVERED = 5;

/** `target` is also read by modules/step-taps. */
export const alertDataSchema = z.object({
  runId: z.string(),
  at: z.number(),
  target: z.string().optional(),
});

type SharedNotifier = Omit<Notifier, 'access' | 'requestAccess' | 'onAction'>;

/** What is the same on iOS and Android. */
export function createExpoNotifier(): SharedNotifier {
  // While the app is open it shows a banner of its own.
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldPlaySound: true,
      shouldShowBanner: false,
      // Otherwise Android plays the sound outside its channel, and a muted ringer silences it.
      shouldShowList: true,
      shouldSetBadge: false,
    }),
  });
  for (const kind of ['start', 'done'] as const) {
    const options = { opensAppToForeground: false, isAuthenticationRequired: false };
    const action = { identifier: kind, buttonTitle: t(`run.action.${kind}`), options };
    void Notifications.setNotificationCategoryAsync(kind, [action]);
  }

  return {
    async schedule(at, title, body, { id, runId, button }) {
      await Notifications.scheduleNotificationAsync({
        identifier: id,
        content: {
          title,
          body,
          sound: true,
          interruptionLevel: 'timeSensitive',
          priority: Notifications.AndroidNotificationPriority.MAX,
          data: button ? { runId, at, target: targetOf(button) } : { runId, at },
          ...(button && { categoryIdentifier: button.kind }),
        },
        trigger: {
          type: Notifications.SchedulableTriggerInputTypes.DATE,
          date: ringingAt(at),
          channelId: ALERT_CHANNEL_ID,
        },
      });
    },

    cancel: Notifications.cancelScheduledNotificationAsync,

    async pending() {
      const requests = await Notifications.getAllScheduledNotificationsAsync();
      return requests.map(({ identifier, content }) => {
        const { runId, at } = alertDataSchema.parse(content.data);
        return { id: identifier, runId, at };
      });
    },

    async dismissOld() {
      const delivered = await Notifications.getPresentedNotificationsAsync();
      const old = delivered
        // Android lists a run's ongoing notification too.
        .filter(({ request }) => alertDataSchema.safeParse(request.content.data).success)
        .sort((a, b) => b.date - a.date)
        .slice(MAX_DELIVERED);
      await Promise.all(
        old.map(({ request }) => Notifications.dismissNotificationAsync(request.identifier))
      );
    },

    onOpen(listener) {
      function open(response: Notifications.NotificationResponse | null): void {
        if (response?.actionIdentifier !== Notifications.DEFAULT_ACTION_IDENTIFIER) return;
        Notifications.clearLastNotificationResponse();
        const { data } = alertDataSchema.safeParse(response.notification.request.content.data);
        if (data) listener(data.runId);
      }
      Notifications.addNotificationResponseReceivedListener(open);
      open(Notifications.getLastNotificationResponse());
    },
  };
}

/** Set if the system allows no notifications at all. */
export function refusalOf({
  status,
  canAskAgain,
  granted,
}: Notifications.NotificationPermissionsStatus): 'unasked' | 'denied' | undefined {
  if (status === Notifications.PermissionStatus.GRANTED) return undefined;
  // Android's status is "denied" before it has ever asked.
  return canAskAgain && !granted ? 'unasked' : 'denied';
}

/** iOS would round down to the second, and neither system takes a time that has just passed. */
function ringingAt(at: number): number {
  return Math.ceil(Math.max(at, Date.now() + SECOND_MS) / SECOND_MS) * SECOND_MS;
}
