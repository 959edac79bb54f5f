import {
  capitalised,
  FIRST_TRACK,
  HANDS,
  lookUp,
  type Outline,
  type OutlineLink,
  type OutlineStep,
  type OutlineUse,
  readLength,
} from '@meanwhile/core';
import type { Entry, EntryStep } from './entry';
import { waitsForStart } from './manual-start';
import { withPreheats } from './preheat';
import { SECTION_TRAITS } from './sections';
import { unrollRepeats } from './unroll-repeats';

/** An entry made on its own. */
export function entryOutline(entry: Entry): Outline {
  return { steps: withPreheats(entrySteps(entry)) };
}

/** An entry's steps without a preheat, so that several dishes can share one from `withPreheats`. */
export function entrySteps(entry: Entry): OutlineStep[] {
  const steps = unrollRepeats(entry);
  const stepsById = new Map(steps.map((step) => [step.id, step]));
  const { runsByTheClock } = SECTION_TRAITS[entry.section];

  return steps.map((step) => {
    const { guessed: _guessed, ...length } = readLength(step.length);
    const before = step.after.map((id) => lookUp(stepsById, id));
    return {
      key: step.id,
      name: step.name,
      notes: step.text,
      track: step.track ?? FIRST_TRACK,
      ...length,
      manualStart: !runsByTheClock && waitsForStart(step, before),
      after: linksOf(step),
      uses: usesOf(step),
    };
  });
}

function linksOf({ after, within }: EntryStep): OutlineLink[] {
  return after.map((key, index) =>
    within && index === 0 ? { key, maxWaitSec: readLength(within).durationSec } : { key }
  );
}

function usesOf({ handsOn, uses }: EntryStep): OutlineUse[] {
  const equipment = uses.map(readUse);
  return handsOn ? [{ resource: HANDS, amount: 1 }, ...equipment] : equipment;
}

function readUse(use: string): OutlineUse {
  const [name = use, setting] = use.split(' at ');
  const resource = capitalised(name);
  return setting ? { resource, amount: 1, setting } : { resource, amount: 1 };
}
