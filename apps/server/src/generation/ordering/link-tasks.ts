import { MEANWHILE, NEW_SENTENCE, THEN } from '../clauses/clause';
import type { Task } from '../request';
import { dishOf } from '../words/food';
import { WASHER } from '../words/housework';
import { anyOf, pattern } from '../words/pattern';
import { GATHERING, WARM_UP, WIND_DOWN } from '../words/vocabulary';
import { meetDeadlines } from './deadlines';
import { independentTasks, listedAtOnce } from './independent-tasks';
import { inJob, jobsOf } from './machines';
import { EVERYTHING, namedHost, namedTasks, waitsFor } from './named-tasks';
import { awaitedBy } from './rejoining';
import { fillsASoak } from './soaks';
import {
  beside,
  following,
  hostFor,
  looseEnds,
  type Place,
  renameOvenTrack,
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

/** Gives each task its track and the tasks that it waits for. The plainest wording decides. */
export function linkTasks(wording: Wording, setting: Setting): void {
  const { tasks } = wording;
  const atOnce = listedAtOnce(wording);
  const independent = independentTasks(wording, setting);
  const jobs = jobsOf(setting.category === 'other' ? tasks : []);
  for (const [index, task] of tasks.entries()) {
    const earlier = tasks.slice(0, index);
    const context = { ...setting, wording, earlier, jobs, lead: wording.leadOf(task) };
    const startsWithLast =
      atOnce.includes(task) || (setting.category === 'other' && fillsASoak(task, wording));
    const { after, track } =
      byRelation(task, context) ??
      byOwner(task, context) ??
      (startsWithLast ? beside(earlier.at(-1), task) : undefined) ??
      (independent.has(task) ? beside(strandStart(earlier), task) : byLead(task, context));
    task.after = after.filter((other) => other !== task && !waitsFor(other, task));
    task.track = track;
  }
  renameOvenTrack(tasks);
  meetDeadlines(tasks, setting.category);
}

/** "Once the dough has risen", "while it bakes", "after both". */
function byRelation(task: Task, { wording, earlier, repeats }: Context): Place | undefined {
  const { relation } = task.clause;
  if (!relation || relation.kind === 'before') return undefined;
  const previous = earlier.at(-1);
  if (previous?.clause === task.clause && !task.entry) return following([previous], task, earlier);
  if (relation.kind === 'during') {
    const host = namedHost(task, wording.tasks) ?? hostFor(task, earlier, repeats);
    const joinsAside = task.clause.lead === 'and' && previous && previous.track !== host?.track;
    return joinsAside ? following([previous], task, earlier) : beside(host, task);
  }
  if (EVERYTHING.test(relation.words)) return following(looseEnds(earlier), task, earlier);
  const named = namedTasks(relation.words, task, wording.tasks);
  return named.length > 0 ? following(named, task, earlier) : undefined;
}

/** "Sam: mow, weed. Alex: dust, mop": each works down their own list. */
function byOwner(task: Task, context: Context): Place | undefined {
  const { earlier, lead, category } = context;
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
  return firstOfOwner(task, owner, context);
}

function firstOfOwner(task: Task, owner: string, { earlier, lead, repeats }: Context): Place {
  if (MEANWHILE.test(lead))
    return { after: hostFor(task, earlier, repeats)?.after ?? [], track: owner };
  const partner = earlier.find(({ clause }) => clause.owner === earlier.at(-1)?.clause.owner);
  if (lead === 'and' && partner?.clause.owner) return { after: partner.after, track: owner };
  // A dish waits for no other dish's steps, though those may have had no heading.
  const common = earlier.filter((other) => !other.clause.owner);
  const isAnotherDish = dishOf(owner) && common.some(({ name }) => dishOf(name));
  if (isAnotherDish && !THEN.test(lead)) return { after: [], track: owner };
  return { after: looseEnds(THEN.test(lead) ? earlier : common), track: owner };
}

function byLead(task: Task, context: Context): Place {
  const { wording, earlier, lead, jobs, repeats } = context;
  if (MEANWHILE.test(lead)) return beside(hostFor(task, earlier, repeats), task);
  const hasSeveralJobs = new Set(jobs.values()).size > 1;
  if (hasSeveralJobs && !GATHERING.test(task.name)) return inJob(task, lead, earlier, jobs);
  return following(awaitedBy(task, earlier, wording, context), task, earlier);
}
