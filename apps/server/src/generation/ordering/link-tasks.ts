import { capitalised, OVEN } from '@meanwhile/core';
import { MEANWHILE, NEW_SENTENCE, THEN } from '../clauses/clause';
import type { Task } from '../request';
import { anyOf, pattern } from '../words/pattern';
import { GATHERING, WARM_UP, WIND_DOWN } from '../words/vocabulary';
import { dishOf, independentTasks, type Setting } from './independent-tasks';
import { EVERYTHING, namedTasks, waitsFor } from './named-tasks';
import type { Wording } from './wording';

type Place = Pick<Task, 'after' | 'track'>;

/** Headings such as these follow one another. Others, such as people or dishes, run side by side. */
const PHASE = pattern`${WARM_UP}|${WIND_DOWN}|${anyOf('day part phase block morning afternoon evening prep')}`;

/** Gives each task its track and the tasks that it waits for. */
export function linkTasks(wording: Wording, setting: Setting): void {
  const { tasks } = wording;
  const independent = independentTasks(wording, setting);
  for (const [index, task] of tasks.entries()) {
    const earlier = tasks.slice(0, index);
    const { after, track } =
      byRelation(task, earlier, wording) ??
      byOwner(task, earlier, wording, setting) ??
      (independent.has(task) ? beside(strandStart(earlier), task) : undefined) ??
      byLead(task, earlier, wording, setting);
    task.after = after.filter((other) => other !== task && !waitsFor(other, task));
    task.track = track;
  }
  for (const task of tasks) {
    if (task.clause.relation?.kind !== 'before') continue;
    namedTasks(task.clause.relation.words, task, tasks).forEach((later) => putBefore(task, later));
  }
}

function byRelation(task: Task, earlier: Task[], wording: Wording): Place | undefined {
  const { relation } = task.clause;
  if (!relation || relation.kind === 'before') return undefined;
  const named = namedTasks(relation.words, task, wording.tasks);
  if (relation.kind === 'during') return beside(named[0] ?? hostFor(task, earlier), task);
  if (EVERYTHING.test(relation.words)) return following(looseEnds(earlier), task, earlier);
  return named.length > 0 ? following(named, task, earlier) : undefined;
}

function byOwner(
  task: Task,
  earlier: Task[],
  wording: Wording,
  { category }: Setting
): Place | undefined {
  const { owner } = task.clause;
  const lead = wording.leadOf(task);
  if (!owner || category === 'workout' || PHASE.test(owner)) return undefined;
  if (NEW_SENTENCE.test(lead) && GATHERING.test(task.name)) return undefined;
  const own = earlier.filter((other) => other.clause.owner === owner);
  if (own.length > 0)
    return own.at(-1) === earlier.at(-1) && MEANWHILE.test(lead)
      ? undefined
      : { after: own.slice(-1), track: owner };
  const before = THEN.test(lead) ? earlier : earlier.filter((other) => !other.clause.owner);
  return {
    after: MEANWHILE.test(lead)
      ? (earlier.at(-1)?.after ?? []).filter((other) => !other.clause.owner)
      : looseEnds(before),
    track: owner,
  };
}

function byLead(task: Task, earlier: Task[], wording: Wording, setting: Setting): Place {
  const previous = earlier.at(-1);
  if (!previous) return beside(undefined, task);
  if (MEANWHILE.test(wording.leadOf(task))) return beside(hostFor(task, earlier), task);
  const ends = looseEnds(earlier);
  if (GATHERING.test(task.name)) return following(ends, task, earlier);

  // "Hang the laundry" waits for the laundry's strand, wherever it comes in the list.
  const [kin] = namedTasks(task.name.replace(/^\S+ (?=\S)/, ''), task, earlier);
  const kinEnd = ends.find((end) => end.track === kin?.track && end !== previous);
  if (kinEnd)
    return following(
      THEN.test(wording.leadOf(task)) || setting.category !== 'cooking'
        ? [kinEnd, previous]
        : [kinEnd],
      task,
      earlier
    );
  return following(rejoins(task, previous, wording, setting) ? ends : [previous], task, earlier);
}

/** Whether "then" means after all that is under way, rather than after the last thing said. */
function rejoins(
  task: Task,
  previous: Task,
  wording: Wording,
  { category, together }: Setting
): boolean {
  const lead = wording.leadOf(task);
  if (/finally|lastly/i.test(lead) || /\bwhile\b/.test(wording.leadOf(previous))) return true;
  if (NEW_SENTENCE.test(lead)) return THEN.test(lead) || !together;
  const closesPair =
    previous.clause.relation?.kind === 'during' ||
    /and/.test(wording.leadOf(previous)) ||
    MEANWHILE.test(previous.clause.text);
  const isLast = task === wording.tasks.at(-1);
  return (
    /, (?:and )?then/i.test(lead) &&
    !together &&
    (MEANWHILE.test(previous.clause.text) || (category !== 'other' && (isLast || closesPair)))
  );
}

/** "Meanwhile" means during the last step, or during a longer one before it if that is too short. */
function hostFor(task: Task, earlier: Task[]): Task | undefined {
  const strand = earlier.filter(({ track }) => track === earlier.at(-1)?.track).slice(-3);
  const seconds = ({ length }: Task): number => length?.durationSec ?? Number.MAX_SAFE_INTEGER;
  const longestSec = Math.max(...strand.map(seconds));
  return strand.findLast((other) => seconds(other) >= Math.min(seconds(task), longestSec));
}

function strandStart(earlier: Task[]): Task | undefined {
  const strand = earlier.filter(({ track }) => track === earlier.at(-1)?.track);
  return strand.find(({ name }) => !/^preheat/i.test(name));
}

function beside(host: Task | undefined, task: Task): Place {
  const track = ownTrack(task);
  return { after: host?.after ?? [], track: track === host?.track ? task.name : track };
}

function following(after: Task[], task: Task, earlier: Task[]): Place {
  const continued = after.find((other) => looseEnds(earlier).includes(other));
  const keepsTrack = continued?.length && task.length;
  return { after, track: keepsTrack ? continued.track : ownTrack(task) };
}

function ownTrack(task: Task): string {
  if (/^preheat/i.test(task.name)) return OVEN;
  return task.entry ? task.name : capitalised(dishOf(task) ?? task.name);
}

function looseEnds(tasks: Task[]): Task[] {
  const awaited = new Set(tasks.flatMap(({ after }) => after));
  return tasks.filter((task) => !awaited.has(task));
}

function putBefore(task: Task, later: Task): void {
  if (waitsFor(later, task)) return;
  if (waitsFor(task, later)) task.after = later.after;
  later.after = [...later.after, task];
}
