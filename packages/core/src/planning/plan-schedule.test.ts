import fc from 'fast-check';
import {
  anySchedule,
  buildSchedule,
  planFaults,
  plannedMinutes,
  plannedStarts,
  stepNamed,
} from '../../test';
import { planSchedule } from './plan-schedule';

const roastAndBread = (minutes: number) =>
  buildSchedule({
    Prep: { minutes: 10 },
    Roast: { minutes: 20, after: ['Prep'], uses: ['Oven'] },
    Bread: { minutes, uses: ['Oven'] },
  });

const twoBakes = (options = {}) =>
  buildSchedule(
    { Pie: { minutes: 20, uses: ['Oven'] }, Tart: { minutes: 20, uses: ['Oven'] } },
    options
  );

describe('dependencies', () => {
  test('a schedule without steps takes no time', () => {
    expect(planSchedule(buildSchedule({}))).toEqual({ totalSec: 0, steps: [], missedWaits: [] });
  });

  test('unlinked steps of one track run side by side', () => {
    const schedule = buildSchedule({ Soak: { minutes: 10 }, Chop: { minutes: 5 } });
    expect(plannedStarts(schedule)).toEqual({ Soak: 0, Chop: 0 });
  });

  test('a step starts when the last of its dependencies ends', () => {
    const schedule = buildSchedule({
      Serve: { minutes: 2, after: ['Rice', 'Curry'] },
      Rice: { minutes: 15 },
      Curry: { minutes: 40 },
    });
    expect(plannedStarts(schedule).Serve).toBe(40);
  });

  test('a lag is the least that a step waits', () => {
    const schedule = buildSchedule({
      Bake: { minutes: 10 },
      Ice: { minutes: 5, after: ['Bake'], lag: 30 },
    });
    expect(plannedStarts(schedule).Ice).toBe(40);
  });

  test('the plan lasts until its last step ends', () => {
    expect(plannedMinutes(roastAndBread(11))).toBe(41);
  });
});

describe('resources', () => {
  test('check 5: two steps on an oven for one take turns', () => {
    expect(plannedStarts(twoBakes())).toEqual({ Pie: 0, Tart: 20 });
  });

  test('steps share a resource up to its capacity', () => {
    expect(plannedStarts(twoBakes({ capacities: { Oven: 2 } }))).toEqual({ Pie: 0, Tart: 0 });
  });

  test('a step waits until its whole amount is free', () => {
    const schedule = buildSchedule(
      { Pie: { minutes: 20, uses: ['Oven'] }, Turkey: { minutes: 90, uses: ['Oven'], amount: 2 } },
      { capacities: { Oven: 2 } }
    );
    expect(plannedStarts(schedule).Turkey).toBe(20);
  });

  test('the step with the lower order goes first', () => {
    const schedule = twoBakes();
    stepNamed(schedule, 'Tart').order = -1;
    expect(plannedStarts(schedule)).toEqual({ Tart: 0, Pie: 20 });
  });

  test('steps of equal order go by id', () => {
    const schedule = twoBakes();
    Object.assign(stepNamed(schedule, 'Pie'), { order: 0, id: 'b' });
    Object.assign(stepNamed(schedule, 'Tart'), { order: 0, id: 'a' });
    expect(plannedStarts(schedule)).toEqual({ Tart: 0, Pie: 20 });
  });

  test('a later step fills a gap that it fits', () => {
    expect(plannedStarts(roastAndBread(10)).Bread).toBe(0);
  });

  test('a later step passes over a gap that is too short', () => {
    expect(plannedStarts(roastAndBread(11)).Bread).toBe(30);
  });

  test('a step with two resources waits until both are free at once', () => {
    const schedule = buildSchedule({
      Bake: { minutes: 10, uses: ['Oven'] },
      Glaze: { minutes: 10, after: ['Bake'], uses: ['Hands'] },
      Brown: { minutes: 10, after: ['Glaze'], uses: ['Oven'] },
      Grill: { minutes: 5, uses: ['Oven', 'Hands'] },
    });
    expect(plannedStarts(schedule).Grill).toBe(30);
  });

  test('a lag holds no resource', () => {
    const schedule = buildSchedule({
      Bake: { minutes: 10, uses: ['Oven'] },
      Crisp: { minutes: 5, after: ['Bake'], lag: 15, uses: ['Oven'] },
      Rolls: { minutes: 15, uses: ['Oven'] },
    });
    expect(plannedStarts(schedule).Rolls).toBe(10);
  });

  test('a milestone waits for no resource', () => {
    const schedule = buildSchedule({
      Roast: { minutes: 60, uses: ['Oven'] },
      Peel: { minutes: 5 },
      Check: { minutes: 0, after: ['Peel'], uses: ['Oven'] },
    });
    expect(plannedStarts(schedule).Check).toBe(5);
  });
});

test('no plan breaks a dependency, a capacity or a setting', () => {
  fc.assert(
    fc.property(anySchedule, (schedule) => {
      expect(planFaults(schedule)).toEqual([]);
    }),
    { numRuns: 2000 }
  );
});

test('the sequence in which steps are stored makes no difference', () => {
  fc.assert(
    fc.property(anySchedule, (schedule) => {
      const reversed = { ...schedule, steps: [...schedule.steps].reverse() };
      expect(plannedStarts(reversed)).toEqual(plannedStarts(schedule));
    })
  );
});
