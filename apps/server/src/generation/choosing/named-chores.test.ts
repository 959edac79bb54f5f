import { draftOf } from '../../../test/drafts';

test('a chore is found despite the words that pad its name', async () => {
  expect((await draftOf('speed clean my whole apartment')).tracks).toEqual(['Clean the house']);
});

test('a small job in a room is not the cleaning of that room', async () => {
  expect((await draftOf('mop the kitchen, dust')).names).toEqual(['Mop the kitchen', 'Dust']);
});

test("the user's own chores are done while the washer runs", async () => {
  const { step } = await draftOf('do the laundry and walk the dog');

  expect(step('Walk the dog').start).toBe(step('Run the washer').start);
});

test('a second load goes in once the first is out', async () => {
  const { step } = await draftOf('2 loads of laundry');

  expect(step('load the washing (load 2)').start).toBe(step('to the dryer (load 1)').end);
});

test('each person has hands of their own', async () => {
  const { step } = await draftOf('I do the kitchen, my wife does the bathroom');

  expect([step('Clear the worktops').start, step('Spray the shower').start]).toEqual([0, 0]);
});

test('cleaning is hurried to fit the time given', async () => {
  expect((await draftOf('clean the house in 45 minutes')).minutes).toBe(45);
});

test('paint is never given less time to dry', async () => {
  const { step } = await draftOf('paint the bedroom in 6 hours');

  expect(step('coat dry').durationSec).toBe(4 * 60 * 60);
});
