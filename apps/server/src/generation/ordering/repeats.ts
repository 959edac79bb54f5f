import type { Category } from '@meanwhile/core';
import { type Clause, FULL_STOP, THEN } from '../clauses/clause';
import { stepName } from '../clauses/step-name';
import { type Count, readCountMark } from '../marks/counts';
import { COUNT } from '../marks/marks';
import { type Repeat, type Task, totalSec } from '../request';
import { SEPARATE_CHORE } from '../words/housework';
import { anyOf, everywhere, pattern } from '../words/pattern';
import { EASY_SPELL, REST, WARM_UP, WIND_DOWN } from '../words/vocabulary';
import { isInterval } from './intervals';
import { isBetween, washCountOf } from './rests-between';
import type { Wording } from './wording';

const BREAK = pattern`${FULL_STOP}|\n \n`;
const MOVES_ON = pattern`${BREAK} ${THEN}`;
const CLOSES_ROUNDS = pattern`${WIND_DOWN}|^hold(?: at|$)|\bhold$(?<=\d.*)`;
const CLOSES_COPIES = anyOf('all pool combine together everything preheat');
const ONLY_BETWEEN = anyOf('half-time changeovers? intermissions?');
const PREPARES = pattern`${WARM_UP}|${anyOf('preheat')}`;

/** Finds which of the user's own steps each count in the prompt covers. */
export function readRepeats(wording: Wording, category: Category): Repeat[] {
  const steps = wording.tasks.filter(
    (task) => task.length && !isBetween(task) && !isInterval(task)
  );
  const repeats: Repeat[] = [];
  for (const clause of wording.clauses) {
    for (const [countMark] of clause.text.matchAll(everywhere(COUNT))) {
      const count = readCountMark(countMark);
      const scope = { wording, category, count, steps, repeats };
      const tasks = countedTasks(clause, countMark, scope);
      const roundSec = Math.max(totalSec(tasks), 1);
      const times = count.spanSec ? Math.floor(count.spanSec / roundSec) : count.times;
      const { unit, copies } = count;
      const dropLastRest = ONLY_BETWEEN.test(tasks.at(-1)?.name ?? '');
      if (tasks.length > 0 && times > 1) repeats.push({ tasks, times, unit, copies, dropLastRest });
    }
  }
  return repeats;
}

type Scope = {
  wording: Wording;
  category: Category;
  count: Count;
  steps: Task[];
  repeats: Repeat[];
};

function countedTasks(clause: Clause, countMark: string, scope: Scope): Task[] {
  const { wording, count, steps } = scope;
  const earlier = steps.filter((task) => wording.isBefore(task.clause, clause));
  const later = steps.slice(earlier.length);
  const [first] = later;
  if (wording.tasks.some((task) => task.clause === clause && (task.entry ?? washCountOf(task))))
    return [];

  if (first?.clause !== clause) {
    return earlier.length === 0 || introduces(count, first)
      ? ahead(later, scope)
      : back(earlier, scope);
  }
  const opensClause =
    !stepName(clause.text.slice(0, clause.text.indexOf(countMark))) &&
    !/^[^[]*\{/.test(clause.text);
  const isOfOneStep = count.points === 'here' || /\bapart\b/i.test(clause.text);
  if (isOfOneStep) return withItsRest(later, scope);
  const opensList = count.unit !== 'x' || scope.category === 'workout';
  const listsCycle = count.unit === 'cycle' && count.points === 'ahead';
  if ((opensClause && opensList) || listsCycle) return ahead(later, scope);
  if (!opensClause && EASY_SPELL.test(first.name)) return back([...earlier, first], scope);
  return withItsRest(later, scope);
}

/** Whether a count that stands between steps is of those after it. */
function introduces(count: Count, next?: Task): boolean {
  if (!next) return false;
  const { lead } = next.clause;
  if (lead.startsWith(':')) return true;
  return (
    count.points !== 'back' &&
    !THEN.test(lead) &&
    !BREAK.test(lead) &&
    !CLOSES_ROUNDS.test(next.name)
  );
}

/** "Squats 3 x 45 s, rest 1 min": the step, and the rest that is listed straight after it. */
function withItsRest(steps: Task[], { wording }: Scope): Task[] {
  const [step, next] = steps;
  const rests =
    next &&
    wording.tasks[wording.tasks.indexOf(next) - 1] === step &&
    (EASY_SPELL.test(next.name) ||
      /^(?:with|plus)$/i.test(wording.leadOf(next)) ||
      /^each /i.test(next.clause.text)) &&
    !CLOSES_ROUNDS.test(next.name) &&
    !wording.hasCount(next) &&
    !THEN.test(wording.leadOf(next));
  return steps.slice(0, rests ? 2 : 1);
}

function ahead(steps: Task[], scope: Scope): Task[] {
  const { wording, count } = scope;
  const isBracketed = steps[0] !== undefined && wording.leadOf(steps[0]).includes('(');
  const end = steps.findIndex((step, index) => {
    if (index === 0) return false;
    if (isBracketed) return wording.leadOf(step).includes(')');
    if (count.unit === 'load' && SEPARATE_CHORE.test(step.name)) return true;
    if (count.copies) return CLOSES_COPIES.test(`${step.name} ${step.clause.relation?.words}`);
    return endsRounds(step, steps.slice(0, index), scope);
  });
  return end < 0 ? steps : steps.slice(0, end);
}

function endsRounds(step: Task, round: Task[], { wording, count }: Scope): boolean {
  const [first = step] = round;
  const last = round.at(-1) ?? step;
  if (CLOSES_ROUNDS.test(step.name) || step.name === last.name) return true;
  if (wording.hasCount(step) || step.clause.owner !== first.clause.owner) return true;

  const lead = wording.leadOf(step);
  const hasRested = round.length > 1 && EASY_SPELL.test(last.name);
  if (!hasRested && (round.length === 1 ? EASY_SPELL : REST).test(step.name))
    return MOVES_ON.test(lead);
  if (BREAK.test(lead)) return true;

  const followsColon = first.clause.lead.includes(':') && !COUNT.test(first.clause.text);
  if (!THEN.test(lead)) return hasRested && count.unit === 'x' && !followsColon;
  // "3 rounds: A then B then C" has no other word to join its steps with.
  const linksWithThen = round.slice(1).every((task) => THEN.test(wording.leadOf(task)));
  return hasRested || count.unit === 'x' || !linksWithThen || (lead.includes(',') && !followsColon);
}

/** "…, repeat 3 times": back to the warm-up, the last "then" or the start of the sentence. */
function back(steps: Task[], { wording, count, repeats }: Scope): Task[] {
  const inner = repeats.findLast(({ tasks }) => tasks.at(-1) === steps.at(-1));
  const start = steps.findLastIndex((step, index) => {
    const previous = steps[index - 1];
    if (!previous || PREPARES.test(previous.name)) return true;
    if (count.copies || inner?.tasks.includes(previous)) return false;
    const lead = wording.leadOf(step);
    const laterLeads = steps.slice(index + 1).map((task) => wording.leadOf(task));
    const opensList = THEN.test(lead) && !laterLeads.some((other) => THEN.test(other));
    // "Walk 5 min, jog 3 min walk 2 min x 5": the pair is bound more closely than by a comma.
    const isBound = laterLeads[0] === '/' || (laterLeads[0] === '' && index === 1);
    const opensPair = lead === ',' && laterLeads.length === 1 && isBound;
    const followsRounds = repeats.some(({ tasks }) => tasks.at(-1) === previous);
    return (
      laterLeads.length > 0 &&
      (opensList || opensPair || followsRounds || BREAK.test(lead) || /[:(]/.test(lead))
    );
  });
  return steps.slice(Math.max(start, 0));
}
