import { byId, lookUp, type Step } from '../schedule';
import { type Claim, claimsOf } from './resource-queue';
import { type Run, SECOND_MS, type Turn } from './schema';

/** `to` may start no sooner than `gapMs` after the step that holds this link. */
export type Link = { to: LiveStep; gapMs: number };

/** A step during a replay. Times ending in `Ms` are on the run's timer, which pauses stop. */
export type LiveStep = {
  step: Step;
  plannedStartMs: number;
  claims: Claim[];
  /** The steps that still wait for this one to end. */
  dependents: Link[];
  /** The steps that are still held until this one starts. */
  heldSteps: Link[];
  openDependencies: number;
  lagOverMs: number;
  openHolds: number;
  holdOverMs: number;
  /** A step that is skipped ahead of time stays `unstarted` until its place in the chain comes. */
  phase: 'unstarted' | 'running' | 'over';
  skipped: boolean;
  startedByHand: boolean;
  /** Since when a manual step has lacked nothing but its tap. */
  offeredMs: number | undefined;
  startMs: number;
  dueMs: number;
  maximumMs: number;
  endMs: number;
  startAt: number | undefined;
  endAt: number | undefined;
};

/** The run's steps by id and in turn, linked to each other, before anything has happened. */
export function toLiveSteps({ schedule, turns }: Run): Map<string, LiveStep> {
  const steps = byId(schedule.steps);
  const liveSteps = new Map<string, LiveStep>();
  for (const turn of turns) liveSteps.set(turn.stepId, unlinked(lookUp(steps, turn.stepId), turn));

  for (const { stepId, heldBy } of turns) {
    const to = lookUp(liveSteps, stepId);
    for (const { fromStepId, lagSec } of to.step.dependencies) {
      lookUp(liveSteps, fromStepId).dependents.push({ to, gapMs: lagSec * SECOND_MS });
    }
    heldBy?.forEach((holderId) => {
      const holder = lookUp(liveSteps, holderId);
      hold(holder, { to, gapMs: to.plannedStartMs - holder.plannedStartMs });
    });
  }
  return liveSteps;
}

export function hold(holder: LiveStep, link: Link): void {
  holder.heldSteps.push(link);
  link.to.openHolds += 1;
}

export function isHeld(live: LiveStep, timerMs: number): boolean {
  return live.openHolds > 0 || live.holdOverMs > timerMs;
}

function unlinked(step: Step, { startSec, heldBy }: Turn): LiveStep {
  const plannedStartMs = startSec * SECOND_MS;
  return {
    step,
    plannedStartMs,
    claims: claimsOf(step),
    dependents: [],
    heldSteps: [],
    openDependencies: step.dependencies.length,
    lagOverMs: 0,
    openHolds: 0,
    // With no step before it, a held step keeps its distance from the start of the run.
    holdOverMs: heldBy?.length === 0 ? plannedStartMs : -Infinity,
    phase: 'unstarted',
    skipped: false,
    startedByHand: false,
    offeredMs: undefined,
    startMs: 0,
    dueMs: 0,
    maximumMs: Infinity,
    endMs: 0,
    startAt: undefined,
    endAt: undefined,
  };
}
