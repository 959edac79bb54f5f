import { LIMITS, type Problem } from '../schedule';

export const FEWEST_TIMES = 2;
export const NO_STEPS_CHOSEN: Problem = { code: 'empty', field: 'steps', items: [] };

/** Refuses a count before any copy is made, so that a huge one costs nothing. */
export function repeatCountProblems(times: number, stepsAfterwards: number): Problem[] {
  if (!Number.isInteger(times)) return [{ code: 'malformed', field: 'times', items: [] }];
  if (times < FEWEST_TIMES) {
    return [{ code: 'tooSmall', field: 'times', items: [], limit: FEWEST_TIMES }];
  }
  if (stepsAfterwards > LIMITS.steps) return [tooMany('steps')];
  return [];
}

export function tooMany(field: 'steps' | 'tracks'): Problem {
  return { code: 'tooMany', field, items: [], limit: LIMITS[field] };
}
