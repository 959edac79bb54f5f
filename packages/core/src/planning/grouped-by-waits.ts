import { lookUp } from '../schedule';
import type { Link, Task } from './task';

/**
 * The same order, except that a task with a longest wait follows its dependency at once, with
 * whatever else it depends on. A chain of waits is then fitted in whole before the next begins.
 */
export function groupedByWaits(order: readonly Task[]): Task[] {
  const places = new Map(order.map((task, place) => [task, place]));
  const tasksOf = (links: Link[]): Task[] =>
    links.map((link) => link.task).sort((a, b) => lookUp(places, a) - lookUp(places, b));
  const grouped = new Set<Task>();
  const hurried: Task[] = [];

  function take(task: Task): void {
    if (grouped.has(task)) return;
    tasksOf(task.dependencies).forEach(take);
    grouped.add(task);
    hurried.push(...tasksOf(task.dependents.filter((link) => link.maxWaitSec < Infinity)));
  }

  for (const task of order) {
    take(task);
    for (let next = hurried.shift(); next; next = hurried.shift()) take(next);
  }
  return [...grouped];
}
