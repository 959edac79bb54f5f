import type { Entry } from './entry';
import { createNameLookup } from './name-lookup';
import { isSpellingOf, keywords } from './words';

export type Search = (query: string) => Entry[];

type Scores = Map<Entry, number>;
/** For each word, the entries that have it and how much it says about each. */
type WordIndex = Map<string, Scores>;

/** From the least telling to the most. */
const FIELDS: { weight: number; texts: (entry: Entry) => string[] }[] = [
  { weight: 1, texts: ({ contains }) => contains },
  { weight: 2, texts: ({ kind, role = '', tags }) => [kind, role, ...tags] },
  { weight: 3, texts: ({ otherNames }) => otherNames },
  { weight: 5, texts: ({ title }) => [title] },
];

/** The share of its weight that a word earns when it is half typed or misspelt. */
const INEXACT_SHARE = 0.5;

/** Each match is sent whole, and a query of one letter matches most of a tab. */
const MAX_MATCHES = 80;

/** Finds the entries that have every word of a query, best first. An empty query lists them all. */
export function createSearch(entries: Entry[]): Search {
  const byTitle = entries.toSorted((a, b) => a.title.localeCompare(b.title, 'en'));
  const index = indexWords(entries);
  const findByName = createNameLookup(entries);

  return (query) => {
    if (query === '') return byTitle;
    const wordScores = [...new Set(searchWords(query))].map((word) => scoresFor(word, index));
    if (wordScores.length === 0) return [];

    const score = (entry: Entry): number =>
      wordScores.reduce((sum, scores) => sum + (scores.get(entry) ?? 0), 0);
    const found = byTitle
      .filter((entry) => wordScores.every((scores) => scores.has(entry)))
      .sort((a, b) => score(b) - score(a));

    const named = findByName(query);
    return [...new Set(named ? [named, ...found] : found)].slice(0, MAX_MATCHES);
  };
}

/** "Gluten-free" becomes one word, "freegluten", so that a search for gluten doesn't find it. */
function searchWords(text: string): string[] {
  return keywords(text.replace(/\b(\w+)[ -]free\b/gi, 'free$1'));
}

function indexWords(entries: Entry[]): WordIndex {
  const index: WordIndex = new Map();
  for (const entry of entries) {
    for (const { weight, texts } of FIELDS) {
      for (const word of texts(entry).flatMap(searchWords)) {
        const scores: Scores = index.get(word) ?? new Map();
        index.set(word, scores.set(entry, weight));
      }
    }
  }
  return index;
}

function scoresFor(typed: string, index: WordIndex): Scores {
  const best: Scores = new Map();
  for (const word of wordsMeantBy(typed, [...index.keys()])) {
    const share = word === typed ? 1 : INEXACT_SHARE;
    for (const [entry, weight] of index.get(word) ?? []) {
      best.set(entry, Math.max(best.get(entry) ?? 0, weight * share));
    }
  }
  return best;
}

/** A word counts as misspelt only when no known word begins with it. */
function wordsMeantBy(typed: string, known: string[]): string[] {
  const begun = known.filter((word) => word.startsWith(typed));
  return begun.length > 0 ? begun : known.filter((word) => isSpellingOf(typed, word));
}
