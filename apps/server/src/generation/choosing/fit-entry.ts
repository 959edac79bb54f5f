import { randomUUID } from 'node:crypto';
import { planSchedule, scheduleFromOutline } from '@meanwhile/core';
import type { Entry, EntryStep } from '../../catalog/entry';
import { entrySteps } from '../../catalog/entry-outline';
import { anyOf } from '../words/pattern';
import { lengthSec, withRounds } from './adjust-entry';

const MOST_ROUNDS = 24;
const EASING = anyOf('warm-up cool-down');
/** How much of a workout its warm-up and cool-down should take together. */
const EASING_SHARE = { least: 0.15, most: 0.5 };

/** Fits an outline to a length: by its rounds where it has any, then by its other steps. */
export function fitEntry(entry: Entry, wantedSec: number): Entry {
  if (entry.section === 'chores' && runningSec(entry) <= wantedSec) return entry;
  const nearest = entry.repeat.length > 0 ? withRounds(entry, roundsIn(entry, wantedSec)) : entry;
  const repeatedSec = runningSec(scaled(nearest, 0));
  const factor = (wantedSec - repeatedSec) / (runningSec(nearest) - repeatedSec);
  if (!(factor > 0 && factor < Infinity)) return nearest;
  const rounded = scaled(nearest, factor);
  return withLastStepLonger(rounded, wantedSec - runningSec(rounded));
}

function roundsIn(entry: Entry, wantedSec: number): number {
  const withOneSec = runningSec(withRounds(entry, 1));
  const roundSec = runningSec(withRounds(entry, 2)) - withOneSec;
  const easingSec = entry.steps
    .filter(({ id }) => EASING.test(id))
    .reduce((sum, step) => sum + lengthSec(step), 0);
  const moreRounds = Math.round((wantedSec - withOneSec) / roundSec);
  const leftToEaseSec = wantedSec - (withOneSec - easingSec) - moreRounds * roundSec;
  const needsAnother =
    leftToEaseSec > wantedSec * EASING_SHARE.most &&
    leftToEaseSec - roundSec >= wantedSec * EASING_SHARE.least;
  return Math.min(Math.max(1 + moreRounds + Number(needsAnother), 1), MOST_ROUNDS);
}

/** From the step that it opens with: setting up for a two-hour party comes on top. */
function runningSec(entry: Entry): number {
  const steps = entrySteps(entry);
  const header = { title: entry.title, category: 'other' } as const;
  const plan = planSchedule(scheduleFromOutline({ steps }, header, randomUUID));
  const opening = plan.steps[steps.findIndex(({ key }) => key === entry.opensWith)];
  return plan.totalSec - (opening?.startSec ?? 0);
}

function scaled(entry: Entry, factor: number): Entry {
  const repeated = entry.repeat.flatMap((block) => block.steps);
  const opening = entry.steps.findIndex(({ id }) => id === entry.opensWith);
  const unitSec = entry.section === 'workouts' ? 5 : 60;
  const steps = entry.steps.map((step, index) => {
    if (index < opening || repeated.includes(step.id) || cannotBeHurried(step, entry)) return step;
    return { ...step, length: `${Math.round((lengthSec(step) * factor) / unitSec) * unitSec} s` };
  });
  return { ...entry, steps };
}

/** Ovens, machines and drying paint take as long as they take. */
function cannotBeHurried({ uses, handsOn }: EntryStep, { section }: Entry): boolean {
  return uses.length > 0 || (section === 'chores' && !handsOn);
}

function withLastStepLonger(entry: Entry, extraSec: number): Entry {
  const last = entry.steps.at(-1);
  if (!last || lengthSec(last) + extraSec <= 0) return entry;
  return {
    ...entry,
    steps: entry.steps.with(entry.steps.length - 1, {
      ...last,
      length: `${lengthSec(last) + extraSec} s`,
    }),
  };
}
