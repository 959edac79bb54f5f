import { buildSchedule } from '@meanwhile/core/test';
import { dinner } from '../../test/scenarios';
import { itineraryOf } from './itinerary';

test('without an anchor, times count from the start', () => {
  expect(itineraryOf(dinner()).rows).toMatchObject([{ time: 'Start' }, { time: '+10 min' }]);
});

test('a finish anchor gives clock times, counted back', () => {
  const { rows } = itineraryOf(dinner({ anchor: { kind: 'finish', time: '19:00' } }));

  expect(rows).toMatchObject([{ time: '18:30' }, { time: '18:40' }]);
});

test('a clock time shows its seconds if it has any', () => {
  const circuit = buildSchedule(
    { Burpees: { minutes: 0.5 }, Rest: { minutes: 0.5, after: ['Burpees'] } },
    { anchor: { kind: 'start', time: '07:00' } }
  );

  expect(itineraryOf(circuit).rows).toMatchObject([{ time: '07:00' }, { time: '07:00:30' }]);
});

test('a schedule that crosses midnight shows its days', () => {
  const { rows } = itineraryOf(dinner({ anchor: { kind: 'finish', time: '00:25' } }));

  expect(rows).toMatchObject([
    { day: 'Day 1', time: '23:55' },
    { day: 'Day 2', time: '00:05' },
  ]);
});

test.each([
  [{ minutes: 0 }, 'Milestone'],
  [{ minutes: 10, variable: true }, 'About 10 min'],
  [{ minutes: 10, variable: true, least: 8, most: 12 }, '8 min to 12 min'],
  [{ minutes: 10, variable: true, most: 12 }, 'About 10 min, at most 12 min'],
  [{ minutes: 10, uses: ['Oven'], setting: '200 °C' }, '10 min · Oven at 200 °C'],
])('the step %j reads "%s"', (step, details) => {
  expect(itineraryOf(buildSchedule({ Bake: step })).rows).toMatchObject([{ details }]);
});
