import { buildSchedule, largeSchedule } from '@meanwhile/core/test';
import { screen, within } from '@testing-library/react-native';
import {
  answerDialog,
  LAUNCH_AT,
  launchApp,
  passMinutes,
  press,
  settle,
} from '../../../test/launch-app';
import { launchRun, topCard } from '../../../test/launch-run';
import { Text } from '../../components/Text';

const dinner = buildSchedule({
  Prep: { minutes: 10, variable: true, most: 15 },
  Roast: { minutes: 20, after: ['Prep'] },
  Rest: { minutes: 5, after: ['Roast'] },
});
const oneOven = buildSchedule({
  Roast: { minutes: 20, uses: ['Oven'], setting: '180 °C', notes: 'Skin side up' },
  Bread: { minutes: 20, uses: ['Oven'], track: 'Oven' },
});

const expectText = (text: string | RegExp) => expect(screen.getByText(text)).toBeVisible();
const button = (name: string) => screen.queryByRole('button', { name });

afterEach(() => jest.restoreAllMocks());

test('check 3: a manual step shows Ready, and its dependents wait until Start is tapped', async () => {
  await launchRun(
    buildSchedule({ Boil: { minutes: 8, manual: true }, Drain: { minutes: 2, after: ['Boil'] } })
  );
  await passMinutes(30);
  expect(topCard()).toHaveTextContent(/^ReadyBoil/);
  expectText('17:38 · After “Boil”');

  await press('Start: Boil');
  await passMinutes(8);

  expect(topCard()).toHaveTextContent(/^RunningDrain/);
});

test('check 4: Done at 6 of 10 minutes moves later times 4 minutes earlier', async () => {
  await launchRun(dinner);
  await passMinutes(6);
  expectText('17:30 · After “Roast”');

  await press('Done: Prep');

  expectText('17:26 · After “Roast”');
  expectText('Ready at 17:31');
  expectText('4 min ahead');
});

test('the clocks show the time, and how much of the run has passed and remains', async () => {
  await launchRun(dinner);

  await passMinutes(4);

  for (const clock of ['Time 17:04', 'Elapsed 4:00', 'Remaining 31:00']) {
    expect(screen.getByLabelText(clock)).toBeVisible();
  }
});

test('a variable step past its estimate counts up', async () => {
  await launchRun(dinner);

  await passMinutes(12);

  expect(topCard()).toHaveTextContent(/^Check nowPrep.*\+2:00/);
});

test('an overdue step puts the run behind', async () => {
  await launchRun(dinner);

  await passMinutes(12);

  expectText('2 min behind');
});

test('a variable step past its maximum says so and keeps running', async () => {
  await launchRun(dinner);

  await passMinutes(16);

  expect(topCard()).toHaveTextContent(/^Past its maximumPrep.*\+6:00/);
});

test('a card shows its track, resources, setting and notes', async () => {
  await launchRun(oneOven);

  expect(topCard()).toHaveTextContent(/20 min · Main · Oven 180 °C.*Skin side up/);
});

test('a track that is named after its resource is named once', async () => {
  await launchRun(oneOven);

  expectText('20 min · Oven');
});

test('a step that waits for a resource says when it is free', async () => {
  await launchRun(oneOven);

  expectText('Oven free at 17:20');
});

test.each([
  ['Start anyway', 'Done: Bread'],
  ['Cancel', 'Start: Bread'],
])('Start asks before overbooking, and %s leaves the button %s', async (answer, left) => {
  await launchRun(oneOven);

  await press('Start: Bread');
  expectText('Oven is in use for “Roast”, so it would be overbooked.');
  await answerDialog(answer);

  expect(button(left)).toBeVisible();
});

test('Start asks before cutting a lag short', async () => {
  await launchRun(
    buildSchedule({ Mix: { minutes: 5 }, Bake: { minutes: 9, after: ['Mix'], lag: 30 } })
  );
  await passMinutes(6);
  expectText('Nothing to do until 17:35');

  await press('Start: Bake');

  expectText("Its wait isn't over until 17:35.");
});

test('a double tap leaves alone the card that slides under the finger', async () => {
  await launchRun(dinner);

  await press('Done: Prep');
  await settle(200);
  await press('Done: Roast');

  expect(topCard()).toHaveTextContent(/^RunningRoast/);
});

test("a double tap on a dialog's button leaves alone the card behind it", async () => {
  await launchRun(dinner);
  await press('End run');

  await answerDialog('Cancel');
  await press('Done: Prep');

  expect(topCard()).toHaveTextContent(/^RunningPrep/);
});

test('quick taps on +1 min all count', async () => {
  await launchRun(dinner);

  await press('+1 min: Prep');
  await press('+1 min: Prep');

  expect(topCard()).toHaveTextContent(/12:00/);
});

test('Undo brings back a skipped step, with its timer where it would have been', async () => {
  await launchRun(dinner);
  await press('Skip: Prep');
  await passMinutes(1);

  await press('Undo Skip: Prep');

  expect(topCard()).toHaveTextContent(/^RunningPrep.*9:00/);
});

test('Pause all stops the timers until Resume', async () => {
  await launchRun(dinner);
  await press('Pause all');
  await passMinutes(30);
  expect(topCard()).toHaveTextContent(/^PausedPrep.*10:00/);

  await press('Resume');
  await passMinutes(1);

  expect(topCard()).toHaveTextContent(/^RunningPrep.*9:00/);
});

test('a killed app resumes with the steps that ran meanwhile behind it', async () => {
  const { services, runId, kill } = await launchRun(dinner);
  await press('Done: Prep');
  kill();

  await launchApp({ services, url: `/run/${runId}`, now: LAUNCH_AT + 22 * 60_000 });

  expect(topCard()).toHaveTextContent(/^RunningRest.*3:00/);
});

test('timers carry on from where they were when the clock is set back', async () => {
  await launchRun(dinner);
  await passMinutes(8);

  await passMinutes(-60);

  expect(topCard()).toHaveTextContent(/^RunningPrep.*min2:00/);
});

test('a wait that runs too long is named', async () => {
  await launchRun(
    buildSchedule({
      Boil: { minutes: 8 },
      Drain: { minutes: 2, after: ['Boil'], maxWait: 0, manual: true },
    })
  );

  await passMinutes(11);

  expectText('“Drain” should follow “Boil” straight away, but waits 3 min.');
});

test("the schedule's own notes are one tap away", async () => {
  await launchRun({ ...dinner, notes: '1 chicken, 2 lemons' });

  await press('Notes');

  expectText('1 chicken, 2 lemons');
});

test('a step tapped in a view opens its card, whose buttons act on it', async () => {
  await launchRun(dinner);
  await press('Itinerary', 'tab');

  await press(/^Roast/);
  await press('Skip: Roast', 'button', within(screen.getByLabelText('Step')));

  expectText('Ready at 17:15');
});

test("a second's tick in a run of 300 steps redraws clocks and no card", async () => {
  // A memoised component keeps the function that draws it in `type`.
  const text = jest.spyOn(Text, 'type');
  await launchRun(largeSchedule());
  text.mockClear();

  await settle(1000);

  const words = text.mock.calls.map(([{ children }]) => children);
  expect(words).toContain('0:01');
  expect(words.filter((each) => !/^[\d:]+$/.test(each))).toEqual([]);
});
