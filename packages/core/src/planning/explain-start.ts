import { lookUp, type Resource, type Schedule } from '../schedule';
import { Bookings } from './bookings';
import type { Plan } from './plan';
import { byStepId, type Link, readySec, type Task, usersOf, waitSec } from './task';
import { timedTasks } from './timed-tasks';

/** What decides when a step starts. */
export type StartReason =
  | { kind: 'scheduleStart' }
  | { kind: 'dependency'; fromStepId: string; lagSec: number }
  /** With `otherSetting` there was room, but the holders needed the resource set differently. */
  | { kind: 'resource'; resourceId: string; holderIds: string[]; otherSetting: boolean }
  /** Held back so that a later step waits no longer than it may. */
  | { kind: 'longestWait'; forStepId: string; maxWaitSec: number }
  /** Held back so that everything finishes together. */
  | { kind: 'finishTogether' };

export function explainStart(schedule: Schedule, plan: Plan, stepId: string): StartReason {
  const tasks = timedTasks(schedule, plan.steps);
  const task = lookUp(byStepId(tasks), stepId);

  const awaited = task.dependencies.find((link) => waitSec(task, link) === 0);
  if (awaited) {
    return { kind: 'dependency', fromStepId: awaited.task.step.id, lagSec: awaited.lagSec };
  }
  if (task.startSec === 0) return { kind: 'scheduleStart' };

  const others = tasks.filter((other) => other !== task);
  const busy = busyResource(task, others, schedule.resources);
  if (busy && !fitsEarlier(task, others, schedule.resources)) return busy;

  const hurried = mostHurriedDependent(task);
  if (schedule.timing === 'together' || !hurried) return { kind: 'finishTogether' };
  return { kind: 'longestWait', forStepId: hurried.task.step.id, maxWaitSec: hurried.maxWaitSec };
}

/** The resource that the task couldn't have had a moment before its start. */
function busyResource(task: Task, others: Task[], resources: Resource[]): StartReason | undefined {
  const running = others.filter(
    (other) => other.startSec < task.startSec && task.startSec <= other.endSec
  );
  for (const [place, { id: resourceId, capacity }] of resources.entries()) {
    const wanted = task.demands.find((demand) => demand.resource === place);
    if (!wanted) continue;
    const holders = usersOf(place, running);
    const held = holders.flatMap((holder) => holder.demands);
    const isFull = held.reduce((sum, demand) => sum + demand.amount, wanted.amount) > capacity;
    const settings = new Set([wanted, ...held].flatMap((demand) => demand.setting ?? []));
    if (isFull || settings.size > 1) {
      const holderIds = holders.map((holder) => holder.step.id);
      return { kind: 'resource', resourceId, holderIds, otherSetting: !isFull };
    }
  }
  return undefined;
}

function fitsEarlier(task: Task, others: Task[], resources: Resource[]): boolean {
  const bookings = new Bookings(resources);
  for (const other of others) bookings.book(other);
  return bookings.earliestFit(task, readySec(task)) < task.startSec;
}

/** Of the dependents with a longest wait, the one that has least of it to spare. */
function mostHurriedDependent(task: Task): Link | undefined {
  const earliestEndSec = (link: Link): number => link.task.startSec - link.lagSec - link.maxWaitSec;
  return task.dependents
    .filter((link) => link.maxWaitSec < Infinity)
    .sort((a, b) => earliestEndSec(b) - earliestEndSec(a))[0];
}
