import { palettes } from '@meanwhile/design-tokens';
import {
  AndroidCategory,
  AndroidStyle,
  AndroidVisibility,
  type Notification,
  type NotificationAndroid,
} from 'react-native-notify-kit';
import { t } from '../../i18n';
import { joinFacts } from '../../i18n/wording';
import type { LockScreenFace } from '../../services/lock-screen';
import { targetOf } from '../tap-target';

export const PROGRESS_CHANNEL_ID = 'run-progress';

/** Collapsed, Android shows little more than the title and the bar, so the top step is the title. */
export function runNotification(runId: string, face: LockScreenFace): Notification {
  const { title, summary, progress, lines, footer } = face;
  const [top = title, ...others] = lines.map(({ stepName, status }) =>
    joinFacts([stepName, status])
  );
  const details = [...others, ...(footer ? [footer] : []), summary].map(asHtml);
  return {
    id: runId,
    title: asHtml(top),
    subtitle: asHtml(title),
    body: asHtml(summary),
    android: {
      channelId: PROGRESS_CHANNEL_ID,
      // Written by the config plugin of expo-notifications.
      smallIcon: 'notification_icon',
      color: palettes.dark.primary,
      category: AndroidCategory.PROGRESS,
      visibility: AndroidVisibility.PUBLIC,
      ongoing: true,
      autoCancel: false,
      onlyAlertOnce: true,
      pressAction: { id: 'default' },
      progress: { max: 100, current: Math.round(progress.share * 100) },
      style: { type: AndroidStyle.BIGTEXT, text: details.join('<br>') },
      actions: actionsOf(face),
      ...countdownOf(face),
    },
  };
}

function actionsOf({ button }: LockScreenFace): NotificationAndroid['actions'] {
  if (!button) return [];
  const title = t('run.actionOn', { action: button.label, step: button.stepName });
  return [{ title: asHtml(title), pressAction: { id: targetOf(button) } }];
}

function countdownOf({ lines }: LockScreenFace): NotificationAndroid {
  const timer = lines[0]?.timer;
  if (!timer) return {};
  return {
    showTimestamp: true,
    showChronometer: true,
    chronometerDirection: 'down',
    timestamp: timer.untilAt,
  };
}

/** The library reads every text as HTML, which would swallow "pH <7". */
function asHtml(text: string): string {
  return text.replaceAll('&', '&amp;').replaceAll('<', '&lt;');
}
