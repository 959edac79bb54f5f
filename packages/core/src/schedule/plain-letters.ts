/** Text as a search compares it: no case, accents or apostrophes. */
export function plainLetters(text: string): string {
  return text
    .normalize('NFKD')
    .replace(/[\u0300-\u036f'’]/g, '')
    .toLowerCase();
}

/** A test of whether a text holds every word of the query, whatever their case and accents. */
export function matcherFor(query: string): (text: string) => boolean {
  const words = plainLetters(query).match(/\S+/g);
  if (!words) return () => true;
  return (text) => {
    const letters = plainLetters(text);
    return words.every((word) => letters.includes(word));
  };
}
