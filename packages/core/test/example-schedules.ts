import { buildSchedule, type StepShorthand } from './build-schedule';

/** A roast and two sides that finish together, with two oven shelves. */
export function roastDinner() {
  return buildSchedule(
    {
      Prep: { minutes: 15 },
      Roast: { minutes: 75, after: ['Prep'], uses: ['Oven'] },
      Rest: { minutes: 15, after: ['Roast'] },
      Potatoes: { minutes: 45, uses: ['Oven'] },
      Boil: { minutes: 8 },
      Drain: { minutes: 2, after: ['Boil'] },
    },
    { timing: 'together', capacities: { Oven: 2 } }
  );
}

/** Samples that one person must each treat for exactly ten minutes. */
export function timedSamples(count: number) {
  const steps: Record<string, StepShorthand> = {};
  for (let n = 1; n <= count; n += 1) {
    steps[`Add ${n}`] = { minutes: 1, uses: ['Hands'] };
    steps[`Treat ${n}`] = { minutes: 10, after: [`Add ${n}`], maxWait: 0 };
    steps[`Lyse ${n}`] = { minutes: 3, after: [`Treat ${n}`], maxWait: 0, uses: ['Hands'] };
  }
  return buildSchedule(steps);
}
