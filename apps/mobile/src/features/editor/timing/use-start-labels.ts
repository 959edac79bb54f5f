import { formatEstimate, formatLength, type Review, timesByStepId } from '@meanwhile/core';
import { useMemo } from 'react';
import { t } from '../../../i18n';
import { useMinute } from '../../../runtime/clock';
import { usualStartAt } from '../../views/timetable';
import { describeUsualTime } from './wording';

/** Says when a step starts: by the clock if there is a usual time, otherwise from the start. */
export function useStartLabels({
  schedule,
  plan,
}: Omit<Review, 'problems'>): (stepId: string) => string | undefined {
  const now = useMinute();
  const times = useMemo(() => timesByStepId(plan?.steps ?? []), [plan]);
  const startAt = plan && usualStartAt({ schedule, totalSec: plan.totalSec }, now);
  const formatOffset = schedule.steps.some((step) => step.variable) ? formatEstimate : formatLength;

  return (stepId) => {
    const startSec = times.get(stepId)?.startSec;
    if (startSec === undefined) return undefined;
    if (startAt !== undefined) return describeUsualTime(startAt, startSec);
    if (startSec === 0) return t('timing.atStart');
    return t('timing.atOffset', { length: formatOffset(startSec) });
  };
}
