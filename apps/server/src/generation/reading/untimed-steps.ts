import type { Category } from '@meanwhile/core';
import { type Clause, movesOn } from '../clauses/clause';
import { namesSlot } from '../clauses/implied-lengths';
import { stepName } from '../clauses/step-name';
import { countsCopies } from '../marks/counts';
import { CLOCK, COUNT, LENGTH } from '../marks/marks';
import { ownStep, type Task } from '../request';
import { guessLength, isAction, isActivity } from '../words/actions';
import { pattern } from '../words/pattern';
import { ACTIVITY } from '../words/vocabulary';

type Context = { clauses: Clause[]; earlier: Task[]; category: Category };

const BETWEEN_ACTIVITIES = pattern` and (?=(?:do |the |\d+ )*${ACTIVITY})`;
const LIST_LEAD = /^[,\n]$/;

/** The steps, with guessed lengths, of a clause that gives no length. None if it is a remark. */
export function untimedSteps(clause: Clause, context: Context): Task[] {
  const hasLengths = context.clauses.some(({ text }) => LENGTH.test(text));
  if (!isStep(clause, hasLengths, context)) return [];
  return stepName(clause.text)
    .split(hasLengths ? BETWEEN_ACTIVITIES : ' and ')
    .map(stepName)
    .filter(Boolean)
    .map((name) => ownStep(name, guessLength(name, context.category), clause));
}

function isStep(clause: Clause, hasLengths: boolean, context: Context): boolean {
  const { clauses, earlier, category } = context;
  const name = stepName(clause.text);
  if (countsCopies(clause.text)) return false;
  if (CLOCK.test(clause.text)) return namesSlot(clause.text) && isInAgenda(clause, clauses);

  const followsEntries = earlier.length > 0 && earlier.every(({ entry }) => entry);
  if (followsEntries) return isAction(name) && movesOn(clause);
  if (hasLengths) {
    return (
      isActivity(name) || movesOn(clause) || COUNT.test(clause.text) || isInList(clause, clauses)
    );
  }
  // "Make moussaka" names a dish that we lack, and five guessed minutes would pass for a recipe.
  if (category === 'cooking' || category === 'lab') return isAction(name);
  return isActivity(name) || (earlier.length > 0 && LIST_LEAD.test(clause.lead));
}

function isInList(clause: Clause, clauses: Clause[]): boolean {
  const { before, after } = timedAround(clause, clauses);
  return after.length > 0 ? before.length > 0 : before.length > 1 && LIST_LEAD.test(clause.lead);
}

function isInAgenda(clause: Clause, clauses: Clause[]): boolean {
  const { before, after } = timedAround(clause, clauses);
  const slots = before.filter(({ text }) => CLOCK.test(text));
  return after.length > 0 ? before.length > 0 : slots.length > 1;
}

function timedAround(clause: Clause, clauses: Clause[]): { before: Clause[]; after: Clause[] } {
  const place = clauses.indexOf(clause);
  const isTimed = ({ text }: Clause): boolean => LENGTH.test(text);
  return {
    before: clauses.slice(0, place).filter(isTimed),
    after: clauses.slice(place).filter(isTimed),
  };
}
