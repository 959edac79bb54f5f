import type { Resource } from '../schedule';
import { Board, type Holds } from './board';
import { groupedByWaits } from './grouped-by-waits';
import { moveTo, type Task, waitSec } from './task';
import { WaitKeeper } from './wait-keeper';

// Enough to stagger 300 steps of timed samples, and few enough that a hopeless tangle ends soon.
const MOST_MOVES_IN_ORDER = 600;
const MOST_MOVES_GROUPED = 8000;

/**
 * Gives each task in turn the earliest time at which it fits, gaps included. Every task must come
 * after its dependencies. Planning, finishing together and optimizing all place tasks this way.
 */
export function placeTasks(
  order: readonly Task[],
  resources: readonly Resource[],
  holds: Holds = new Map()
): void {
  const newBoard = (): Board => new Board(resources, new Map(holds));
  fillBoard(newBoard(), order, MOST_MOVES_IN_ORDER);
  const missedInOrder = countMissedWaits(order);
  if (missedInOrder === 0) return;

  // The order gives way only if that meets more waits.
  const startsInOrder = new Map(order.map((task) => [task, task.startSec]));
  fillBoard(newBoard(), groupedByWaits(order), MOST_MOVES_GROUPED);
  if (countMissedWaits(order) < missedInOrder) return;
  for (const [task, startSec] of startsInOrder) moveTo(task, startSec);
}

function fillBoard(board: Board, order: readonly Task[], mostMoves: number): void {
  const waitKeeper = new WaitKeeper(board, mostMoves);
  for (const task of order) {
    board.place(task);
    if (countMissedWaitsOf(task) > 0) waitKeeper.meetWaitsOf(task);
  }
  if (board.holds.size > 0) cutIdleTime(order);
}

export function countMissedWaits(tasks: readonly Task[]): number {
  return tasks.reduce((count, task) => count + countMissedWaitsOf(task), 0);
}

function countMissedWaitsOf(task: Task): number {
  if (!task.hasLongestWait) return 0;
  let count = 0;
  for (const link of task.dependencies) {
    if (waitSec(task, link) > link.maxWaitSec) count += 1;
  }
  return count;
}

/** Holding back can leave spans in which no task runs and no lag passes. */
function cutIdleTime(tasks: readonly Task[]): void {
  let busyUntilSec = 0;
  let cutSec = 0;
  for (const task of [...tasks].sort((a, b) => a.startSec - b.startSec)) {
    cutSec = Math.max(cutSec, task.startSec - busyUntilSec);
    moveTo(task, task.startSec - cutSec);
    const lagSec = Math.max(0, ...task.dependents.map((link) => link.lagSec));
    busyUntilSec = Math.max(busyUntilSec, task.endSec + lagSec);
  }
}
