import { capitalised, type Category } from '@meanwhile/core';
import { dishOf } from '../ordering/independent-tasks';
import type { Task } from '../request';
import { anyOf, pattern } from '../words/pattern';
import { REST, WARM_UP, WIND_DOWN } from '../words/vocabulary';
import { inWords } from '../words/words';

const MOST_NAMES = 3;
const INCIDENTAL = pattern`${WARM_UP}|${WIND_DOWN}|${REST}|^preheat|^wait|^work$`;
const PROPER = pattern`^${anyOf('yorkshire greek irish french thai victoria gibson gram bradford coomassie')}`;

/** Names a schedule after its dishes, or else after its first few steps. */
export function titleFor(tasks: Task[], category: Category): string {
  const dishes =
    category === 'cooking' ? tasks.flatMap((task) => task.entry?.title ?? dishOf(task) ?? []) : [];
  const telling = tasks.filter(({ name, entry }) => entry ?? !INCIDENTAL.test(name));
  if (telling.length === 0 && category === 'workout') return 'Intervals';
  const steps = (telling.length > 0 ? telling : tasks).map(({ name }) => name);
  const names = [
    ...new Set(
      (dishes.length > 1 || (tasks[0] && dishOf(tasks[0]) && dishes.length > 0)
        ? dishes
        : steps
      ).map(inSentence)
    ),
  ];
  return capitalised(inWords(names.length > MOST_NAMES ? [...names.slice(0, 2), 'more'] : names));
}

/** "Roast potatoes" as it is written in the middle of a sentence. */
export function inSentence(name: string): string {
  return PROPER.test(name)
    ? name
    : name.replace(/^[A-Z](?=[a-z])/, (letter) => letter.toLowerCase());
}
