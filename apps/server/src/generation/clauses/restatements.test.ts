import { draftOf } from '../../../test/drafts';

test.each([
  [
    'a step that is named again only to order it is done once',
    'vacuum 20 min, dust 15 min. Dust before vacuuming',
    'Vacuum 15-35, Dust 0-15',
  ],
  [
    '"not until" means after',
    "mop 15 min, vacuum 20 min. I can't mop until I've vacuumed",
    'Mop 20-35, Vacuum 0-20',
  ],
  [
    '"does this" speaks of the step just listed',
    'pack boxes 60 min, fetch the van 45 min, Dan does this while I pack',
    'Pack boxes 0-60, Fetch the van 0-45',
  ],
  [
    'an irregular past names its step',
    "mop 15 min, sweep 10 min, can't mop until I've swept",
    'Mop 10-25, Sweep 0-10',
  ],
  [
    'a step with no length is not doubled by being named again',
    "mop, sweep. can't mop until I've swept",
    'Mop 10-25, Sweep 0-10',
  ],
  [
    '"last" moves a step that is already listed',
    'mop 15 min, dishes 10 min, do the floor last',
    'Dishes 0-10, Mop 10-25',
  ],
  [
    'a step that is handed to a helper is done once, by them',
    'rake leaves 20 min, mow 40 min, my son can do the leaves',
    'Mow 0-40, Son can rake leaves 0-20',
  ],
])('%s', async (_behaviour, prompt, timeline) => {
  expect((await draftOf(prompt)).timeline).toBe(timeline);
});
