import type { Resource } from '../schedule';
import type { Demand, Task } from './task';

/** A span of time in which no booking starts or ends. It lasts until the next one starts. */
type Stretch = {
  startSec: number;
  next: Stretch | undefined;
  /** What is left of each resource. */
  free: number[];
  /** The booked demands that have a setting. Stretches share this list, so it never changes. */
  settings: readonly Demand[];
  /** How many bookings start or end at `startSec`. With none, the stretch joins the one before. */
  edges: number;
};

/** What is free of every resource over time. */
export class Bookings {
  private readonly stretches: Stretch[];

  constructor(resources: readonly Resource[]) {
    const free = resources.map((resource) => resource.capacity);
    this.stretches = [{ startSec: -Infinity, next: undefined, free, settings: [], edges: 1 }];
  }

  /** The earliest start, from `fromSec` on, at which the task fits for its whole length. */
  earliestFit(task: Task, fromSec: number): number {
    const { demands, durationSec } = task;
    if (demands.length === 0) return fromSec;
    let startSec = fromSec;
    let stretch = this.stretch(this.indexAt(fromSec));
    // The last stretch is endless and empty, so everything fits there.
    while (stretch.next && stretch.startSec < startSec + durationSec) {
      if (!hasRoom(stretch, demands)) startSec = stretch.next.startSec;
      stretch = stretch.next;
    }
    return startSec;
  }

  book({ demands, startSec, endSec }: Task): void {
    if (demands.length === 0) return;
    let stretch = this.addEdge(startSec);
    this.addEdge(endSec);
    for (; stretch.next && stretch.startSec < endSec; stretch = stretch.next) {
      const { free } = stretch;
      for (const demand of demands) {
        free[demand.resource] = (free[demand.resource] ?? 0) - demand.amount;
        if (demand.setting) stretch.settings = [...stretch.settings, demand];
      }
    }
  }

  cancel({ demands, startSec, endSec }: Task): void {
    if (demands.length === 0) return;
    let stretch = this.stretch(this.indexAt(startSec));
    for (; stretch.next && stretch.startSec < endSec; stretch = stretch.next) {
      const { free } = stretch;
      for (const demand of demands) {
        free[demand.resource] = (free[demand.resource] ?? 0) + demand.amount;
        if (demand.setting) stretch.settings = stretch.settings.filter((other) => other !== demand);
      }
    }
    this.removeEdge(startSec);
    this.removeEdge(endSec);
  }

  /** The stretch that starts at this time, split from the one that holds it if need be. */
  private addEdge(atSec: number): Stretch {
    const index = this.indexAt(atSec);
    const holder = this.stretch(index);
    if (holder.startSec === atSec) {
      holder.edges += 1;
      return holder;
    }
    const { next, free, settings } = holder;
    holder.next = { startSec: atSec, next, free: free.slice(), settings, edges: 1 };
    this.stretches.splice(index + 1, 0, holder.next);
    return holder.next;
  }

  private removeEdge(atSec: number): void {
    const index = this.indexAt(atSec);
    const stretch = this.stretch(index);
    stretch.edges -= 1;
    if (stretch.edges > 0) return;
    this.stretch(index - 1).next = stretch.next;
    this.stretches.splice(index, 1);
  }

  /** Finds the stretch that holds this time, by halving. */
  private indexAt(atSec: number): number {
    let low = 0;
    let high = this.stretches.length - 1;
    while (low < high) {
      const middle = Math.ceil((low + high) / 2);
      if (this.stretch(middle).startSec <= atSec) low = middle;
      else high = middle - 1;
    }
    return low;
  }

  private stretch(index: number): Stretch {
    const stretch = this.stretches[index];
    if (!stretch) throw new RangeError(`There is no stretch ${index}`);
    return stretch;
  }
}

function hasRoom({ free, settings }: Stretch, demands: Demand[]): boolean {
  for (const demand of demands) {
    if (demand.amount > (free[demand.resource] ?? 0)) return false;
    if (demand.setting && clashes(demand, settings)) return false;
  }
  return true;
}

function clashes({ resource, setting }: Demand, booked: readonly Demand[]): boolean {
  return booked.some((other) => other.resource === resource && other.setting !== setting);
}
