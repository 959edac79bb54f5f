import { lookUp, MINUTE_SEC, planSchedule, type Schedule, timesByStepId } from '@meanwhile/core';
import type { Remarks } from '../request';
import { minutesUntil, timeOfDay } from '../time-of-day';

/** A step that is to start at a time of day. */
export type Appointment = { stepId: string; minutes: number };

/** Holds each later appointment back, with a lag, to its time after the first. */
export function keepAppointments(
  schedule: Schedule,
  [first, ...later]: Appointment[],
  remarks: Remarks
): Schedule {
  if (!first) return schedule;
  return later.reduce((current, { stepId, minutes }) => {
    const times = timesByStepId(planSchedule(current).steps);
    const wantedSec =
      lookUp(times, first.stepId).startSec + minutesUntil(first.minutes, minutes) * MINUTE_SEC;
    const steps = current.steps.map((step) => {
      const earlySec = wantedSec - lookUp(times, step.id).startSec;
      if (step.id !== stepId || earlySec === 0) return step;
      if (earlySec < 0 || step.dependencies.length === 0) {
        remarks.assumptions.push(`"${step.name}" couldn't be placed at ${timeOfDay(minutes)}.`);
        return step;
      }
      return {
        ...step,
        dependencies: step.dependencies.map((link) => ({
          ...link,
          lagSec: link.lagSec + earlySec,
        })),
      };
    });
    return { ...current, steps };
  }, schedule);
}
