import { capitalised, FIRST_TRACK, OVEN } from '@meanwhile/core';
import { type Task, totalSec } from '../request';
import { dishOf } from '../words/food';
import { PREHEAT } from '../words/vocabulary';

export type Place = Pick<Task, 'after' | 'track'>;

const RECENT_STEPS = 3;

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
export function hostFor(task: Task, earlier: Task[]): Task | undefined {
  const recent = lastStrand(earlier).slice(-RECENT_STEPS);
  const seconds = ({ length }: Task): number => length?.durationSec ?? Infinity;
  const longestSec = Math.max(...recent.map(seconds));
  return recent.findLast((other) => seconds(other) >= Math.min(seconds(task), longestSec));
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

function lastStrand(tasks: Task[]): Task[] {
  return tasks.filter(({ track }) => track === tasks.at(-1)?.track);
}

function ownTrack(task: Task): string {
  if (PREHEAT.test(task.name)) return OVEN;
  return task.entry ? task.name : capitalised(dishOf(task.name) ?? task.name);
}
