import fc from 'fast-check';
import {
  accepted,
  anySchedule,
  buildSchedule,
  largeSchedule,
  newId,
  planFaults,
  plannedStarts,
} from '../../test';
import type { Schedule } from '../schedule';
import { combineSchedules } from './combine-schedules';

const combine = (...schedules: Schedule[]) =>
  accepted(combineSchedules(schedules, { title: 'Dinner' }, newId));
const trackNames = (schedule: Schedule) => schedule.tracks.map((track) => track.name);
const readyBy = (time: string, schedule: Schedule): Schedule => ({
  ...schedule,
  anchor: { kind: 'finish', time },
});

const chicken = buildSchedule(
  { Roast: { minutes: 60, uses: ['Oven'] }, Rest: { minutes: 20, after: ['Roast'] } },
  { title: 'Chicken', category: 'cooking', notes: '1 chicken' }
);
const rolls = buildSchedule(
  { Bake: { minutes: 15, uses: ['oven '] } },
  { title: 'Rolls', category: 'cooking', notes: '8 rolls' }
);

test('combined dishes finish together', () => {
  expect(plannedStarts(combine(chicken, rolls))).toEqual({ Roast: 0, Rest: 60, Bake: 65 });
});

test('the longest dish gets the first turn, whichever was picked first', () => {
  expect(plannedStarts(combine(rolls, chicken)).Roast).toBe(0);
});

test('resources of one name are shared, whatever their case and spaces', () => {
  expect(combine(chicken, rolls).resources).toMatchObject([{ name: 'Oven', capacity: 1 }]);
});

test('a shared resource has the largest of its capacities', () => {
  const gratin = buildSchedule(
    { Brown: { minutes: 30, uses: ['Oven'] } },
    { capacities: { Oven: 2 } }
  );
  expect(combine(chicken, gratin).resources).toMatchObject([{ capacity: 2 }]);
});

test('tracks of one name take the titles of their schedules', () => {
  expect(trackNames(combine(chicken, rolls))).toEqual(['Chicken', 'Rolls']);
});

test('a track with a name of its own keeps it', () => {
  const pie = buildSchedule(
    { Roll: { minutes: 5, track: 'Pastry' }, Fill: { minutes: 5 } },
    { title: 'Pie' }
  );
  expect(trackNames(combine(chicken, pie))).toEqual(['Chicken', 'Pastry', 'Pie']);
});

test('the same dish twice gives numbered tracks', () => {
  expect(trackNames(combine(rolls, rolls))).toEqual(['Rolls (1)', 'Rolls (2)']);
});

test('each schedule’s notes stand under its title', () => {
  expect(combine(chicken, rolls).notes).toBe('Chicken\n1 chicken\n\nRolls\n8 rolls');
});

test('a category that all agree on is kept', () => {
  expect(combine(chicken, rolls).category).toBe('cooking');
});

test('mixed categories give Other', () => {
  expect(combine(chicken, { ...rolls, category: 'lab' }).category).toBe('other');
});

test("one schedule's usual finish time is kept", () => {
  expect(combine(readyBy('19:00', chicken), rolls).anchor?.time).toBe('19:00');
});

test('usual finish times that differ are dropped', () => {
  expect(combine(readyBy('19:00', chicken), readyBy('08:00', rolls)).anchor).toBeUndefined();
});

test('a combination past the limit on steps is refused, and the limit is named', () => {
  const big = largeSchedule({ steps: 151, tracks: 2 });
  expect(combineSchedules([big, big], { title: 'Feast' }, newId)).toMatchObject({
    problems: [{ code: 'tooMany', field: 'steps', limit: 300 }],
  });
});

test('any schedules combine into one with a sound plan', () => {
  fc.assert(
    fc.property(anySchedule, anySchedule, (first, second) => {
      expect(planFaults(combine(first, second, first))).toEqual([]);
    })
  );
});
