import { draftOf } from '../../../test/drafts';

test.each([
  ['4 tubes, each spin 5 min. Only one centrifuge.', 'Centrifuge', 1],
  ['4 tubes, each spin 5 min, the centrifuge holds 2', 'Centrifuge', 2],
  ['3 trays: bake 12 min, two at a time', 'Oven', 2],
  ['dal and rice on 2 burners', 'Burner', 2],
  ['steak and chips with two cooks', 'Hands', 2],
  ['two of us: dust 10 min, mop 10 min', 'Hands', 2],
])('"%s" has a %s of capacity %i', async (prompt, name, capacity) => {
  const { schedule } = await draftOf(prompt);

  expect(schedule.resources).toContainEqual(expect.objectContaining({ name, capacity }));
});

test.each([
  ['one oven', 70],
  ['two ovens', 40],
])('with %s, two temperatures take %i minutes', async (ovens, minutes) => {
  const draft = await draftOf(`bake bread 40 min at 230C and a cake 30 min at 180C, ${ovens}`);

  expect(draft.minutes).toBe(minutes);
});

test.each([
  ['bake 30 min at 350F, one oven', '180 °C'],
  ['bake 30 min at 350, one oven', '180 °C'],
  ['incubate 30 min at 37C, one incubator', '37 °C'],
  ['spin 5 min at 300 g, one centrifuge', undefined],
])('"%s" sets the equipment as an imported text would', async (prompt, setting) => {
  const { schedule } = await draftOf(prompt);

  expect(schedule.steps[0]?.resources.map((use) => use.setting)).toEqual([setting]);
});

test('one person starts samples far enough apart that none is treated for longer', async () => {
  const { step } = await draftOf('3 samples: add 1 min, treat 10 min, lyse 3 min. Just me.');

  expect(
    ['Add (sample 1)', 'Add (sample 2)', 'Add (sample 3)'].map((name) => step(name).start)
  ).toEqual([0, 3, 6]);
});

test('"the dryer takes 60" is a length', async () => {
  const { timeline } = await draftOf('washer takes 45 min, dryer takes 60');

  expect(timeline).toBe('Washer 0-45, Dryer 45-105');
});

test('"only one" makes equipment of anything', async () => {
  const { minutes } = await draftOf('3 mice, each: inject 2 min, scanner 8 min. only one scanner');

  expect(minutes).toBe(26);
});
