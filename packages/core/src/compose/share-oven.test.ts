import { accepted, buildSchedule, newId, plannedStarts } from '../../test';
import type { Schedule } from '../schedule';
import { combineSchedules } from './combine-schedules';

const combine = (...dishes: Schedule[]) =>
  accepted(combineSchedules(dishes, { title: 'Dinner' }, newId));

function dish(title: string, setting: string, restMinutes = 0) {
  const preheat = `Preheat the oven to ${setting}`;
  return buildSchedule(
    {
      [preheat]: { minutes: 15, track: 'Oven', uses: ['Oven'], setting },
      [title]: { minutes: 30, after: [preheat], uses: ['Oven'], setting },
      [`Rest ${title}`]: { minutes: restMinutes, after: [title] },
    },
    { title, capacities: { Oven: 2 } }
  );
}

test('dishes at one temperature wait for one preheat', () => {
  const { steps } = combine(dish('Fish', '200 °C'), dish('Chips', '200 °C'));

  const preheats = steps.filter(({ name }) => name.startsWith('Preheat'));
  expect(preheats).toHaveLength(1);
  expect(steps.find(({ name }) => name === 'Chips').dependencies).toMatchObject([
    { fromStepId: preheats[0].id },
  ]);
});

test('a track that held only a spare preheat goes with it', () => {
  const { tracks } = combine(dish('Fish', '200 °C'), dish('Chips', '200 °C'));

  expect(tracks.map(({ name }) => name)).toEqual(['Oven', 'Fish', 'Chips']);
});

test('the oven is set to another temperature only once the last dish is out', () => {
  const dinner = combine(dish('Fish', '180 °C'), dish('Chips', '220 °C'), dish('Leeks', '180 °C'));

  expect(plannedStarts(dinner)).toMatchObject({
    Fish: 15,
    Leeks: 15,
    'Preheat the oven to 220 °C': 45,
    Chips: 60,
  });
});

test('a dish that must rest is baked before one that is served at once', () => {
  const dinner = combine(dish('Chips', '220 °C'), dish('Lamb', '180 °C', 20));

  expect(plannedStarts(dinner)).toMatchObject({ Lamb: 15, Chips: 60 });
});
