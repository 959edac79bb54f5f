import type { Resource, Schedule } from '../schedule';
import { Bookings } from './bookings';
import type { TimedStep } from './plan';
import { lastEndSec, readySec, type Task, usersOf } from './task';
import { timedTasks } from './timed-tasks';

/** A span of time in which the same steps hold a resource. */
export type UsageSegment = { startSec: number; endSec: number; amount: number; stepIds: string[] };

export type ResourceUsage = {
  resourceId: string;
  /** In time order, with the idle spans left out. */
  segments: UsageSegment[];
  /** The most that is in use at once. A start forced in a run can take it past the capacity. */
  peak: number;
  /** The share of the schedule's length, 0 to 1, in which any of it is in use. */
  busyShare: number;
  /** How long steps that are otherwise ready wait for it, added up. Being held back isn't waiting. */
  waitSec: number;
};

/** How each of the schedule's resources is used at these times, a plan's or a live run's. */
export function resourceUsage(
  schedule: Schedule,
  timedSteps: readonly TimedStep[]
): ResourceUsage[] {
  const tasks = timedTasks(schedule, timedSteps);
  const totalSec = lastEndSec(tasks);
  return schedule.resources.map((resource, place) => {
    const users = usersOf(place, tasks);
    const segments = segmentsOf(users);
    const busySec = segments.reduce((sum, { startSec, endSec }) => sum + endSec - startSec, 0);
    return {
      resourceId: resource.id,
      segments,
      peak: Math.max(0, ...segments.map((segment) => segment.amount)),
      busyShare: totalSec > 0 ? busySec / totalSec : 0,
      waitSec: totalWaitSec(users, schedule.resources),
    };
  });
}

function segmentsOf(users: Task[]): UsageSegment[] {
  const changes = users
    .flatMap((user) => [
      { user, atSec: user.startSec },
      { user, atSec: user.endSec },
    ])
    .sort((a, b) => a.atSec - b.atSec);

  const segments: UsageSegment[] = [];
  let holders: Task[] = [];
  let sinceSec = 0;
  for (const { user, atSec } of changes) {
    if (holders.length > 0 && atSec > sinceSec) {
      const stepIds = holders.map((holder) => holder.step.id);
      const held = holders.flatMap((holder) => holder.demands);
      const amount = held.reduce((sum, demand) => sum + demand.amount, 0);
      segments.push({ startSec: sinceSec, endSec: atSec, amount, stepIds });
    }
    const isStart = atSec === user.startSec;
    holders = isStart ? [...holders, user] : holders.filter((holder) => holder !== user);
    sinceSec = atSec;
  }
  return segments;
}

function totalWaitSec(users: Task[], resources: Resource[]): number {
  const bookings = new Bookings(resources);
  for (const user of users) bookings.book(user);

  let sum = 0;
  for (const user of users) {
    const fromSec = readySec(user);
    bookings.cancel(user);
    const freeSec = Math.min(bookings.earliestFit(user, fromSec), user.startSec);
    bookings.book(user);
    sum += Math.max(0, freeSec - fromSec);
  }
  return sum;
}
