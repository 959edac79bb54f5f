import { draftOf } from '../../../test/drafts';

test.each([
  '3 samples: add 1 min, incubate 20 min, lyse 3 min. just me at the bench',
  '3 samples: add 1 min, incubate 20 min, lyse 3 min. stagger them',
  '3 samples: add 1 min, react for exactly 20 min, lyse 3 min',
])('"%s" leaves one pair of hands time for each sample', async (prompt) => {
  expect((await draftOf(prompt)).step('Add (sample 3)').start).toBe(6);
});

test('"one person at a time" counts no workers', async () => {
  const { minutes } = await draftOf(
    '2 candidates, each: test 30 min, interview 45 min. one person at a time'
  );

  expect(minutes).toBe(120);
});
