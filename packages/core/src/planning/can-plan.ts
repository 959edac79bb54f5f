import type { Problem } from '../schedule';

const FIELDS_THAT_PLANNING_READS = new Set([
  'id',
  'steps',
  'durationSec',
  'dependencies',
  'lagSec',
  'maxWaitSec',
  'resources',
  'amount',
  'capacity',
]);

/** Whether a draft with these problems still has a plan: an empty name does, a cycle doesn't. */
export function canPlan(problems: readonly Problem[]): boolean {
  return !problems.some((problem) => FIELDS_THAT_PLANNING_READS.has(problem.field));
}
