import {
  buildSchedule,
  linked,
  namesBefore,
  newId,
  renamed,
  stepNamed,
  stepNames,
  withoutStep,
  withStep,
} from '../../test';
import { addStep, changeTrack, deleteResource, deleteTrack, setResource } from '../editing';
import { findProblems, renumber, type Schedule } from '../schedule';
import { mergeSchedules } from './merge-schedules';

const base = buildSchedule({
  Prep: { minutes: 10 },
  Roast: { minutes: 20, after: ['Prep'], uses: ['Oven'] },
  Carve: { minutes: 5, after: ['Roast'] },
  Salad: { minutes: 5, track: 'Sides' },
});
const [main, sides] = base.tracks;
const [oven] = base.resources;

const merge = (mine: Schedule, theirs: Schedule) => mergeSchedules({ base, mine, theirs });

const added = (name: string, track = main) =>
  addStep(base, { id: newId(), trackId: track.id, name });

const arranged = (schedule: Schedule, names: string[]) => ({
  ...schedule,
  steps: renumber(names.map((name) => stepNamed(schedule, name))),
});

describe('changes to different things', () => {
  test('two steps keep both edits', () => {
    const merged = merge(renamed(base, 'Prep', 'Chop'), renamed(base, 'Roast', 'Bake'));

    expect(stepNames(merged.schedule)).toEqual(['Chop', 'Bake', 'Carve', 'Salad']);
    expect(merged.conflicts).toEqual([]);
  });

  test('two header fields keep both edits', () => {
    const { schedule } = merge({ ...base, title: 'Supper' }, { ...base, timing: 'together' });

    expect(schedule).toMatchObject({ title: 'Supper', timing: 'together' });
  });

  test('a track and a resource keep both edits', () => {
    const mine = changeTrack(base, main.id, { name: 'Meat' });

    const { schedule } = merge(mine, setResource(base, { ...oven, capacity: 2 }));

    expect([schedule.tracks[0].name, schedule.resources[0].capacity]).toEqual(['Meat', 2]);
  });

  test('steps that both added each get an order of their own', () => {
    const { schedule } = merge(added('Gravy'), added('Serve'));

    expect(stepNames(schedule).slice(-2)).toEqual(['Gravy', 'Serve']);
    expect(schedule.steps.map(({ order }) => order)).toEqual([0, 1, 2, 3, 4, 5]);
  });

  test('a field that is undefined on one side and absent on the other is no change', () => {
    const theirs = JSON.parse(JSON.stringify({ ...base, title: 'Supper' }));

    expect(merge(renamed(base, 'Prep', 'Chop'), theirs).conflicts).toEqual([]);
  });
});

describe('order', () => {
  const saladFirst = arranged(base, ['Salad', 'Prep', 'Roast', 'Carve']);

  test('moving a step is no conflict with editing it', () => {
    const { schedule, conflicts } = merge(renamed(base, 'Salad', 'Slaw'), saladFirst);

    expect(stepNames(schedule)).toEqual(['Slaw', 'Prep', 'Roast', 'Carve']);
    expect(conflicts).toEqual([]);
  });

  test("an insertion that renumbers every step doesn't undo the other's move", () => {
    const mine = arranged(added('Shop'), ['Shop', 'Prep', 'Roast', 'Carve', 'Salad']);

    const { schedule } = merge(mine, saladFirst);

    expect(stepNames(schedule)).toEqual(['Shop', 'Salad', 'Prep', 'Roast', 'Carve']);
  });

  test('when both moved steps, my order stands and nothing is asked', () => {
    const mine = arranged(base, ['Prep', 'Salad', 'Roast', 'Carve']);

    expect(merge(mine, saladFirst)).toMatchObject({ schedule: mine, conflicts: [] });
  });
});

describe('changes to one thing', () => {
  test('a step that both changed is a conflict, with mine standing', () => {
    const mine = renamed(base, 'Prep', 'Chop');

    const merged = merge(mine, withStep(base, 'Prep', { durationSec: 60 }));

    expect(merged).toMatchObject({ schedule: mine, conflicts: [{ part: 'steps', name: 'Chop' }] });
  });

  test('a header field that both changed is a conflict', () => {
    const { conflicts } = merge({ ...base, title: 'Supper' }, { ...base, title: 'Lunch' });

    expect(conflicts).toEqual([{ part: 'header', id: 'title' }]);
  });

  test('the same change on both sides is no conflict', () => {
    const chopped = renamed(base, 'Prep', 'Chop');

    expect(merge(chopped, { ...chopped, title: 'Supper' }).conflicts).toEqual([]);
  });

  test('deleting a step that the other edited is a conflict', () => {
    const { conflicts } = merge(withoutStep(base, 'Salad'), renamed(base, 'Salad', 'Slaw'));

    expect(conflicts).toMatchObject([{ name: 'Slaw' }]);
  });

  test('a step that I edited and they deleted keeps its place in the chain', () => {
    const { schedule } = merge(renamed(base, 'Roast', 'Bake'), withoutStep(base, 'Roast'));

    expect(namesBefore(schedule, 'Carve')).toContain('Bake');
  });

  test('a resource that I edited and they deleted is still used by its steps', () => {
    const mine = setResource(base, { ...oven, capacity: 2 });

    expect(merge(mine, deleteResource(base, oven.id)).schedule).toEqual(mine);
  });
});

describe('links', () => {
  test('a link to a deleted step is dropped, and its step named', () => {
    const merged = merge(linked(base, 'Salad', 'Carve'), withoutStep(base, 'Salad'));

    expect(namesBefore(merged.schedule, 'Carve')).toEqual(['Roast']);
    expect(merged.unlinked).toEqual(['Carve']);
  });

  test('a use of a deleted resource is dropped, and its step named', () => {
    const mine = withStep(base, 'Salad', { resources: [{ resourceId: oven.id, amount: 1 }] });

    expect(merge(mine, deleteResource(base, oven.id)).unlinked).toEqual(['Salad']);
  });

  test('a new step keeps a deleted track alive', () => {
    const { schedule } = merge(added('Bread', sides), deleteTrack(base, sides.id));

    expect(stepNames(schedule)).toEqual(['Prep', 'Roast', 'Carve', 'Bread']);
    expect(schedule.tracks).toEqual(base.tracks);
  });

  test('two links that make a cycle are both kept, for the user to choose', () => {
    const { schedule } = merge(linked(base, 'Salad', 'Prep'), linked(base, 'Prep', 'Salad'));

    expect(findProblems(schedule)).toMatchObject([{ code: 'cycle' }]);
  });
});
