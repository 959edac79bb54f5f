import type { Entry } from './entry';
import { isSpellingOf, keywords } from './words';

/** Below this, a word alone is too often another word: today and toddy, break and bread. */
const LETTERS_TO_FORGIVE_A_SLIP = 7;

export type FindByName = (name: string) => Entry | undefined;

/**
 * Finds the entry that a whole name means, by its title or another of its names, misspelt or not.
 * Part of a name finds nothing: "chicken" could be any of a dozen dishes.
 */
export function createNameLookup(entries: Entry[]): FindByName {
  const names = [
    ...entries.map((entry) => ({ entry, words: keywords(entry.title) })),
    ...entries.flatMap((entry) =>
      entry.otherNames.map((name) => ({ entry, words: keywords(name) }))
    ),
  ];
  // Reversed, so that a title wins over the same words as another entry's other name.
  const byLetters = new Map(names.toReversed().map(({ entry, words }) => [words.join(''), entry]));

  // A misspelling keeps its first letters, so only the names with the same initials are compared.
  const byInitials = new Map<string, typeof names>();
  for (const name of names) {
    const initials = initialsOf(name.words);
    byInitials.set(initials, [...(byInitials.get(initials) ?? []), name]);
  }

  return (name) => {
    const typed = keywords(name);
    return (
      byLetters.get(typed.join('')) ??
      byInitials.get(initialsOf(typed))?.find(({ words }) => spells(typed, words))?.entry
    );
  };
}

function initialsOf(words: string[]): string {
  return words.map((word) => word.charAt(0)).join('');
}

function spells(typed: string[], words: string[]): boolean {
  return (
    words.join('').length >= LETTERS_TO_FORGIVE_A_SLIP &&
    typed.every((word, index) => isSpellingOf(word, words[index] ?? ''))
  );
}
