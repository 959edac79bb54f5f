import type { Resource, Step } from '../schedule';
import { isHeld, type LiveStep } from './live-step';
import type { Replay } from './replay';
import { type Claim, fitsBeside } from './resource-queue';
import { SECOND_MS } from './schema';

/** A step is `ready` once its dependencies are over, even if something else still keeps it. */
export type StepState = 'waiting' | 'ready' | 'running' | 'done' | 'skipped';

/** What starting a step now would break, and so what to ask about before forcing it. */
export type StartConflict =
  | { kind: 'lag'; untilAt: number }
  /** With `overbooks`, `rival` is running on it. Otherwise there is room, but it is `rival`'s turn. */
  | { kind: 'resource'; resource: Resource; overbooks: boolean; rival: Step };

export type StepStatus = {
  stepId: string;
  step: Step;
  state: StepState;
  /** Actual, else projected. */
  startAt: number;
  /** Actual, else projected. */
  endAt: number;
  /** How long it has run, without pauses. */
  elapsedSec: number;
  /** When a running step's countdown ends, or since when a manual step may start. */
  dueAt: number | undefined;
  /** A running variable step that has reached its estimate. */
  overdue: boolean;
  pastMaximum: boolean;
  /** A manual step that lacks nothing but its tap. */
  mayStart: boolean;
  startedByHand: boolean;
  /** Kept waiting so that it ends on time. Start overrides this without `force`. */
  heldBack: boolean;
  /** Why Start needs `force`, once the step's dependencies are over. */
  conflicts: StartConflict[];
};

/** The step at the replay's present time. Times that lie ahead are left at that present. */
export function stepStatus(replay: Replay, live: LiveStep): StepStatus {
  const { timerMs, originAt, at } = replay;
  const state = stepState(live, timerMs);
  const isRunning = state === 'running';
  const isNext = state === 'ready' || (state === 'waiting' && live.openDependencies === 0);
  const heldBack = isNext && isHeld(live, timerMs);
  const conflicts = isNext ? startConflicts(replay, live) : [];
  const mayStart = state === 'ready' && !heldBack && conflicts.length === 0;
  const dueMs = isRunning ? live.dueMs : (live.offeredMs ?? timerMs);
  return {
    stepId: live.step.id,
    step: live.step,
    state,
    startAt: live.startAt ?? at,
    endAt: live.endAt ?? at,
    elapsedSec: ((isRunning ? timerMs : live.endMs) - live.startMs) / SECOND_MS,
    dueAt: isRunning || mayStart ? originAt + dueMs : undefined,
    overdue: isRunning && live.dueMs <= timerMs,
    pastMaximum: isRunning && live.maximumMs <= timerMs,
    mayStart,
    startedByHand: live.startedByHand,
    heldBack,
    conflicts,
  };
}

/** Whether the rest of the run waits for a tap on this step. */
export function awaitsTap({ overdue, mayStart }: StepStatus): boolean {
  return overdue || mayStart;
}

function stepState(live: LiveStep, timerMs: number): StepState {
  if (live.skipped) return 'skipped';
  if (live.phase === 'over') return 'done';
  if (live.phase === 'running') return 'running';
  return live.openDependencies === 0 && timerMs >= 0 ? 'ready' : 'waiting';
}

function startConflicts(replay: Replay, live: LiveStep): StartConflict[] {
  const conflicts = live.claims
    .filter((claim) => claim.state === 'waiting')
    .map((claim) => resourceConflict(replay, claim));
  if (live.lagOverMs <= Math.max(replay.timerMs, 0)) return conflicts;
  return [{ kind: 'lag', untilAt: replay.originAt + live.lagOverMs }, ...conflicts];
}

function resourceConflict(replay: Replay, claim: Claim): StartConflict {
  const { resource, holders, waiting } = replay.queueOf(claim);
  const users = holders.filter((holder) => holder.state === 'inUse');
  const overbooks = !fitsBeside(claim, users, resource.capacity);
  const nextInTurn = holders.find((holder) => holder.state === 'granted') ?? waiting[0];
  const { step: rival } = (overbooks ? users[0] : nextInTurn) ?? claim;
  return { kind: 'resource', resource, overbooks, rival };
}
