import { capitalised, type Category } from '@meanwhile/core';
import type { Task } from '../request';
import { dishOf } from '../words/food';
import { pattern } from '../words/pattern';
import { REST, WARM_UP, WIND_DOWN } from '../words/vocabulary';
import { inSentence, inWords } from '../words/words';

const MOST_NAMES = 3;
const INCIDENTAL = pattern`${WARM_UP}|${WIND_DOWN}|${REST}|^preheat|^wait|^work$`;

/** Names a schedule after its dishes, or else after its first few steps. */
export function titleFor(tasks: Task[], category: Category): string {
  const dishes = tasks.map(({ entry, name }) => entry?.title ?? dishOf(name));
  const named = dishes.filter((dish) => dish !== undefined);
  if (category === 'cooking' && (named.length > 1 || dishes[0])) return listed(named);

  const telling = tasks.filter(({ name, entry }) => entry ?? !INCIDENTAL.test(name));
  if (telling.length === 0 && category === 'workout') return 'Intervals';
  return listed((telling.length > 0 ? telling : tasks).map(({ name }) => name));
}

function listed(names: string[]): string {
  const distinct = [...new Set(names.map(inSentence))];
  const shown = distinct.length > MOST_NAMES ? [...distinct.slice(0, 2), 'more'] : distinct;
  return capitalised(inWords(shown));
}
