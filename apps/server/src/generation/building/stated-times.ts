import { lookUp, MINUTE_SEC, planSchedule, type Schedule, timesByStepId } from '@meanwhile/core';
import { stepsNamed } from '../choosing/adjust-entry';
import type { Remarks, Request, StatedTime } from '../request';
import { minutesUntil, timeOfDay } from '../time-of-day';
import { ARRIVAL } from '../words/vocabulary';
import { countShared, stemsOf } from '../words/words';
import { keyOf } from './task-steps';

/** A step that is to start at a time of day. */
export type Appointment = { stepId: string; minutes: number };

export function anchoringTime({ times, category }: Request): StatedTime | undefined {
  const start = times.find(({ kind }) => kind === 'start');
  const finish = times.findLast(({ kind }) => kind === 'finish');
  return category === 'cooking' && !start?.task ? (finish ?? start) : (start ?? finish);
}

/** The step that a start time is the time of: "guests arrive at 7" comes after the setting up. */
export function keyAt(stated: StatedTime, request: Request): string | undefined {
  const { kind, task, words } = stated;
  const [first] = request.tasks;
  if (kind === 'finish' || !first) return undefined;
  if (task) return keyOf(task, request);
  if (!first.entry) return stated === request.times[0] ? keyOf(first, request) : undefined;
  const { title, otherNames } = first.entry;
  const namesTheWhole = countShared(stemsOf(words), stemsOf([title, ...otherNames].join(' '))) > 0;
  const [step] = namesTheWhole || ARRIVAL.test(words) ? [] : stepsNamed(first.entry, words);
  const stepId = step?.id ?? first.entry.opensWith;
  return stepId && keyOf(first, request, stepId);
}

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
