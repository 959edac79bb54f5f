import { type Category, plainLetters } from '@meanwhile/core';
import type { Entry } from './entries';

export type Ownership = 'mine' | 'shared';
export type Filter = { query: string; category?: Category; ownership?: Ownership };

export const NO_FILTER: Filter = { query: '' };

function ownershipOf({ role }: Entry): Ownership {
  return role === 'owner' ? 'mine' : 'shared';
}

/** A title matches if it holds every word of the query, whatever their case and accents. */
export function applyFilter(entries: Entry[], { query, category, ownership }: Filter): Entry[] {
  const words = plainLetters(query).split(/\s+/).filter(Boolean);
  function holdsEveryWord(title: string): boolean {
    const letters = plainLetters(title);
    return words.every((word) => letters.includes(word));
  }
  return entries.filter(
    (entry) =>
      (!category || entry.schedule.category === category) &&
      (!ownership || ownershipOf(entry) === ownership) &&
      (words.length === 0 || holdsEveryWord(entry.schedule.title))
  );
}
