import type { Resource } from '../schedule';
import { Calendar } from './calendar';
import type { Demand, Task } from './task';

/** What is free of every resource over time. */
export class Bookings {
  private readonly calendars: Calendar[];

  constructor(resources: readonly Resource[]) {
    this.calendars = resources.map((resource) => new Calendar(resource.capacity));
  }

  /** The earliest start, from `fromSec` on, at which the task fits for its whole length. */
  earliestFit({ demands, durationSec }: Task, fromSec: number): number {
    let startSec = fromSec;
    // Asks the resources in a circle, until all of them in a row agree on one start.
    for (let turn = 0, agreed = 0; agreed < demands.length; turn += 1) {
      const demand = demands[turn % demands.length];
      if (!demand) break;
      const fitSec = this.calendarFor(demand).earliestFit(demand, startSec, durationSec);
      agreed = fitSec === startSec ? agreed + 1 : 1;
      startSec = fitSec;
    }
    return startSec;
  }

  book({ demands, startSec, endSec }: Task): void {
    for (const demand of demands) this.calendarFor(demand).book(demand, startSec, endSec);
  }

  cancel({ demands, startSec, endSec }: Task): void {
    for (const demand of demands) this.calendarFor(demand).cancel(demand, startSec, endSec);
  }

  private calendarFor({ resource }: Demand): Calendar {
    const calendar = this.calendars[resource];
    if (!calendar) throw new RangeError(`There is no resource ${resource}`);
    return calendar;
  }
}
