import type { Repeat, Task } from '../request';
import { anyOf } from '../words/pattern';
import { singular } from '../words/words';
import { isInside } from './nesting';

const BETWEEN = / ?\b(?:in )?(between|after each|after every)\b(.*)$/i;
const EACH_STEP = anyOf('exercises? moves? stations? steps? tasks? each$ them');

export function isBetween({ name, length }: Task): boolean {
  return length !== undefined && BETWEEN.test(name);
}

/** Moves each "rest between" to where it is taken: into the rounds that it parts, or between steps. */
export function placeRestsBetween(tasks: Task[], repeats: Repeat[]): Task[] {
  const placed = [...tasks];
  for (const rest of tasks.filter(isBetween)) {
    const [, word = '', things = ''] = BETWEEN.exec(rest.name) ?? [];
    const earlier = tasks.slice(0, tasks.indexOf(rest)).filter((task) => !isBetween(task));
    const parted = partedRounds(things, earlier, repeats);
    const ends =
      parted.length > 0
        ? parted.flatMap((repeat) => repeat.tasks.slice(-1))
        : partedSteps(earlier, repeats, tasks);
    if (ends.length === 0) continue;

    placed.splice(placed.indexOf(rest), 1);
    for (const [index, end] of ends.entries()) {
      const name = singular(rest.name.replace(BETWEEN, '')) || 'Rest';
      const copy = { ...rest, name, clause: end.clause };
      placed.splice(placed.indexOf(end) + 1, 0, copy);
      const own = parted[index];
      for (const repeat of repeats.filter((other) => other.tasks.includes(end))) {
        if (!own || !isInside(repeat, own, repeats))
          repeat.tasks = repeat.tasks.toSpliced(repeat.tasks.indexOf(end) + 1, 0, copy);
      }
    }
    const last = parted.at(-1);
    if (last) last.dropLastRest = word.toLowerCase() === 'between';
  }
  return placed;
}

function partedRounds(things: string, earlier: Task[], repeats: Repeat[]): Repeat[] {
  const rounds = repeats.filter(({ copies, dropLastRest }) => !copies && !dropLastRest);
  const begun = rounds.filter(({ tasks }) => tasks.some((task) => earlier.includes(task)));
  const named = begun.filter(({ unit }) => anyOf(`${unit}s?`).test(things));
  if (named.length > 0) return named;
  const singles = begun.filter(({ tasks }) => tasks.length === 1);
  if (/\bsets?\b/i.test(things) && singles.length > 0) return singles;
  const outermost = begun.filter(
    (repeat) => !begun.some((other) => isInside(repeat, other, repeats))
  );
  return (EACH_STEP.test(things) ? singles : outermost).slice(-1);
}

/** In rounds, the last step rests before the first comes round again, unless another rest is there. */
function partedSteps(earlier: Task[], repeats: Repeat[], tasks: Task[]): Task[] {
  const round = repeats.findLast((repeat) => repeat.tasks.some((task) => earlier.includes(task)));
  const steps = earlier.filter((task) => !round || round.tasks.includes(task));
  if (!round || tasks.filter(isBetween).length > 1) return steps.slice(0, -1);
  round.dropLastRest = true;
  return steps;
}
