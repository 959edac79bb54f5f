import { capitalised, FIRST_TRACK, OVEN } from '@meanwhile/core';
import { type Repeat, type Task, totalSec } from '../request';
import { dishOf } from '../words/food';
import { HEATING_VERB, PREHEAT } from '../words/vocabulary';

export type Place = Pick<Task, 'after' | 'track'>;

const RECENT_STEPS = 3;
/** Rounds that outlast every recent step this many times over are what "meanwhile" speaks of. */
const ROUNDS_DWARF_A_STEP = 3;

/** On a track of its own, starting when `host` does. */
export function beside(host: Task | undefined, task: Task): Place {
  const track = ownTrack(task);
  return { after: host?.after ?? [], track: track === host?.track ? task.name : track };
}

/** After some tasks, and on the track of one that nothing else continues. */
export function following(after: Task[], task: Task, earlier: Task[]): Place {
  const isPlainStart =
    earlier.length === 0 && !task.entry && !dishOf(task.name) && !PREHEAT.test(task.name);
  if (isPlainStart) return { after, track: FIRST_TRACK };
  const ends = looseEnds(earlier);
  const continued = after.find((other) => ends.includes(other));
  return {
    after,
    track: continued && !continued.entry && !task.entry ? continued.track : ownTrack(task),
  };
}

/** The tasks that no other waits for. */
export function looseEnds(tasks: Task[]): Task[] {
  const awaited = new Set(tasks.flatMap(({ after }) => after));
  return tasks.filter((task) => !awaited.has(task));
}

/** "Meanwhile" means during the last step, or during a longer one before it if that is too short. */
export function hostFor(task: Task, earlier: Task[], repeats: Repeat[]): Task | undefined {
  const recent = lastStrand(earlier).slice(-RECENT_STEPS);
  const seconds = ({ length }: Task): number => length?.durationSec ?? Infinity;
  const longestSec = Math.max(...recent.map(seconds));
  const host = recent.findLast((other) => seconds(other) >= Math.min(seconds(task), longestSec));
  const rounds = repeats.findLast(
    ({ tasks, times, copies }) =>
      !copies &&
      !tasks.includes(task) &&
      tasks.some((step) => recent.includes(step)) &&
      times * totalSec(tasks) > ROUNDS_DWARF_A_STEP * longestSec
  );
  return rounds?.tasks[0] ?? host;
}

/** The latest step that `moved` can start with, and still be over when `last` is. */
export function startFor(moved: Task[], last?: Task): Task | undefined {
  const leadUp: Task[] = [];
  for (let step = last; step && totalSec(leadUp) < totalSec(moved); [step] = step.after) {
    leadUp.push(step);
  }
  return leadUp.at(-1);
}

/** Where the last dish begins. The next dish begins there too, and so shares its preheat. */
export function strandStart(earlier: Task[]): Task | undefined {
  return lastStrand(earlier).find(({ name }) => !PREHEAT.test(name));
}

/** A recipe that opens with its preheat is still named after its dish. */
export function renameOvenTrack(tasks: Task[]): void {
  const strand = tasks.filter(({ track, clause }) => track === OVEN && !clause.owner);
  if (strand.length < 2 || !PREHEAT.test(strand[0]?.name ?? '')) return;
  const track = strand
    .filter(({ name }) => HEATING_VERB.test(name))
    .flatMap(({ name }) => dishOf(name) ?? [])
    .map(capitalised)
    .concat(FIRST_TRACK)
    .find((name) => tasks.every((other) => other.track !== name));
  for (const task of strand) task.track = track ?? OVEN;
}

function lastStrand(tasks: Task[]): Task[] {
  return tasks.filter(({ track }) => track === tasks.at(-1)?.track);
}

function ownTrack(task: Task): string {
  if (PREHEAT.test(task.name)) return OVEN;
  return task.entry ? task.name : capitalised(dishOf(task.name) ?? task.name);
}
