import { AT_ONCE, MEANWHILE, NEW_SENTENCE, THEN } from '../clauses/clause';
import type { Task } from '../request';
import { anyOf, pattern } from '../words/pattern';
import { GATHERING, WARM_UP, WIND_DOWN } from '../words/vocabulary';
import { independentTasks, listedAtOnce, type Setting } from './independent-tasks';
import { namedTasks, waitsFor } from './named-tasks';
import { beside, following, hostFor, looseEnds, type Place, strandStart } from './strands';
import type { Wording } from './wording';

type Context = Setting & { wording: Wording; earlier: Task[]; lead: string };

/** Headings such as these follow one another. Others, such as people or dishes, run side by side. */
const PHASE = pattern`${WARM_UP}|${WIND_DOWN}|${anyOf('day part phase block morning afternoon evening prep')}`;
const EVERYTHING = anyOf('both all everything everyone those these');

/** Gives each task its track and the tasks that it waits for. The plainest wording decides. */
export function linkTasks(wording: Wording, setting: Setting): void {
  const { tasks } = wording;
  const atOnce = listedAtOnce(wording);
  const independent = independentTasks(wording, setting);
  for (const [index, task] of tasks.entries()) {
    const earlier = tasks.slice(0, index);
    const context = { ...setting, wording, earlier, lead: wording.leadOf(task) };
    const { after, track } =
      byRelation(task, context) ??
      byOwner(task, context) ??
      (atOnce.includes(task) ? beside(earlier.at(-1), task) : undefined) ??
      (independent.has(task) ? beside(strandStart(earlier), task) : byLead(task, context));
    task.after = after.filter((other) => other !== task && !waitsFor(other, task));
    task.track = track;
  }
  for (const task of tasks) {
    if (task.clause.relation?.kind !== 'before') continue;
    namedTasks(task.clause.relation.words, task, tasks).forEach((later) => putBefore(task, later));
  }
}

/** "Once the dough has risen", "while it bakes", "after both". */
function byRelation(task: Task, { wording, earlier }: Context): Place | undefined {
  const { relation } = task.clause;
  if (!relation || relation.kind === 'before') return undefined;
  const named = namedTasks(relation.words, task, wording.tasks);
  if (relation.kind === 'during') return beside(named[0] ?? hostFor(task, earlier), task);
  if (EVERYTHING.test(relation.words)) return following(looseEnds(earlier), task, earlier);
  return named.length > 0 ? following(named, task, earlier) : undefined;
}

/** "Sam: mow, weed. Alex: dust, mop": each works down their own list. */
function byOwner(task: Task, { earlier, lead, category }: Context): Place | undefined {
  const { owner } = task.clause;
  if (!owner || category === 'workout' || PHASE.test(owner)) return undefined;
  if (NEW_SENTENCE.test(lead) && GATHERING.test(task.name)) return undefined;

  const ownLast = earlier.findLast((other) => other.clause.owner === owner);
  const branchesOff = ownLast && ownLast === earlier.at(-1) && MEANWHILE.test(lead);
  if (branchesOff) return undefined;
  if (ownLast) return { after: [ownLast], track: owner };
  const common = earlier.filter((other) => !other.clause.owner);
  return { after: looseEnds(THEN.test(lead) ? earlier : common), track: owner };
}

function byLead(task: Task, context: Context): Place {
  const { earlier, lead } = context;
  const previous = earlier.at(-1);
  if (!previous || MEANWHILE.test(lead)) return beside(hostFor(task, earlier), task);
  return following(awaitedBy(task, previous, context), task, earlier);
}

function awaitedBy(task: Task, previous: Task, context: Context): Task[] {
  const { earlier, lead, category } = context;
  const ends = looseEnds(earlier);
  if (ends.length === 1 || GATHERING.test(task.name)) return ends;

  // "Hang the laundry" waits for the laundry's strand, wherever it comes in the list.
  const [kin] = namedTasks(task.name.replace(/^\S+ (?=\S)/, ''), task, earlier);
  const kinEnd = ends.find((end) => end.track === kin?.track && end !== previous);
  if (kinEnd) return category === 'cooking' && !THEN.test(lead) ? [kinEnd] : [kinEnd, previous];
  return rejoins(task, previous, context) ? ends : [previous];
}

/** Whether a task comes after all that is under way, rather than after the last thing said. */
function rejoins(task: Task, previous: Task, context: Context): boolean {
  const { wording, lead, category, together } = context;
  const previousLead = wording.leadOf(previous);
  const followsPair = /\bwhile\b/.test(previousLead) || AT_ONCE.test(previous.clause.text);
  if (followsPair || /finally|lastly|\)/i.test(lead)) return true;
  if (NEW_SENTENCE.test(lead)) return THEN.test(lead) || !together;

  // A recipe's strands meet at its end, but chores have no end to meet at.
  if (together || category === 'other' || !/, (?:and )?then/i.test(lead)) return false;
  const followsAside = previous.clause.relation?.kind === 'during' || /and/.test(previousLead);
  return followsAside || task === wording.tasks.at(-1);
}

function putBefore(task: Task, later: Task): void {
  if (waitsFor(later, task)) return;
  if (waitsFor(task, later)) task.after = later.after;
  later.after = [...later.after, task];
}
