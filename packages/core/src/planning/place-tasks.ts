import type { Resource } from '../schedule';
import { Board, type Holds } from './board';
import { type Task, waitSec } from './task';
import { WaitKeeper } from './wait-keeper';

/**
 * Gives each task in turn the earliest time at which it fits, gaps included. Every task must come
 * after its dependencies. Planning, finishing together and optimizing all place tasks this way.
 */
export function placeTasks(
  order: readonly Task[],
  resources: readonly Resource[],
  holds: Holds = new Map()
): void {
  const board = new Board(resources, holds);
  const waitKeeper = new WaitKeeper(board);
  for (const task of order) {
    board.place(task);
    if (countMissedWaitsOf(task) > 0) waitKeeper.meetWaitsOf(task);
  }
  if (board.holds.size > 0) startAtZero(order);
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

/** Holding back can leave the first minutes empty. */
function startAtZero(tasks: readonly Task[]): void {
  const idleSec = Math.min(...tasks.map((task) => task.startSec));
  for (const task of tasks) {
    task.startSec -= idleSec;
    task.endSec -= idleSec;
  }
}
