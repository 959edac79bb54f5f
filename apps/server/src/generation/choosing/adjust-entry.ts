import { HOUR_SEC, readLength } from '@meanwhile/core';
import type { Entry, EntryStep } from '../../catalog/entry';
import type { StepLength } from '../request';
import { countShared, stemsOf } from '../words/words';

/** The steps whose names have most of these words. */
export function stepsNamed({ steps }: Entry, words: string): EntryStep[] {
  const wanted = stemsOf(words);
  const scores = steps.map(({ id, name, uses }) =>
    countShared(wanted, stemsOf([id, name, ...uses].join(' ')))
  );
  const best = Math.max(...scores, Math.ceil(wanted.length / 2), 1);
  return steps.filter((_step, index) => scores[index] === best);
}

/** The entry with the user's length for the step that they name, if it has one of that name. */
export function withStatedLength(
  entry: Entry,
  name: string,
  length: StepLength
): Entry | undefined {
  const named = stepsNamed(entry, name.replace(/ (?:at|in|on|instead) .*/, ''));
  const longestSec = Math.max(...named.map(lengthSec));
  const meant = named.filter((step) => lengthSec(step) === longestSec);
  if (meant.length === 0) return undefined;

  const { durationSec, minSec, maxSec } = length;
  const isOvernight = durationSec >= 8 * HOUR_SEC;
  const reword = (text: string): string => (isOvernight ? text : text.replace(/ overnight\b/i, ''));
  const stated = minSec && maxSec ? `${minSec} to ${maxSec} s` : `${durationSec} s`;
  const steps = entry.steps.map((step) =>
    meant.includes(step)
      ? {
          ...step,
          name: reword(step.name),
          text: `${reword(step.text)} You asked for: ${name}.`,
          length: stated,
        }
      : step
  );
  return { ...entry, steps };
}

/** What waited for a dropped step waits for whatever that one waited for. */
export function withoutSteps(entry: Entry, dropped: EntryStep[]): Entry {
  const repeated = entry.repeat.flatMap((block) => block.steps);
  const steps = dropped
    .filter(({ id }) => !repeated.includes(id))
    .reduce((kept, { id }) => {
      const inherited = kept.find((step) => step.id === id)?.after ?? [];
      return kept
        .filter((step) => step.id !== id)
        .map((step) => ({
          ...step,
          after: [...new Set(step.after.flatMap((other) => (other === id ? inherited : other)))],
        }));
    }, entry.steps);
  return { ...entry, steps };
}

/** The repeated block that takes the longest: a workout's main set. */
function mainBlock(entry: Entry): Entry['repeat'][number] | undefined {
  const blockSec = (block: Entry['repeat'][number]): number =>
    block.times * roundSec(entry, block.steps);
  return entry.repeat.toSorted((a, b) => blockSec(b) - blockSec(a))[0];
}

export function withRounds(entry: Entry, times: number): Entry {
  const usual = mainBlock(entry)?.times;
  const repeat = entry.repeat.map((block) => (block.times === usual ? { ...block, times } : block));
  return { ...entry, repeat, makes: undefined };
}

function roundSec({ steps }: Entry, ids: string[]): number {
  return steps.reduce((sum, step) => sum + (ids.includes(step.id) ? lengthSec(step) : 0), 0);
}

export function lengthSec(step: EntryStep): number {
  return readLength(step.length).durationSec;
}
