import { type RunStatus, SECOND_MS } from '@meanwhile/core';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Coffee from 'lucide-react-native/icons/coffee';
import Play from 'lucide-react-native/icons/play';
import type { ReactNode } from 'react';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { Icon } from '../../../components/Icon';
import { Text } from '../../../components/Text';
import { t } from '../../../i18n';
import { formatMoment, formatTimer } from '../../../i18n/time';
import { useMinute, useSecond } from '../../../runtime/clock';

type Wait = { status: RunStatus; untilAt: number };

/** Stands in for the top card before the run starts, and whenever every step is waiting. */
export function LullCard({ onStartNow, ...wait }: Wait & { onStartNow: () => void }): ReactNode {
  const now = useMinute();
  const isScheduled = wait.status.state === 'scheduled';
  return (
    <Card className="items-center gap-xs p-md pt-lg">
      <Icon icon={isScheduled ? CalendarClock : Coffee} tone="primary" size={28} />
      <Text variant="heading" className="pt-xs text-center">
        {headline(wait, now)}
      </Text>
      <Countdown {...wait} />
      {isScheduled && (
        <Button
          size="large"
          variant="secondary"
          icon={Play}
          label={t('run.start.now')}
          onPress={onStartNow}
          className="mt-sm self-stretch"
        />
      )}
    </Card>
  );
}

function headline({ status, untilAt }: Wait, now: number): string {
  if (status.state === 'paused') return t('views.phase.paused');
  const time = formatMoment(untilAt, now);
  return t(status.state === 'scheduled' ? 'run.lull.scheduled' : 'run.lull.free', { time });
}

function Countdown({ status, untilAt }: Wait): ReactNode {
  const now = useSecond();
  const fromAt = status.state === 'paused' ? status.at : Math.max(status.at, now);
  return (
    <Text role="timer" variant="countdown" tabular numberOfLines={1} adjustsFontSizeToFit>
      {formatTimer(Math.ceil((untilAt - fromAt) / SECOND_MS))}
    </Text>
  );
}
