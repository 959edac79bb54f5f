import { draftOf } from '../../../test/drafts';

test.each([
  [
    'minutes after hours need no unit',
    'roast 1 hour 40 at 180C, rest 20 min',
    'Roast at 180C 0-100, Rest 100-120',
  ],
  [
    'a dash after a numbered heading is no range',
    'week 1 - 5 min walk, 2 min run',
    'Walk 0-5, Run 5-7',
  ],
  [
    '"next day" waits overnight',
    'seed the cells 10 min, next day lyse 20 min',
    'Seed the cells 0-10, Wait 10-730, Lyse 730-750',
  ],
  [
    'time points count from the start',
    'collect samples at 15 and 60 min, 5 min each',
    'Wait 0-15, Collect samples (15 min) 15-20, Wait 20-60, Collect samples (60 min) 60-65',
  ],
  [
    'samples that are handled at once are one step',
    'autoclave 60 min, pour 20 plates 10 min',
    'Autoclave 0-60, Pour 20 plates 60-70',
  ],
  [
    'later washes are as long as the first',
    'wash 10 min, secondary 1 h, 2 more washes',
    'Wash 0-10, Secondary 10-70, Wash (1 of 2) 70-80, Wash (2 of 2) 80-90',
  ],
  [
    'a ladder has a step for each rung',
    'intervals: 1-2-1 min hard',
    'Hard 0-1, Hard 1-3, Hard 3-4',
  ],
  [
    'odd and even minutes take turns',
    'EMOM 4: odd swings, even burpees',
    'Swings (1 of 2) 0-1, Burpees (1 of 2) 1-2, Swings (2 of 2) 2-3, Burpees (2 of 2) 3-4',
  ],
  [
    'all that "every" lists fits in the one length',
    'every 2 min for 4 min: 3 squats and 5 dips',
    '3 squats and 5 dips (1 of 2) 0-2, 3 squats and 5 dips (2 of 2) 2-4',
  ],
  [
    'later figures of a list need no unit',
    '30 min wash, 45 dry, 10 fold',
    'Wash 0-30, Dry 30-75, Fold 75-85',
  ],
  [
    'a bare hour in an agenda is a time',
    '7:30 toasts, 8 dancing, 10:00 end',
    'Toasts 0-30, Dancing 30-150',
  ],
  ['ranges that join up are times of day', 'set up 8-9, sale 9-1', 'Set up 0-60, Sale 60-300'],
  [
    "a slot's number is not its length",
    '9:00 session 1, 10:00 session 2, 11:00 end',
    'Session 1 0-60, Session 2 60-120',
  ],
])('%s', async (_behaviour, prompt, timeline) => {
  expect((await draftOf(prompt)).timeline).toBe(timeline);
});
