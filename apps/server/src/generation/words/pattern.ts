export type Rewrite = [find: RegExp, replacement: string];

/** A case-blind pattern made of named pieces. Line breaks in it, with their indents, are ignored. */
export function pattern(template: TemplateStringsArray, ...pieces: RegExp[]): RegExp {
  const source = String.raw(template, ...pieces.map((piece) => `(?:${piece.source})`));
  return new RegExp(source.replace(/\n\s*/g, ''), 'i');
}

/** Matches any whole word of a list parted by spaces. A hyphen stands for a space, itself or neither. */
export function anyOf(...lists: string[]): RegExp {
  const words = lists.flatMap((list) => list.trim().split(/\s+/));
  const longestFirst = words.sort((a, b) => b.length - a.length);
  return new RegExp(`\\b(?:${longestFirst.join('|').replaceAll('-', '[- ]?')})\\b`, 'i');
}

export function everywhere(find: RegExp): RegExp {
  return new RegExp(find, `${find.flags}g`);
}

export function rewrite(text: string, rules: Rewrite[]): string {
  return rules.reduce((result, [find, to]) => result.replace(everywhere(find), to), text);
}

export function countMatches(text: string, find: RegExp): number {
  return text.match(everywhere(find))?.length ?? 0;
}
