import { buildSchedule, plannedStarts } from '../../test';
import { settingKey } from './setting';

const twoShelves = { capacities: { Oven: 2 } };
const bake = (minutes: number, setting?: string) => ({ minutes, uses: ['Oven'], setting });

test('dishes at one temperature bake together, and one at another waits', () => {
  const schedule = buildSchedule(
    { Gratin: bake(30, '180 °C'), Rolls: bake(10, '220 °C'), Crumble: bake(20, '180 °C') },
    twoShelves
  );
  expect(plannedStarts(schedule)).toEqual({ Gratin: 0, Crumble: 0, Rolls: 30 });
});

test('a step without a setting shares with any', () => {
  const schedule = buildSchedule(
    { Plates: bake(30), Rolls: bake(10, '220 °C'), Crumble: bake(20, '180 °C') },
    twoShelves
  );
  expect(plannedStarts(schedule)).toEqual({ Plates: 0, Rolls: 0, Crumble: 10 });
});

test('settings on different resources never clash', () => {
  const schedule = buildSchedule({
    Rolls: bake(10, '220 °C'),
    Whip: { minutes: 5, uses: ['Mixer'], setting: 'High' },
  });
  expect(plannedStarts(schedule)).toEqual({ Rolls: 0, Whip: 0 });
});

test.each(['180°c', '180 C', '180 ºC', '180℃'])('%s is the same setting as 180 °C', (typed) => {
  expect(settingKey(typed)).toBe(settingKey('180 °C'));
});

test.each(['180 °F', '-180 °C', '18.0 °C'])('%s is another setting than 180 °C', (typed) => {
  expect(settingKey(typed)).not.toBe(settingKey('180 °C'));
});
