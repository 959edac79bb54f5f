import type { Resource } from '../schedule';
import { countMissedWaits, placeTasks } from './place-tasks';
import { lastEndSec, type Task, turnAround, waitSec } from './task';

/**
 * Moves placed tasks as late as they can go, by placing them again from the end. Taken last end
 * first, each still fits where it was, so the plan can't grow longer.
 */
export function finishTogether(order: readonly Task[], resources: readonly Resource[]): void {
  const backward = turnAround(order);
  const totalSec = lastEndSec(backward);
  acceptPresentWaits(backward);
  const hurried = backward.filter((task) => task.hasLongestWait);
  const pinned = new Map(hurried.map((task) => [task, task.startSec]));

  placeTasks(backward, resources);
  if (countMissedWaits(backward) > 0 || lastEndSec(backward) > totalSec) {
    // The waits are too tangled to move, so their steps stay and the others close up around them.
    placeTasks(backward, resources, pinned);
  }
  turnAround(backward);
}

/** A wait that is missed already may stay as long as it is, and no longer. */
function acceptPresentWaits(tasks: readonly Task[]): void {
  for (const task of tasks) {
    for (const link of task.dependencies) {
      link.maxWaitSec = Math.max(link.maxWaitSec, waitSec(task, link));
    }
  }
}
