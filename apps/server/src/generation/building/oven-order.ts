import { randomUUID } from 'node:crypto';
import {
  canPlan,
  findProblems,
  MINUTE_SEC,
  type Outline,
  type OutlineStep,
  type OutlineUse,
  OVEN,
  planSchedule,
  scheduleFromOutline,
} from '@meanwhile/core';
import { preheatStep } from '../../catalog/preheat';

const TURN_UP_SEC = 10 * MINUTE_SEC;
const TURN_DOWN_SEC = 5 * MINUTE_SEC;
/** With more temperatures than this, only hottest-first is tried. */
const MOST_TO_PERMUTE = 4;

/**
 * Takes the oven through its temperatures one after another, so that each preheat comes straight
 * before its dishes. The order chosen is the quickest that keeps the dishes of `hotTracks` hot.
 */
export function inOvenOrder(outline: Outline, hotTracks: string[]): Outline {
  const temperatures = [...new Set(outline.steps.flatMap((step) => ovenUse(step)?.setting ?? []))];
  if (temperatures.length < 2) return outline;
  return orders(temperatures.sort().reverse())
    .map((order) => ({ ...outline, steps: linked(outline.steps, order) }))
    .map((option) => ({ option, cost: costOf(option, hotTracks) }))
    .reduce((best, next) => (next.cost < best.cost ? next : best), {
      option: outline,
      cost: Infinity,
    }).option;
}

function orders(temperatures: string[]): string[][] {
  if (temperatures.length < 2 || temperatures.length > MOST_TO_PERMUTE) return [temperatures];
  return temperatures.flatMap((first, index) =>
    orders(temperatures.toSpliced(index, 1)).map((rest) => [first, ...rest])
  );
}

function linked(steps: OutlineStep[], order: string[]): OutlineStep[] {
  return steps.map((step) => {
    const { resource, setting } = ovenUse(step) ?? {};
    if (!setting) return step;
    const stepsAt = (temperature: string): OutlineStep[] =>
      steps.filter(({ uses }) =>
        uses.some((use) => use.resource === resource && use.setting === temperature)
      );
    const previous = order
      .slice(0, order.indexOf(setting))
      .findLast((other) => stepsAt(other).length > 0);
    const preheatKey = preheatStep(setting).key;
    const awaits = (key: string): boolean => step.after.some((link) => link.key === key);
    if (!previous || awaits(preheatKey)) return step;

    const links = stepsAt(previous)
      .filter(({ key, track }) => track !== OVEN && !awaits(key))
      .map(({ key }) => ({ key }));
    const after = [...step.after, ...links];
    return { ...step, after, ...(step.key === preheatKey && change(previous, setting)) };
  });
}

function change(from: string, to: string): Partial<OutlineStep> {
  return Number.parseInt(to, 10) > Number.parseInt(from, 10)
    ? { durationSec: TURN_UP_SEC }
    : { durationSec: TURN_DOWN_SEC, name: `Turn the oven down to ${to}` };
}

/** The length of the whole, plus how long hot dishes stand and steps overrun their waits. */
function costOf(outline: Outline, hotTracks: string[]): number {
  const header = { title: 'Meal', category: 'cooking', timing: 'together' } as const;
  const schedule = scheduleFromOutline(outline, header, randomUUID);
  if (!canPlan(findProblems(schedule))) return Infinity;
  const { totalSec, steps, missedWaits } = planSchedule(schedule);
  const standing = hotTracks.map((track) => {
    const lastBake = outline.steps.findLastIndex((step) => step.track === track && ovenUse(step));
    return totalSec - (steps[lastBake]?.endSec ?? totalSec);
  });
  return [...standing, ...missedWaits.map(({ waitSec }) => waitSec)].reduce(
    (a, b) => a + b,
    totalSec
  );
}

function ovenUse({ uses }: OutlineStep): OutlineUse | undefined {
  return uses.find(({ resource }) => resource.startsWith(OVEN));
}
