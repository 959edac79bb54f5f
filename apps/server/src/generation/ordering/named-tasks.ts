import type { Task } from '../request';
import { countShared, stemsOf } from '../words/words';

/** The tasks that words such as "the dough has risen and the oven is hot" speak of. */
export function namedTasks(words: string, speaker: Task, tasks: Task[]): Task[] {
  const place = tasks.includes(speaker) ? tasks.indexOf(speaker) : tasks.length;
  const nearestFirst = [...tasks.slice(0, place).reverse(), ...tasks.slice(place + 1)];
  const named = words.split(' and ').flatMap((part) => {
    const scores = nearestFirst.map((task) => likeness(part, task));
    return nearestFirst[scores.indexOf(Math.max(...scores, 1))] ?? [];
  });
  return [...new Set(named)];
}

function likeness(words: string, { name, clause }: Task): number {
  // "Task A" and "talk 2" differ only by what counts as filler elsewhere.
  const label = /(?:^| )([a-z]|\d+)$/i;
  const sameLabel =
    label.test(name) &&
    label.exec(words.replace(/ (?:is|are|ends|finishes)\b.*/, ''))?.[1]?.toLowerCase() ===
      label.exec(name)?.[1]?.toLowerCase();
  return (
    countShared(stemsOf(words), stemsOf(`${name} ${clause.owner ?? ''}`)) + (sameLabel ? 1 : 0)
  );
}

export function waitsFor(task: Task, other: Task): boolean {
  const awaited = new Set(task.after);
  // The loop also visits the tasks that it adds.
  for (const { after } of awaited) after.forEach((earlier) => awaited.add(earlier));
  return awaited.has(other);
}
