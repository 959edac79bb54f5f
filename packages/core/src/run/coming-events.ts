import type { LiveStep } from './live-step';
import { replayUntil } from './play-action';
import type { Run } from './schema';

/** Most pressing first. `ready` is a manual step that may start; `starts` needs no tap. */
export const STEP_EVENT_KINDS = ['maximum', 'estimate', 'ready', 'starts', 'ends'] as const;

export type StepEvent = {
  kind: (typeof STEP_EVENT_KINDS)[number];
  at: number;
  stepId: string;
  stepName: string;
};

export type ComingEvents = {
  /** Soonest first. */
  events: StepEvent[];
  /** Set if the run finishes with no further tap. */
  finishAt: number | undefined;
};

/** What will happen after `now` if nobody taps again. Nothing does in a paused or ended run. */
export function comingEvents(run: Run, now: number): ComingEvents {
  const replay = replayUntil(run, now);
  const { timerMs, originAt } = replay;
  if (replay.state !== 'running') return { events: [], finishAt: undefined };

  const events: StepEvent[] = [];
  function addIfAhead(kind: StepEvent['kind'], { step }: LiveStep, ms: number | undefined): void {
    if (ms === undefined || ms <= timerMs || ms === Infinity) return;
    events.push({ kind, at: originAt + ms, stepId: step.id, stepName: step.name });
  }

  replay.playWithoutTaps();
  for (const live of replay.steps.values()) {
    if (live.skipped) continue;
    if (live.phase === 'unstarted') {
      addIfAhead('ready', live, live.offeredMs);
      continue;
    }
    addIfAhead('starts', live, live.startMs);
    if (live.phase === 'running') {
      if (live.dueMs < live.maximumMs) addIfAhead('estimate', live, live.dueMs);
      addIfAhead('maximum', live, live.maximumMs);
    } else if (live.endMs > live.startMs) {
      addIfAhead('ends', live, live.endMs);
    }
  }
  events.sort((a, b) => a.at - b.at);
  return { events, finishAt: replay.hasEnded ? replay.at : undefined };
}
