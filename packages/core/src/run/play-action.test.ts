import { afterTaps, atMinute, buildRun, stepsAt } from '../../test';
import { runStatus } from './status';

const cake = buildRun({
  Bake: { minutes: 10 },
  Glaze: { minutes: 5, after: ['Bake'] },
  Serve: { minutes: 1, after: ['Glaze'] },
});
const soup = buildRun({
  Simmer: { minutes: 10, variable: true, least: 8 },
  Blend: { minutes: 5, after: ['Simmer'] },
});
const oneOven = buildRun({
  Roast: { minutes: 20, uses: ['Oven'] },
  Bread: { minutes: 10, uses: ['Oven'] },
  Pie: { minutes: 30, uses: ['Oven'] },
});
const lagged = buildRun({ A: { minutes: 10 }, B: { minutes: 5, after: ['A'], lag: 5 } });
const steak = buildRun({ Sear: { minutes: 4, manual: true } });

describe('Start', () => {
  test('starts a manual step at the time of the tap', () => {
    expect(stepsAt(afterTaps(steak, [7, 'start', 'Sear']), 8).Sear).toBe('running 7-11');
  });

  test('does not overbook a resource unless forced', () => {
    expect(afterTaps(oneOven, [5, 'start', 'Bread'])).toBe(oneOven);
  });

  test('overbooks a resource when forced', () => {
    expect(stepsAt(afterTaps(oneOven, [5, 'start', 'Bread', { force: true }]), 6)).toMatchObject({
      Roast: 'running 0-20',
      Bread: 'running 5-15',
    });
  });

  test('when forced out of turn, makes the steps that it passed wait for it', () => {
    const run = afterTaps(oneOven, [5, 'start', 'Pie', { force: true }]);
    expect(stepsAt(run, 21).Bread).toBe('ready 35-45');
  });

  test('does not cut a lag short unless forced', () => {
    expect(afterTaps(lagged, [12, 'start', 'B'])).toBe(lagged);
  });

  test('cuts a lag short when forced', () => {
    const run = afterTaps(lagged, [12, 'start', 'B', { force: true }]);
    expect(stepsAt(run, 13).B).toBe('running 12-17');
  });

  test('never passes an unfinished dependency, even when forced', () => {
    expect(afterTaps(cake, [2, 'start', 'Glaze', { force: true }])).toBe(cake);
  });

  test('does nothing before the run has begun', () => {
    expect(afterTaps(steak, [-1, 'start', 'Sear', { force: true }])).toBe(steak);
  });
});

describe('Done', () => {
  test('ends a variable step before its minimum, and moves later steps earlier', () => {
    expect(stepsAt(afterTaps(soup, [6, 'done', 'Simmer']), 7)).toEqual({
      Simmer: 'done 0-6',
      Blend: 'running 6-11',
    });
  });

  test('ends a fixed step early', () => {
    expect(stepsAt(afterTaps(cake, [4, 'done', 'Bake']), 5).Bake).toBe('done 0-4');
  });

  test('does nothing to a step that has not started', () => {
    expect(afterTaps(cake, [4, 'done', 'Glaze'])).toBe(cake);
  });
});

describe('Skip', () => {
  test('ends a running step now', () => {
    expect(stepsAt(afterTaps(cake, [2, 'skip', 'Bake']), 3)).toMatchObject({
      Bake: 'skipped 0-2',
      Glaze: 'running 2-7',
    });
  });

  test('leaves an unstarted step in the chain with no length', () => {
    expect(stepsAt(afterTaps(cake, [2, 'skip', 'Glaze']), 3)).toMatchObject({
      Glaze: 'skipped 10-10',
      Serve: 'waiting 10-11',
    });
  });

  test('keeps the lag before the skipped step', () => {
    const run = buildRun({
      Bake: { minutes: 10 },
      Glaze: { minutes: 5, after: ['Bake'], lag: 30 },
      Serve: { minutes: 1, after: ['Glaze'] },
    });
    expect(stepsAt(afterTaps(run, [2, 'skip', 'Glaze']), 11).Serve).toBe('ready 40-41');
  });

  test("gives up the step's turn on a resource", () => {
    expect(stepsAt(afterTaps(oneOven, [2, 'skip', 'Bread']), 3).Pie).toBe('ready 20-50');
  });

  test('finishes the run when no other step is left, without waiting for a lag', () => {
    const status = runStatus(afterTaps(lagged, [11, 'skip', 'B']), atMinute(12));
    expect(status).toMatchObject({ state: 'finished', endAt: atMinute(11) });
  });
});

describe('+1 min', () => {
  test('moves the end of a step, and what follows it, by a minute each time', () => {
    const run = afterTaps(cake, [2, 'extend', 'Bake'], [2, 'extend', 'Bake']);
    expect(stepsAt(run, 11)).toMatchObject({ Bake: 'running 0-12', Glaze: 'waiting 12-17' });
  });

  test('counts from now on an overdue step', () => {
    expect(stepsAt(afterTaps(soup, [14, 'extend', 'Simmer']), 14).Simmer).toBe('running 0-15');
  });

  test('does not reopen a step that has ended', () => {
    expect(afterTaps(cake, [10, 'extend', 'Bake'])).toBe(cake);
  });
});

describe('Pause', () => {
  test('stops a running timer for as long as it lasts', () => {
    expect(stepsAt(afterTaps(cake, [4, 'pause']), 60).Bake).toBe('running 0-66');
  });

  test('stops a lag too', () => {
    const run = afterTaps(lagged, [12, 'pause'], [20, 'resume']);
    expect(stepsAt(run, 24)).toEqual({ A: 'done 0-10', B: 'running 23-28' });
  });

  test('adds up over several pauses', () => {
    const run = afterTaps(cake, [1, 'pause'], [3, 'resume'], [4, 'pause'], [9, 'resume']);
    expect(runStatus(run, atMinute(10))).toMatchObject({ pausedSec: 420, elapsedSec: 180 });
  });

  test('lets a step be finished, while the next timer waits for Resume', () => {
    const run = afterTaps(soup, [4, 'pause'], [6, 'done', 'Simmer'], [20, 'resume']);
    expect(stepsAt(run, 21).Blend).toBe('running 6-25');
  });

  test('does nothing before the run has begun', () => {
    expect(afterTaps(cake, [-5, 'pause'])).toBe(cake);
  });
});

describe('End run', () => {
  const ended = afterTaps(cake, [4, 'end']);

  test('abandons the run at the time of the tap', () => {
    expect(runStatus(ended, atMinute(60))).toMatchObject({
      state: 'abandoned',
      endAt: atMinute(4),
    });
  });

  test('leaves nothing more to tap', () => {
    expect(afterTaps(ended, [5, 'done', 'Bake'], [6, 'pause'], [7, 'end'])).toBe(ended);
  });

  test('does not abandon a run that has finished', () => {
    expect(afterTaps(cake, [16, 'end'])).toBe(cake);
  });
});
