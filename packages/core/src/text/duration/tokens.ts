/** A number, a word or one other character, with its place in the text. */
export type Token = {
  /** In lower case, with look-alike marks made plain. */
  text: string;
  written: string;
  start: number;
  end: number;
};

/** Something read from tokens, and the index of the first token after it. */
export type Read<Value> = { value: Value; next: number };

const TOKEN = /\d+(?:[.,]\d+)?|(?<!\S)\.\d+|[a-zA-Zµμà-öø-ÿ]+|''|’’|\S/g;

const LOOK_ALIKES = {
  '-': '‐ ‑ ‒ – — −',
  "'": '‘ ’ ′ ´',
  '"': "“ ” ″ '' ’’",
  '/': '⁄',
  '~': '≈ ∼',
  x: '×',
};

const PLAIN_MARKS = new Map(
  Object.entries(LOOK_ALIKES).flatMap(([plain, marks]) =>
    marks.split(' ').map((mark) => [mark, plain] as const)
  )
);

export function tokenize(text: string): Token[] {
  return Array.from(text.matchAll(TOKEN), ({ 0: written, index: start }) => ({
    text: PLAIN_MARKS.get(written) ?? written.toLowerCase(),
    written,
    start,
    end: start + written.length,
  }));
}

/** Empty past either end of the text. */
export function textAt(tokens: Token[], index: number): string {
  return tokens[index]?.text ?? '';
}

/** Tokens with one space between each, the form that rules are written against: "( about 5 min )". */
export function phrase(tokens: Token[], from: number, to: number): string {
  return tokens
    .slice(Math.max(from, 0), to)
    .map((token) => token.text)
    .join(' ');
}

/** The index after these words, if they come next. */
export function skipWords(tokens: Token[], index: number, words: string[]): number | undefined {
  const comeNext = words.every((word, offset) => textAt(tokens, index + offset) === word);
  return comeNext ? index + words.length : undefined;
}

/** Whether a token follows the one before it with no space. */
export function isAttached(tokens: Token[], index: number): boolean {
  const token = tokens[index];
  return token !== undefined && token.start === tokens[index - 1]?.end;
}

/** Where a run of tokens stands in the text, as `slice` takes it. */
export function placeOf(tokens: Token[], from: number, to: number): Pick<Token, 'start' | 'end'> {
  return { start: tokens[from]?.start ?? 0, end: tokens[to - 1]?.end ?? 0 };
}
