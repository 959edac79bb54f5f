import { buildSchedule, namesBefore, newId, renamed, stepNames, withoutStep } from '../../test';
import { addStep, deleteResource, deleteTrack, setResource } from '../editing';
import type { Schedule } from '../schedule';
import { mergeSchedules } from './merge-schedules';
import { reloadItems } from './reload-items';

const base = buildSchedule({
  Prep: { minutes: 10 },
  Roast: { minutes: 20, after: ['Prep'], uses: ['Oven'] },
  Carve: { minutes: 5, after: ['Roast'] },
  Salad: { minutes: 5, track: 'Sides' },
});
const [, sides] = base.tracks;
const [oven] = base.resources;

function reload(mine: Schedule, theirs: Schedule) {
  const { conflicts, schedule } = mergeSchedules({ base, mine, theirs });
  return reloadItems(conflicts, schedule, theirs).schedule;
}

test('reloading takes theirs for the conflicts alone', () => {
  const mine = { ...renamed(renamed(base, 'Prep', 'Chop'), 'Salad', 'Slaw'), title: 'Supper' };

  const schedule = reload(mine, { ...renamed(base, 'Prep', 'Peel'), title: 'Lunch' });

  expect([schedule.title, ...stepNames(schedule)]).toEqual([
    'Lunch',
    'Peel',
    'Roast',
    'Carve',
    'Slaw',
  ]);
});

test('reloading puts a step that I deleted back into its chain', () => {
  const schedule = reload(withoutStep(base, 'Roast'), renamed(base, 'Roast', 'Bake'));

  expect(stepNames(schedule)).toEqual(['Prep', 'Bake', 'Carve', 'Salad']);
  expect(namesBefore(schedule, 'Carve')).toContain('Bake');
});

test('reloading deletes a step that they deleted', () => {
  const schedule = reload(renamed(base, 'Roast', 'Bake'), withoutStep(base, 'Roast'));

  expect(stepNames(schedule)).toEqual(['Prep', 'Carve', 'Salad']);
  expect(namesBefore(schedule, 'Carve')).toEqual(['Prep']);
});

test('reloading gives a resource that I deleted back to its steps', () => {
  const theirs = setResource(base, { ...oven, capacity: 2 });

  expect(reload(deleteResource(base, oven.id), theirs)).toEqual(theirs);
});

test("reloading a step that went with its track doesn't bring the track back", () => {
  const theirs = deleteTrack(base, sides.id);

  expect(reload(renamed(base, 'Salad', 'Slaw'), theirs)).toEqual(theirs);
});

test('reloading keeps a deleted track that a new step of mine is on', () => {
  const bread = { id: newId(), trackId: sides.id, name: 'Bread' };
  const mine = addStep(renamed(base, 'Salad', 'Slaw'), bread);

  expect(reload(mine, deleteTrack(base, sides.id)).tracks).toEqual(base.tracks);
});
