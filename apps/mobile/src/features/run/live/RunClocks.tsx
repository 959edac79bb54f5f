import { formatLength, MINUTE_SEC, runClock, type RunStatus } from '@meanwhile/core';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import ClockAlert from 'lucide-react-native/icons/clock-alert';
import FastForward from 'lucide-react-native/icons/fast-forward';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { ProgressBar } from '../../../components/ProgressBar';
import { Text } from '../../../components/Text';
import { t } from '../../../i18n';
import { formatClock, formatMoment, formatTimer } from '../../../i18n/time';
import { useSecond } from '../../../runtime/clock';
import { Badge, type BadgeProps } from '../Badge';
import { Figures } from '../Figures';

/** Answers "are we on time?". */
export function RunClocks({ status }: { status: RunStatus }): ReactNode {
  const now = useSecond();
  const { elapsedSec, remainingSec, endAt, behindSec, progress } = runClock(status, now);
  return (
    <View className="gap-sm px-xs pb-3">
      <View className="flex-row flex-wrap items-center justify-between gap-x-md">
        <Text variant="heading" tabular>
          {t('run.clock.readyAt', { time: formatMoment(endAt, now) })}
        </Text>
        <Badge {...pace(behindSec)} />
      </View>
      <ProgressBar label={t('run.clock.progress')} share={progress} />
      <Figures
        figures={[
          { label: t('run.clock.elapsed'), value: formatTimer(elapsedSec) },
          { label: t('run.clock.time'), value: formatClock(now) },
          { label: t('run.clock.remaining'), value: formatTimer(remainingSec) },
        ]}
      />
    </View>
  );
}

function pace(behindSec: number): BadgeProps {
  const offMinutes = Math.abs(behindSec) / MINUTE_SEC;
  if (offMinutes < 1) return { label: t('run.pace.onTime'), icon: CircleCheck, tone: 'done' };
  const length = formatLength(Math.round(offMinutes) * MINUTE_SEC);
  return behindSec > 0
    ? { label: t('run.pace.behind', { length }), icon: ClockAlert, tone: 'attention' }
    : { label: t('run.pace.ahead', { length }), icon: FastForward, tone: 'done' };
}
