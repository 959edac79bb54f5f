import { onCopy, withoutRepeats } from '../compose/copy-steps';
import { createStep, dependencyOn, inOrder, renumber, type Schedule, type Step } from '../schedule';
import { withChanged } from './lists';

export function stepsOfTrack(schedule: Schedule, trackId: string): Step[] {
  return inOrder(schedule.steps.filter((step) => step.trackId === trackId));
}

/** Puts a step at the end of its track, waiting for the one before it. */
export function addStep(
  schedule: Schedule,
  fields: Pick<Step, 'id' | 'trackId'> & Partial<Step>
): Schedule {
  const previous = stepsOfTrack(schedule, fields.trackId).at(-1);
  const dependencies = previous ? [dependencyOn(previous.id)] : [];
  const step = createStep({ dependencies, order: schedule.steps.length, ...fields });
  return { ...schedule, steps: renumber([...inOrder(schedule.steps), step]) };
}

export function changeStep(schedule: Schedule, stepId: string, fields: Partial<Step>): Schedule {
  return { ...schedule, steps: withChanged(schedule.steps, stepId, () => fields) };
}

/** Puts a copy into the chain of the step's track, straight after the step. */
export function duplicateStep(schedule: Schedule, original: Step, copyId: string): Schedule {
  const copy = { ...original, id: copyId, dependencies: [dependencyOn(original.id)] };
  const copyIds = new Map([[original.id, copyId]]);
  const steps = inOrder(schedule.steps).flatMap((step) => {
    if (step.id === original.id) return [step, copy];
    if (step.trackId !== original.trackId) return step;
    return { ...step, dependencies: step.dependencies.map((link) => onCopy(link, copyIds)) };
  });
  return { ...schedule, steps: renumber(steps) };
}

/** What waited for the deleted step waits, in the same way, for what that one waited for. */
export function deleteStep(schedule: Schedule, stepId: string): Schedule {
  const deleted = schedule.steps.find((step) => step.id === stepId);
  if (!deleted) return schedule;

  const steps = schedule.steps
    .filter((step) => step !== deleted)
    .map((step) => {
      const lost = step.dependencies.find((link) => link.fromStepId === stepId);
      if (!lost) return step;
      const kept = step.dependencies.filter((link) => link !== lost);
      const inherited = deleted.dependencies
        // In a draft with a cycle, the step would otherwise come to wait for itself.
        .filter((link) => link.fromStepId !== step.id)
        .map(({ fromStepId }) => ({ ...lost, fromStepId }));
      return { ...step, dependencies: withoutRepeats([...kept, ...inherited]) };
    });
  return { ...schedule, steps };
}
