import { reachable } from '@meanwhile/core';
import type { Task } from '../request';
import { LEFT_TO_WORK } from '../words/housework';
import { anyOf, pattern } from '../words/pattern';
import { MEAL } from '../words/vocabulary';
import { countShared, stemsOf } from '../words/words';

export const EVERYTHING = anyOf('both all everything everyone those these');

const PRONOUN = pattern`^${anyOf('its? they thats?')}`;
const SET_UP = anyOf('sets?-up');
const RUNS = anyOf('runs running');

/** Words that speak of a step without using its name, and the steps that they may mean. */
const OTHER_WORDS: [word: RegExp, step: RegExp][] = [
  [anyOf('eats? eating'), pattern`^(?:${MEAL}|${anyOf('food buffet pizza')})$`],
  [anyOf('waits? waiting sits? sitting'), pattern`^${anyOf('let leave')}|${LEFT_TO_WORK}`],
  [SET_UP, SET_UP],
  [anyOf('store shops supermarket'), anyOf('groceries grocery shopping')],
];

/** The tasks that words such as "the dough has risen and the oven is hot" speak of. */
export function namedTasks(words: string, speaker: Task, tasks: Task[]): Task[] {
  const place = tasks.includes(speaker) ? tasks.indexOf(speaker) : tasks.length;
  const pointsBack = PRONOUN.test(words) && speaker.clause.relation?.kind === 'during';
  const later = pointsBack ? [] : tasks.slice(place + 1);
  const nearestFirst = [...tasks.slice(0, place).reverse(), ...later];
  const named = words.split(' and ').flatMap((part) => {
    const scores = nearestFirst.map((task) => likeness(part, task));
    return nearestFirst[scores.indexOf(Math.max(...scores, 1))] ?? [];
  });
  return [...new Set(named)];
}

/** The step that a task is said to run beside. "While the PCR runs" is what follows "PCR setup". */
export function namedHost(task: Task, tasks: Task[]): Task | undefined {
  const { relation } = task.clause;
  if (relation?.kind !== 'during') return undefined;
  const [named] = namedTasks(relation.words, task, tasks);
  if (!named || !SET_UP.test(named.name) || !RUNS.test(relation.words)) return named;
  const next = tasks[tasks.indexOf(named) + 1];
  return next === task ? named : next;
}

function likeness(words: string, { name, clause }: Task): number {
  const [said, own] = [termsOf(words), termsOf(name)];
  const shared = countShared(said, [...own, ...stemsOf(clause.owner ?? '')]);
  if (shared === 0)
    return Number(OTHER_WORDS.some(([word, step]) => word.test(words) && step.test(name)));
  // "The coat dries" is more like "Dry", which is its verb, than like "Second coat".
  return own.join(' ') === said.at(-1) ? shared + 0.5 : shared;
}

/** "Task A" and "talk 2" differ from their fellows only by what counts as filler elsewhere. */
function termsOf(words: string): string[] {
  const label = /(?<=^| )(?:[a-z]|\d+)(?=$| (?:is|are|ends|finishes)\b)/.exec(words.toLowerCase());
  return [...stemsOf(words), ...(label ?? [])];
}

export function waitsFor(task: Task, other: Task): boolean {
  return reachable(task.after, ({ after }) => after).has(other);
}
