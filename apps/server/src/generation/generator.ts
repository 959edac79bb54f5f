import type { GenerateReply } from '@meanwhile/contracts';

/** What a generator proposes, before it is validated and optimized. */
export type Draft = GenerateReply & {
  /** How long the user wants the whole to take. No step is ever shortened to meet it. */
  wantedSec?: number;
};

export type Attempt = { ok: true; draft: Draft } | { ok: false; faults: string[] };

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
