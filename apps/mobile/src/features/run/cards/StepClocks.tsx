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

/** About a point each, so that a long step's bar isn't redrawn on seconds when it wouldn't move. */
const BAR_NOTCHES = 300;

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
  const { progress } = stepClock(statusOf(run), stepStatus, useSecond());
  return (
    <ProgressBar
      label={t('run.step.progress', { step: step.name })}
      share={Math.round(progress * BAR_NOTCHES) / BAR_NOTCHES}
      color={trackColor(trackOf(run.schedule, step).color)}
    />
  );
}
