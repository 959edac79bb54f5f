import { draftOf } from '../../../test/drafts';

test('a step that is timed against nothing in the list is pointed out', async () => {
  const { assumptions } = await draftOf('dust 10 min, mop 15 min, iron 20 min while the baby naps');

  expect(assumptions).toEqual([
    `Couldn't tell which step "while the baby naps" means. Check when "Iron" starts.`,
  ]);
});

test.each([
  ['a step in the list', 'soak 30 min, dust 10 min during the soak'],
  ['the step just listed', 'soak 30 min, dust 10 min while waiting'],
  ['the end of it all', 'dust 10 min, mop 15 min before the guests arrive'],
  ['what heads the list', 'After school: snack 15 min, homework 45 min'],
])('timing a step against %s needs no remark', async (_what, prompt) => {
  expect((await draftOf(prompt)).assumptions).toEqual([]);
});
