import { draftOf } from '../../../test/drafts';

test.each([
  [
    'a machine runs while other chores go on',
    'dust 10 min, dishwasher 60 min, unload it 5 min, mop 10 min',
    'Dust 0-10, Dishwasher 0-60, Unload it 60-65, Mop 10-20',
  ],
  [
    '"then" waits for a machine to finish',
    'laundry 40 min, then pack 10 min',
    'Laundry 0-40, Pack 40-50',
  ],
  [
    '"then" does not wait for one that is only started',
    'start the laundry 40 min, then dust 10 min',
    'Start the laundry 0-40, Dust 0-10',
  ],
  [
    'a battery charges while other chores go on',
    'charge the drill 60 min, sweep 10 min',
    'Charge the drill 0-60, Sweep 0-10',
  ],
  [
    'other chores fill a soak',
    'soak the racks 60 min, dust 20 min, scrub the racks 10 min',
    'Soak the racks 0-60, Dust 0-20, Scrub the racks 60-70',
  ],
  [
    'helpers leave the stages of one job in order',
    'two of us: sand 20 min, prime 15 min',
    'Sand 0-20, Prime 20-35',
  ],
])('%s', async (_behaviour, prompt, timeline) => {
  expect((await draftOf(prompt)).timeline).toBe(timeline);
});

test('two verbs share their object, so not every wash is laundry', async () => {
  const { timeline } = await draftOf('wash and dry the dog');

  expect(timeline).toBe('Wash the dog 0-15, Dry the dog 15-30');
});
