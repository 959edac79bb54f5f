import { capitalised, type Category, LIMITS } from '@meanwhile/core';
import { asQuoted } from '../clauses/step-name';
import type { Task } from '../request';
import { dishOf } from '../words/food';
import { pattern } from '../words/pattern';
import { REST, WARM_UP, WIND_DOWN } from '../words/vocabulary';
import { inSentence, inWords } from '../words/words';

const MOST_NAMES = 3;
const INCIDENTAL = pattern`${WARM_UP}|${WIND_DOWN}|${REST}|^preheat|^wait|^work$`;

const USUAL_TRACKS: Record<Category, string> = {
  cooking: 'Kitchen',
  lab: 'Bench',
  workout: 'Workout',
  event: 'Programme',
  other: 'To do',
};

/** Names a schedule after its dishes, or else after its first few steps. */
export function titleFor(tasks: Task[], category: Category): string {
  const dishes = tasks.map(({ entry, name }) => entry?.title ?? dishOf(name));
  const named = dishes.filter((dish) => dish !== undefined);
  if (category === 'cooking' && (named.length > 1 || dishes[0]))
    return listed(named.map(inSentence));

  const telling = tasks.filter(({ name, entry }) => entry ?? !INCIDENTAL.test(name));
  if (telling.length === 0 && category === 'workout') return 'Intervals';
  const shown = telling.length > 0 ? telling : tasks;
  return listed(shown.map(({ name, clause }) => asQuoted(name, clause)));
}

/** The user's own title, if it is short enough and no other track's name. */
export function mainTrackFor(title: string | undefined, tasks: Task[], category: Category): string {
  const isFree = tasks.every(({ track }) => track !== title);
  return title && isFree && title.length <= LIMITS.trackNameChars ? title : USUAL_TRACKS[category];
}

function listed(names: string[]): string {
  const distinct = [...new Set(names)];
  const shown = distinct.length > MOST_NAMES ? [...distinct.slice(0, 2), 'more'] : distinct;
  return capitalised(inWords(shown));
}
