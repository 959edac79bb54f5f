import { lookUp, type Resource } from '../../schedule';
import { lastEndSec, moveTo, readySec, type Task, turnAround } from '../task';

/** What the dependencies and capacities say about any plan, whatever its order. */
export type Bounds = {
  /** No plan is shorter than this. */
  shortestSec: number;
  /** The least time from each task's end to the end of the plan. */
  tailsSec: Map<Task, number>;
};

export function boundsOf(order: readonly Task[], resources: readonly Resource[]): Bounds {
  const headsSec = startsWithoutResources(order);
  const longestChainSec = lastEndSec(order);
  const backward = turnAround(order);
  const tailsSec = startsWithoutResources(backward);
  turnAround(backward);

  // A resource stands idle until its first user can start, and again after its last one ends.
  const resourceBoundsSec = resources.map(({ capacity }, place) => {
    let headSec = Infinity;
    let tailSec = Infinity;
    let workSec = 0;
    for (const task of order) {
      const demand = task.demands.find(({ resource }) => resource === place);
      if (!demand) continue;
      headSec = Math.min(headSec, lookUp(headsSec, task));
      tailSec = Math.min(tailSec, lookUp(tailsSec, task));
      workSec += demand.amount * task.durationSec;
    }
    return workSec > 0 ? headSec + Math.ceil(workSec / capacity) + tailSec : 0;
  });
  return { shortestSec: Math.max(longestChainSec, ...resourceBoundsSec), tailsSec };
}

function startsWithoutResources(order: readonly Task[]): Map<Task, number> {
  for (const task of order) moveTo(task, readySec(task));
  return new Map(order.map((task) => [task, task.startSec]));
}
