import {
  anchorTarget,
  byId,
  hasEnded,
  lookUp,
  offerStart,
  planSchedule,
  type RunStatus,
  type Schedule,
  SECOND_MS,
  type Step,
  stepClock,
  type StepStatus,
  type TimedStep,
  type Track,
} from '@meanwhile/core';
import { clamp } from './canvas/camera';
import { type Phase, phaseOf } from './phase';

/** A step at its time. In a plan it has no phase. */
export type Slot = TimedStep & {
  step: Step;
  track: Track;
  /** Without pauses. A step that never ran keeps its planned length. */
  lengthSec: number;
  phase?: Phase;
};

/** What every view draws: a plan or a run, in seconds from its start. */
export type Timetable = {
  schedule: Schedule;
  /** In time order. */
  slots: Slot[];
  totalSec: number;
  /** The instant of second 0. A plan has one only if its schedule has a usual time. */
  originAt?: number;
  /** Set for as long as a run hasn't ended. */
  live?: RunStatus;
};

export type ViewProps = { timetable: Timetable; onOpenStep: (stepId: string) => void };

export function planTimetable(schedule: Schedule): Timetable {
  const plan = planSchedule(schedule);
  const steps = byId(schedule.steps);
  const tracks = byId(schedule.tracks);
  const slots = plan.steps.map(({ stepId, startSec, endSec }) => {
    const step = lookUp(steps, stepId);
    const track = lookUp(tracks, step.trackId);
    return { stepId, startSec, endSec, step, track, lengthSec: step.durationSec };
  });
  return { schedule, slots: slots.sort(byStart), totalSec: plan.totalSec };
}

/** When a plan next starts, going by its schedule's usual start or finish time. */
export function usualStartAt(
  { schedule, totalSec }: Pick<Timetable, 'schedule' | 'totalSec'>,
  now: number
): number | undefined {
  if (!schedule.anchor) return undefined;
  const { dueAt } = offerStart(anchorTarget(schedule.anchor, totalSec, now), totalSec, now);
  return dueAt - totalSec * SECOND_MS;
}

export function runTimetable(schedule: Schedule, status: RunStatus): Timetable {
  const tracks = byId(schedule.tracks);
  // Of a run that was ended early, nothing happened past that end.
  const secondOf = (at: number): number =>
    Math.max(0, Math.min(at, status.endAt) - status.startedAt) / SECOND_MS;
  const slots = status.steps.map((current) => ({
    stepId: current.stepId,
    startSec: secondOf(current.startAt),
    endSec: secondOf(current.endAt),
    step: current.step,
    track: lookUp(tracks, current.step.trackId),
    lengthSec: lengthOf(current, status),
    phase: phaseOf(current, status),
  }));
  return {
    schedule,
    slots: slots.sort(byStart),
    totalSec: secondOf(status.endAt),
    originAt: status.startedAt,
    live: hasEnded(status) ? undefined : status,
  };
}

/** Where the cursor stands. It waits at the start through a countdown. */
export function cursorSec({ state, at, startedAt, endAt }: RunStatus, now: number): number {
  const cursorAt = state === 'running' ? clamp(now, at, endAt) : at;
  return Math.max(0, cursorAt - startedAt) / SECOND_MS;
}

export function isUnderWay({ phase }: Slot): boolean {
  return phase === 'running' || phase === 'paused' || phase === 'overdue';
}

/** Whether the step is under way, or lacks only its tap. */
export function isCurrent(slot: Slot): boolean {
  return isUnderWay(slot) || slot.phase === 'ready';
}

export function isOver({ phase }: Slot): boolean {
  return (
    phase === 'done' || phase === 'skipped' || phase === 'unfinished' || phase === 'notStarted'
  );
}

function lengthOf(current: StepStatus, run: RunStatus): number {
  const { elapsedSec, remainingSec } = stepClock(run, current, run.at);
  return elapsedSec + remainingSec || current.step.durationSec;
}

function byStart(a: Slot, b: Slot): number {
  return a.startSec - b.startSec || a.step.order - b.step.order;
}
