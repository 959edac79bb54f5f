import { formatLength, type Review, SECOND_MS, timesByStepId } from '@meanwhile/core';
import { isSameDay } from 'date-fns/isSameDay';
import { useMemo } from 'react';
import { t } from '../../../i18n';
import { formatClock, formatMoment } from '../../../i18n/time';
import { useMinute } from '../../../runtime/clock';
import { usualStartAt } from '../../views/timetable';

/** Says when a step starts: by the clock if there is a usual time, otherwise from the start. */
export function useStartLabels({ schedule, plan }: Review): (stepId: string) => string | undefined {
  const now = useMinute();
  const times = useMemo(() => timesByStepId(plan?.steps ?? []), [plan]);
  const startAt = plan && usualStartAt({ schedule, totalSec: plan.totalSec }, now);

  return (stepId) => {
    const startSec = times.get(stepId)?.startSec;
    if (startSec === undefined) return undefined;
    if (startAt === undefined) return describeOffset(startSec);
    // A usual time holds for any day, so only steps after the first day name theirs.
    const at = startAt + startSec * SECOND_MS;
    return isSameDay(at, startAt) ? formatClock(at) : formatMoment(at, now);
  };
}

function describeOffset(startSec: number): string {
  if (startSec === 0) return t('timing.atStart');
  return t('timing.atOffset', { length: formatLength(startSec) });
}
