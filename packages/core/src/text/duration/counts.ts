import { findNumbers } from './numbers';

/** How often a length is spent: "2-3 times" is 2 at least and 3 at most. */
export type Times = { least: number; most: number };

const NUMBER = String.raw`(?:\d\d?|two|three|four|five|six|seven|eight|nine|ten|twelve)`;
const COUNT = String.raw`(?<!\S)(${NUMBER}(?: (?:-|to|or) ${NUMBER})?)`;
const COMPARES = /\b(?:twice|times) (?:as|its|their|in size|the (?:\w+ )?(?:size|volume|height))\b/;

/** A pattern in which COUNT stands for a small number or a range of them. */
export function counting(pattern: RegExp): RegExp {
  return new RegExp(pattern.source.replace('COUNT', COUNT));
}

/** The count that the first of these patterns finds. */
export function countIn(words: string, patterns: RegExp[]): Times | undefined {
  const spelledOut = words
    .replace(COMPARES, '')
    .replace('twice', '2 times')
    .replace('thrice', '3 times');
  const count = patterns.map((pattern) => pattern.exec(spelledOut)?.[1]).find(Boolean);
  if (!count) return undefined;
  const values = findNumbers(count).map((number) => number.value);
  return { least: Math.min(...values), most: Math.max(...values) };
}
