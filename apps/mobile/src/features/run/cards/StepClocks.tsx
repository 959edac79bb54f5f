import { stepClock, trackOf } from '@meanwhile/core';
import type { ReactNode } from 'react';
import { ProgressBar } from '../../../components/ProgressBar';
import { Text } from '../../../components/Text';
import { t } from '../../../i18n';
import { formatTimer } from '../../../i18n/time';
import { useSecond } from '../../../runtime/clock';
import { statusOf } from '../../../runtime/runs';
import { useTheme } from '../../../theme/use-theme';
import type { StepProps } from './card-props';
import { stateBadge } from './state-badge';

type TimerProps = StepProps & { variant: 'countdown' | 'title' };

/** Counts down to the step's end, and then up for as long as it is overdue. */
export function StepTimer({ run, stepStatus, variant }: TimerProps): ReactNode {
  const status = statusOf(run);
  const { remainingSec, overdueSec } = stepClock(status, stepStatus, useSecond());
  const { state, overdue } = stepStatus;
  const isCounting = state === 'running' && status.state === 'running';
  const calmTone = isCounting ? 'ink' : 'muted';
  const tone = overdue ? stateBadge(status, stepStatus).tone : calmTone;
  return (
    <Text role="timer" variant={variant} tone={tone} tabular numberOfLines={1} adjustsFontSizeToFit>
      {overdue ? t('run.step.over', { timer: formatTimer(overdueSec) }) : formatTimer(remainingSec)}
    </Text>
  );
}

export function StepProgress({ run, stepStatus }: StepProps): ReactNode {
  const { trackColor } = useTheme();
  const { step } = stepStatus;
  return (
    <ProgressBar
      label={t('run.step.progress', { step: step.name })}
      share={stepClock(statusOf(run), stepStatus, useSecond()).progress}
      color={trackColor(trackOf(run.schedule, step).color)}
    />
  );
}
