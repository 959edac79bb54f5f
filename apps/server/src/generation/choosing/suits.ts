import type { Entry } from '../../catalog/entry';
import { stemsOf } from '../words/words';
import type { Wishes } from './wishes';

/** What the catalogue calls the things that people avoid. */
const LISTED_AS = new Map(
  Object.entries({
    seafood: ['fish', 'shellfish'],
    nut: ['nut', 'peanut'],
    wheat: ['gluten'],
    milk: ['dairy'],
    shrimp: ['shellfish'],
  })
);

/** The wishes that an entry goes against, each as the end of a sentence about it. */
export function clashes(entry: Entry, { diets, excluded }: Wishes): string[] {
  const equipment = entry.steps.flatMap((step) => step.uses);
  const has = stemsOf([entry.title, ...entry.contains, ...entry.materials, ...equipment].join(' '));
  const isIn = (thing: string): boolean =>
    stemsOf(thing).every((stem) => (LISTED_AS.get(stem) ?? [stem]).some((as) => has.includes(as)));
  return [
    ...diets.filter((diet) => !entry.tags.includes(diet)).map((diet) => `is not ${diet}`),
    ...excluded.filter(isIn).map((thing) => `calls for ${thing}`),
  ];
}

export function suits(entry: Entry, wishes: Wishes): boolean {
  return clashes(entry, wishes).length === 0;
}
