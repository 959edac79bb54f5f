import { everywhere } from '../words/pattern';

// A mark wraps a figure, with the words that belong to it, into one word of a known kind:
// "[3_rounds_of] {about_2_min} skipping <at_7_pm>". Later rules can then tell the kinds apart,
// and never cut one in two.
export const LENGTH = /\{[^}]*\}/;
export const CLOCK = /<[^>]*>/;
export const COUNT = /\[[^\]]*\]/;
export const ANY_MARK = /[{<[][^}>\]]*[}>\]]/;

/** Where a word can begin outside a mark. */
export const WORD_START = /(?<!\S)/;

/** Looks ahead to punctuation or the end of the line. */
export const CLAUSE_END = /(?= *(?:[,;:.!?)/](?!\d)|\n|$))/;

const BRACKETS = { length: '{}', clock: '<>', count: '[]' };

export function mark(kind: keyof typeof BRACKETS, words: string): string {
  const [open, close] = BRACKETS[kind];
  return `${open}${unmark(words).replaceAll(' ', '_')}${close}`;
}

export function markAll(text: string, kind: keyof typeof BRACKETS, forms: RegExp[]): string {
  return forms.reduce(
    (marked, form) => marked.replace(everywhere(form), (words) => mark(kind, words)),
    text
  );
}

export function unmark(text: string): string {
  return text
    .replace(/[{}<>[\]]/g, '')
    .replace(/[_\s]+/g, ' ')
    .trim();
}

export function withoutMarks(text: string): string {
  return unmark(text.replace(everywhere(ANY_MARK), ' '));
}
