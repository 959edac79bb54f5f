import { MINUTE_SEC, type OutlineStep, OVEN } from '@meanwhile/core';

const PREHEAT_SEC = 15 * MINUTE_SEC;

/** Adds one preheat for each oven temperature, shared by every dish that goes in at it. */
export function withPreheats(steps: OutlineStep[]): OutlineStep[] {
  const firstBakes = firstTimesInOven(steps);
  const heated = new Set<string>();
  const result: OutlineStep[] = [];

  for (const step of steps) {
    const temperature = ovenTemperature(step);
    if (!temperature || !firstBakes.has(step)) {
      result.push(step);
      continue;
    }
    const preheat = preheatStep(temperature);
    result.push({ ...step, after: [...step.after, { key: preheat.key }] });
    if (!heated.has(temperature)) result.splice(placeForPreheat(result), 0, preheat);
    heated.add(temperature);
  }
  return result;
}

function ovenTemperature({ uses }: OutlineStep): string | undefined {
  return uses.find((use) => use.resource === OVEN)?.setting;
}

/** Once a dish has been in the oven, its own directions say when to turn it up or down. */
function firstTimesInOven(steps: OutlineStep[]): Set<OutlineStep> {
  const firstBakes = new Set<OutlineStep>();
  const ovenIsOn = new Set<string>();
  for (const step of steps) {
    if (step.after.some((link) => ovenIsOn.has(link.key))) {
      ovenIsOn.add(step.key);
    } else if (ovenTemperature(step)) {
      ovenIsOn.add(step.key);
      firstBakes.add(step);
    }
  }
  return firstBakes;
}

/** Ahead of the last preparation for the bake that ends `steps`, and of any that can't wait. */
function placeForPreheat(steps: OutlineStep[]): number {
  const canWait = (step: OutlineStep): boolean =>
    step.after.every((link) => link.maxWaitSec === undefined);
  return Math.max(0, steps.slice(0, -1).findLastIndex(canWait));
}

export function preheatStep(temperature: string): OutlineStep {
  return {
    key: `preheat ${temperature}`,
    name: `Preheat the oven to ${temperature}`,
    track: OVEN,
    durationSec: PREHEAT_SEC,
    variable: false,
    manualStart: true,
    after: [],
    uses: [{ resource: OVEN, amount: 1, setting: temperature }],
  };
}
