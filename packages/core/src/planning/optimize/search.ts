import type { Resource } from '../../schedule';
import { countMissedWaits, placeTasks } from '../place-tasks';
import { lastEndSec, type Task, turnAround } from '../task';
import { type Bounds, boundsOf } from './bounds';
import { crossed, moveOneTask, urgentFirst } from './orders';
import { pickFrom, type Random } from './random';

export const TRIES_PER_CANDIDATE = 2;

const POPULATION_SIZE = 40;
const MOVES_PER_CHILD = 3;
/** How far the first candidates stray from most urgent first, as a share of the plan's length. */
const FIRST_BLUR = 0.3;

/** An order, and how its plan turns out. */
export type Candidate = {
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
  private readonly resources: Resource[];
  private readonly allowedMisses: number;
  private readonly random: Random;
  private readonly bounds: Bounds;
  /** Best first. */
  private population: Candidate[] = [];
  private candidatesTried = 0;

  constructor(order: Task[], resources: Resource[], allowedMisses: number, random: Random) {
    this.resources = resources;
    this.allowedMisses = allowedMisses;
    this.random = random;
    this.bounds = boundsOf(turnAround(order), resources);
  }

  get best(): Candidate | undefined {
    return this.population[0];
  }

  get isUnbeatable(): boolean {
    return this.best?.missedWaits === 0 && this.best.totalSec <= this.bounds.shortestSec;
  }

  tryCandidate(): void {
    const backward = this.candidatesTried < POPULATION_SIZE ? this.founder() : this.child();
    this.admit(this.evaluate(backward));
    this.candidatesTried += 1;
  }

  private founder(): Task[] {
    const { tailsSec, shortestSec } = this.bounds;
    return urgentFirst(tailsSec, FIRST_BLUR * shortestSec, this.random);
  }

  private child(): Task[] {
    const { population, random } = this;
    const first = pickFrom(population, random);
    const second = pickFrom(population, random);
    const child = crossed(first.backward, second.backward, random);
    for (let moves = 0; moves < MOVES_PER_CHILD; moves += 1) moveOneTask(child, random);
    return child;
  }

  private evaluate(backward: Task[]): Candidate {
    placeTasks(backward, this.resources);
    const order = turnAround(backward);
    placeTasks(order, this.resources);
    const totalSec = lastEndSec(order);
    const missedWaits = countMissedWaits(order);
    const sumOfStartsSec = order.reduce((sum, task) => sum + task.startSec, 0);
    return { order, totalSec, missedWaits, sumOfStartsSec, backward: turnAround(order) };
  }

  /** Keeps the best, with no plan twice. A newcomer wins a tie, so that the search keeps moving. */
  private admit(candidate: Candidate): void {
    if (this.population.some((other) => isSamePlan(other, candidate))) return;
    this.population = [candidate, ...this.population]
      .sort((a, b) => this.compare(a, b))
      .slice(0, POPULATION_SIZE);
  }

  /** Shorter is better, unless it misses more waits than are allowed. */
  private compare(a: Candidate, b: Candidate): number {
    const { allowedMisses } = this;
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
