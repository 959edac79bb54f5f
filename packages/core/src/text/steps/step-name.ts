import { LIMITS } from '../../schedule';

/** A sentence as a step's name, and whether it had to be cut to fit. */
export function nameFor(sentence: string): { name: string; isCut: boolean } {
  const whole = capitalised(sentence.replace(/(?<=\S) ?[.:;,]{1,3}$/, ''));
  const name = cutAtWord(whole, LIMITS.stepNameChars);
  return { name, isCut: name !== whole };
}

/** Leaves "pH" and "mRNA" as they are. */
export function capitalised(text: string): string {
  return text.replace(/^[a-z](?![a-z]?[A-Z])/, (letter) => letter.toUpperCase());
}

export function cutAtWord(text: string, maxChars: number): string {
  if (text.length <= maxChars) return text;
  const [start = ''] = inPieces(text.slice(0, maxChars + 1), maxChars - 1);
  return `${start.replace(/ ?[,;:(-]$/, '')}…`;
}

/** A text in pieces that fit, broken between words wherever there is a space to break at. */
export function inPieces(text: string, maxChars: number): string[] {
  const pieces: string[] = [];
  let start = 0;
  while (text.length - start > maxChars) {
    const room = text.slice(start, start + maxChars).replace(/[\ud800-\udbff]$/, '');
    const piece = room.slice(0, room.lastIndexOf(' ') + 1) || room;
    pieces.push(piece.trim());
    start += piece.length;
  }
  return [...pieces, text.slice(start).trim()].filter(Boolean);
}
