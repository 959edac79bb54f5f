import { draftOf } from '../../../test/drafts';

test.each([
  [
    '"done 20 min before" leaves that time in hand',
    'pack 10 min, drive 30 min. Iron 15 min, done 20 min before packing',
    'Pack 35-45, Drive 45-75, Iron 0-15, Buffer 15-35',
  ],
  [
    'what must be done early may be named in a later sentence',
    'decorate 40 min, party 2 h. Bake the cake 50 min. The cake must be done 30 min before the party',
    'Decorate 0-40, Party 80-200, Bake the cake 0-50, Buffer 50-80',
  ],
  [
    'what is ordered ahead holds nothing up',
    'party: games 60 min, lunch 30 min. Order the sushi 45 min before lunch',
    'Games 0-60, Lunch 60-90, Order the sushi 0-45',
  ],
  [
    '"ready when" ends with the step that it names',
    'digest 60 min, run gel 40 min. Pour gel 25 min, ready when the digest ends',
    'Digest 0-60, Run gel 60-100, Pour gel 35-60',
  ],
  [
    '"ready when" starts earlier than a step that is shorter',
    'mop 10 min, vacuum 20 min, dust 15 min, brew 25 min ready by the time the vacuuming ends',
    'Mop 0-10, Vacuum 10-30, Dust 30-45, Brew 5-30',
  ],
  [
    '"ready when" may name a step that is listed later',
    'rehearsal 45 min, coffee 40 min ready when the service ends, service 70 min',
    'Rehearsal 0-45, Coffee 75-115, Service 45-115',
  ],
  [
    'arriving early comes last, after the journey',
    'Flight at 10am. Be at the airport 2 h before, drive 45 min, shower 30 min',
    'Shower 0-30, Drive 30-75, Be at the airport 75-195',
  ],
  [
    'arriving early comes before an occasion that is a step too',
    'class 45 min at 6pm, get there 10 min early, 15 min drive',
    'Drive 0-15, Get there early 15-25, Class 25-70',
  ],
])('%s', async (_behaviour, prompt, timeline) => {
  expect((await draftOf(prompt)).timeline).toBe(timeline);
});

test('in a meal that finishes together, an aside stays beside the step that it names', async () => {
  const { step } = await draftOf(
    'Marinate the chicken 2 h then grill 12 min, rice 20 min. Make tzatziki 10 min while it marinates'
  );

  expect(step('tzatziki').end).toBe(step('Marinate').end);
});
