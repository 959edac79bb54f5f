import {
  hasEnded,
  type Run,
  type RunAction,
  runCards,
  runStatus,
  stepButtons,
  type StepStatus,
} from '../run';
import { namedStep } from './named-step';
import { readPhrase } from './read-phrase';

/** An action for `applyAction`, or a call for `undoLastAction`. */
export type VoiceCommand = RunAction | { kind: 'undo' };

/** What a whole utterance asks of the run, if it is a command and can be carried out at `at`. */
export function voiceCommand(utterance: string, run: Run, at: number): VoiceCommand | undefined {
  const phrase = readPhrase(utterance);
  if (!phrase) return undefined;
  const { verb, name } = phrase;
  if (verb === 'undo') return run.actions.length > 0 ? { kind: 'undo' } : undefined;

  const status = runStatus(run, at);
  if (hasEnded(status)) return undefined;
  if (verb === 'pause') return status.state === 'running' ? { kind: verb, at } : undefined;
  if (verb === 'resume') return status.state === 'paused' ? { kind: verb, at } : undefined;

  const { top } = runCards(status);
  if (verb === 'next') return stepAction(top?.mayStart ? 'start' : 'done', top, at);
  if (name === undefined) return stepAction(verb, top, at);
  const candidates = status.steps.filter((step) => stepButtons(step).includes(verb));
  return stepAction(verb, namedStep(name, candidates, run.schedule.tracks), at);
}

function stepAction(
  kind: 'start' | 'done' | 'skip',
  target: StepStatus | undefined,
  at: number
): RunAction | undefined {
  if (!target || !stepButtons(target).includes(kind)) return undefined;
  if (kind === 'start' && target.conflicts.length > 0) return undefined;
  return { kind, at, stepId: target.stepId };
}
