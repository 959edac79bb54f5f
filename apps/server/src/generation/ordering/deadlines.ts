import { type Category, OVEN } from '@meanwhile/core';
import { BUFFER } from '../clauses/time-in-hand';
import { LENGTH } from '../marks/marks';
import { endsWithAnother, type Task, totalSec } from '../request';
import { usesEquipment } from '../words/equipment-signs';
import { anyOf, pattern } from '../words/pattern';
import { CREW, PREHEAT } from '../words/vocabulary';
import { namedHost, namedTasks, waitsFor } from './named-tasks';
import { beside, looseEnds, startFor } from './strands';

const NEEDS_NO_HANDS = pattern`${CREW}|^${anyOf('order turn-on switch-on')}
  |${anyOf('to-warm pre-?warm pre-?heat pre-?cool thaw charcoal set-(?:the-)?(?:heat-block|water-bath)')}`;

/** Once every task has its place, moves ahead those that must be over before another begins. */
export function meetDeadlines(tasks: Task[], category: Category): void {
  for (const task of tasks) {
    for (const later of heldUpBy(task, tasks)) putBefore(task, later, tasks, category);
    // A meal's steps start as late as they can, so an aside that nothing awaits would drift to the end.
    const mayDrift = category === 'cooking' && looseEnds(tasks).includes(task);
    if (mayDrift || endsWithAnother(task)) keepBesideHost(task, tasks);
  }
}

/** What a task is said to come before. An untimed or late preheat holds up only the baking. */
function heldUpBy(task: Task, tasks: Task[]): Task[] {
  const { relation } = task.clause;
  if (relation?.kind === 'before') return namedTasks(relation.words, task, tasks);
  if (!PREHEAT.test(task.name)) return [];
  const baking = tasks.find((other) => other !== task && usesEquipment(other.name, OVEN));
  if (!baking) return [];
  const followers = tasks.filter(({ after }) => after.includes(task));
  const isOnlySwitchedOn =
    task === tasks[0] &&
    !LENGTH.test(task.clause.text) &&
    followers.length === 1 &&
    followers[0] !== baking;
  return isOnlySwitchedOn || task === tasks.at(-1) ? [baking] : [];
}

function putBefore(task: Task, later: Task, tasks: Task[], category: Category): void {
  // A buffer takes along the step that is to be done early.
  const first = (task.name === BUFFER && tasks[tasks.indexOf(task) - 1]) || task;
  const moved = [...new Set([first, task])];
  const isLate = waitsFor(first, later);
  const wouldHaltProgramme = category === 'event' && isLate && first !== task;
  if (NEEDS_NO_HANDS.test(first.name) || wouldHaltProgramme) {
    // It needn't hold anything else up, so it leaves its place and runs beside the lead-up.
    takeOutOfLine(first, task, tasks);
    Object.assign(first, beside(startFor(moved, later.after[0]), first));
    task.track = first.track;
  } else if (isLate) {
    takeOutOfLine(first, task, tasks);
    first.after = later.after;
  }
  makeWait(later, task);
}

/** Has an aside over by the time that the step which it runs beside gives way to the next. */
function keepBesideHost(task: Task, tasks: Task[]): void {
  const host = namedHost(task, tasks);
  if (!host) return;
  const fits = totalSec([task]) <= totalSec([host]);
  if (!fits && !endsWithAnother(task)) return;
  if (waitsFor(host, task)) takeOutOfLine(task, task, tasks);
  if (endsWithAnother(task)) task.after = startFor([task], host)?.after ?? [];
  const next = tasks.find(({ after, track }) => after.includes(host) && track === host.track);
  if (next) makeWait(next, task);
}

function makeWait(later: Task, task: Task): void {
  const isOrdered = later === task || waitsFor(later, task) || waitsFor(task, later);
  if (!isOrdered) later.after = [...later.after, task];
}

/** What followed the steps from `first` to `last` now follows what went before them. */
function takeOutOfLine(first: Task, last: Task, tasks: Task[]): void {
  for (const other of tasks) {
    const awaited = other.after.flatMap((earlier) => (earlier === last ? first.after : earlier));
    other.after = [...new Set(awaited)];
  }
}
