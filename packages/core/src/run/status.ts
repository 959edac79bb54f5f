import { lookUp } from '../schedule';
import type { LiveStep } from './live-step';
import { replayUntil } from './play-action';
import { type Run, SECOND_MS } from './schema';
import { awaitsTap, type StepStatus, stepStatus } from './step-status';

/** How long projected times may trail the clock while they slide. */
const SLIDE_REFRESH_MS = 10 * SECOND_MS;

/** A run is `scheduled` while it counts down to its start. */
export type RunState = 'scheduled' | 'running' | 'paused' | 'finished' | 'abandoned';

export type RunStatus = {
  state: RunState;
  /** The instant that this describes. For a run that has ended, its end. */
  at: number;
  /** When to ask for a new status. Until then, `runClock` and `stepClock` give every second. */
  nextChangeAt: number | undefined;
  startedAt: number;
  /** Actual, else projected. */
  endAt: number;
  /** From this instant the end moves with the clock, because the run is paused or awaits a tap. */
  endSlidesFromAt: number | undefined;
  /** When the user wants everything ready, else the planned end. */
  dueAt: number;
  plannedSec: number;
  /** Time since the start, without pauses. */
  elapsedSec: number;
  pausedSec: number;
  /** One for each of the schedule's steps, in the same sequence. */
  steps: StepStatus[];
};

export function hasEnded({ state }: { state: RunState }): boolean {
  return state === 'finished' || state === 'abandoned';
}

/** Where the run stands at `now`, and where it is heading if every tap comes on time. */
export function runStatus(run: Run, now: number): RunStatus {
  const replay = replayUntil(run, now);
  const { at, timerMs, originAt } = replay;
  const state = replay.state === 'running' && timerMs < 0 ? 'scheduled' : replay.state;
  const liveSteps = run.schedule.steps.map((step) => lookUp(replay.steps, step.id));
  const steps = liveSteps.map((live) => stepStatus(replay, live));
  const ended = hasEnded({ state });
  const slides = state === 'paused' || (!ended && steps.some(awaitsTap));
  const nextTimerMs = state === 'paused' ? Infinity : soonestTimerMs(liveSteps, timerMs);
  const nextChangeAt = Math.min(originAt + nextTimerMs, slides ? at + SLIDE_REFRESH_MS : Infinity);

  replay.playWithTapsOnTime();
  for (const status of steps) {
    const { startAt = replay.at, endAt = replay.at } = lookUp(replay.steps, status.stepId);
    status.startAt = startAt;
    status.endAt = endAt;
  }

  const endAt = ended ? at : replay.at;
  const plannedMs = Math.max(0, ...liveSteps.map(plannedEndMs));
  return {
    state,
    at,
    nextChangeAt: ended ? undefined : nextChangeAt,
    startedAt: run.startedAt,
    endAt,
    endSlidesFromAt: slides
      ? nextChangeAt - (projectedEndAt(run, nextChangeAt) - endAt)
      : undefined,
    dueAt: run.dueAt ?? run.startedAt + plannedMs,
    plannedSec: plannedMs / SECOND_MS,
    elapsedSec: Math.max(0, timerMs) / SECOND_MS,
    pausedSec: (originAt - run.startedAt) / SECOND_MS,
    steps,
  };
}

/** The next reading of the timer at which a countdown, a maximum, a lag or a hold runs out. */
function soonestTimerMs(liveSteps: LiveStep[], timerMs: number): number {
  const ifAhead = (ms: number): number => (ms > timerMs ? ms : Infinity);
  let soonestMs = Infinity;
  for (const live of liveSteps) {
    if (live.phase === 'running') {
      soonestMs = Math.min(soonestMs, ifAhead(live.dueMs), ifAhead(live.maximumMs));
    } else if (live.phase === 'unstarted' && live.openDependencies === 0) {
      soonestMs = Math.min(soonestMs, ifAhead(live.lagOverMs), ifAhead(live.holdOverMs));
    }
  }
  return soonestMs;
}

function plannedEndMs({ plannedStartMs, step }: LiveStep): number {
  return plannedStartMs + step.durationSec * SECOND_MS;
}

function projectedEndAt(run: Run, now: number): number {
  const replay = replayUntil(run, now);
  replay.playWithTapsOnTime();
  return replay.at;
}
