import { afterTaps, atMinute, buildRun, stepsAt } from '../../test';
import { runClock } from './clocks';
import { observeClock } from './observe-clock';
import { runStatus } from './status';

const run = buildRun({ Boil: { minutes: 10 }, Cool: { minutes: 20, after: ['Boil'] } });
const seenAt15 = observeClock(run, atMinute(15));

test('a clock that is set back does not reopen a finished step', () => {
  expect(stepsAt(seenAt15, 5).Boil).toBe('done 0-10');
});

test('timers carry on from where they were when the clock is set back an hour', () => {
  const setBack = observeClock(seenAt15, atMinute(-45));
  const now = atMinute(-44);
  expect(runClock(runStatus(setBack, now), now)).toMatchObject({
    elapsedSec: 16 * 60,
    remainingSec: 14 * 60,
  });
});

test('taps keep their distance from the start when the clock is set back', () => {
  const tapped = afterTaps(seenAt15, [6, 'done', 'Boil']);
  expect(stepsAt(observeClock(tapped, atMinute(13)), 13).Boil).toBe('done -2-4');
});

test('a run that is counting down keeps its time of day when the clock is set back', () => {
  const counting = observeClock(run, atMinute(-10));
  expect(observeClock(counting, atMinute(-70)).startedAt).toBe(run.startedAt);
});
