import { byId } from './lookup';
import type { Step } from './schema';

/** The steps of one dependency cycle, each waiting for the next, or none if there is no cycle. */
export function findCycle(steps: Step[]): Step[] {
  const stepsById = byId(steps);
  const cleared = new Set<Step>();
  const path: Step[] = [];

  function cycleFrom(step: Step): Step[] {
    if (cleared.has(step)) return [];
    if (path.includes(step)) return path.slice(path.indexOf(step));
    path.push(step);
    for (const { fromStepId } of step.dependencies) {
      const earlier = stepsById.get(fromStepId);
      const cycle = earlier ? cycleFrom(earlier) : [];
      if (cycle.length > 0) return cycle;
    }
    path.pop();
    cleared.add(step);
    return [];
  }

  for (const step of steps) {
    const cycle = cycleFrom(step);
    if (cycle.length > 0) return cycle;
  }
  return [];
}
