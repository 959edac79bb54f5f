import { lookUp } from '../schedule';
import type { Task } from './task';

/** Repeatedly takes the first of these tasks whose dependencies have all been taken. */
export function placingOrder(byPriority: readonly Task[]): Task[] {
  const entries = byPriority.map((task, rank) => ({
    task,
    rank,
    waitsFor: task.dependencies.length,
  }));
  const entriesByTask = new Map(entries.map((entry) => [entry.task, entry]));
  const free = entries.filter((entry) => entry.waitsFor === 0);
  const order: Task[] = [];

  for (let next = free.shift(); next; next = free.shift()) {
    order.push(next.task);
    for (const link of next.task.dependents) {
      const dependent = lookUp(entriesByTask, link.task);
      dependent.waitsFor -= 1;
      if (dependent.waitsFor > 0) continue;
      const place = free.findIndex((entry) => entry.rank > dependent.rank);
      free.splice(place === -1 ? free.length : place, 0, dependent);
    }
  }
  return order;
}
