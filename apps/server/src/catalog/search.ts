import type { Entry } from './entry';
import { createNameLookup } from './name-lookup';
import { isSpellingOf, keywords } from './words';

export type Search = (query: string) => Entry[];

type Scores = Map<Entry, number>;
/** For each word, the entries that have it and how much it says about each. */
type WordIndex = Map<string, Scores>;

/** An ingredient counts only when typed whole, or "pasta" would find pasteurised egg. */
const INGREDIENT_WEIGHT = 1;

/** From the least telling to the most. */
const FIELDS: { weight: number; texts: (entry: Entry) => string[] }[] = [
  { weight: INGREDIENT_WEIGHT, texts: ({ contains, materials }) => [...contains, ...materials] },
  { weight: 2, texts: ({ kind, role = '', tags }) => [kind, role, ...tags] },
  { weight: 3, texts: ({ otherNames }) => otherNames },
  { weight: 5, texts: ({ title }) => [title] },
];

/** The share of its weight that a word earns when it is half typed or misspelt. */
const INEXACT_SHARE = 0.3;

/** "Gluten-free" becomes one word, "freeofgluten", so that a search for gluten doesn't find it. */
const FREE_OF = 'freeof';

/** Each match is sent whole, and a query of one letter matches most of a tab. */
const MAX_MATCHES = 80;

/** Finds the entries that have every word of a query, best first. An empty query lists them all. */
export function createSearch(entries: Entry[]): Search {
  const byTitle = entries.toSorted((a, b) => a.title.localeCompare(b.title, 'en'));
  const index = indexWords(entries);
  const findByName = createNameLookup(entries);

  return (query) => {
    if (query === '') return byTitle;
    const found = rank(byTitle, query, index);
    const named = findByName(query);
    return [...new Set(named ? [named, ...found] : found)].slice(0, MAX_MATCHES);
  };
}

function rank(entries: Entry[], query: string, index: WordIndex): Entry[] {
  const typed = [...new Set(searchWords(query))];
  const wordScores = typed.flatMap((word) => {
    const scores = scoresFor(word, index);
    // An unknown word is passed over, as in "easy curry". "Nut-free" never is.
    return scores.size > 0 || word.startsWith(FREE_OF) ? [scores] : [];
  });
  const isMostlyUnknown = wordScores.length === 0 || wordScores.length < typed.length / 2;
  if (isMostlyUnknown) return [];

  const score = (entry: Entry): number =>
    wordScores.reduce((sum, scores) => sum + (scores.get(entry) ?? 0), 0);
  return entries
    .filter((entry) => wordScores.every((scores) => scores.has(entry)))
    .sort((a, b) => score(b) - score(a));
}

function searchWords(text: string): string[] {
  return keywords(text.replace(/\b(\w+)[ -]free\b/gi, `${FREE_OF}$1`));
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
      if (word !== typed && weight === INGREDIENT_WEIGHT) continue;
      best.set(entry, Math.max(best.get(entry) ?? 0, weight * share));
    }
  }
  return best;
}

/** A word counts as misspelt only when no known word begins with it, and a diet never does. */
function wordsMeantBy(typed: string, known: string[]): string[] {
  const begun = known.filter((word) => word.startsWith(typed));
  if (begun.length > 0 || typed.startsWith(FREE_OF)) return begun;
  return known.filter((word) => {
    const beginnings = [word.slice(0, typed.length), word.slice(0, typed.length + 1), word];
    return beginnings.some((beginning) => isSpellingOf(typed, beginning));
  });
}
