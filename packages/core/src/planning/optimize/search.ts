import type { Resource } from '../../schedule';
import { countMissedWaits, placeTasks } from '../place-tasks';
import { lastEndSec, type Task, turnAround } from '../task';
import { type Bounds, boundsOf } from './bounds';
import { crossed, moveOneTask, urgentFirst } from './orders';
import { pickFrom, type Random } from './random';

/** The population shrinks from the first size to the last: it explores, and then it refines. */
const FIRST_POPULATION = 40;
const LAST_POPULATION = 4;
const MOVES_PER_CHILD = 3;
/** How far the first candidates stray from most urgent first, as a share of the plan's length. */
const FIRST_BLUR = 0.8;

type Terms = {
  resources: Resource[];
  tries: number;
  /** How many waits the schedule misses as it is. */
  allowedMisses: number;
  random: Random;
};

/** An order, and how its plan turns out. */
type Candidate = {
  order: Task[];
  /** The same tasks from last to end to first to end, which is what children inherit. */
  backward: Task[];
  totalSec: number;
  missedWaits: number;
  /** Tells two plans of one length apart. */
  sumOfStartsSec: number;
};

/**
 * A genetic search over orders. Each candidate is placed from the end, which packs it tight, and
 * then from the start in the order that gave. Between candidates the tasks stay turned around.
 */
export class Search {
  private readonly terms: Terms;
  private readonly bounds: Bounds;
  /** Best first. */
  private population: Candidate[] = [];
  private foundersLeft = FIRST_POPULATION;
  /** The order that the last backward pass gave, until its forward pass. */
  private packed: Task[] | undefined;
  triesDone = 0;

  constructor(order: Task[], terms: Terms) {
    this.terms = terms;
    this.bounds = boundsOf(turnAround(order), terms.resources);
  }

  get best(): Candidate | undefined {
    return this.population[0];
  }

  get isOver(): boolean {
    const { best } = this;
    const isUnbeatable = best?.missedWaits === 0 && best.totalSec <= this.bounds.shortestSec;
    return isUnbeatable || this.triesDone >= this.terms.tries;
  }

  /** Makes one pass: backward and forward take turns. */
  tryOnce(): void {
    if (this.packed) {
      this.admit(this.evaluate(this.packed));
      this.packed = undefined;
    } else {
      const backward = this.foundersLeft > 0 ? this.founder() : this.child();
      placeTasks(backward, this.terms.resources);
      this.packed = turnAround(backward);
    }
    this.triesDone += 1;
  }

  private founder(): Task[] {
    this.foundersLeft -= 1;
    const { tailsSec, shortestSec } = this.bounds;
    return urgentFirst(tailsSec, FIRST_BLUR * shortestSec, this.terms.random);
  }

  private child(): Task[] {
    const { random } = this.terms;
    const first = pickFrom(this.population, random);
    const second = pickFrom(this.population, random);
    const child = crossed(first.backward, second.backward, random);
    for (let moves = 0; moves < MOVES_PER_CHILD; moves += 1) moveOneTask(child, random);
    return child;
  }

  private evaluate(order: Task[]): Candidate {
    placeTasks(order, this.terms.resources);
    const totalSec = lastEndSec(order);
    const missedWaits = countMissedWaits(order);
    const sumOfStartsSec = order.reduce((sum, task) => sum + task.startSec, 0);
    return { order, totalSec, missedWaits, sumOfStartsSec, backward: turnAround(order) };
  }

  /** Keeps the best, with no plan twice. A newcomer wins a tie, so that the search keeps moving. */
  private admit(candidate: Candidate): void {
    if (this.population.some((other) => isSamePlan(other, candidate))) return;
    const shareLeft = 1 - this.triesDone / this.terms.tries;
    const size = Math.max(LAST_POPULATION, Math.ceil(FIRST_POPULATION * shareLeft));
    this.population = [candidate, ...this.population]
      .sort((a, b) => this.compare(a, b))
      .slice(0, size);
  }

  /** Shorter is better, unless it misses more waits than are allowed. */
  private compare(a: Candidate, b: Candidate): number {
    const { allowedMisses } = this.terms;
    return (
      Math.max(a.missedWaits, allowedMisses) - Math.max(b.missedWaits, allowedMisses) ||
      a.totalSec - b.totalSec ||
      a.missedWaits - b.missedWaits
    );
  }
}

function isSamePlan(a: Candidate, b: Candidate): boolean {
  return a.totalSec === b.totalSec && a.sumOfStartsSec === b.sumOfStartsSec;
}
