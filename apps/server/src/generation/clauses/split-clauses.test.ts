import { draftOf } from '../../../test/drafts';

test.each([
  ['"a minute\'s rest" is a rest', "plank 2 min with a minute's rest", 'Plank 0-2, Rest 2-3'],
  [
    'a rest at the end shows that names follow their lengths',
    'bar 2 min hang 1 min rest',
    'Bar hang 0-2, Rest 2-3',
  ],
  [
    'a figure worded like the one before it has the same unit',
    'bake 20 min lid on and 25 lid off',
    'Bake lid on 0-20, Lid off 20-45',
  ],
  [
    'a bracketed list ahead of a length is part of one step',
    'intro 5 min, then 2 breakouts at the same time (art, maths) 30 min',
    'Intro 0-5, 2 breakouts (art / maths) 5-35',
  ],
  [
    'what is already done is no step',
    'ELISA, plate already coated. block 1 h, read 5 min',
    'Block 0-60, Read 60-65',
  ],
])('%s', async (_behaviour, prompt, timeline) => {
  expect((await draftOf(prompt)).timeline).toBe(timeline);
});
