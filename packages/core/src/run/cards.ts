import { lookUp, type Resource, type Step } from '../schedule';
import type { StepAction } from './schema';
import { hasEnded, type RunStatus } from './status';
import type { StepStatus } from './step-status';

export type RunCards = {
  /** The step that voice and the lock screen act on. It is also in `running` or `ready`. */
  top: StepStatus | undefined;
  /** Most pressing first. */
  running: StepStatus[];
  /** Manual steps that may start now, longest waiting first. */
  ready: StepStatus[];
  /** Every other step that hasn't started, soonest first. */
  upNext: StepStatus[];
};

/** Why a step under Up next hasn't started. */
export type WaitReason =
  | { kind: 'runStart'; untilAt: number }
  | { kind: 'dependency'; untilAt: number; step: Step }
  | { kind: 'heldBack'; untilAt: number }
  | { kind: 'lag'; untilAt: number }
  | { kind: 'resource'; untilAt: number; resources: Resource[] };

export function runCards(status: RunStatus): RunCards {
  const steps = hasEnded(status) ? [] : status.steps;
  const active = steps.filter((each) => each.state === 'running' || each.mayStart).sort(byUrgency);
  const upNext = steps
    .filter((each) => each.state === 'waiting' || (each.state === 'ready' && !each.mayStart))
    .sort((a, b) => a.startAt - b.startAt || a.step.order - b.step.order);
  return {
    top: active[0],
    running: active.filter((each) => !each.mayStart),
    ready: active.filter((each) => each.mayStart),
    upNext,
  };
}

/** The buttons on a step's card, the main one first. */
export function stepButtons({ state }: StepStatus): StepAction['kind'][] {
  if (state === 'running') return ['done', 'extend', 'skip'];
  if (state === 'ready') return ['start', 'skip'];
  return state === 'waiting' ? ['skip'] : [];
}

export function waitReason(status: RunStatus, upNext: StepStatus): WaitReason {
  const { state, heldBack, conflicts, startAt: untilAt } = upNext;
  if (state === 'waiting') {
    const [last] = awaitedSteps(status, upNext.step).sort((a, b) => b.endAt - a.endAt);
    if (last) return { kind: 'dependency', untilAt: last.endAt, step: last.step };
  }
  if (heldBack) return { kind: 'heldBack', untilAt };
  if (conflicts.length === 0) return { kind: 'runStart', untilAt };

  const lag = conflicts.find((conflict) => conflict.kind === 'lag');
  const resources = conflicts.flatMap((each) => (each.kind === 'resource' ? each.resource : []));
  const lagEndsLast = lag && (lag.untilAt >= untilAt || resources.length === 0);
  return lagEndsLast ? lag : { kind: 'resource', untilAt, resources };
}

/** The step's unfinished dependencies. A skipped one stands for its own. */
function awaitedSteps(status: RunStatus, step: Step): StepStatus[] {
  const statuses = new Map(status.steps.map((each) => [each.stepId, each]));
  const awaited: StepStatus[] = [];
  const stepIds = new Set(step.dependencies.map((dependency) => dependency.fromStepId));
  for (const stepId of stepIds) {
    const earlier = lookUp(statuses, stepId);
    if (earlier.state === 'skipped') {
      for (const { fromStepId } of earlier.step.dependencies) stepIds.add(fromStepId);
    } else if (earlier.state !== 'done') {
      awaited.push(earlier);
    }
  }
  return awaited;
}

function byUrgency(a: StepStatus, b: StepStatus): number {
  return urgency(b) - urgency(a) || (a.dueAt ?? 0) - (b.dueAt ?? 0) || a.step.order - b.step.order;
}

function urgency({ overdue, mayStart, step }: StepStatus): number {
  if (overdue) return 3;
  if (mayStart) return 2;
  return step.variable ? 1 : 0;
}
