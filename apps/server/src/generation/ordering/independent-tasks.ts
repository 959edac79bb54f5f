import type { Category } from '@meanwhile/core';
import { AT_ONCE, FULL_STOP, MEANWHILE, THEN } from '../clauses/clause';
import type { Task } from '../request';
import { isAction } from '../words/actions';
import { FOOD } from '../words/category';
import { anyOf, everywhere, pattern } from '../words/pattern';
import { GATHERING, HEATING_VERB } from '../words/vocabulary';
import { countShared, stem } from '../words/words';
import { namedTasks } from './named-tasks';
import type { Wording } from './wording';

export type Setting = {
  category: Category;
  /** The prompt asks for everything to finish at once. */
  together: boolean;
  /** It speaks of a meal, or of a time to eat. */
  isMeal: boolean;
  /** It names helpers or equipment to share the work between. */
  isShared: boolean;
};

const INGREDIENT = anyOf('onions? garlic mushrooms dough batter');
const SWITCHES_ON = /^(?:put .* on$|start the |run the dishwasher)/i;
const FOLLOWS_A_WASH = anyOf('dry dryer hang fold unload');
const COOKS = pattern`^(?:${HEATING_VERB}|make)`;

/** The tasks that needn't wait for the one listed before them, though no "meanwhile" says so. */
export function independentTasks(wording: Wording, setting: Setting): Set<Task> {
  const { tasks } = wording;
  const joined = tasks.flatMap((task) => joinedBy(task, wording));
  return new Set(
    tasks.filter((task, index) => {
      const previous = tasks[index - 1];
      const lead = wording.leadOf(task);
      if (!previous || MEANWHILE.test(lead)) return false;
      if (task.entry?.role && previous.entry?.role && setting.isMeal) return true;
      if (THEN.test(lead) || GATHERING.test(task.name)) return false;
      if (joined.includes(task)) return true;
      if (task.entry ?? previous.entry) return standsAlone(task, previous);
      if (setting.category === 'cooking') return isNewDish(task, wording, setting);
      const leftRunning = SWITCHES_ON.test(previous.name) && !FOLLOWS_A_WASH.test(task.name);
      return setting.together || setting.isShared || (leftRunning && setting.category === 'other');
    })
  );
}

export function dishOf({ name }: Task): string | undefined {
  return name
    .match(everywhere(FOOD))
    ?.findLast((food) => !INGREDIENT.test(food))
    ?.toLowerCase();
}

/** Dishes are made side by side. Workouts follow one another, and so do protocols of one field. */
function standsAlone({ entry, name }: Task, previous: Task): boolean {
  if (!entry) return previous.entry?.role !== undefined && FOOD.test(name);
  if (entry.section !== 'protocols' || !previous.entry) return entry.role !== undefined;
  return countShared(entry.tags, previous.entry.tags) === 0;
}

/** "Chicken 45 min, rice 20" are two dishes; "fry the chicken, add the rice" is one. */
function isNewDish(task: Task, wording: Wording, { together, isMeal, isShared }: Setting): boolean {
  const earlier = wording.tasks.slice(0, wording.tasks.indexOf(task));
  const dishes = earlier.flatMap((other) => dishOf(other) ?? []).map(stem);
  const dish = dishOf(task);
  const listsOnlyDishes = [...earlier, task].every(({ name }) => !isAction(name));
  if (!dish) return listsOnlyDishes && (together || (isMeal && dishes.length > 0));
  const isFirstDish = dishes.length === 0 && !listsOnlyDishes && !(together && earlier.length > 1);
  if (isFirstDish || dishes.includes(stem(dish))) return false;
  if (!isAction(task.name) && !COOKS.test(task.name)) return true;
  const eachCooksADish = earlier.every(
    (other) => dishOf(other) && (COOKS.test(other.name) || !isAction(other.name))
  );
  const standsApart =
    together || isShared || eachCooksADish || (isMeal && FULL_STOP.test(wording.leadOf(task)));
  return COOKS.test(task.name) && standsApart;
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
    (AT_ONCE.test(task.clause.text) && !task.name.includes(' and ')) ||
    pattern`${AT_ONCE}.*:`.test(wording.leadOf(task));
  const ofEverything = wording.clauses.some(
    (clause) => AT_ONCE.test(clause.text) && !wording.tasks.some((task) => task.clause === clause)
  );
  return lists.flatMap((list) => (ofEverything || list.some(saysSo) ? list.slice(1) : []));
}
