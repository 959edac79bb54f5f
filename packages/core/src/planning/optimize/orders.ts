// Ways to make a new order. Each keeps every task behind its dependencies.
import { placingOrder } from '../placing-order';
import type { Task } from '../task';
import { pickFrom, type Random } from './random';

/** Tasks that must finish soonest go first, give or take up to `blurSec`. */
export function urgentFirst(tailsSec: Map<Task, number>, blurSec: number, random: Random): Task[] {
  const byUrgency = [...tailsSec]
    .map(([task, tailSec]) => ({ task, urgency: tailSec + random(blurSec) }))
    .sort((a, b) => b.urgency - a.urgency);
  return placingOrder(byUrgency.map(({ task }) => task));
}

/** The first order, with one part of it rearranged as the second has it. */
export function crossed(first: Task[], second: Task[], random: Random): Task[] {
  const cuts = [random(first.length + 1), random(first.length + 1)];
  const from = Math.min(...cuts);
  const to = Math.max(...cuts);
  const part = new Set(first.slice(from, to));
  return [...first.slice(0, from), ...second.filter((task) => part.has(task)), ...first.slice(to)];
}

/** Moves one task to anywhere between its last dependency and its first dependent. */
export function moveOneTask(order: Task[], random: Random): void {
  const task = pickFrom(order, random);
  order.splice(order.indexOf(task), 1);
  const from = Math.max(0, ...task.dependencies.map((link) => order.indexOf(link.task) + 1));
  const to = Math.min(order.length, ...task.dependents.map((link) => order.indexOf(link.task)));
  order.splice(from + random(to - from + 1), 0, task);
}
