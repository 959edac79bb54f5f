import { readDuration } from '../duration/read-duration';
import { startsSentence, startsWithAction, wordsOf } from './actions';
import { sectionTitled } from './headings';
import { isMethodTitle, type Line } from './lines';

const AMOUNT = /^[\d½¼¾⅓⅔]/;
const MEASURED =
  /^[\d½¼¾⅓⅔][\d½¼¾⅓⅔ ./-]{0,9}(?:[mkµμu]?g|[mcdµμu]?l|oz|lbs?|cups?|tsp|tbsp|\w+spoons?|grams?|ounces?|pounds?|cloves?|cans?|tins?)\b/i;
/** "Cream cheese" and "Wash buffer, ice cold" start like actions, but are shorter than this. */
const FEWEST_INSTRUCTION_WORDS = 5;
const NAMES_NO_THING =
  /^(?:add|bake|beat|boil|chop|combine|cook(?! time|:)|drain|fry|heat|knead|marinate|melt|mix|pour|preheat|serve|simmer)\b/i;
const NAMES_A_THING = /^(?:salt (?:and|&) |brown (?:sugar|rice)\b|\w+ of\b)/i;
/** "Butter for greasing", "To garnish: parsley". */
const SAYS_PURPOSE =
  /^(?:\S+ ){1,4}(?:to taste|to serve|for \w+ing)\b[^.]*$|^(?:to garnish|for garnish|for serving):/i;

/** Takes lists of ingredients or materials out of a text, as lines for the schedule's notes. */
export function separateMaterials(lines: Line[]): { materials: string[]; method: Line[] } {
  const listed = new Set([...untitledList(lines), ...titledLists(lines)]);
  return {
    materials: lines.filter((line) => listed.has(line)).map(withBullet),
    method: lines.filter((line) => !listed.has(line)),
  };
}

function withBullet({ kind, text }: Line): string {
  return kind !== 'heading' && (kind !== 'plain' || AMOUNT.test(text)) ? `• ${text}` : text;
}

/** From "Ingredients" to the next title or instruction, with any introduction above the first. */
function titledLists(lines: Line[]): Line[] {
  const listed: Line[] = [];
  const firstInstruction = lines.findIndex(isDirection);
  const lastMethodTitle = lines.map(isMethodTitle).lastIndexOf(true);
  let listEnd = 0;
  for (const [index, line] of lines.entries()) {
    if (index < listEnd || sectionOf(line) !== 'materials') continue;
    const from = index < firstInstruction ? listEnd : index;
    // With a method still to come, "Filter paper, cut to size" can only be one more item.
    listEnd = endOfList(lines, index < lastMethodTitle ? endOfItems(lines, index + 1) : index + 1);
    listed.push(...lines.slice(from, listEnd));
  }
  return listed;
}

/** Measured amounts above the first instruction need no title to be known for what they are. */
function untitledList(lines: Line[]): Line[] {
  const opening = lines.slice(0, endOfList(lines, 0));
  const measured = opening.filter((line) => MEASURED.test(line.text));
  return measured.length >= 2 ? opening : [];
}

/** The end of the items under one title. Only a numbered or timed step cuts them short. */
function endOfItems(lines: Line[], from: number): number {
  let end = from;
  for (let index = from; index < lines.length; index += 1) {
    const line = lines[index];
    if (!line || line.kind === 'heading' || sectionOf(line)) break;
    if (line.kind === 'numbered' && lines[from]?.kind !== 'numbered') break;
    if (line.kind === 'plain' && startsWithAction(line.text) && readDuration(line.text)) break;
    if (line.kind !== 'plain' || !/[.!:]$/.test(line.text)) end = index + 1;
  }
  return end;
}

function endOfList(lines: Line[], from: number): number {
  let end = from;
  for (let index = from; index < lines.length; index += 1) {
    const line = lines[index];
    if (!line || sectionOf(line) || isInstruction(line)) break;
    // A heading with no item under it belongs to the steps that follow.
    if (line.kind !== 'heading') end = index + 1;
  }
  return end;
}

/** Also of "Ingredients: flour, water, salt". */
function sectionOf({ text }: Line): ReturnType<typeof sectionTitled> {
  const [label = ''] = text.slice(0, 80).split(':', 1);
  return sectionTitled(label);
}

export function isDirection({ kind, text }: Line): boolean {
  if (kind === 'heading' || !startsWithAction(text)) return false;
  if (kind === 'numbered' || /[.!:]$/.test(text) || NAMES_NO_THING.test(text)) return true;
  if (NAMES_A_THING.test(text) || SAYS_PURPOSE.test(text)) return false;
  const words = wordsOf(text);
  return words.includes('the') || words.length >= FEWEST_INSTRUCTION_WORDS;
}

function isInstruction(line: Line): boolean {
  const { kind, text } = line;
  if (kind === 'heading' || AMOUNT.test(text)) return false;
  if (startsWithAction(text)) return isDirection(line) || readDuration(text) !== undefined;
  if (kind === 'bullet' || kind === 'tableRow' || SAYS_PURPOSE.test(text)) return false;
  return startsSentence(text) || isFullSentence(text);
}

/** "Hull the strawberries and halve them." needs no known verb to end a list. */
function isFullSentence(text: string): boolean {
  return /[.!]$/.test(text) && wordsOf(text).length >= FEWEST_INSTRUCTION_WORDS;
}
