import { draftOf } from '../../../test/drafts';

test.each([
  [
    '"then" after an aside waits for both strands',
    'glue 30 min, meanwhile sand 10 min, then varnish 5 min',
    'Glue 0-30, Sand 0-10, Varnish 30-35',
  ],
  [
    'it waits for both in the middle of a list too',
    'digest 60 min, meanwhile pour 20 min, then load 5 min, then image 5 min',
    'Digest 0-60, Pour 0-20, Load 60-65, Image 65-70',
  ],
  [
    'it waits for both with no punctuation at all',
    'glue 30 min meanwhile sand 10 min then varnish 5 min',
    'Glue 0-30, Sand 0-10, Varnish 30-35',
  ],
  [
    'what was cut up in an aside is cooked in it',
    'roast 60 min, meanwhile peel 10 min, then boil 20 min',
    'Roast 0-60, Peel 0-10, Boil 10-30',
  ],
  [
    'a trailing "while" covers only its own step',
    'load 60 min, sweep 10 min while they load, drive 30 min',
    'Load 0-60, Sweep 0-10, Drive 60-90',
  ],
  [
    'a step that is named only after "while" is kept',
    'whisk while the bread bakes for 20 min',
    'Bread bakes 0-20, Whisk 0-5',
  ],
  [
    "a partner's step shares the length of the one beside it",
    'row 5 min while she skips, then swap',
    'Row 0-5, She skips 0-5, Swap 5-10',
  ],
  [
    '"after 20 min" falls within a longer step before it',
    'roast 50 min, after 20 min baste 1 min, rest 10 min',
    'Roast 0-50, Wait 0-20, Baste 20-21, Rest 50-60',
  ],
  [
    'a machine warms up beside the step before its own',
    'stain 30 min, read cells on the cytometer 10 min. The cytometer needs 20 min to warm up first',
    'Stain 0-30, Read cells on the cytometer 30-40, Cytometer to warm up 0-20',
  ],
  [
    '"at the start" puts a step ahead of all',
    'talk 30 min, demo 10 min, intro 5 min at the start',
    'Intro 0-5, Talk 5-35, Demo 35-45',
  ],
  [
    'a preheat runs beside what comes before its step',
    'rise 60 min, preheat 20 min before baking, bake 10 min',
    'Rise 0-60, Preheat 40-60, Bake 60-70',
  ],
  [
    '"at the same time" does not reach past itself',
    'lights 90 min, make-up 60 min at the same time, rehearse 20 min',
    'Lights 0-90, Make-up 0-60, Rehearse 90-110',
  ],
])('%s', async (_behaviour, prompt, timeline) => {
  expect((await draftOf(prompt)).timeline).toBe(timeline);
});

test('"after both" needs no comma', async () => {
  const { step } = await draftOf('chop 5 min, meanwhile boil water 8 min, after both cook 10 min');

  expect(step('Cook').start).toBe(8);
});
