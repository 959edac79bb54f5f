import { runStatus } from '@meanwhile/core';
import { afterTaps, atMinute, buildRun, buildSchedule } from '@meanwhile/core/test';
import { cursorSec, planTimetable, runTimetable, usualStartAt } from './timetable';

const run = buildRun({
  Prep: { minutes: 10, variable: true },
  Roast: { minutes: 20, after: ['Prep'], manual: true },
});

const phasesAt = (tapped, minute) =>
  runTimetable(run.schedule, runStatus(tapped, atMinute(minute))).slots.map((slot) => slot.phase);

test.each([
  ['under way', run, 5, ['running', 'waiting']],
  ['past an estimate', run, 11, ['overdue', 'waiting']],
  ['waiting for a Start', afterTaps(run, [6, 'done', 'Prep']), 7, ['done', 'ready']],
  ['paused', afterTaps(run, [4, 'pause']), 5, ['paused', 'waiting']],
  ['ended early', afterTaps(run, [4, 'end']), 5, ['unfinished', 'notStarted']],
])('the steps of a run that is %s say so', (_, tapped, minute, phases) => {
  expect(phasesAt(tapped, minute)).toEqual(phases);
});

test('a run that was ended early shows nothing past its end', () => {
  const { slots } = runTimetable(run.schedule, runStatus(afterTaps(run, [4, 'end']), atMinute(5)));

  expect(slots.map((slot) => slot.endSec)).toEqual([240, 240]);
});

test('a pause widens a bar but adds nothing to its length', () => {
  const paused = runStatus(afterTaps(run, [4, 'pause']), atMinute(9));

  expect(runTimetable(run.schedule, paused).slots[0]).toMatchObject({
    endSec: 900,
    lengthSec: 600,
  });
});

test('the cursor follows the clock between two statuses', () => {
  expect(cursorSec(runStatus(run, atMinute(1)), atMinute(3))).toBe(180);
});

test('the cursor waits at the start through a countdown', () => {
  expect(cursorSec(runStatus(run, atMinute(-30)), atMinute(-20))).toBe(0);
});

test('a plan with a usual finish starts its own length before that', () => {
  const schedule = buildSchedule(
    { Roast: { minutes: 105 } },
    { anchor: { kind: 'finish', time: '19:00' } }
  );
  const noon = new Date(2027, 2, 1, 12).getTime();

  expect(usualStartAt(planTimetable(schedule), noon)).toBe(new Date(2027, 2, 1, 17, 15).getTime());
});
