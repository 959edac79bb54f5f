import { reachable } from '@meanwhile/core';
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
  return countShared(termsOf(words), [...termsOf(name), ...stemsOf(clause.owner ?? '')]);
}

/** "Task A" and "talk 2" differ from their fellows only by what counts as filler elsewhere. */
function termsOf(words: string): string[] {
  const label = /(?<=^| )(?:[a-z]|\d+)(?=$| (?:is|are|ends|finishes)\b)/.exec(words.toLowerCase());
  return [...stemsOf(words), ...(label ?? [])];
}

export function waitsFor(task: Task, other: Task): boolean {
  return reachable(task.after, ({ after }) => after).has(other);
}
