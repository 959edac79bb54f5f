import { changeStep, deleteStep, setDependency } from '../src/editing';
import { byId, dependencyOn, inOrder, lookUp, type Schedule, type Step } from '../src/schedule';
import { stepNamed } from './build-schedule';

const idOf = (schedule: Schedule, name: string) => stepNamed(schedule, name).id;

export const withStep = (schedule: Schedule, name: string, fields: Partial<Step>) =>
  changeStep(schedule, idOf(schedule, name), fields);

export const withoutStep = (schedule: Schedule, name: string) =>
  deleteStep(schedule, idOf(schedule, name));

export const renamed = (schedule: Schedule, from: string, name: string) =>
  withStep(schedule, from, { name });

export const linked = (schedule: Schedule, earlier: string, later: string) =>
  setDependency(schedule, idOf(schedule, later), dependencyOn(idOf(schedule, earlier)));

export const stepNames = ({ steps }: Schedule) => inOrder(steps).map(({ name }) => name);

export const namesBefore = (schedule: Schedule, name: string) =>
  stepNamed(schedule, name).dependencies.map(
    ({ fromStepId }) => lookUp(byId(schedule.steps), fromStepId).name
  );
