import fc from 'fast-check';
import { buildSchedule } from './build-schedule';

const sometimes = <Value>(value: fc.Arbitrary<Value>) =>
  fc.oneof({ arbitrary: fc.constant(undefined), weight: 3 }, { arbitrary: value, weight: 1 });

const anyStep = fc.record({
  minutes: fc.nat(30),
  track: fc.constantFrom('A', 'B', 'C'),
  stepsBack: fc.uniqueArray(fc.integer({ min: 1, max: 6 }), { maxLength: 3 }),
  lag: sometimes(fc.nat(10)),
  maxWait: sometimes(fc.nat(10)),
  variable: fc.boolean(),
  manual: sometimes(fc.constant(true)),
  uses: fc.subarray(['Oven', 'Hands']),
  amount: fc.integer({ min: 1, max: 2 }),
  setting: sometimes(fc.constantFrom('hot', 'warm')),
  priority: fc.nat(20),
});

/** Any valid schedule of up to 14 steps, with every field in play and `order` shuffled. */
export const anySchedule = fc
  .record({
    steps: fc.array(anyStep, { minLength: 1, maxLength: 14, size: 'max' }),
    timing: fc.constantFrom('asap', 'together'),
  })
  .map(({ steps, timing }) => {
    const named = steps.map((step, index) => {
      const earlier = step.stepsBack.filter((back) => back <= index);
      return [`Step ${index}`, { ...step, after: earlier.map((back) => `Step ${index - back}`) }];
    });
    const schedule = buildSchedule(Object.fromEntries(named), {
      timing,
      capacities: { Oven: 2, Hands: 3 },
    });
    schedule.steps.forEach((step, index) => {
      step.order = (steps[index]?.priority ?? 0) * steps.length + index;
    });
    return schedule;
  });
