import fc from 'fast-check';
import { anySchedule, buildSchedule, plannedStarts, roastDinner, timedSamples } from '../../test';
import { planSchedule } from './plan-schedule';

const together = { timing: 'together' } as const;
const anyPlans = anySchedule.map((schedule) => ({
  early: planSchedule({ ...schedule, timing: 'asap' }),
  late: planSchedule({ ...schedule, timing: 'together' }),
}));

test('the sides finish with the roast', () => {
  expect(plannedStarts(roastDinner())).toMatchObject({
    Prep: 0,
    Potatoes: 60,
    Boil: 95,
    Drain: 103,
  });
});

test('sides that share a burner finish one after the other', () => {
  const schedule = buildSchedule(
    {
      Roast: { minutes: 60 },
      Peas: { minutes: 5, uses: ['Burner'] },
      Gravy: { minutes: 10, uses: ['Burner'] },
    },
    together
  );
  expect(plannedStarts(schedule)).toEqual({ Roast: 0, Peas: 45, Gravy: 50 });
});

test('steps that are held back keep their lag', () => {
  const schedule = buildSchedule(
    { Roast: { minutes: 60 }, Mix: { minutes: 5 }, Fry: { minutes: 10, after: ['Mix'], lag: 20 } },
    together
  );
  expect(plannedStarts(schedule)).toMatchObject({ Mix: 25, Fry: 50 });
});

test('a step is held back no further than its longest wait', () => {
  const schedule = buildSchedule(
    {
      Sear: { minutes: 10 },
      Braise: { minutes: 90, after: ['Sear'] },
      Deglaze: { minutes: 3, after: ['Sear'], maxWait: 5 },
    },
    together
  );
  expect(plannedStarts(schedule).Deglaze).toBe(15);
});

test('staggered samples keep their waits', () => {
  expect(planSchedule({ ...timedSamples(12), ...together }).missedWaits).toEqual([]);
});

test('finishing together never takes longer', () => {
  fc.assert(
    fc.property(anyPlans, ({ early, late }) => late.totalSec <= early.totalSec),
    { numRuns: 1000 }
  );
});

test('finishing together never misses more waits', () => {
  fc.assert(
    fc.property(anyPlans, ({ early, late }) => late.missedWaits.length <= early.missedWaits.length),
    { numRuns: 1000 }
  );
});
