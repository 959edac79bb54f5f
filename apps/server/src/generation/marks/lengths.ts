import { findLengths, readLength } from '@meanwhile/core';
import type { StepLength } from '../request';
import { isAction } from '../words/actions';
import { anyOf, countMatches, everywhere, pattern } from '../words/pattern';
import { MEAL, VERB } from '../words/vocabulary';
import { CLAUSE_END, LENGTH, mark, markAll, unmark } from './marks';

const QUALIFIER =
  anyOf(`about around roughly approximately maybe like exactly at-least up-to another
  no-more-than`);
const QUALIFIED = pattern`(?:\bfor )?(?:${QUALIFIER} )*${LENGTH}
  (?:-? ?ish\b| or so\b| or more\b)?(?: (?:per|a|(?:on )?each) side\b)?`;

/** "Overnight oats" is a name, and "a 5 year old" a guest. */
const NAMES_NO_LENGTH =
  /^(?:overnight (?:bacterial )?(?:oats|culture)|\S+[ -]\w+[ -]olds?\b|half.day)/i;

/** Before a number, these make it a setting, a label or a count. */
const NO_LENGTH_AFTER =
  anyOf(`at in with to of x by and or the serves feeds gas mark level zone (?<!(?:living|dining|guest|my)-)room day week
  step part act round set stage phase speaker chapter sample ph age aged turning all than`);

const BARE_NUMBER = pattern`(?<=[a-z)][ :,(-]* )(?<!${NO_LENGTH_AFTER} )\d{1,3}(?:-\d{1,3})?
  (?:${CLAUSE_END}|(?= (?:then|and|plus|to ${VERB}|while|meanwhile|each|\( meanwhile)\b))`;

/** Marks each length with the words that qualify it: "{for_about_10_min}". */
export function markLengths(text: string): string {
  const written = text.split('\n').map(markWrittenLengths).join('\n');
  return markAll(markBareNumbers(written), 'length', [QUALIFIED]).replace(/\}(?=[\w/])/g, '} ');
}

/** The first length marked in a text. An "until" beside it makes it variable. */
export function lengthIn(text: string): StepLength | undefined {
  const found = LENGTH.exec(text)?.[0];
  if (!found) return undefined;
  const { guessed: _guessed, ...length } = readLength(unmark(found));
  return { ...length, variable: length.variable || / (?:until|till?) /i.test(text) };
}

export function secondsIn(text: string): number {
  return lengthIn(text)?.durationSec ?? 0;
}

function markWrittenLengths(line: string): string {
  return findLengths(line)
    .filter(({ start }) => !NAMES_NO_LENGTH.test(line.slice(start)))
    .filter(({ start, end }) => !/^\d+$/.test(line.slice(start, end)))
    .reduceRight(
      (text, { start, end }) =>
        text.slice(0, start) + mark('length', text.slice(start, end)) + text.slice(end),
      line
    );
}

/** "Shower 10, dress 5": a number that ends a clause takes the unit used before it, or minutes. */
function markBareNumbers(text: string): string {
  if (!LENGTH.test(text) && countMatches(text, BARE_NUMBER) < 2) return text;
  return text.replace(everywhere(BARE_NUMBER), (number, at: number) => {
    const before = text.slice(0, at);
    return countsDiners(before) || numbersSlot(number, before)
      ? number
      : mark('length', `${number} ${unitFor(number, before)}`);
  });
}

/** "10:00 session 1". */
function numbersSlot(number: string, before: string): boolean {
  return number.length === 1 && />[^,.;\n]*$/.test(before);
}

/** "Lasagne for 6", unlike "mop for 15". */
function countsDiners(before: string): boolean {
  const clause = before.split(/[,.;:\n}]/).at(-1) ?? '';
  if (!/ for $/i.test(clause)) return false;
  return LENGTH.test(before) ? MEAL.test(clause) : !isAction(clause.trim());
}

function unitFor(number: string, before: string): string {
  const previous = before.match(everywhere(LENGTH))?.at(-1) ?? '';
  const amount = Number.parseInt(number, 10);
  if (/[\d_]s(?:ec\w*)?\}$/i.test(previous) && amount >= 10) return 'sec';
  return /[\d_]h\w*\}$/i.test(previous) && amount <= 3 ? 'hours' : 'min';
}
