import fc from 'fast-check';
import { anySchedule, buildSchedule, roastDinner, stepNamed, timedSamples } from '../../test';
import type { Schedule } from '../schedule';
import { explainStart } from './explain-start';
import { planSchedule } from './plan-schedule';

const reasonFor = (name: string, schedule: Schedule) =>
  explainStart(schedule, planSchedule(schedule), stepNamed(schedule, name).id);

test('a step that waits for nothing starts with the schedule', () => {
  expect(reasonFor('Prep', roastDinner())).toEqual({ kind: 'scheduleStart' });
});

test('of several dependencies, the one that ends last is named', () => {
  const schedule = buildSchedule({
    Rice: { minutes: 15 },
    Curry: { minutes: 40 },
    Serve: { minutes: 2, after: ['Rice', 'Curry'], lag: 1 },
  });
  expect(reasonFor('Serve', schedule)).toEqual({
    kind: 'dependency',
    fromStepId: stepNamed(schedule, 'Curry').id,
    lagSec: 60,
  });
});

test('a full resource is named with the steps that hold it', () => {
  const schedule = buildSchedule({
    Pie: { minutes: 20, uses: ['Oven'] },
    Tart: { minutes: 20, uses: ['Oven'] },
  });
  expect(reasonFor('Tart', schedule)).toEqual({
    kind: 'resource',
    resourceId: schedule.resources[0]?.id,
    holderIds: [stepNamed(schedule, 'Pie').id],
    otherSetting: false,
  });
});

test('a resource with room at another setting is told apart from a full one', () => {
  const schedule = buildSchedule(
    {
      Pie: { minutes: 20, uses: ['Oven'], setting: '180 °C' },
      Rolls: { minutes: 10, uses: ['Oven'], setting: '220 °C' },
    },
    { capacities: { Oven: 2 } }
  );
  expect(reasonFor('Rolls', schedule)).toMatchObject({ kind: 'resource', otherSetting: true });
});

test('a side is held back to finish with the rest', () => {
  expect(reasonFor('Potatoes', roastDinner())).toEqual({ kind: 'finishTogether' });
});

test('a staggered sample is held back for the step that can’t wait', () => {
  const samples = timedSamples(3);
  expect(reasonFor('Add 2', samples)).toEqual({
    kind: 'longestWait',
    forStepId: stepNamed(samples, 'Treat 2').id,
    maxWaitSec: 0,
  });
});

test('finishing together is never the reason while it is switched off', () => {
  fc.assert(
    fc.property(anySchedule, (schedule) =>
      schedule.steps.every(
        ({ name }) => reasonFor(name, { ...schedule, timing: 'asap' }).kind !== 'finishTogether'
      )
    ),
    { numRuns: 300 }
  );
});
