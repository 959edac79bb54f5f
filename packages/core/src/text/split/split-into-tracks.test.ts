import fc from 'fast-check';
import { anyInstructions, buildSchedule, newId, stepNamed } from '../../../test';
import { combineSchedules } from '../../compose';
import { inSingleLine, outlineOf, scheduleFromOutline } from '../../outline';
import { planSchedule } from '../../planning';
import { findProblems, type Schedule } from '../../schedule';
import { scheduleFromText } from '../schedule-from-text';
import { readSteps } from '../steps/read-steps';
import { canSplitIntoTracks, splitIntoTracks } from './split-into-tracks';

const convert = (instructions: string) =>
  scheduleFromText({ title: 'Dinner', category: 'cooking', instructions }, newId);
const split = (instructions: string) => splitIntoTracks(convert(instructions), newId);
const idsOf = ({ steps }: Schedule) => steps.map(({ id }) => id);
const trackNames = ({ tracks }: Schedule) => tracks.map(({ name }) => name);

const RICE = 'Boil the rice 10 min. Meanwhile, chop the herbs. Serve.';
const anySplit = anyInstructions.filter((text) => readSteps(text).ok).map(split);

test('a converted draft can be split', () => {
  expect(canSplitIntoTracks(convert(RICE))).toBe(true);
});

test('a draft that already has parallel steps is left alone', () => {
  const draft = buildSchedule({ Boil: { minutes: 10 }, Chop: { minutes: 5 } });
  expect(splitIntoTracks(draft, newId)).toBe(draft);
});

test('steps keep their ids', () => {
  const draft = convert(RICE);
  expect(idsOf(splitIntoTracks(draft, newId))).toEqual(idsOf(draft));
});

test('a wait that the user added survives', () => {
  const draft = buildSchedule({
    Boil: { minutes: 10 },
    'Meanwhile, chop': { minutes: 5, after: ['Boil'], lag: 2 },
  });
  const chop = stepNamed(splitIntoTracks(draft, newId), 'Meanwhile, chop');
  expect(chop.dependencies).toMatchObject([{ lagSec: 120 }]);
});

test("the user's own oven is used, at their capacity", () => {
  const draft = buildSchedule(
    { Bake: { minutes: 30 }, Cool: { minutes: 10, after: ['Bake'] } },
    { capacities: { oven: 3 } }
  );
  expect(splitIntoTracks(draft, newId).resources).toMatchObject([{ name: 'oven', capacity: 3 }]);
});

test('the oven is not heated until a long marinade is nearly over', () => {
  const { steps } = planSchedule(split('Preheat the oven. Marinate 8 hours. Roast 1 hour.'));
  expect(steps[0]?.endSec).toBe(8 * 3600);
});

test('two recipes at different temperatures take turns in the oven', () => {
  const recipes = [
    split('Bake 30 min at 350F. Rest 1 min.'),
    split('Roast 30 min at 220C. Rest 1 min.'),
  ];
  const dinner = combineSchedules(recipes, { title: 'Dinner' }, newId);
  expect(dinner.ok && planSchedule(dinner.schedule).totalSec).toBe(61 * 60);
});

test('more parts than there may be tracks still give a valid schedule', () => {
  const parts = Array.from({ length: 30 }, (_, index) => `For the mix ${index}:\nWhisk.`);
  expect(findProblems(split(parts.join('\n')))).toEqual([]);
});

test('300 steps that end apart gain no 301st', () => {
  expect(split('Boil 10 min. Meanwhile, chop. '.repeat(150)).steps).toHaveLength(300);
});

test('any split is a valid schedule', () => {
  fc.assert(
    fc.property(anySplit, (schedule) => {
      expect(findProblems(schedule)).toEqual([]);
    })
  );
});

test('in any split, every step but the last has one that waits for it', () => {
  fc.assert(
    fc.property(anySplit, (schedule) => {
      const awaited = schedule.steps.flatMap((step) =>
        step.dependencies.map((link) => link.fromStepId)
      );
      expect(new Set(awaited)).toEqual(new Set(idsOf(schedule).slice(0, -1)));
    })
  );
});

describe('a draft from the catalogue', () => {
  const outline = outlineOf(
    buildSchedule({
      Roast: { minutes: 60, track: 'Lamb', uses: ['Oven'], notes: 'Fat side up.' },
      Chop: { minutes: 5, track: 'Mint sauce' },
      Serve: { minutes: 2, track: 'Lamb', after: ['Roast', 'Chop'] },
    })
  );
  const entry = { outline, timing: 'together' } as const;
  const draft = scheduleFromOutline(
    inSingleLine(outline),
    { title: 'Lamb', category: 'cooking' },
    newId
  );

  test("takes its entry's tracks, equipment and timing", () => {
    expect(splitIntoTracks(draft, newId, entry)).toMatchObject({
      tracks: [{ name: 'Lamb' }, { name: 'Mint sauce' }],
      resources: [{ name: 'Oven' }],
      timing: 'together',
    });
  });

  test('keeps a name that the user changed', () => {
    const steps = draft.steps.map((step) =>
      step.name === 'Roast' ? { ...step, name: 'Cook' } : step
    );
    const [first] = outlineOf(splitIntoTracks({ ...draft, steps }, newId, entry)).steps;
    expect(first).toMatchObject({ name: 'Cook', track: 'Lamb' });
  });

  test('is split by its wording once a step has been removed', () => {
    const shortened = { ...draft, steps: draft.steps.slice(0, -1) };
    expect(trackNames(splitIntoTracks(shortened, newId, entry))).toEqual(['Main']);
  });
});
