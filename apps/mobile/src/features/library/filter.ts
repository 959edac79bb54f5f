import { type Category, matcherFor } from '@meanwhile/core';
import type { Entry } from './entries';

export type Ownership = 'mine' | 'shared';
export type Filter = { query: string; category?: Category; ownership?: Ownership };

export const NO_FILTER: Filter = { query: '' };

function ownershipOf({ role }: Entry): Ownership {
  return role === 'owner' ? 'mine' : 'shared';
}

export function applyFilter(entries: Entry[], { query, category, ownership }: Filter): Entry[] {
  const matches = matcherFor(query);
  return entries.filter(
    (entry) =>
      (!category || entry.schedule.category === category) &&
      (!ownership || ownershipOf(entry) === ownership) &&
      matches(entry.schedule.title)
  );
}
