import { type Category, HOUR_SEC } from '@meanwhile/core';
import type { Entry } from '../../catalog/entry';
import { LENGTH } from '../marks/marks';
import { anyOf, everywhere, pattern } from '../words/pattern';
import { CUISINE, FEAST, MEAL } from '../words/vocabulary';
import { countShared, wordsOf } from '../words/words';
import { lengthSec } from './adjust-entry';
import type { Choosing } from './named-entries';
import { suits } from './suits';

type Role = NonNullable<Entry['role']>;

/** A dish that the prompt leaves to us: one of "two sides". */
export type OpenChoice = { role: Role; kind?: string };

/** In the order that they are chosen in, since the rest should go with the main. */
const KINDS: [RegExp, OpenChoice][] = [
  [anyOf('main-courses? main-dish mains?'), { role: 'main' }],
  [
    anyOf('(?:veg|veggie|vegetable)-sides? (?<!roast(?:ed)?-)(?:veg|veggies|vegetables?|greens)'),
    { role: 'side', kind: 'vegetable' },
  ],
  [anyOf('side-dish(?:es)? sides? trimmings fixings'), { role: 'side' }],
  [anyOf('desserts? something-sweet'), { role: 'dessert' }],
  [anyOf('starters? appeti[sz]ers?'), { role: 'starter' }],
  [anyOf('(?<!prawn-|shrimp-)cocktails?'), { role: 'drink', kind: 'cocktail' }],
];

const AMOUNT =
  /(?:(\d+|a couple of|a few|some|all the|the usual|an?) )?(?:(?:easy|simple|quick|nice|green|different) )?/;
const LIST_START = /(?<=^|[,:.\n(] ?|\b(?:with|and|plus|pick|choose|suggest|make) )/;
const LIST_END =
  /(?= *(?:$|[,.;\n)<{])| (?:and|with|for|to|ready|of your|that|please|tonight|on|in)\b)/;
const COURSES = /\b([2-5])[- ]courses?\b/i;
const MOST_OF_A_KIND = 6;
/** However slow a dish is, it beats one of the wrong cuisine. */
const MOST_HOURS_COUNTED = 3;

/** Takes "two sides", "a dessert" and "three-course" out of a marked prompt about food. */
export function takeOpenChoices(
  prompt: string,
  category: Category
): { choices: OpenChoice[]; rest: string } {
  const choices: OpenChoice[] = [];
  if (category !== 'cooking') return { choices, rest: prompt };
  let rest = prompt.replace(COURSES, '');
  for (const [noun, choice] of KINDS) {
    const asked = pattern`${LIST_START}${AMOUNT}(${noun})${LIST_END}(?! ${LENGTH})`;
    rest = rest.replace(everywhere(asked), (_words, amount: string | undefined, name: string) => {
      choices.push(...Array.from({ length: howMany(name, amount) }, () => choice));
      return '';
    });
  }
  return { choices, rest };
}

function howMany(noun: string, amount = ''): number {
  if (/\d/.test(amount)) return Math.min(Number(amount), MOST_OF_A_KIND);
  if (/trimmings|fixings/i.test(noun) || /^(?:all|the)/i.test(amount)) return 5;
  if (/few/i.test(amount)) return 3;
  return /sides|dishes/i.test(noun) || /couple/i.test(amount) ? 2 : 1;
}

/** The dishes to add to those named: the open choices, and what the kind of meal calls for. */
export function chooseDishes(
  prompt: string,
  named: Entry[],
  choices: OpenChoice[],
  { finder, wishes }: Choosing
): Entry[] {
  const spoken = ` ${wordsOf(prompt).join(' ')} `;
  const themes = [...new Set(finder.entries.flatMap(({ tags }) => tags))].filter((tag) =>
    spoken.includes(` ${tag} `)
  );
  const menu = [...named];
  for (const { role, kind } of [...impliedChoices(prompt, named, choices), ...choices]) {
    const best = finder.entries
      .filter((entry) => entry.role === role && (!kind || entry.kind === kind))
      .filter((entry) => !menu.includes(entry))
      .sort((a, b) => fit(b, menu, themes) - fit(a, menu, themes))
      .find((entry) => suits(entry, wishes));
    if (best) menu.push(best);
  }
  return menu.slice(named.length);
}

function impliedChoices(prompt: string, named: Entry[], choices: OpenChoice[]): OpenChoice[] {
  const present = [...named, ...choices].map(({ role }) => role);
  return mealRoles(prompt, named)
    .filter((role) => !present.includes(role))
    .map((role) => ({ role }));
}

function mealRoles(prompt: string, named: Entry[]): Role[] {
  const courses = COURSES.exec(prompt)?.[1];
  if (courses) return courses === '2' ? ['main', 'dessert'] : ['main', 'starter', 'dessert'];
  if (FEAST.test(prompt) && named.every(({ role }) => role === 'main')) {
    return ['main', 'side', 'side', 'side', 'sauce'];
  }
  if (named.length > 0 || !(MEAL.test(prompt) || CUISINE.test(prompt))) return [];
  return /breakfast|brunch/i.test(prompt) ? ['breakfast', 'drink'] : ['main', 'side'];
}

/** Higher for a dish that goes with the main, or else matches the occasion and is quick. */
function fit(entry: Entry, menu: Entry[], themes: string[]): number {
  const partners = menu.flatMap(({ goesWith }) => goesWith);
  const partnership = partners.includes(entry.id) ? 30 - partners.indexOf(entry.id) : 0;
  const sharedTags = countShared(entry.tags, menu[0]?.tags ?? ['weeknight', 'quick']);
  const isRepetitive = entry.kind !== 'vegetable' && menu.some(({ kind }) => kind === entry.kind);
  const themeWords = entry.tags.filter((tag) => themes.includes(tag)).flatMap(wordsOf);
  const themeFit = 5 * themeWords.length + sharedTags;
  const hours = entry.steps.reduce((sum, step) => sum + lengthSec(step), 0) / HOUR_SEC;
  return (partnership || themeFit - Math.min(hours, MOST_HOURS_COUNTED)) - (isRepetitive ? 20 : 0);
}
