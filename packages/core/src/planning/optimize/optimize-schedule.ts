import { lookUp, type Schedule } from '../../schedule';
import { placingOrder } from '../placing-order';
import type { Plan } from '../plan';
import { planSchedule } from '../plan-schedule';
import { type Task, toTasks } from '../task';
import { seededRandom } from './random';
import { Search } from './search';

export type OptimizeOptions = {
  /** The most passes to make, forward or backward. */
  tries: number;
  seed: number;
  /** Asked before every try, so the caller can yield and show progress. `false` stops. */
  keepGoing?: (triesDone: number) => boolean | Promise<boolean>;
};

/**
 * Searches for a better order of the steps, and changes nothing else. Gives the best found when it
 * ends or is stopped, or the very same schedule if none is better.
 */
export async function optimizeSchedule(
  schedule: Schedule,
  { tries, seed, keepGoing = () => true }: OptimizeOptions
): Promise<Schedule> {
  const plan = planSchedule(schedule);
  const search = new Search(placingOrder(toTasks(schedule)), {
    resources: schedule.resources,
    tries,
    allowedMisses: plan.missedWaits.length,
    random: seededRandom(seed),
  });
  while (!search.isOver && (await keepGoing(search.triesDone))) search.tryOnce();

  if (!search.best) return schedule;
  const optimized = withOrder(schedule, search.best.order);
  return isBetter(planSchedule(optimized), plan) ? optimized : schedule;
}

function withOrder(schedule: Schedule, order: Task[]): Schedule {
  const places = new Map(order.map((task, place) => [task.step, place]));
  const steps = schedule.steps.map((step) => ({ ...step, order: lookUp(places, step) }));
  return { ...schedule, steps };
}

/** Better in length or in missed waits, and worse in neither. */
function isBetter(plan: Plan, than: Plan): boolean {
  const savedSec = than.totalSec - plan.totalSec;
  const savedWaits = than.missedWaits.length - plan.missedWaits.length;
  return savedSec >= 0 && savedWaits >= 0 && (savedSec > 0 || savedWaits > 0);
}
