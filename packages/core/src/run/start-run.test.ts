import { afterTaps, atMinute, buildRun, buildSchedule, newId, stepsAt } from '../../test';
import { startEarly, startRun } from './start-run';

const steps = { Boil: { minutes: 8 }, Drain: { minutes: 2, after: ['Boil'] } };

test('editing a schedule does not touch its run', () => {
  const schedule = buildSchedule(steps);
  const run = startRun(schedule, { id: newId(), at: atMinute(0) });
  schedule.steps[0].durationSec = 1;
  expect(stepsAt(run, 1).Boil).toBe('running 0-8');
});

test('a run that is counting down can start at once', () => {
  expect(stepsAt(startEarly(buildRun(steps), atMinute(-3)), 0).Boil).toBe('running -3-5');
});

test('starting early keeps what was skipped during the countdown', () => {
  const run = afterTaps(buildRun(steps), [-9, 'skip', 'Boil']);
  expect(stepsAt(startEarly(run, atMinute(-1)), 0).Drain).toBe('running -1-1');
});

test('a run that has begun cannot start again', () => {
  const run = buildRun(steps);
  expect(startEarly(run, atMinute(1))).toBe(run);
});
