import type { GenerateReply } from '@meanwhile/contracts';
import type { Problem } from '@meanwhile/core';

/** What a generator proposes, before it is validated and optimized. */
export type Draft = GenerateReply & {
  /** How long the user wants the whole to take. No step is ever shortened to meet it. */
  wantedSec?: number;
  /** The step that the start anchor is the time of, where others come before it. */
  anchoredStepId?: string;
  /** The step that `wantedSec` counts from, where setting up comes before it. */
  openingStepId?: string;
  /** The last step of each dish that is served hot. */
  servedHotIds?: string[];
};

export type Attempt =
  | { ok: true; draft: Draft }
  | { ok: false; faults: string[]; problems?: Problem[] };

export type Brief = {
  prompt: string;
  /** What was wrong with the first attempt; empty on the first attempt itself. */
  faults: string[];
  /** Aborts when there is no time left to wait for a model. */
  deadline: AbortSignal;
};

export type ScheduleGenerator = {
  draft(brief: Brief): Promise<Attempt>;
};

/** An attempt that broke the rules of a schedule, with each problem in words for a model. */
export function invalidAttempt(problems: Problem[]): Attempt {
  const faults = problems.map(({ code, field, items, limit }) => {
    const names = items.map(({ name }) => `"${name}"`);
    return [`${field}: ${code}`, ...names, ...(limit ? [`the limit is ${limit}`] : [])].join(', ');
  });
  return { ok: false, faults, problems };
}
