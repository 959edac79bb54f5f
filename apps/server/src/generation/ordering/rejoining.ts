import { AT_ONCE, NEW_SENTENCE, THEN } from '../clauses/clause';
import { type Task, totalSec } from '../request';
import { LEFT_TO_WORK, SEPARATE_CHORE } from '../words/housework';
import { anyOf, pattern } from '../words/pattern';
import { GATHERING, HEATING_VERB, PREHEAT } from '../words/vocabulary';
import { doughFor } from './dishes';
import { namedTasks } from './named-tasks';
import { looseEnds } from './strands';
import type { Setting, Wording } from './wording';

type Context = Setting & {
  wording: Wording;
  earlier: Task[];
  previous: Task;
  /** The last task of each strand. */
  ends: Task[];
  lead: string;
};

const ADDS = pattern`^${anyOf('add stir mix pour fold top')}`;
const GOES_IN_A_BAKE = pattern`${PREHEAT}|${anyOf('sauce toppings? filling cheese')}`;
const CUTS = pattern`^${anyOf('peel chop dice slice cut trim')}`;

/** Where several strands are under way, the ones that a task waits for. */
export function awaitedBy(task: Task, earlier: Task[], wording: Wording, setting: Setting): Task[] {
  const ends = looseEnds(earlier);
  const previous = earlier.at(-1);
  if (!previous || ends.length === 1 || PREHEAT.test(previous.name)) return ends;
  if (wording.isTimer(previous)) return [previous];
  if (earlier.slice(-2).some((other) => wording.isTimer(other))) return ends;
  if (GATHERING.test(task.name) && setting.category !== 'lab') return ends;
  const dough = doughFor(task, earlier);
  if (dough)
    return ends.filter(({ track, name }) => track === dough.track || GOES_IN_A_BAKE.test(name));

  const context = { ...setting, wording, earlier, previous, ends, lead: wording.leadOf(task) };
  return byKinship(task, context) ?? (carriesOn(task, context) ? [previous] : ends);
}

/** "Drain the pasta" waits for the pasta's strand, wherever it comes in the list. */
function byKinship(
  task: Task,
  { earlier, previous, ends, lead, category }: Context
): Task[] | undefined {
  const [kin] = namedTasks(task.name.replace(/^\S+ (?=\S)/, ''), task, earlier);
  const kinEnd = ends.find((end) => end.track === kin?.track);
  if (!kinEnd) return undefined;
  if (category === 'cooking' && !THEN.test(lead) && !ADDS.test(task.name)) return [kinEnd];
  return kinEnd === previous ? undefined : [kinEnd, previous];
}

/** Whether a task follows only the last thing said, rather than all that is under way. */
function carriesOn(task: Task, context: Context): boolean {
  const { wording, earlier, previous, ends } = context;
  const strand = earlier.filter(({ track }) => track === previous.track);
  if (!strand.some((other) => wording.opensAside(other))) return carriesOnList(task, context);
  if (closesStrand(context)) return false;
  const fits = totalSec([...strand, task]) <= totalSec(ends.filter((end) => end !== previous));
  return (fits && !isSetApart(task, context)) || belongsToAside(task, context);
}

/** Things that were merely listed each keep to themselves, and meet at the end. */
function carriesOnList(task: Task, context: Context): boolean {
  const { wording, ends, lead, together } = context;
  if (!THEN.test(lead) && ends.some(({ name }) => LEFT_TO_WORK.test(name))) return true;
  const isTheEnd = task === wording.tasks.at(-1) && /, (?:and )?then/i.test(lead);
  return !closesStrand(context) && (together || !isTheEnd);
}

/** In "A while B, C" the aside is over with B, and so is any strand at the end of its sentence. */
function closesStrand({ wording, previous, lead, together }: Context): boolean {
  const { text, relation } = previous.clause;
  const endsPair =
    /\bwhile\b/.test(wording.leadOf(previous)) ||
    AT_ONCE.test(text) ||
    (relation?.kind === 'during' && !relation.opensSentence);
  if (endsPair || /finally|lastly|\)/i.test(lead)) return true;
  return NEW_SENTENCE.test(lead) && (THEN.test(lead) || !together);
}

/** "A, meanwhile B then C" ties C to B. A comma sets it apart, except in the middle of a recipe. */
function isSetApart(task: Task, { wording, previous, lead, category }: Context): boolean {
  if (category === 'cooking' && task !== wording.tasks.at(-1)) return false;
  if (!THEN.test(lead)) return lead !== 'and' && !previous.clause.relation;
  const isPunctuated = wording.clauses.some((clause) => clause.lead.includes(','));
  return lead.includes(',') || !isPunctuated || category === 'lab';
}

/** However long they take, these have nothing to do with the other strands. */
function belongsToAside(task: Task, { previous, lead, together, category }: Context): boolean {
  const cooksWhatWasCut = CUTS.test(previous.name) && HEATING_VERB.test(task.name);
  const isChore = category === 'other' && SEPARATE_CHORE.test(task.name);
  return together || cooksWhatWasCut || isChore || /^(?:and|followed by)$/.test(lead);
}
