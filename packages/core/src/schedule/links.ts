import type { Step } from './schema';

/** Whether a step waits for the other directly. */
export function dependsOn(step: Step, earlierId: string): boolean {
  return step.dependencies.some((link) => link.fromStepId === earlierId);
}

/** The first items and all that they lead to, however indirectly, the nearest first. */
export function reachable<Item>(
  first: readonly Item[],
  nextOf: (item: Item) => readonly Item[]
): Set<Item> {
  const reached = new Set(first);
  // The loop also visits the items that it adds.
  for (const item of reached) {
    for (const next of nextOf(item)) reached.add(next);
  }
  return reached;
}
