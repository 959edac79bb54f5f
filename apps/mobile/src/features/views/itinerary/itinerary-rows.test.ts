import { runStatus } from '@meanwhile/core';
import { afterTaps, atMinute, buildRun, minuteOf } from '@meanwhile/core/test';
import { runTimetable } from '../timetable';
import { itineraryRows } from './itinerary-rows';

const roast = buildRun({
  Prep: { minutes: 10 },
  Roast: { minutes: 60, after: ['Prep'] },
  Carve: { minutes: 5, after: ['Roast'], manual: true },
});

function rowsAt(run, minute: number) {
  const timetable = runTimetable(run.schedule, runStatus(run, atMinute(minute)));
  return itineraryRows(timetable, atMinute(minute)).flatMap((row) => {
    if (row.kind === 'day') return [];
    if (row.kind === 'free') return `free ${minuteOf(row.at)}-${minuteOf(row.untilAt)}`;
    return row.kind === 'now' ? 'now' : row.slot.step.name;
  });
}

test('a free stretch that lies ahead follows the step that begins it', () => {
  expect(rowsAt(roast, 5)).toEqual(['Prep', 'now', 'Roast', 'free 10-70', 'Carve']);
});

test('a free stretch that has begun is counted from now', () => {
  expect(rowsAt(roast, 30)).toEqual(['Prep', 'Roast', 'now', 'free 30-70', 'Carve']);
});

test('a step that waits for its Start stays below the present', () => {
  expect(rowsAt(roast, 90)).toEqual(['Prep', 'Roast', 'now', 'Carve']);
});

test('a countdown is free time before the first step', () => {
  expect(rowsAt(roast, -20).slice(0, 3)).toEqual(['now', 'free -20-0', 'Prep']);
});

test('a paused run promises no free time', () => {
  expect(rowsAt(afterTaps(roast, [20, 'pause']), 30)).toEqual(['Prep', 'Roast', 'now', 'Carve']);
});
