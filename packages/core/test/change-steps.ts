import { byId, dependencyOn, inOrder, lookUp, type Schedule, type Step } from '../src/schedule';
import { stepNamed } from './build-schedule';

export function withStep(schedule: Schedule, name: string, fields: Partial<Step>): Schedule {
  const target = stepNamed(schedule, name);
  const steps = schedule.steps.map((step) => (step === target ? { ...step, ...fields } : step));
  return { ...schedule, steps };
}

export const renamed = (schedule: Schedule, from: string, name: string) =>
  withStep(schedule, from, { name });

export function linked(schedule: Schedule, earlier: string, later: string) {
  const link = dependencyOn(stepNamed(schedule, earlier).id);
  const dependencies = [...stepNamed(schedule, later).dependencies, link];
  return withStep(schedule, later, { dependencies });
}

export const stepNames = ({ steps }: Schedule) => inOrder(steps).map(({ name }) => name);

export const namesBefore = (schedule: Schedule, name: string) =>
  stepNamed(schedule, name).dependencies.map(
    ({ fromStepId }) => lookUp(byId(schedule.steps), fromStepId).name
  );
