import { MINUTE_SEC, type OutlineStep, OVEN, PREHEAT_SEC } from '@meanwhile/core';
import { leadLinks } from './lead-links';

/** The longest step that the oven is switched on ahead of. */
const LONGEST_IDLE_SEC = 30 * MINUTE_SEC;

/** Adds one preheat for each oven temperature, shared by every dish that goes in at it. */
export function withPreheats(steps: OutlineStep[]): OutlineStep[] {
  const firstBakes = firstTimesInOven(steps);
  const result: OutlineStep[] = [];

  for (const step of steps) {
    const temperature = ovenTemperature(step);
    if (!temperature || !firstBakes.includes(step)) {
      result.push(step);
      continue;
    }
    const preheat = preheatStep(temperature);
    result.push({ ...step, after: [...step.after, { key: preheat.key }] });

    const sharers = firstBakes.filter((bake) => ovenTemperature(bake) === temperature);
    if (step !== sharers[0]) continue;
    // Finishing together times a shared preheat. A link would drag one dish ahead of the others.
    if (sharers.length === 1) preheat.after = leadLinks(steps, step, PREHEAT_SEC);
    result.splice(placeFor(preheat, result.slice(0, -1)), 0, preheat);
  }
  return result;
}

function ovenTemperature({ uses }: OutlineStep): string | undefined {
  return uses.find((use) => use.resource === OVEN)?.setting;
}

/** Once a dish has been in the oven, its own directions say when to turn it up or down. */
function firstTimesInOven(steps: OutlineStep[]): OutlineStep[] {
  const firstBakes: OutlineStep[] = [];
  const ovenIsOn = new Set<string>();
  for (const step of steps) {
    if (step.after.some((link) => ovenIsOn.has(link.key))) {
      ovenIsOn.add(step.key);
    } else if (ovenTemperature(step)) {
      ovenIsOn.add(step.key);
      firstBakes.push(step);
    }
  }
  return firstBakes;
}

/** Ahead of the last preparation and of any that can't wait, but behind every long one. */
function placeFor(preheat: OutlineStep, preparations: OutlineStep[]): number {
  const canWait = (step: OutlineStep): boolean =>
    step.after.every((link) => link.maxWaitSec === undefined);
  const comesFirst = (step: OutlineStep): boolean =>
    step.durationSec > LONGEST_IDLE_SEC || preheat.after.some((link) => link.key === step.key);
  return Math.max(preparations.findLastIndex(canWait), preparations.findLastIndex(comesFirst) + 1);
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
