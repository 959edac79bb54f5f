import fc from 'fast-check';
import type { Schedule } from '../src/schedule';
import { buildSchedule } from './build-schedule';

const CAPACITIES = { Hands: 2, Oven: 2, Burner: 4, Mixer: 1 };

const anyStep = fc.record({
  minutes: fc.integer({ min: 1, max: 30 }),
  stepsBack: fc.integer({ min: 1, max: 40 }),
  variable: fc.constantFrom(true, false, false),
  manual: fc.constantFrom(true, false, false, false),
  uses: fc.subarray(Object.keys(CAPACITIES), { maxLength: 1 }),
});

/** A busy schedule: each step follows the one before it in its track, and one from elsewhere. */
export function largeSchedule({ steps = 300, tracks = 20, seed = 1 } = {}) {
  const named = fc.sample(fc.noBias(anyStep), { numRuns: steps, seed }).map((step, index) => {
    const earlier = [...new Set([index - tracks, index - step.stepsBack])].filter((n) => n >= 0);
    const after = earlier.map((n) => `Step ${n + 1}`);
    return [`Step ${index + 1}`, { ...step, after, track: `Track ${(index % tracks) + 1}` }];
  });
  return buildSchedule(Object.fromEntries(named), {
    title: `${steps} steps`,
    capacities: CAPACITIES,
  });
}

/** Gives every fifth step a longest wait of ten minutes, and every other step a setting. */
export function withWaitsAndSettings(schedule: Schedule): Schedule {
  const settings = ['hot', undefined, 'warm', undefined];
  const steps = schedule.steps.map((step, index) => ({
    ...step,
    dependencies: step.dependencies.map((link, place) =>
      index % 5 === 0 && place === 0 ? { ...link, maxWaitSec: 600 } : link
    ),
    resources: step.resources.map((use) => ({ ...use, setting: settings[index % 4] })),
  }));
  return { ...schedule, steps };
}
