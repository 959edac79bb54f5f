import { type RunStatus, SECOND_MS } from '@meanwhile/core';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Coffee from 'lucide-react-native/icons/coffee';
import type { ReactNode } from 'react';
import { Card } from '../../../components/Card';
import { Icon } from '../../../components/Icon';
import { Text } from '../../../components/Text';
import { t } from '../../../i18n';
import { formatMoment, formatTimer } from '../../../i18n/time';
import { useSecond } from '../../../runtime/clock';
import { describeWhen } from '../wording';

/** Stands in for the top card before the run starts, and whenever every step is waiting. */
export function LullCard({ status, untilAt }: { status: RunStatus; untilAt: number }): ReactNode {
  const now = useSecond();
  const isScheduled = status.state === 'scheduled';
  const isPaused = status.state === 'paused';
  const fromAt = isPaused ? status.at : Math.max(status.at, now);
  const until = isScheduled
    ? t('run.lull.scheduled', { when: describeWhen(untilAt, now) })
    : t('run.lull.free', { time: formatMoment(untilAt, now) });
  return (
    <Card className="items-center gap-xs p-lg">
      <Icon icon={isScheduled ? CalendarClock : Coffee} tone="primary" size={28} />
      <Text variant="heading" className="pt-xs text-center">
        {isPaused ? t('run.state.paused') : until}
      </Text>
      <Text role="timer" variant="countdown" tabular numberOfLines={1} adjustsFontSizeToFit>
        {formatTimer(Math.ceil((untilAt - fromAt) / SECOND_MS))}
      </Text>
    </Card>
  );
}
