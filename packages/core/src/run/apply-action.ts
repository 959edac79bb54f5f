import type { Step } from '../schedule';
import { playAction } from './play-action';
import { Replay } from './replay';
import { type Run, type RunAction, runActionSchema } from './schema';

/**
 * Records an action at its own time, however late it arrives. Returns the same run if the action
 * wasn't legal then. Later actions that it makes pointless, such as a second Done, are dropped.
 */
export function applyAction(run: Run, input: RunAction): Run {
  const { data: action } = runActionSchema.safeParse(input);
  if (!action) return run;

  const earlier = run.actions.filter(({ at }) => at <= action.at);
  const inTimeOrder = [...earlier, action, ...run.actions.slice(earlier.length)];
  const replay = new Replay(run);
  const actions = inTimeOrder.filter((each) => playAction(replay, each));
  if (!actions.includes(action)) return run;
  return { ...run, actions, seenAt: Math.max(action.at, run.seenAt ?? action.at) };
}

/** What Undo would take back, with its step if it has one. */
export function lastAction(run: Run): { action: RunAction; step?: Step } | undefined {
  const action = run.actions.at(-1);
  if (!action) return undefined;
  if (!('stepId' in action)) return { action };
  return { action, step: run.schedule.steps.find((step) => step.id === action.stepId) };
}

/** The run as if its last action had never been taken. Returns the same run if it has none. */
export function undoLastAction(run: Run): Run {
  return run.actions.length === 0 ? run : { ...run, actions: run.actions.slice(0, -1) };
}
