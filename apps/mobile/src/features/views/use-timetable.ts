import { canPlan, findProblems, type Run, type Schedule } from '@meanwhile/core';
import { useMemo } from 'react';
import { useMinute } from '../../runtime/clock';
import { statusOf } from '../../runtime/runs';
import { planTimetable, runTimetable, type Timetable, usualStartAt } from './timetable';

/** The run's times, else the schedule's plan. A draft that can't be planned has neither. */
export function useTimetable(schedule: Schedule, run?: Run): Timetable | undefined {
  const timetable = useMemo(() => {
    if (run) return runTimetable(run.schedule, statusOf(run));
    return canPlan(findProblems(schedule)) ? planTimetable(schedule) : undefined;
  }, [schedule, run]);

  const now = useMinute();
  const originAt = timetable && (timetable.originAt ?? usualStartAt(timetable, now));
  return useMemo(() => timetable && { ...timetable, originAt }, [timetable, originAt]);
}
