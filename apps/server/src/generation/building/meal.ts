import { BURNER, HANDS, MINUTE_SEC, type Outline, type OutlineStep, OVEN } from '@meanwhile/core';
import type { Request } from '../request';
import { inWords } from '../words/words';
import { inOvenOrder } from './oven-order';

const QUICK_DISH_SEC = 12 * MINUTE_SEC;

/** Makes several of the catalogue's dishes work as one meal. */
export function asMeal(outline: Outline, { tasks }: Request): Outline {
  const dishes = tasks.flatMap(({ entry }) => (entry?.role ? entry : []));
  if (dishes.length < 2) return outline;
  const isOrderedByUser = tasks.some(({ after }) => after.length > 0);
  const steps = isOrderedByUser ? outline.steps : withQuickDishesLast(outline.steps);
  const hotTracks = dishes.filter(({ role }) => role !== 'dessert').map(({ title }) => title);
  return inOvenOrder({ ...outline, steps }, hotTracks);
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
