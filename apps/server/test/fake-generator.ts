import { buildSchedule } from '@meanwhile/core/test';
import type { Attempt, ScheduleGenerator } from '../src/generation/generator';

export function twoTrackAttempt(): Attempt {
  const schedule = buildSchedule({
    Roast: { minutes: 60, track: 'Chicken' },
    Boil: { minutes: 10, track: 'Beans' },
    Serve: { minutes: 5, track: 'Chicken', after: ['Roast', 'Boil'] },
  });
  return { ok: true, draft: { schedule, assumptions: [], unrecognised: [] } };
}

/** Answers every prompt with the same two-track schedule. */
export const fakeGenerator: ScheduleGenerator = { draft: async () => twoTrackAttempt() };
