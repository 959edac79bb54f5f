import { draftOf } from '../../../test/drafts';

test.each([
  ['lasagne for dinner at 7', 'finish', '19:00'],
  ['pancakes for four at 9', 'finish', '09:00'],
  ['risotto by half past six', 'finish', '18:30'],
  ['focaccia, starting at noon', 'start', '12:00'],
  ['Stand-up at 9.30am: updates 10 min, demos 15 min', 'start', '09:30'],
  ['shower 10 min, dress 5 min, leave at 8', 'finish', '08:00'],
  ['Party starts at 7. Decorate 1 h, prep snacks 30 min', 'finish', '19:00'],
  ['rice 20 min, peas 5 min. When do I start so it is done at 6?', 'finish', '18:00'],
  ['School play. Doors open 6:30, welcome 5 min, act 1 40 min', 'start', '18:30'],
  ['hosting friends at 7, need to tidy up, put out snacks and chill wine', 'finish', '19:00'],
  ['movers come at 9, load 3 h, drive 1 h', 'start', '09:00'],
  ['Webinar at noon: rehearsal 30 min, talk 45 min, Q&A 15 min', 'start', '11:30'],
  ['block 1 h, primary overnight, leave by 6pm', 'start', '17:00'],
  ['reception 45 min, speeches 1 h. Speeches must start at 7pm', 'start', '18:15'],
  ['warm up 25 min, match 90 min, kick off at 3pm', 'start', '14:35'],
  ['Practice 5:30-6:30. warm up 10, drills 50', 'start', '17:30'],
  ['make the bed 5 min, groceries at 11:30 for 40 min', 'start', '11:25'],
  ['Show: cast arrive 5pm, costumes 30 min, curtain 6:30, act 1 45 min', 'start', '17:00'],
  ['Church service at 10:30. rehearsal 45 min, service 70 min', 'start', '09:45'],
  ['stain cells 30 min, acquire 45 min. The cytometer is booked at 3pm', 'start', '14:30'],
  ['Garage sale at 8am, signs 30 min and price things 1 hour before', 'finish', '08:00'],
  ['Gala at 7pm. rehearsal 5:30pm for 45 min, drive 15 min, toasts 20 min', 'start', '17:30'],
  ['baby shower at 2pm', 'start', '13:00'],
  ['hair 1 h, make-up 45 min, the ceremony is at 2', 'finish', '14:00'],
])('"%s" has its %s at %s', async (prompt, kind, time) => {
  expect((await draftOf(prompt)).schedule.anchor).toEqual({ kind, time });
});

test('a temperature is no time of day', async () => {
  expect((await draftOf('incubate overnight at 4')).schedule.anchor).toBeUndefined();
});

test("an event's setting up comes before its stated time", async () => {
  const { assumptions } = await draftOf("children's party at 2pm");

  expect(assumptions).toEqual(['Starts at 13:20, so that "Welcome the children" is at 14:00.']);
});

test("a time on one of the user's steps moves the start back from it", async () => {
  const { schedule } = await draftOf('set-up 1 h, speeches at 7pm for 20 min, dancing 2 h');

  expect(schedule.anchor).toEqual({ kind: 'start', time: '18:00' });
});

test("an agenda's slots last until the next begins", async () => {
  const { timeline } = await draftOf('9:00 welcome\n9:15 keynote\n10:00 end');

  expect(timeline).toBe('Welcome 0-15, Keynote 15-60');
});

test("an agenda's gaps are kept", async () => {
  const { timeline } = await draftOf('9-10am keynote, 11am-12pm panel');

  expect(timeline).toBe('Keynote 0-60, Panel 120-180');
});

test('a slot that the one before overruns keeps its time, and the draft says so', async () => {
  const { timeline, assumptions } = await draftOf('talks 2 h at 9am, panel 1 h at 10am');

  expect(timeline).toContain('Talks 0-120, Panel 60-120');
  expect(assumptions).toEqual([`"Panel" at 10:00 doesn't wait for the step before it.`]);
});

test('a step goes on until its stated end', async () => {
  const { step } = await draftOf('ceremony at 4pm for 30 min, speeches 30 min, dancing until 11');

  expect(step('Dancing').end).toBe(7 * 60);
});

test('a range among timed steps is the length of its own', async () => {
  const { timeline } = await draftOf('setup 2 h, party 6-9pm, teardown 1 h');

  expect(timeline).toBe('Setup 0-120, Party 120-300, Teardown 300-360');
});

test("a time is given to the outline's step of that very name", async () => {
  const { assumptions } = await draftOf('wedding day, ceremony at 2pm');

  expect(assumptions).toEqual(['Starts at 09:45, so that "Wedding ceremony" is at 14:00.']);
});

test('guests who arrive at 7 come in the evening', async () => {
  const { schedule } = await draftOf('Guests arrive at 7. Tidy 40 min, shower 20 min');

  expect(schedule.anchor).toEqual({ kind: 'finish', time: '19:00' });
});

test('the time of "load in" is not taken for that of "load out"', async () => {
  const { schedule } = await draftOf('gig load in 5pm, support 30 min, headliner 75, load out 40');

  expect(schedule.anchor).toEqual({ kind: 'start', time: '17:00' });
});

test('"then … at 6pm" is the time of that step, though it ends the list', async () => {
  const { schedule } = await draftOf('drive 15 min then class 45 min at 6pm');

  expect(schedule.anchor).toEqual({ kind: 'start', time: '17:45' });
});
