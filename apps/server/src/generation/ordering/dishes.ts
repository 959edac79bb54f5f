import { stem } from '@meanwhile/core';
import { FULL_STOP, STATES_A_NEED } from '../clauses/clause';
import { LENGTH } from '../marks/marks';
import { type Task, totalSec } from '../request';
import { isAction } from '../words/actions';
import { dishOf, FOOD } from '../words/food';
import { anyOf, pattern } from '../words/pattern';
import { HEATING_VERB, PREHEAT } from '../words/vocabulary';
import type { Setting, Wording } from './wording';

type Context = Setting & { earlier: Task[]; dishes: string[]; lead: string };

const COOKS = pattern`^(?:${HEATING_VERB}|make)`;
const NEEDS_OWN_POT = pattern`^${anyOf('boil parboil steam blanch make')}`;
const BEGINS_A_DISH = pattern`^${anyOf('start marinate season peel stir-fry')}`;
/** "The rice takes 20 min", "the sauce simmers for 30". */
const COOKS_BY_ITSELF = pattern`${STATES_A_NEED}|${FOOD} \w+s ${LENGTH}`;
/** Each is a dish of its own, unless what it is made from has been mentioned. */
const MADE_FROM = new Map([
  ['Mash', /potato|carrot|bean|squash|veg/i],
  ['Toast', /bread|buns|rolls|nuts|sandwich/i],
  ['Coffee', /grind|kettle/i],
  ['Tea', /kettle/i],
]);
const UNBAKED = anyOf('dough batter');
const BAKES_DOUGH = pattern`^bake .*${anyOf('pizzas? bread loaf rolls buns cakes? cookies muffins')}`;
const OTHER_PAN = pattern`${anyOf('another separate second')} ${anyOf('pan pot skillet saucepan')}`;

/** "… and 50 min in the oven" goes on with the same dish, and so does whatever follows "prep". */
const GOES_ON = pattern`^${anyOf('in on at under oven covered uncovered')}`;
const PREPARING = anyOf('prep(?:ping)? chopping mixing marinating');

/** "Chicken 45 min, rice 20" are two dishes; "fry the chicken, add the rice" is one. */
export function isNewDish(task: Task, wording: Wording, setting: Setting): boolean {
  const earlier = wording.tasks.slice(0, wording.tasks.indexOf(task));
  const cooked = earlier.filter(({ name }) => !/^serve/i.test(name));
  const dishes = cooked.flatMap(({ name }) => dishOf(name) ?? []).map(stem);
  const context = { ...setting, earlier, dishes, lead: wording.leadOf(task) };
  const dish = dishOf(task.name);

  const source = MADE_FROM.get(task.name);
  const isOwnDish = source && dishes.length > 0 && !earlier.some(({ name }) => source.test(name));
  if (OTHER_PAN.test(task.name) || PREHEAT.test(task.name) || isOwnDish) return true;
  if (doughFor(task, earlier)) return false;
  if (!dish) return isOnMenu(task, context);
  if (dishes.includes(stem(dish)) || namesWhatWasBegun(task, context)) return false;
  if (BEGINS_A_DISH.test(task.name) && FULL_STOP.test(context.lead)) return true;
  return COOKS.test(task.name) ? cooksApart(task, context) : !isAction(task.name);
}

/** The step that makes the dough which this one bakes. */
export function doughFor({ name }: Task, earlier: Task[]): Task | undefined {
  if (!BAKES_DOUGH.test(name) || earlier.some((other) => /^bake/i.test(other.name)))
    return undefined;
  return earlier.findLast((other) => UNBAKED.test(other.name));
}

/** A word that we don't know is a dish too, if it is listed among dishes. */
function isOnMenu(task: Task, { earlier, dishes, lead, together, isMeal }: Context): boolean {
  if (GOES_ON.test(task.name) || PREPARING.test(earlier.at(-1)?.name ?? '')) return false;
  if ([...earlier, task].some(({ name }) => isAction(name))) return false;
  return together || (dishes.length > (isMeal ? 0 : 1) && lead !== 'and');
}

/** "Boil water, cook the pasta": the first dish named is what the steps before it were for. */
function namesWhatWasBegun(task: Task, { earlier, dishes, together }: Context): boolean {
  const isAside = !isAction(task.name) && COOKS_BY_ITSELF.test(task.clause.text);
  if (dishes.length > 0 || isAside || (together && earlier.length > 1)) return false;
  return earlier.some(({ name }) => isAction(name)) && !endsWithRestedMeat(earlier);
}

function cooksApart(task: Task, { earlier, lead, together, isShared, isMeal }: Context): boolean {
  if (together || isShared || NEEDS_OWN_POT.test(task.name)) return true;
  if (endsWithRestedMeat(earlier) || (isMeal && FULL_STOP.test(lead))) return true;
  const followsBareDish = earlier.slice(-1).some(({ name }) => dishOf(name) && !isAction(name));
  return (
    followsBareDish ||
    earlier.every(({ name }) => dishOf(name) && (COOKS.test(name) || !isAction(name)))
  );
}

function endsWithRestedMeat(tasks: Task[]): boolean {
  const [cooking = '', last = ''] = tasks.slice(-2).map(({ name }) => name);
  return HEATING_VERB.test(cooking) && /\brest\b/i.test(last);
}

/** A "meanwhile" dish that takes longer than all before it is the one to begin with. */
export function outlastsMain(task: Task, tasks: Task[]): boolean {
  const main = tasks.slice(0, tasks.indexOf(task)).filter(({ name }) => !PREHEAT.test(name));
  const isAnotherDish =
    dishOf(task.name) !== undefined && main.some(({ name, length }) => length && dishOf(name));
  return isAnotherDish && totalSec([task]) > totalSec(main);
}

/** Dishes that are merely listed finish together. Where the user says "meanwhile", that holds. */
export function listsDishes(wording: Wording): boolean {
  const { tasks } = wording;
  if (tasks.some((task) => wording.isTimer(task))) return false;
  const asides = tasks
    .filter((task) => wording.opensAside(task) && !outlastsMain(task, tasks))
    .map(({ track }) => track);
  const dishes = new Set(
    tasks.map(({ track }) => track).filter((track) => !asides.includes(track))
  );
  return tasks.some(({ entry }) => entry) || dishes.size > 1;
}
