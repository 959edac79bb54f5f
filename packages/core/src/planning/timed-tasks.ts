import { lookUp, type Schedule } from '../schedule';
import { type TimedStep, timesByStepId } from './plan';
import { type Task, toTasks } from './task';

/** The schedule's tasks at times that are already decided, by a plan or by a live run. */
export function timedTasks(schedule: Schedule, timedSteps: readonly TimedStep[]): Task[] {
  const times = timesByStepId(timedSteps);
  const tasks = toTasks(schedule);
  for (const task of tasks) {
    const { startSec, endSec } = lookUp(times, task.step.id);
    task.startSec = startSec;
    task.endSec = endSec;
    task.durationSec = endSec - startSec;
  }
  return tasks;
}
