import { lookUp, type Schedule } from '../schedule';
import { placingOrder } from './placing-order';
import type { TimedStep } from './plan';
import type { Task } from './task';
import { timedTasks } from './timed-tasks';

type Chain = { lengthSec: number; stepIds: string[] };

const NO_CHAIN: Chain = { lengthSec: 0, stepIds: [] };

/** The ids, first to last, of the line of dependencies whose steps and lags take longest. */
export function longestChain(schedule: Schedule, timedSteps: readonly TimedStep[]): string[] {
  const chainsTo = new Map<Task, Chain>();
  for (const task of placingOrder(timedTasks(schedule, timedSteps))) {
    const before = longest(
      task.dependencies.map((link) => {
        const { lengthSec, stepIds } = lookUp(chainsTo, link.task);
        return { lengthSec: lengthSec + link.lagSec, stepIds };
      })
    );
    chainsTo.set(task, {
      lengthSec: before.lengthSec + task.durationSec,
      stepIds: before.stepIds.concat(task.step.id),
    });
  }
  return longest([...chainsTo.values()]).stepIds;
}

/** A tie goes to the later chain, so that a closing milestone is part of it. */
function longest(chains: Chain[]): Chain {
  return chains.reduce(
    (best, chain) => (chain.lengthSec >= best.lengthSec ? chain : best),
    NO_CHAIN
  );
}
