import { inOrder, lookUp, type Schedule, type Step } from '../schedule';
import { settingKey } from './setting';

/** One end of a dependency, seen from the other. `maxWaitSec` is infinite when there is none. */
export type Link = { task: Task; lagSec: number; maxWaitSec: number };

/** `resource` is a place in the schedule's list of resources. */
export type Demand = { resource: number; amount: number; setting: string | undefined };

/** A step with its ids looked up once. Each pass of the planner overwrites its times. */
export type Task = {
  step: Step;
  durationSec: number;
  dependencies: Link[];
  dependents: Link[];
  /** Whether any of its links, either way, has a longest wait. */
  hasLongestWait: boolean;
  demands: Demand[];
  startSec: number;
  endSec: number;
};

/** The schedule's steps as tasks, by `order`. */
export function toTasks(schedule: Schedule): Task[] {
  const resourcePlaces = new Map(schedule.resources.map(({ id }, place) => [id, place]));
  const tasks = inOrder(schedule.steps).map((step): Task => ({
    step,
    durationSec: step.durationSec,
    dependencies: [],
    dependents: [],
    hasLongestWait: false,
    demands: demandsOf(step, resourcePlaces),
    startSec: 0,
    endSec: 0,
  }));

  const tasksById = byStepId(tasks);
  for (const task of tasks) {
    for (const { fromStepId, lagSec, maxWaitSec = Infinity } of task.step.dependencies) {
      const earlier = lookUp(tasksById, fromStepId);
      task.dependencies.push({ task: earlier, lagSec, maxWaitSec });
      earlier.dependents.push({ task, lagSec, maxWaitSec });
      if (maxWaitSec === Infinity) continue;
      task.hasLongestWait = true;
      earlier.hasLongestWait = true;
    }
  }
  return tasks;
}

function demandsOf(step: Step, resourcePlaces: Map<string, number>): Demand[] {
  // A milestone takes no time, so it holds nothing.
  if (step.durationSec === 0) return [];
  return step.resources.map(({ resourceId, amount, setting }) => ({
    resource: lookUp(resourcePlaces, resourceId),
    amount,
    setting: settingKey(setting),
  }));
}

export function byStepId(tasks: readonly Task[]): Map<string, Task> {
  return new Map(tasks.map((task) => [task.step.id, task]));
}

/** Copies of the tasks that hold this resource for any time, with their other demands left out. */
export function usersOf(resource: number, tasks: readonly Task[]): Task[] {
  const isOnIt = (demand: Demand): boolean => demand.resource === resource;
  return tasks
    .filter((task) => task.durationSec > 0 && task.demands.some(isOnIt))
    .map((task) => ({ ...task, demands: task.demands.filter(isOnIt) }));
}

export function moveTo(task: Task, startSec: number): void {
  task.startSec = startSec;
  task.endSec = startSec + task.durationSec;
}

/** When the task's dependencies and their lags are over. */
export function readySec(task: Task): number {
  let latestSec = 0;
  for (const link of task.dependencies) {
    const overSec = link.task.endSec + link.lagSec;
    if (overSec > latestSec) latestSec = overSec;
  }
  return latestSec;
}

/** How long the task waits after one of its dependencies and that one's lag. */
export function waitSec(task: Task, dependency: Link): number {
  return task.startSec - dependency.task.endSec - dependency.lagSec;
}

export function lastEndSec(tasks: readonly Task[]): number {
  return tasks.reduce((latestSec, task) => Math.max(latestSec, task.endSec), 0);
}

/**
 * Mirrors placed tasks in time, so that the end is the start and every link points the other way.
 * Placing them early then places them late; a second call turns them back. Takes the tasks in an
 * order that they can be placed in, and returns them in one: by their new starts.
 */
export function turnAround(order: readonly Task[]): Task[] {
  const totalSec = lastEndSec(order);
  for (const task of order) {
    const { dependencies, dependents, startSec, endSec } = task;
    task.dependencies = dependents;
    task.dependents = dependencies;
    task.startSec = totalSec - endSec;
    task.endSec = totalSec - startSec;
  }
  // Reversing first keeps a milestone ahead of a dependent that starts in the same second.
  return [...order].reverse().sort((a, b) => a.startSec - b.startSec);
}
