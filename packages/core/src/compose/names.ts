/** What two names share when they differ only in case and spaces. */
export function nameKey(name: string): string {
  return name.normalize('NFKC').replace(/\s/g, '').toLowerCase();
}

/** The name and its ending, with the name shortened if the two would be too long. */
export function withEnding(name: string, ending: string, maxChars: number): string {
  const room = maxChars - ending.length;
  return name.length <= room ? name + ending : `${name.slice(0, room - 1).trimEnd()}…${ending}`;
}

/** "Heat to 95 (2)": the brackets keep the number apart from any figure in the name. */
export function numbered(name: string, number: number, maxChars: number): string {
  return withEnding(name, ` (${number})`, maxChars);
}

export function withoutNumber(name: string): string {
  return name.replace(/ \(\d+\)$/, '');
}
