import { lookUp, MINUTE_SEC, type OutlineLink, type OutlineStep } from '@meanwhile/core';

/** Starting this much too early does no harm, and spares the schedule a lag. */
const LEEWAY_SEC = 15 * MINUTE_SEC;

/** What a new step should follow, to start about `leadSec` before `target` can. */
export function leadLinks(
  steps: OutlineStep[],
  target: OutlineStep,
  leadSec: number
): OutlineLink[] {
  let earlySec = -leadSec;
  for (const step of longestChainBack(steps, target)) {
    // Counting on a step's least length keeps an early Done from waiting for the lag.
    const leastSec = step.minSec ?? step.durationSec;
    const endIsUncertain = step.durationSec - leastSec > LEEWAY_SEC;
    if (endIsUncertain) return [{ key: step.key }];

    earlySec += leastSec;
    if (earlySec >= 0) return linksInto(step, earlySec);
  }
  return [];
}

/** Links that start a step `offsetSec` into another. */
function linksInto({ key, after }: OutlineStep, offsetSec: number): OutlineLink[] {
  if (offsetSec <= LEEWAY_SEC) return after.map((link) => ({ key: link.key }));
  // A lag counts from the end of a step, and nothing ends before a first step.
  if (after.length === 0) return [{ key }];
  return after.map((link) => ({ key: link.key, lagSec: offsetSec }));
}

/** The steps that decide when `target` can start, the latest first. */
function longestChainBack(steps: OutlineStep[], target: OutlineStep): OutlineStep[] {
  const chainsFrom = new Map<string, OutlineStep[]>();
  const chainBefore = ({ after }: OutlineStep): OutlineStep[] =>
    after.map(({ key }) => lookUp(chainsFrom, key)).reduce(longer, []);

  for (const step of steps.slice(0, steps.indexOf(target))) {
    chainsFrom.set(step.key, [step, ...chainBefore(step)]);
  }
  return chainBefore(target);
}

function longer(a: OutlineStep[], b: OutlineStep[]): OutlineStep[] {
  return lengthSec(a) > lengthSec(b) ? a : b;
}

function lengthSec(chain: OutlineStep[]): number {
  return chain.reduce((sum, step) => sum + step.durationSec, 0);
}
