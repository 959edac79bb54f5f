import { AT_ONCE, FULL_STOP, MEANWHILE, STATES_A_NEED, THEN } from '../clauses/clause';
import { CLOCK } from '../marks/marks';
import type { Task } from '../request';
import { FOOD } from '../words/food';
import { SEPARATE_CHORE } from '../words/housework';
import { pattern } from '../words/pattern';
import { COMPANION, CREW, GATHERING, VERB } from '../words/vocabulary';
import { countShared } from '../words/words';
import { isNewDish, outlastsMain } from './dishes';
import { namedTasks } from './named-tasks';
import { seesToItself } from './soaks';
import type { Setting, Wording } from './wording';

const SOMEONE_ELSE = pattern`^${COMPANION} (?:can|will|\w+s|${VERB})\b`;

/** With these, "at the same time" is not said of the whole list: "3 breakouts at the same time". */
const SPEAKS_FOR_ITSELF = pattern` and |^\d+ \w+s\b|${SOMEONE_ELSE}`;

/** The tasks that needn't wait for the one listed before them, though no "meanwhile" says so. */
export function independentTasks(wording: Wording, setting: Setting): Set<Task> {
  const { tasks } = wording;
  const joined = tasks.flatMap((task) => joinedBy(task, wording));
  return new Set(
    tasks.filter((task, index) => {
      const previous = tasks[index - 1];
      const lead = wording.leadOf(task);
      if (!previous) return false;
      if (MEANWHILE.test(lead)) return setting.category === 'cooking' && outlastsMain(task, tasks);
      if (task.entry?.role && previous.entry?.role && setting.isMeal) return true;
      if (THEN.test(lead) || GATHERING.test(task.name)) return false;
      if (joined.includes(task) || SOMEONE_ELSE.test(task.name)) return true;
      return isSeparate(task, previous, wording, setting);
    })
  );
}

/** Where the wording is silent, it depends on what the two tasks are. */
function isSeparate(task: Task, previous: Task, wording: Wording, setting: Setting): boolean {
  if (task.entry ?? previous.entry) return standsAlone(task, previous);
  if (CLOCK.test(previous.clause.text) && CLOCK.test(task.clause.text)) return false;
  if (setting.category === 'cooking') return isNewDish(task, wording, setting);
  if (setting.together) return true;
  if (setting.category === 'event') return isCrewsNeed(task, wording.tasks);
  if (setting.category === 'other' && seesToItself(task, wording.tasks)) return true;
  return setting.isShared && SEPARATE_CHORE.test(task.name);
}

/** "The caterers need 2 hours, the flowers take 1": each crew sets up for itself. */
function isCrewsNeed(task: Task, tasks: Task[]): boolean {
  const needs = tasks.filter(({ clause }) => STATES_A_NEED.test(clause.text));
  return needs.includes(task) && needs.some(({ name }) => CREW.test(name));
}

/** Dishes are made side by side. Workouts follow one another, and so do protocols of one field. */
function standsAlone({ entry, name }: Task, previous: Task): boolean {
  if (!entry) return previous.entry?.role !== undefined && FOOD.test(name);
  if (entry.section !== 'protocols' || !previous.entry) return entry.role !== undefined;
  return countShared(entry.tags, previous.entry.tags) === 0;
}

/** "C after A and B" would be an odd thing to say if B came after A. */
function joinedBy(task: Task, wording: Wording): Task[] {
  const { relation } = task.clause;
  if (relation?.kind !== 'after') return [];
  const earlier = wording.tasks.slice(0, wording.tasks.indexOf(task));
  const named = namedTasks(relation.words, task, wording.tasks);
  if (named.length > 1) return earlier.filter((other) => named.includes(other)).slice(1);
  const hasBranched = earlier.some(
    (other) => MEANWHILE.test(wording.leadOf(other)) || other.clause.relation
  );
  if (hasBranched || !/\bboth\b/i.test(relation.words)) return [];
  return earlier.filter((other) => !THEN.test(wording.leadOf(other))).slice(-1);
}

/** "A, B and C at the same time", or "in parallel: A, B, C". */
export function listedAtOnce(wording: Wording): Task[] {
  const lists: Task[][] = [];
  for (const task of wording.tasks) {
    const lead = wording.leadOf(task);
    if (lists.length === 0 || THEN.test(lead) || FULL_STOP.test(lead) || AT_ONCE.test(lead))
      lists.push([]);
    lists.at(-1)?.push(task);
  }
  const saysSo = (task: Task): boolean =>
    (AT_ONCE.test(task.clause.text) && !SPEAKS_FOR_ITSELF.test(task.name)) ||
    pattern`${AT_ONCE}.*:`.test(wording.leadOf(task));
  const ofEverything = wording.clauses.some(
    (clause) => AT_ONCE.test(clause.text) && !wording.tasks.some((task) => task.clause === clause)
  );
  return lists.flatMap((list) => {
    const followsOnItsOwn = list.length === 1 && list.every(saysSo);
    if (followsOnItsOwn) return list;
    const lastSaid = list.findLastIndex(saysSo);
    if (lastSaid > 0) return list.slice(1, lastSaid + 1);
    return ofEverything || lastSaid === 0 ? list.slice(1) : [];
  });
}
