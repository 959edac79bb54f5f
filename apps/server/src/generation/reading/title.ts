import { capitalised, type Category } from '@meanwhile/core';
import { dishOf } from '../ordering/independent-tasks';
import type { Task } from '../request';
import { pattern } from '../words/pattern';
import { REST, WARM_UP, WIND_DOWN } from '../words/vocabulary';
import { inSentence, inWords } from '../words/words';

const MOST_NAMES = 3;
const INCIDENTAL = pattern`${WARM_UP}|${WIND_DOWN}|${REST}|^preheat|^wait|^work$`;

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
