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
])('%s', async (_behaviour, prompt, timeline) => {
  expect((await draftOf(prompt)).timeline).toBe(timeline);
});
