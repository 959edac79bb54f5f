/** A set from words separated by spaces or line breaks, which keeps long lists short on the page. */
export function wordList(words: string): ReadonlySet<string> {
  return new Set(words.trim().split(/\s+/));
}
