import type { Resource } from '../schedule';
import { Bookings } from './bookings';
import { moveTo, readySec, type Task } from './task';

/** The time before which a task that is held back may not start. */
export type Holds = Map<Task, number>;

/** A plan in the making. Tasks go on one at a time, and come off again from the last. */
export class Board {
  readonly placed: Task[] = [];
  holds: Holds;
  private readonly bookings: Bookings;

  constructor(resources: readonly Resource[], holds: Holds) {
    this.holds = holds;
    this.bookings = new Bookings(resources);
  }

  /** Puts the task at the earliest time that its dependencies, its hold and its resources allow. */
  place(task: Task): void {
    const fromSec = Math.max(readySec(task), this.holds.get(task) ?? 0);
    moveTo(task, this.bookings.earliestFit(task, fromSec));
    this.bookings.book(task);
    this.placed.push(task);
  }

  /** Takes off the task at this position and all placed after it, and returns them in order. */
  liftFrom(position: number): Task[] {
    const lifted = this.placed.splice(position);
    for (const task of lifted) this.bookings.cancel(task);
    return lifted;
  }
}
