import { OVEN } from '@meanwhile/core';
import { MEANWHILE, NEW_SENTENCE, THEN } from '../clauses/clause';
import type { Task } from '../request';
import { usesEquipment } from '../words/equipment-signs';
import { dishOf } from '../words/food';
import { WASHER } from '../words/housework';
import { anyOf, pattern } from '../words/pattern';
import { CREW, GATHERING, PREHEAT, WARM_UP, WIND_DOWN } from '../words/vocabulary';
import { independentTasks, listedAtOnce } from './independent-tasks';
import { inJob, jobsOf } from './machines';
import { namedTasks, waitsFor } from './named-tasks';
import { awaitedBy } from './rejoining';
import {
  beside,
  following,
  hostFor,
  looseEnds,
  type Place,
  startFor,
  strandStart,
} from './strands';
import type { Setting, Wording } from './wording';

type Context = Setting & {
  wording: Wording;
  earlier: Task[];
  lead: string;
  jobs: Map<Task, string>;
};

/** Headings such as these follow one another. Others, such as people or dishes, run side by side. */
const PHASE = pattern`${WARM_UP}|${WIND_DOWN}|${anyOf('day part phase block morning afternoon evening prep')}`;
const NEEDS_NO_HANDS = pattern`${CREW}|${anyOf('to-warm pre-?warm pre-?heat pre-?cool thaw charcoal')}`;
const EVERYTHING = anyOf('both all everything everyone those these');

/** Gives each task its track and the tasks that it waits for. The plainest wording decides. */
export function linkTasks(wording: Wording, setting: Setting): void {
  const { tasks } = wording;
  const atOnce = listedAtOnce(wording);
  const independent = independentTasks(wording, setting);
  const jobs = jobsOf(setting.category === 'other' ? tasks : []);
  for (const [index, task] of tasks.entries()) {
    const earlier = tasks.slice(0, index);
    const context = { ...setting, wording, earlier, jobs, lead: wording.leadOf(task) };
    const { after, track } =
      byRelation(task, context) ??
      byOwner(task, context) ??
      (atOnce.includes(task) ? beside(earlier.at(-1), task) : undefined) ??
      (independent.has(task) ? beside(strandStart(earlier), task) : byLead(task, context));
    task.after = after.filter((other) => other !== task && !waitsFor(other, task));
    task.track = track;
  }
  for (const task of tasks) {
    heldUpBy(task, tasks).forEach((later) => putBefore(task, later, tasks));
  }
}

/** What a task is said to come before. A preheat that is said last still comes before the baking. */
function heldUpBy(task: Task, tasks: Task[]): Task[] {
  const { relation } = task.clause;
  if (relation?.kind === 'before') return namedTasks(relation.words, task, tasks);
  if (task !== tasks.at(-1) || !PREHEAT.test(task.name)) return [];
  return tasks.filter((other) => other !== task && usesEquipment(other.name, OVEN)).slice(0, 1);
}

/** "Once the dough has risen", "while it bakes", "after both". */
function byRelation(task: Task, { wording, earlier }: Context): Place | undefined {
  const { relation } = task.clause;
  if (!relation || relation.kind === 'before') return undefined;
  const previous = earlier.at(-1);
  if (previous?.clause === task.clause && !task.entry) return following([previous], task, earlier);
  const named = namedTasks(relation.words, task, wording.tasks);
  if (relation.kind === 'during') {
    const host = named[0] ?? hostFor(task, earlier);
    const joinsAside = task.clause.lead === 'and' && previous && previous.track !== host?.track;
    return joinsAside ? following([previous], task, earlier) : beside(host, task);
  }
  if (EVERYTHING.test(relation.words)) return following(looseEnds(earlier), task, earlier);
  return named.length > 0 ? following(named, task, earlier) : undefined;
}

/** "Sam: mow, weed. Alex: dust, mop": each works down their own list. */
function byOwner(task: Task, { earlier, lead, category }: Context): Place | undefined {
  const { owner } = task.clause;
  if (!owner || category === 'workout' || PHASE.test(owner) || WASHER.runs.test(owner))
    return undefined;
  if (NEW_SENTENCE.test(lead) && GATHERING.test(task.name)) return undefined;

  const ownLast = earlier.findLast((other) => other.clause.owner === owner);
  const branchesOff = ownLast && ownLast === earlier.at(-1) && MEANWHILE.test(lead);
  if (branchesOff) return undefined;
  if (ownLast) {
    const commonSince = earlier.filter((other) => !other.clause.owner && waitsFor(other, ownLast));
    return { after: looseEnds([ownLast, ...commonSince]), track: owner };
  }
  if (MEANWHILE.test(lead)) return { after: hostFor(task, earlier)?.after ?? [], track: owner };
  // A dish waits for no other dish's steps, though those may have had no heading.
  const common = earlier.filter((other) => !other.clause.owner);
  const isAnotherDish = dishOf(owner) && common.some(({ name }) => dishOf(name));
  if (isAnotherDish && !THEN.test(lead)) return { after: [], track: owner };
  return { after: looseEnds(THEN.test(lead) ? earlier : common), track: owner };
}

function byLead(task: Task, context: Context): Place {
  const { wording, earlier, lead, jobs } = context;
  if (MEANWHILE.test(lead)) return beside(hostFor(task, earlier), task);
  const hasSeveralJobs = new Set(jobs.values()).size > 1;
  if (hasSeveralJobs && !GATHERING.test(task.name)) return inJob(task, lead, earlier, jobs);
  return following(awaitedBy(task, earlier, wording, context), task, earlier);
}

function putBefore(task: Task, later: Task, tasks: Task[]): void {
  if (NEEDS_NO_HANDS.test(task.name)) {
    // It needn't hold anything else up, so it leaves its place and runs beside the lead-up.
    takeOutOfLine(task, tasks);
    Object.assign(task, beside(startFor(task, later), task));
  } else if (waitsFor(task, later)) {
    task.after = later.after;
  }
  if (!waitsFor(later, task)) later.after = [...later.after, task];
}

function takeOutOfLine(task: Task, tasks: Task[]): void {
  for (const other of tasks) {
    const awaited = other.after.flatMap((earlier) => (earlier === task ? task.after : earlier));
    other.after = [...new Set(awaited)];
  }
}
