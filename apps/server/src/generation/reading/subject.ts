import type { Category } from '@meanwhile/core';
import { SECTION_TRAITS } from '../../catalog/sections';
import type { EntryFinder } from '../choosing/entry-finder';
import { categoryOfPrompt } from '../words/category';
import { MEAL } from '../words/vocabulary';

export type Subject = { category: Category; isBreakfast: boolean };

/** A runner's gel is no sign of a lab. */
const ENERGY_GEL = /\benergy gels?|\bgels? every/gi;

/** What a prompt is about, at a first glance: it decides how the rest is read. */
export function readSubject(prompt: string, finder: EntryFinder): Subject {
  const text = prompt.replace(ENERGY_GEL, '');
  const entries = text
    .split(/[,.:;\n]/)
    .flatMap((part) => finder.phrasesIn(part))
    .flatMap(({ entry, choices }) => (entry && !choices ? entry : []));
  const [first] = entries;
  // A party with pizza is a party, but a dinner party with pizza is a meal.
  const isParty =
    first?.kind === 'party' && !MEAL.test(first.title) && !/\b(?:bake|make|cook)/i.test(text);
  const named = entries.map(({ section }) => SECTION_TRAITS[section].category);
  return {
    category: isParty ? 'event' : categoryOfPrompt(text, named),
    isBreakfast: first?.role === 'breakfast',
  };
}
