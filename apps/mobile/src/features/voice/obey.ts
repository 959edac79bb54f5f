import { type Run, type RunAction, undoLastAction, voiceCommand } from '@meanwhile/core';
import { t } from '../../i18n';
import type { Runs } from '../../runtime/runs';
import { describeAction, describeLastAction } from '../run/wording';

/** The run as it stood when the words were said, which a pause may leave a second behind. */
export type Moment = { run: Run; at: number };

export type Heard = {
  words: string;
  /** "Done: Roast". None if the words changed nothing. */
  effect?: string;
  action?: RunAction;
};

export function obey(words: string, { run, at }: Moment, runs: Runs): Heard {
  const command = voiceCommand(words, run, at);
  if (!command) return { words };
  if (command.kind === 'undo') {
    runs.change(run.id, undoLastAction);
    return { words, effect: t('run.undone', { action: describeLastAction(run) }) };
  }
  if (!runs.act(run.id, command)) return { words };
  const step = run.schedule.steps.find(({ id }) => 'stepId' in command && id === command.stepId);
  return { words, effect: describeAction(command.kind, step), action: command };
}
