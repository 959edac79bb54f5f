import { afterTaps, atMinute, buildRun } from '../../test';
import { runClock, stepClock } from './clocks';
import { runStatus } from './status';

const soup = buildRun({
  Simmer: { minutes: 10, variable: true },
  Blend: { minutes: 10, after: ['Simmer'] },
});

const clockAt = (run, minute) => runClock(runStatus(run, atMinute(minute)), atMinute(minute));

function firstStepClockAt(run, minute) {
  const status = runStatus(run, atMinute(minute));
  return stepClock(status, status.steps[0], atMinute(minute));
}

describe("a run's clock", () => {
  test('ticks on from an earlier status', () => {
    expect(runClock(runStatus(soup, atMinute(1)), atMinute(5))).toMatchObject({
      elapsedSec: 300,
      remainingSec: 900,
      progress: 0.25,
    });
  });

  test('counts down to a future start', () => {
    expect(clockAt(soup, -5)).toMatchObject({
      startsInSec: 300,
      elapsedSec: 0,
      remainingSec: 1200,
    });
  });

  test('is ahead after an early Done', () => {
    expect(clockAt(afterTaps(soup, [6, 'done', 'Simmer']), 7).behindSec).toBe(-240);
  });

  test('falls behind while a step is overdue', () => {
    expect(clockAt(soup, 13).behindSec).toBe(180);
  });

  test('shows no more progress for as long as a step is overdue', () => {
    expect(clockAt(soup, 500).progress).toBe(0.5);
  });

  test('stays on time while an overdue step has time to spare', () => {
    const run = buildRun({ Roast: { minutes: 60 }, Salad: { minutes: 5, variable: true } });
    expect(runClock(runStatus(run, atMinute(8)), atMinute(8.1)).behindSec).toBe(0);
  });

  test('measures lateness from the time that the user asked for', () => {
    expect(clockAt({ ...soup, dueAt: atMinute(15) }, 0).behindSec).toBe(300);
  });

  test('stands still in a pause, while the end moves later', () => {
    const paused = runStatus(afterTaps(soup, [4, 'pause']), atMinute(4));
    expect(runClock(paused, atMinute(9))).toMatchObject({
      elapsedSec: 240,
      remainingSec: 960,
      endAt: atMinute(25),
    });
  });

  test('stops when the run finishes', () => {
    expect(clockAt(afterTaps(soup, [10, 'done', 'Simmer']), 90)).toMatchObject({
      elapsedSec: 1200,
      remainingSec: 0,
      progress: 1,
    });
  });
});

describe("a step's clock", () => {
  test('counts down while the step runs', () => {
    expect(firstStepClockAt(soup, 4)).toEqual({
      elapsedSec: 240,
      remainingSec: 360,
      overdueSec: 0,
      progress: 0.4,
    });
  });

  test('shows one second until the very end', () => {
    expect(firstStepClockAt(soup, 9.999).remainingSec).toBe(1);
  });

  test('counts up once the step is overdue', () => {
    expect(firstStepClockAt(soup, 12)).toMatchObject({ remainingSec: 0, overdueSec: 120 });
  });

  test('counts how long a manual step has waited for its Start', () => {
    const run = buildRun({ Sear: { minutes: 4, manual: true } });
    expect(firstStepClockAt(run, 3)).toMatchObject({ remainingSec: 240, overdueSec: 180 });
  });

  test('does not run backwards with a clock that is set back', () => {
    const status = runStatus(soup, atMinute(4));
    expect(stepClock(status, status.steps[0], atMinute(-60)).elapsedSec).toBe(240);
  });
});
