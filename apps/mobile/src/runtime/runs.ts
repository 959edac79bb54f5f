import {
  applyAction,
  observeClock,
  type Run,
  type RunAction,
  type RunStart,
  type RunStatus,
  runStatus,
  type Schedule,
  startRun,
} from '@meanwhile/core';
import { randomUUID } from 'expo-crypto';
import type { Collection } from '../storage/collection';
import type { SavedRun } from '../storage/records';
import { outcomeOf } from '../storage/run-outcome';
import { msToNextSecond } from './clock';

/**
 * Every change to a run. A live run is also stored afresh whenever time changes its status, so
 * whoever follows the stored runs sees every change, and nothing on the seconds in between.
 */
export type Runs = {
  live: () => Run[];
  liveOf: (scheduleId: string) => Run | undefined;
  /** Takes a valid schedule, and returns the run's id. A schedule that is running keeps its run. */
  start: (schedule: Schedule, start: Omit<RunStart, 'id'>) => string;
  /** Returns whether the action was legal at its time. */
  act: (runId: string, action: RunAction) => boolean;
  /** For what isn't an action, such as Undo. Returns whether anything changed. */
  change: (runId: string, alter: (run: Run, now: number) => Run) => boolean;
  /** Leaves no trace of a run, such as one that is called off before it starts. */
  discard: (runId: string) => void;
  /** Brings live runs up to the present. It repeats by itself for as long as there are any. */
  catchUp: () => void;
};

const statuses = new WeakMap<Run, RunStatus>();

/** A stored run's status. It is worked out once, however many ask. */
export function statusOf(run: Run): RunStatus {
  const status = statuses.get(run) ?? runStatus(run, run.seenAt ?? run.startedAt);
  statuses.set(run, status);
  return status;
}

export function createRuns(saved: Collection<SavedRun>): Runs {
  let timer: ReturnType<typeof setTimeout> | undefined;
  const lastTicks = new WeakMap<Run, number>();
  const live = (): Run[] => saved.all().flatMap(({ run, outcome }) => (outcome ? [] : run));
  const liveOf: Runs['liveOf'] = (scheduleId) =>
    live().find((run) => run.schedule.id === scheduleId);

  function store(run: Run): void {
    void saved.put(run.id, { run, outcome: outcomeOf(statusOf(run)) });
  }

  /** If the clock was set back, timers carry on from the last tick, not the last stored change. */
  function atTime(run: Run, now: number): Run {
    return observeClock(observeClock(run, lastTicks.get(run) ?? now), now);
  }

  function catchUp(): void {
    const now = Date.now();
    for (const run of live()) {
      const { at, nextChangeAt = now } = statusOf(run);
      const wasSetBack = now < (lastTicks.get(run) ?? at);
      if (now >= nextChangeAt || wasSetBack) store(atTime(run, now));
      else lastTicks.set(run, now);
    }
    catchUpSoon();
  }

  function catchUpSoon(): void {
    clearTimeout(timer);
    if (live().length > 0) timer = setTimeout(catchUp, msToNextSecond());
  }

  const change: Runs['change'] = (runId, alter) => {
    const stored = saved.get(runId);
    if (!stored) return false;
    const now = Date.now();
    const run = atTime(stored.run, now);
    const altered = alter(run, now);
    if (altered !== run) store(altered);
    return altered !== run;
  };

  const start: Runs['start'] = (schedule, times) => {
    const running = liveOf(schedule.id);
    if (running) return running.id;
    const id = randomUUID();
    store(observeClock(startRun(schedule, { id, ...times }), Date.now()));
    return id;
  };

  saved.subscribe(catchUpSoon);
  return {
    live,
    liveOf,
    start,
    act: (runId, action) => change(runId, (run) => applyAction(run, action)),
    change,
    discard: (runId) => void saved.remove(runId),
    catchUp,
  };
}
