import fc from 'fast-check';
import {
  anySchedule,
  buildSchedule,
  largeSchedule,
  planFaults,
  plannedMinutes,
  plannedStarts,
  stepNamed,
  timedSamples,
} from '../../test';
import { renumber, type Schedule } from '../schedule';
import { planSchedule } from './plan-schedule';

function withEveryWait(schedule: Schedule, maxWaitSec: number | undefined) {
  const steps = schedule.steps.map((step) => ({
    ...step,
    dependencies: step.dependencies.map((link) => ({ ...link, maxWaitSec })),
  }));
  return { ...schedule, steps };
}

const anyTangle = fc
  .tuple(anySchedule, fc.nat(10))
  .map(([schedule, minutes]) => withEveryWait(schedule, minutes * 60));

describe('waits that can be met', () => {
  test('one person’s samples are staggered', () => {
    expect(plannedStarts(timedSamples(3))).toMatchObject({ 'Add 1': 0, 'Add 2': 3, 'Add 3': 6 });
  });

  test('without waits the same samples are treated for 10, 12 and 14 minutes', () => {
    const starts = plannedStarts(withEveryWait(timedSamples(3), undefined));
    expect(starts).toMatchObject({ 'Treat 1': 1, 'Treat 2': 2, 'Treat 3': 3 });
    expect(starts).toMatchObject({ 'Lyse 1': 11, 'Lyse 2': 14, 'Lyse 3': 17 });
  });

  test('a dependency is held back no more than the lag and the wait need', () => {
    const schedule = buildSchedule({
      Roast: { minutes: 60, uses: ['Oven'] },
      Whisk: { minutes: 5 },
      Bake: { minutes: 20, after: ['Whisk'], lag: 15, maxWait: 10, uses: ['Oven'] },
    });
    expect(plannedStarts(schedule)).toMatchObject({ Whisk: 30, Bake: 60 });
  });

  test('a step that can’t wait goes ahead of one that can', () => {
    const schedule = buildSchedule({
      Boil: { minutes: 8 },
      Wash: { minutes: 5, after: ['Boil'], uses: ['Sink'] },
      Drain: { minutes: 2, after: ['Boil'], maxWait: 0, uses: ['Sink'] },
    });
    expect(plannedStarts(schedule)).toEqual({ Boil: 0, Drain: 8, Wash: 10 });
  });

  test('a hundred samples all keep their waits', () => {
    expect(planSchedule(timedSamples(100)).missedWaits).toEqual([]);
  });

  test('samples that are listed stage by stage keep their waits too', () => {
    const samples = timedSamples(100);
    const steps = renumber(samples.steps.sort((a, b) => a.name.localeCompare(b.name)));
    expect(planSchedule({ ...samples, steps }).missedWaits).toEqual([]);
  });

  test('a wait that is met anyway changes nothing', () => {
    fc.assert(
      fc.property(anySchedule, (schedule) => {
        const unhurried = plannedStarts(withEveryWait(schedule, undefined));
        expect(plannedStarts(withEveryWait(schedule, 86_400))).toEqual(unhurried);
      })
    );
  });
});

describe('waits that contradict each other', () => {
  const bothAtOnce = {
    Thaw: { minutes: 10 },
    Plate: { minutes: 4, after: ['Thaw'], maxWait: 0, uses: ['Hands'] },
    Count: { minutes: 4, after: ['Thaw'], maxWait: 1, uses: ['Hands'] },
  };

  test('the wait that can’t be met is named, with how long it lasts', () => {
    const schedule = buildSchedule(bothAtOnce);
    expect(planSchedule(schedule).missedWaits).toEqual([
      {
        stepId: stepNamed(schedule, 'Count').id,
        fromStepId: stepNamed(schedule, 'Thaw').id,
        waitSec: 240,
        maxWaitSec: 60,
      },
    ]);
  });

  test('nothing is held back for a wait that can’t be met', () => {
    expect(plannedStarts(buildSchedule(bothAtOnce))).toEqual({ Thaw: 0, Plate: 10, Count: 14 });
  });

  test('the other waits are still met', () => {
    const schedule = buildSchedule({
      ...bothAtOnce,
      Stain: { minutes: 12 },
      Rinse: { minutes: 2, after: ['Stain'], maxWait: 0, uses: ['Hands'] },
    });
    expect(plannedStarts(schedule)).toMatchObject({ Stain: 6, Rinse: 18 });
  });

  test('300 steps that must all follow straight away still get a sound plan', () => {
    const tangle = withEveryWait(largeSchedule(), 0);
    expect(planSchedule(tangle).missedWaits).not.toEqual([]);
    expect(planFaults(tangle)).toEqual([]);
  });

  test('no tangle of waits breaks a dependency, a capacity or a setting', () => {
    fc.assert(
      fc.property(anyTangle, (tangle) => {
        expect(planFaults(tangle)).toEqual([]);
      }),
      { numRuns: 1000 }
    );
  });

  test('no tangle of waits takes longer than its steps and lags one after another', () => {
    fc.assert(
      fc.property(anyTangle, (tangle) => {
        const inTurnSec = tangle.steps
          .flatMap((step) => [step.durationSec, ...step.dependencies.map((link) => link.lagSec)])
          .reduce((sum, seconds) => sum + seconds);
        expect(plannedMinutes(tangle)).toBeLessThanOrEqual(inTurnSec / 60);
      }),
      { numRuns: 1000 }
    );
  });
});
