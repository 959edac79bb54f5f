import type { Category } from '@meanwhile/core';
import { type Clause, movesOn } from '../clauses/clause';
import { namesSlot } from '../clauses/implied-lengths';
import { stepName } from '../clauses/step-name';
import { countsCopies } from '../marks/counts';
import { CLOCK, COUNT, LENGTH } from '../marks/marks';
import { ownStep, type Task } from '../request';
import { guessLength, isAction, isActivity } from '../words/actions';
import { anyOf, pattern } from '../words/pattern';
import { ACTIVITY, DEADLINE, FILLER, VERB } from '../words/vocabulary';

type Context = { clauses: Clause[]; earlier: Task[]; category: Category };

const BETWEEN_ACTIVITIES = pattern` and (?!water$)(?=(?:do |the |\d+ )*${ACTIVITY})`;
/** "Wash and wax the car" washes the car. */
const SHARED_OBJECT = pattern`^${VERB}(?= and ${VERB}
  ( ${anyOf('the my our')} \w+(?: \w+)?| (?!${FILLER}|${anyOf('down off away')})\w+)$)`;
const ONLY_A_NUMBER_OF = /^\d+ [a-z]+s$/i;
/** "They can happen at the same time", "we will split it", "the plate is already coated". */
const REMARK = pattern`^${anyOf('they it these those both all')} ${anyOf('can should must is are come')}
  |^we(?:'ll| will| can)? ${anyOf('split share divide')}|^should |\balready\b`;
const LIST_LEAD = /^[,\n]$/;

/** The steps, with guessed lengths, of a clause that gives no length. None if it is a remark. */
export function untimedSteps(clause: Clause, context: Context): Task[] {
  const hasLengths = context.clauses.some(({ text }) => LENGTH.test(text));
  if (!isStep(clause, hasLengths, context)) return [];
  return stepName(clause.text)
    .replace(SHARED_OBJECT, '$&$1')
    .split(hasLengths ? BETWEEN_ACTIVITIES : ' and ')
    .map(stepName)
    .filter(Boolean)
    .map((name) => ownStep(name, guessLength(name, context.category), clause));
}

function isStep(clause: Clause, hasLengths: boolean, context: Context): boolean {
  const { clauses, earlier, category } = context;
  const name = stepName(clause.text);
  if (countsCopies(clause.text) || REMARK.test(clause.text)) return false;
  if (CLOCK.test(clause.text)) return namesSlot(clause.text) && isInAgenda(clause, context);
  if (category !== 'workout' && ONLY_A_NUMBER_OF.test(name)) return false;

  const followsEntries = earlier.length > 0 && earlier.every(({ entry }) => entry);
  if (followsEntries && category !== 'other') return isAction(name) && movesOn(clause);
  const continuesList = earlier.length > 0 && LIST_LEAD.test(clause.lead);
  if (['event', 'workout'].includes(category) && continuesList) return true;
  if (hasLengths) return isActivity(name) || isInList(clause, clauses);
  // "Make moussaka" names a dish that we lack, and five guessed minutes would pass for a recipe.
  if (category === 'cooking' || category === 'lab') return isAction(name);
  return isActivity(name) || continuesList;
}

function isInList(clause: Clause, clauses: Clause[]): boolean {
  if (movesOn(clause) || COUNT.test(clause.text)) return true;
  const { before, after } = timedAround(clause, clauses);
  if (after.length > 1 && after.every(({ lead }) => lead.includes('\n'))) return true;
  return after.length > 0 ? before.length > 0 : before.length > 1 && LIST_LEAD.test(clause.lead);
}

function isInAgenda(clause: Clause, { clauses, category }: Context): boolean {
  const { before, after } = timedAround(clause, clauses);
  const slots = clauses.slice(0, clauses.indexOf(clause)).filter(({ text }) => CLOCK.test(text));
  const isEventSlot = category === 'event' && !DEADLINE.test(clause.text);
  return before.length > 0 && (after.length > 0 || slots.length > (isEventSlot ? 0 : 1));
}

function timedAround(clause: Clause, clauses: Clause[]): { before: Clause[]; after: Clause[] } {
  const place = clauses.indexOf(clause);
  const isTimed = ({ text }: Clause): boolean => LENGTH.test(text);
  return {
    before: clauses.slice(0, place).filter(isTimed),
    after: clauses.slice(place).filter(isTimed),
  };
}
