import { randomUUID } from 'node:crypto';
import {
  addTrack,
  byId,
  changeStep,
  createStep,
  lookUp,
  MINUTE_SEC,
  planSchedule,
  type Schedule,
  type Step,
  timesByStepId,
} from '@meanwhile/core';
import type { Remarks, StatedTime } from '../request';
import { minutesAfter, timeOfDay } from '../time-of-day';

/** A step that is to start, or to go on until, a time of day. */
export type Appointment = Pick<StatedTime, 'kind' | 'minutes'> & { stepId: string };

const OVERLAP_TRACK = 'Alongside';

/** Holds each later appointment to its time, counting from the first. */
export function keepAppointments(
  schedule: Schedule,
  [first, ...later]: Appointment[],
  { assumptions }: Remarks
): Schedule {
  if (first?.kind !== 'start') return schedule;
  const kept = later.reduce((current, { kind, stepId, minutes }) => {
    const times = timesByStepId(planSchedule(current).steps);
    const step = lookUp(byId(current.steps), stepId);
    const wantedSec =
      lookUp(times, first.stepId).startSec + minutesAfter(first.minutes, minutes) * MINUTE_SEC;
    const spareSec = wantedSec - lookUp(times, stepId).startSec;

    if (spareSec === 0) return current;
    if (kind === 'finish' && spareSec > 0) {
      return changeStep(current, stepId, { durationSec: spareSec, variable: false });
    }
    if (kind === 'finish' || wantedSec < 0) {
      assumptions.push(`"${step.name}" couldn't be made to ${kind} at ${timeOfDay(minutes)}.`);
      return current;
    }
    if (spareSec > 0 && step.dependencies.length > 0) return heldBack(current, step, spareSec);
    assumptions.push(
      `"${step.name}" at ${timeOfDay(minutes)} doesn't wait for the step before it.`
    );
    return startingAt(outOfLine(current, step), step, wantedSec);
  }, schedule);
  const tracks = kept.tracks.filter(({ id }) => kept.steps.some(({ trackId }) => trackId === id));
  return { ...kept, tracks };
}

function heldBack(schedule: Schedule, { id, dependencies }: Step, extraSec: number): Schedule {
  return changeStep(schedule, id, {
    dependencies: dependencies.map((link) => ({ ...link, lagSec: link.lagSec + extraSec })),
  });
}

/** Moves a step to a track beside its own. What followed it now waits for what it followed too. */
function outOfLine(schedule: Schedule, moved: Step): Schedule {
  const existing = schedule.tracks.find(({ name }) => name === OVERLAP_TRACK);
  const track = existing ?? { id: randomUUID(), name: OVERLAP_TRACK };
  const steps = schedule.steps.map((step) => {
    if (step === moved) return { ...step, trackId: track.id };
    const awaited = step.dependencies.map(({ fromStepId }) => fromStepId);
    if (!awaited.includes(moved.id)) return step;
    const inherited = moved.dependencies.filter(({ fromStepId }) => !awaited.includes(fromStepId));
    return { ...step, dependencies: [...step.dependencies, ...inherited] };
  });
  return existing ? { ...schedule, steps } : addTrack({ ...schedule, steps }, track);
}

/** A lag counts from the end of a step, so this one counts from a milestone at the very start. */
function startingAt(schedule: Schedule, { id, trackId }: Step, lagSec: number): Schedule {
  const existing = schedule.steps.find(({ order }) => order < 0);
  const start = existing ?? createStep({ id: randomUUID(), trackId, order: -1, name: 'Start' });
  const steps = existing ? schedule.steps : [start, ...schedule.steps];
  return changeStep({ ...schedule, steps }, id, {
    dependencies: [{ fromStepId: start.id, lagSec }],
  });
}
