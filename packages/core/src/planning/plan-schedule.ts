import { lookUp, type Schedule } from '../schedule';
import { finishTogether } from './finish-together';
import { findMissedWaits } from './missed-waits';
import { placeTasks } from './place-tasks';
import { placingOrder } from './placing-order';
import type { Plan } from './plan';
import { lastEndSec, toTasks } from './task';

/** When every step starts and ends. Ask `canPlan` first about a draft that may have problems. */
export function planSchedule(schedule: Schedule): Plan {
  const order = placingOrder(toTasks(schedule));
  placeTasks(order, schedule.resources);
  if (schedule.timing === 'together') finishTogether(order, schedule.resources);

  const tasksByStep = new Map(order.map((task) => [task.step, task]));
  const steps = schedule.steps.map((step) => {
    const { startSec, endSec } = lookUp(tasksByStep, step);
    return { stepId: step.id, startSec, endSec };
  });
  return { totalSec: lastEndSec(order), steps, missedWaits: findMissedWaits(schedule, steps) };
}
