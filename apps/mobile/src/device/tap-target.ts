import type { StepButton } from '@meanwhile/core';
import type { StepTap } from '../services/step-tap';

/** A system button hands back one string, so that string names the action, the run and the step. */
export function targetOf({ kind, runId, stepId }: StepButton): string {
  return [kind, runId, stepId].join('/');
}

export function tapOn(target: string | undefined, at: number): StepTap | undefined {
  const [kind, runId, stepId] = target?.split('/') ?? [];
  if ((kind !== 'start' && kind !== 'done') || !runId || !stepId) return undefined;
  return { kind, runId, stepId, at };
}
