import { plainLetters } from '@meanwhile/core';

const FILLERS = new Set(['a', 'an', 'and', 'n', 'the', 'of', 'with', 'in', 'on', 'for', 'recipe']);

/** The words that tell one name from another: lower case, unaccented and without plurals. */
export function keywords(text: string): string[] {
  const words = plainLetters(text)
    .split(/[^\p{L}\p{N}]+/u)
    .filter(Boolean);
  const telling = words.filter((word) => !FILLERS.has(word));
  return (telling.length > 0 ? telling : words).map(withoutPlural);
}

/** Rough ("curry" and "curries" become "currie"), but names and queries go through it alike. */
function withoutPlural(word: string): string {
  return word
    .replace(/(?<=o|ch|sh)es$/, '')
    .replace(/(?<=..[^su])s$/, '')
    .replace(/(?<![aeiou])y$/, 'ie');
}

/** Whether `typed` is `word`, give or take the slips that a word of its length can bear. */
export function isSpellingOf(typed: string, word: string): boolean {
  // People seldom miss the first letter, and "toast" is not "roast".
  return typed[0] === word[0] && isWithinSlips(typed, word, forgivenSlips(typed, word));
}

function forgivenSlips(typed: string, word: string): number {
  if (Math.min(typed.length, word.length) >= 9) return 2;
  // Among short words a slip makes another word: beef, beer, beet.
  return Math.max(typed.length, word.length) >= 5 ? 1 : 0;
}

/** A slip is a letter changed, added or left out, or two neighbours swapped. */
function isWithinSlips(a: string, b: string, slips: number): boolean {
  if (a === b) return true;
  if (slips === 0 || Math.abs(a.length - b.length) > slips) return false;

  let at = 0;
  while (a[at] === b[at]) at += 1;
  const matchesPast = (inA: number, inB: number): boolean =>
    isWithinSlips(a.slice(at + inA), b.slice(at + inB), slips - 1);
  const swapped = a[at] === b[at + 1] && a[at + 1] === b[at];

  return (
    matchesPast(1, 1) || matchesPast(1, 0) || matchesPast(0, 1) || (swapped && matchesPast(2, 2))
  );
}
