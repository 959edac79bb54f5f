import {
  type Dependency,
  formatEstimate,
  formatLength,
  LIMITS,
  type MissedWait,
  type Problem,
  type Resource,
  type ResourceUse,
  type Schedule,
  type Step,
} from '@meanwhile/core';
import { t } from '.';
import { nameById } from './names';
import { describeProblem } from './problems';

const MOST_LINES = 3;
const REPEATED_UNIT = /^(\d+) (\w+)(–\d+ \2)$/;

type StepLength = Pick<Step, 'durationSec' | 'variable' | 'minSec' | 'maxSec'>;

/** Short facts in a line, without those that don't apply. */
export function joinFacts(facts: (string | false | undefined)[]): string {
  return facts.filter(Boolean).join(' · ');
}

/** A line for each of the first few, then how many more there are. */
export function firstFew<Item>(items: Item[], describe: (item: Item) => string): string {
  const lines = items.slice(0, MOST_LINES).map(describe);
  const count = items.length - lines.length;
  if (count > 0) lines.push(t('common.andMore', { count }));
  return lines.join('\n');
}

/** The error to show under a field, out of the problems of its step, track or resource. */
export function errorAt(problems: Problem[], ...fields: string[]): string | undefined {
  const problem = problems.find(({ field }) => fields.includes(field));
  return problem && describeProblem(problem);
}

export function describeLimit(field: 'steps' | 'tracks' | 'resources'): string {
  return describeProblem({ code: 'tooMany', field, items: [], limit: LIMITS[field] });
}

export function describeLength({ durationSec, variable }: StepLength): string {
  if (variable) return t('common.estimate', { length: formatEstimate(durationSec) });
  return durationSec === 0 ? t('common.milestone') : formatLength(durationSec);
}

/** Whether the estimate is only the middle of a range. */
export function isRange(length: StepLength): length is Required<StepLength> {
  const { durationSec, variable, minSec, maxSec } = length;
  if (!variable || minSec === undefined || maxSec === undefined) return false;
  return minSec < maxSec && durationSec === Math.round((minSec + maxSec) / 2);
}

/** "30–35 min" for a range, and otherwise the length. */
export function describeLengthOrRange(length: StepLength): string {
  if (!isRange(length)) return describeLength(length);
  const range = `${formatLength(length.minSec)}–${formatLength(length.maxSec)}`;
  return range.replace(REPEATED_UNIT, '$1$3');
}

/** "Oven", "2 × Burner" or "Oven 180 °C". */
export function describeUse(
  { resourceId, amount, setting }: ResourceUse,
  resources: Resource[]
): string {
  const name = nameById(resources, resourceId);
  const counted = amount === 1 ? name : t('common.several', { amount, name });
  return setting ? `${counted} ${setting}` : counted;
}

/** "Turkey · Oven 180 °C". The track is left out if it is the only one, or is named "Oven" too. */
export function describeTrackAndUses(step: Step, { tracks, resources }: Schedule): string {
  const track = nameById(tracks, step.trackId);
  const isRepeated = step.resources.some((use) => nameById(resources, use.resourceId) === track);
  const uses = step.resources.map((use) => describeUse(use, resources));
  return joinFacts([tracks.length > 1 && !isRepeated && track, ...uses]);
}

export function describeLongestWait(maxWaitSec: number): string {
  if (maxWaitSec === 0) return t('timing.longestWait.straightAway');
  return t('timing.longestWait.within', { length: formatLength(maxWaitSec) });
}

/** A dependency's lag and longest wait, or nothing if it has neither. */
export function describeWaits({ lagSec, maxWaitSec }: Dependency): string | undefined {
  const waits = joinFacts([
    lagSec > 0 && t('editor.dependencies.lagged', { length: formatLength(lagSec) }),
    maxWaitSec !== undefined && describeLongestWait(maxWaitSec),
  ]);
  return waits || undefined;
}

export function describeMissedWait(wait: MissedWait, { steps }: Schedule): string {
  return t(wait.maxWaitSec === 0 ? 'timing.missed.straightAway' : 'timing.missed.within', {
    name: nameById(steps, wait.stepId),
    earlier: nameById(steps, wait.fromStepId),
    limit: formatLength(wait.maxWaitSec),
    wait: formatLength(wait.waitSec),
  });
}
