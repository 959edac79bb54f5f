import { findLengths } from '../duration/mentions';
import { startsWithAction } from './actions';

/** What the lines under a heading hold. */
export type Section = 'materials' | 'method' | 'remarks';

const TITLES: [Section, RegExp][] = [
  ['materials', /^(?:ingredients?|materials?|reagents?|equipment|supplies|tools|shopping list)\b/i],
  ['materials', /^(?:what )?you(?:'ll| will)? need\b/i],
  ['method', /^(?:instructions?|directions?|methods?|preparation|procedure|protocol|steps)\b/i],
  ['remarks', /^(?:\S+ )?(?:notes?|tips?|variations?|nutrition|troubleshooting|substitutions)\b/i],
];

/** Above a method, these open remarks. In a run sheet, "Introduction" is a thing to do. */
const FRONT_MATTER =
  /^(?:abstract|authors?|authorship|background|info|introduction|overview|purpose):?$/i;
const BACK_MATTER = /^(?:based on|more info|references?|related \w+|see also|sources?):?$/i;

/** What may follow a title: "Ingredients (serves 4):", "Materials and reagents". */
const TITLE_ENDING = /^(?: (?:and|&|for) .+| \w+| \(.+\))?:?$/i;
const LONGEST_HEADING_CHARS = 60;
const PART_TITLE = /^(?:for|to make|make|prepare) the [^,.:;]{1,30}:$|^for the(?: [\w-]+){1,3}$/i;

/** The section that a usual title, such as "Ingredients" or "Method", opens. */
export function sectionTitled(text: string): Section | undefined {
  if (startsWithAction(text)) return undefined;
  return TITLES.find(
    ([, title]) => title.test(text) && TITLE_ENDING.test(text.replace(title, ''))
  )?.[0];
}

/** Whether what stands under a heading is only to be read. */
export function opensRemarks(heading: string, isAboveMethod: boolean): boolean {
  if (sectionTitled(heading) === 'remarks' || BACK_MATTER.test(heading)) return true;
  return isAboveMethod && FRONT_MATTER.test(heading);
}

/** Whether a line reads as a heading without any Markdown: "Dough:", "METHOD", "For the sauce". */
export function isHeading(text: string): boolean {
  if (text.length > LONGEST_HEADING_CHARS) return false;
  if (sectionTitled(text) || PART_TITLE.test(text)) return true;
  const looksLikeOne =
    text.endsWith(':') || /^[A-Z][A-Z &]{3,}$|^(?:[Dd]ay|DAY|Part) \d+$/.test(text);
  return looksLikeOne && !startsWithAction(text) && findLengths(text).length === 0;
}
