import { MINUTE_SEC } from '../schedule';
import type { LiveStep } from './live-step';
import { Replay } from './replay';
import { type Run, type RunAction, SECOND_MS, type StepAction } from './schema';

/** The run played up to `now`, or up to the latest time that it has seen if that is later. */
export function replayUntil(run: Run, now: number): Replay {
  const replay = new Replay(run);
  for (const action of run.actions) playAction(replay, action);
  replay.advanceTo(Math.max(now, run.seenAt ?? now));
  return replay;
}

/** Advances to the action's time and carries it out. Returns false if it wasn't legal then. */
export function playAction(replay: Replay, action: RunAction): boolean {
  replay.advanceTo(action.at);
  if (replay.hasEnded) return false;

  switch (action.kind) {
    case 'pause':
      if (replay.state === 'paused' || replay.timerMs < 0) return false;
      replay.state = 'paused';
      return true;
    case 'resume':
      if (replay.state !== 'paused') return false;
      replay.state = 'running';
      return true;
    case 'end':
      replay.state = 'abandoned';
      return true;
    default: {
      const live = replay.steps.get(action.stepId);
      if (!live || live.skipped || live.phase === 'over') return false;
      return playStepAction(replay, live, action);
    }
  }
}

function playStepAction(replay: Replay, live: LiveStep, { kind, force }: StepAction): boolean {
  const isRunning = live.phase === 'running';
  switch (kind) {
    case 'start':
      if (isRunning || live.openDependencies > 0 || replay.timerMs < 0) return false;
      if (replay.needsForce(live) && !force) return false;
      live.startedByHand = true;
      replay.start(live);
      return true;
    case 'done':
      if (!isRunning) return false;
      replay.finish(live);
      return true;
    case 'extend':
      if (!isRunning) return false;
      replay.setDue(live, Math.max(live.dueMs, replay.timerMs) + MINUTE_SEC * SECOND_MS);
      return true;
    case 'skip':
      replay.skip(live);
      return true;
  }
}
