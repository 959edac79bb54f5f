import { BURNER, HANDS, MINUTE_SEC, type Outline, type OutlineStep, OVEN } from '@meanwhile/core';
import type { Entry } from '../../catalog/entry';
import type { Remarks, Request, Task } from '../request';
import { inSentence, inWords } from '../words/words';
import { inOvenOrder } from './oven-order';

const QUICK_DISH_SEC = 12 * MINUTE_SEC;
const TOLERATED_DEGREES = 20;

/** Makes several of the catalogue's dishes work as one meal. */
export function asMeal(outline: Outline, { tasks }: Request, remarks: Remarks): Outline {
  const dishes = tasks.flatMap(({ entry }) => (entry?.role ? entry : []));
  if (dishes.length < 2) return outline;
  const isOrderedByUser = tasks.some(({ after }) => after.length > 0);
  const steps = isOrderedByUser
    ? outline.steps
    : withQuickDishesLast(withColdDishesFirst(outline.steps, dishes));
  const hotTracks = dishes.filter(({ role }) => role !== 'dessert').map(({ title }) => title);
  const sides = dishes.filter(({ role }) => role === 'side').map(({ title }) => title);
  return inOvenOrder({ ...outline, steps: withRoastSidesLeftIn(steps, sides, remarks) }, hotTracks);
}

/** Roast vegetables take a slightly hotter oven, and so needn't come out early for another side. */
function withRoastSidesLeftIn(
  steps: OutlineStep[],
  sides: string[],
  { assumptions }: Remarks
): OutlineStep[] {
  const hottest = Math.max(...steps.filter(({ track }) => sides.includes(track)).map(degreesOf));
  return steps.map((step) => {
    const rise = hottest - degreesOf(step);
    const isRoastSide = sides.includes(step.track) && step.name.startsWith('Roast');
    if (!isRoastSide || rise === 0 || rise > TOLERATED_DEGREES) return step;
    assumptions.push(
      `Left the ${inSentence(step.track)} in as the oven goes up to ${hottest} °C. Check early.`
    );
    return { ...step, uses: step.uses.map(({ resource, amount }) => ({ resource, amount })) };
  });
}

function degreesOf(step: OutlineStep): number {
  return Number.parseInt(step.uses.find(({ resource }) => resource === OVEN)?.setting ?? '0', 10);
}

/** Scrambled eggs would fit an early gap, and then go cold while the cook fries the pancakes. */
function withQuickDishesLast(steps: OutlineStep[]): OutlineStep[] {
  const longJobs = steps
    .filter((step) => uses(step, HANDS) && uses(step, BURNER) && step.durationSec > QUICK_DISH_SEC)
    .map(({ key }) => ({ key }));
  return steps.map((step) => {
    const dish = steps.filter(({ track }) => track === step.track);
    const isQuick = dish.reduce((sum, { durationSec }) => sum + durationSec, 0) <= QUICK_DISH_SEC;
    const startsCooking = step === dish.find((other) => uses(other, BURNER));
    return isQuick && startsCooking && uses(step, HANDS)
      ? { ...step, after: [...step.after, ...longJobs] }
      : step;
  });
}

/** A dip or a salad is made before the cook is tied to the hob for the end of the main. */
function withColdDishesFirst(steps: OutlineStep[], dishes: Entry[]): OutlineStep[] {
  const stepsOf = ({ title }: Entry): OutlineStep[] => steps.filter(({ track }) => track === title);
  const coldJobs = dishes
    .filter(({ tags }) => tags.includes('no-cook'))
    .flatMap((dish) => stepsOf(dish).findLast((step) => uses(step, HANDS)) ?? [])
    .map(({ key }) => ({ key }));
  const lastMinuteJobs = dishes
    .filter(({ role }) => role === 'main')
    .flatMap((dish) => stepsOf(dish).slice(-2))
    .filter((step) => uses(step, HANDS) && uses(step, BURNER));
  return steps.map((step) =>
    lastMinuteJobs.includes(step) ? { ...step, after: [...step.after, ...coldJobs] } : step
  );
}

/** The mains and sides that come off the heat in their last steps, and aren't left to cool. */
export function servedHot({ tasks, together }: Request): Task[] {
  return tasks.filter(
    ({ entry }) =>
      together &&
      (entry?.role === 'main' || entry?.role === 'side') &&
      entry.steps.slice(-3).some((step) => step.uses.length > 0) &&
      entry.kind !== 'salad' &&
      !entry.steps.slice(-2).some(({ name }) => /\b(?:cool|chill)\b/i.test(name))
  );
}

export function assumedKitchen({ tasks, equipment }: Request, steps: OutlineStep[]): string[] {
  const assumed = Object.entries({ [HANDS]: 'one cook', [OVEN]: 'one oven with two shelves' })
    .filter(([resource]) => steps.some((step) => uses(step, resource)))
    .filter(([resource]) => !equipment.some(({ name }) => name === resource))
    .map(([, words]) => words);
  const isMeal = tasks.filter(({ entry }) => entry?.role).length > 1;
  return isMeal && assumed.length > 0 ? [`Planned for ${inWords(assumed)}.`] : [];
}

function uses(step: OutlineStep, resource: string): boolean {
  return step.uses.some((use) => use.resource === resource);
}
