import type { Demand } from './task';

/** A span of time in which no booking starts or ends. It lasts until the next one starts. */
type Stretch = {
  startSec: number;
  previous: Stretch | undefined;
  next: Stretch | undefined;
  free: number;
  /** The booked demands that have a setting. Stretches share this list, so it never changes. */
  settings: readonly Demand[];
  /** How many bookings start or end at `startSec`. With none, the stretch joins the one before. */
  edges: number;
};

/** What is free of one resource over time. */
export class Calendar {
  /** The stretch looked at last. The next one wanted is usually close by. */
  private bookmark: Stretch;

  constructor(capacity: number) {
    this.bookmark = {
      startSec: -Infinity,
      previous: undefined,
      next: undefined,
      free: capacity,
      settings: [],
      edges: 1,
    };
  }

  /** The earliest start, from `fromSec` on, at which the demand fits for this long. */
  earliestFit({ amount, setting }: Demand, fromSec: number, durationSec: number): number {
    let endSec = fromSec + durationSec;
    let stretch = this.stretchAt(fromSec);
    // The last stretch is endless and empty, so everything fits there.
    for (let next = stretch.next; next; stretch = next, next = next.next) {
      if (stretch.free < amount || (setting && isSetOtherwise(stretch, setting))) {
        endSec = next.startSec + durationSec;
        this.bookmark = next;
      } else if (next.startSec >= endSec) break;
    }
    return endSec - durationSec;
  }

  book(demand: Demand, startSec: number, endSec: number): void {
    let stretch = this.stretchAt(startSec);
    if (stretch.startSec < startSec) stretch = split(stretch, startSec);
    stretch.edges += 1;
    while (stretch.startSec < endSec) {
      const { next } = stretch;
      const following = next && next.startSec <= endSec ? next : split(stretch, endSec);
      stretch.free -= demand.amount;
      if (demand.setting) stretch.settings = [...stretch.settings, demand];
      stretch = following;
    }
    stretch.edges += 1;
  }

  cancel(demand: Demand, startSec: number, endSec: number): void {
    const first = this.stretchAt(startSec);
    const after = this.stretchAt(endSec);
    for (let stretch = first; stretch !== after && stretch.next; stretch = stretch.next) {
      stretch.free += demand.amount;
      if (demand.setting) stretch.settings = stretch.settings.filter((other) => other !== demand);
    }
    this.removeEdge(after);
    this.removeEdge(first);
  }

  private removeEdge(stretch: Stretch): void {
    const { previous, next } = stretch;
    stretch.edges -= 1;
    if (stretch.edges > 0 || !previous) return;
    previous.next = next;
    if (next) next.previous = previous;
    this.bookmark = previous;
  }

  private stretchAt(atSec: number): Stretch {
    let stretch = this.bookmark;
    while (stretch.startSec > atSec && stretch.previous) stretch = stretch.previous;
    while (stretch.next && stretch.next.startSec <= atSec) stretch = stretch.next;
    this.bookmark = stretch;
    return stretch;
  }
}

/** Cuts a stretch in two, and returns the second part. */
function split(stretch: Stretch, atSec: number): Stretch {
  const { next, free, settings } = stretch;
  const second = { startSec: atSec, previous: stretch, next, free, settings, edges: 0 };
  stretch.next = second;
  if (next) next.previous = second;
  return second;
}

function isSetOtherwise(stretch: Stretch, setting: string): boolean {
  return stretch.settings.some((booked) => booked.setting !== setting);
}
