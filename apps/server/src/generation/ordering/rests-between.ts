import { singular } from '@meanwhile/core';
import { readCountMark } from '../marks/counts';
import { COUNT } from '../marks/marks';
import { type Repeat, type Task, totalSec } from '../request';
import { SEPARATE_CHORE } from '../words/housework';
import { anyOf } from '../words/pattern';
import { isInside } from './nesting';

/** A rest is taken after `step`, in each of these repeats. */
type Slot = { step: Task; repeats: Repeat[] };

const BETWEEN = / ?\b(?:in )?(between|after each|after every)\b(.*)$/i;
const WASH = anyOf('wash(?:es)? rinse');
const COOL_DOWN = anyOf('cool-down');
const EACH_STEP = anyOf('exercises? moves? stations? steps? tasks? each$ them');

export function isBetween({ name, length }: Task): boolean {
  return length !== undefined && BETWEEN.test(name) && !SEPARATE_CHORE.test(name);
}

/** Moves each "rest between" to where it is taken: into the rounds that it parts, or between steps. */
export function placeRestsBetween(tasks: Task[], repeats: Repeat[]): Task[] {
  const placed = [...tasks];
  const rests = tasks.filter(isBetween);
  const rested = new Set(rests);
  for (const rest of rests) {
    const earlier = tasks.slice(0, tasks.indexOf(rest)).filter(({ name }) => !COOL_DOWN.test(name));
    const unrested = earlier.filter((task) => !rested.has(task));
    const slots = betweenRounds(rest, earlier, repeats) ?? betweenSteps(unrested, repeats, rests);
    if (slots.length > 0) placed.splice(placed.indexOf(rest), 1);

    for (const slot of slots) {
      const copy = { ...asTaken(rest), clause: slot.step.clause };
      for (const list of [placed, ...slot.repeats.map((repeat) => repeat.tasks)]) {
        list.splice(list.indexOf(slot.step) + 1, 0, copy);
      }
      rested.add(slot.step);
    }
  }
  return placed;
}

/** "Wash 3 x 5 min between steps" counts the washes, and not the steps. */
export function washCountOf(task: Task): number | undefined {
  const [count] = COUNT.exec(task.clause.text) ?? [];
  return count && isBetween(task) && WASH.test(task.name) ? readCountMark(count).times : undefined;
}

function asTaken(rest: Task): Task {
  const name = singular(rest.name.replace(BETWEEN, '')) || 'Rest';
  const times = washCountOf(rest);
  if (!times || !rest.length) return { ...rest, name };
  const length = { durationSec: times * rest.length.durationSec, variable: rest.length.variable };
  return { ...rest, name: `${name} × ${times}`, length };
}

function betweenRounds(rest: Task, earlier: Task[], repeats: Repeat[]): Slot[] | undefined {
  const [, word = '', things = ''] = BETWEEN.exec(rest.name) ?? [];
  const parted = roundsCalled(things, earlier, repeats);
  const last = parted.at(-1);
  if (!last) return undefined;
  if (!things.trim() && partsSteps(rest, earlier, last)) return undefined;
  last.dropLastRest = word.toLowerCase() === 'between';
  return parted.flatMap((rounds) => {
    const outer = repeats.filter((other) => isInside(rounds, other, repeats));
    return rounds.tasks.slice(-1).map((step) => ({ step, repeats: [rounds, ...outer] }));
  });
}

/** A bare "between" parts steps if the list goes on after the rounds, or the rest is only a breath. */
function partsSteps(rest: Task, earlier: Task[], { tasks: round }: Repeat): boolean {
  const listGoesOn = earlier.slice(-1).some((task) => !isBetween(task) && !round.includes(task));
  const isBrief = round.length > 2 && round.every((step) => totalSec([rest]) < totalSec([step]));
  return listGoesOn || isBrief;
}

function roundsCalled(things: string, earlier: Task[], repeats: Repeat[]): Repeat[] {
  const rounds = repeats.filter(({ copies, dropLastRest }) => !copies && !dropLastRest);
  const before = rounds.filter(({ tasks }) => tasks.some((task) => earlier.includes(task)));
  const near = before.length > 0 || earlier.length > 1 ? before : rounds.slice(0, 1);
  const named = near.filter(({ unit }) => anyOf(`${unit}s?`).test(things));
  if (named.length > 0) return named;
  const singles = near.filter(({ tasks }) => tasks.length === 1);
  if (/\bsets?\b/i.test(things) && singles.length > 0) return singles;
  const outermost = near.filter((inner) => !near.some((other) => isInside(inner, other, repeats)));
  return (EACH_STEP.test(things) ? singles : outermost).slice(-1);
}

/** In rounds, the last step rests before the first comes round again, unless another rest is there. */
function betweenSteps(earlier: Task[], repeats: Repeat[], rests: Task[]): Slot[] {
  const rounds = repeats.findLast(({ tasks }) => tasks.some((task) => task === earlier.at(-1)));
  const steps = earlier.filter((task) => !rounds || rounds.tasks.includes(task));
  const partsRoundsToo = rounds && rests.length === 1;
  if (partsRoundsToo) rounds.dropLastRest = true;
  return (partsRoundsToo ? steps : steps.slice(0, -1)).map((step) => ({
    step,
    repeats: repeats.filter(({ tasks }) => tasks.includes(step)),
  }));
}
