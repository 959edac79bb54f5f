import { buildSchedule } from '@meanwhile/core/test';
import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { leaveApp, returnToApp, sleepMinutes } from '../../test/app-state';
import { createFakeServices } from '../../test/fake-services';
import {
  answerDialog,
  LAUNCH_AT,
  launchApp,
  passMinutes,
  press,
  settle,
} from '../../test/launch-app';
import { launchRun, topCard } from '../../test/launch-run';

const pasta = buildSchedule(
  {
    Boil: { minutes: 8 },
    Toss: { minutes: 5, after: ['Boil'] },
    Bake: { minutes: 10, after: ['Toss'] },
  },
  { title: 'Pasta' }
);
const rice = buildSchedule({
  Soak: { minutes: 5 },
  Cook: { minutes: 12, manual: true, after: ['Soak'] },
  Stew: { minutes: 60 },
});

const minutesOf = ({ notifier }) => notifier.alerts().map(({ at }) => (at - LAUNCH_AT) / 60_000);

function launchWithAccess(allowed) {
  const services = createFakeServices();
  services.notifier.allowed = allowed;
  return launchRun(pasta, LAUNCH_AT, { services });
}

test('steps of 8, 5 and 10 minutes, locked for 20, rang at 8 and 13 and have 3 left', async () => {
  const { services } = await launchRun(pasta);
  await leaveApp();
  sleepMinutes(20);
  await returnToApp();
  await settle(1000);

  expect(minutesOf(services)).toEqual([8, 13, 23]);
  expect(topCard()).toHaveTextContent(/Bake.*2:59/);
});

test('an alert leads with what to do now, and the last says that the run is finished', async () => {
  const { services } = await launchRun(pasta);

  expect(services.notifier.alerts()).toMatchObject([
    { title: 'Now: Toss', body: "Time's up: Boil\nPasta" },
    { title: 'Now: Bake' },
    { title: "Time's up: Bake", body: 'Pasta is finished' },
  ]);
});

test('a restart 3 hours into a 16-hour step leaves exactly one alert for its end', async () => {
  const { services, kill } = await launchRun(buildSchedule({ Incubate: { minutes: 960 } }));
  kill();

  await launchApp({ services, now: LAUNCH_AT + 180 * 60_000 });

  expect(minutesOf(services)).toEqual([960]);
});

test('300 steps leave the 60 soonest alerts pending, refilled on return', async () => {
  const steps = Array.from({ length: 300 }, (_, n) => [`Step ${n}`, { minutes: n + 1 }]);
  const { services } = await launchRun(buildSchedule(Object.fromEntries(steps)));
  const firstMinutes = (count) => Array.from({ length: count }, (_, n) => n + 1);
  expect(minutesOf(services)).toEqual(firstMinutes(60));

  await leaveApp();
  sleepMinutes(30);
  await returnToApp();

  expect(minutesOf(services)).toEqual(firstMinutes(90));
  expect(services.notifier.alerts().at(-1).body).toMatch(/^Open Meanwhile/);
});

test('a run that waits for a tap makes no call to the Notifier', async () => {
  const { services } = await launchRun(rice);
  const calls = [...services.notifier.calls];

  await passMinutes(5);
  await settle(25_000);

  expect(services.notifier.calls).toEqual(calls);
});

test('pausing cancels every alert', async () => {
  const { services } = await launchRun(pasta);
  await press('Pause all');
  expect(minutesOf(services)).toEqual([]);
});

test('a run that is called off leaves no alert', async () => {
  const { services, runtime, runId } = await launchRun(pasta, LAUNCH_AT + 60_000);
  act(() => runtime.runs.discard(runId));
  await settle();
  expect(minutesOf(services)).toEqual([]);
});

test("an alert's Start schedules the end of its step", async () => {
  const { services } = await launchRun(rice);
  sleepMinutes(7);

  await act(() => services.notifier.tapButton(services.notifier.alerts()[0]));

  expect(minutesOf(services)).toEqual([5, 19, 60]);
});

test('tapping an alert of a killed app opens its run', async () => {
  const { services, kill, runId } = await launchRun(pasta);
  kill();

  const prepare = () => services.notifier.tapAlert(services.notifier.alerts()[0]);
  const { pathname } = await launchApp({ services, prepare });

  expect(pathname()).toBe(`/run/${runId}`);
});

test('an alert in the open app is a banner that leads to its run', async () => {
  const { pathname, runId } = await launchRun(pasta);
  act(() => router.replace('/'));

  await passMinutes(8);
  await settle(1);
  await press(/Now: Toss/, 'link');

  expect(pathname()).toBe(`/run/${runId}`);
});

test('the first run gives the reason for alerts, and sets them once they are allowed', async () => {
  const { services } = await launchWithAccess('unasked');
  expect(screen.getByText(/even while your phone is locked/)).toBeOnTheScreen();

  await answerDialog('Continue');

  expect(minutesOf(services)).toEqual([8, 13, 23]);
});

test.each([
  ['denied', /Nothing will ring/],
  ['silent', /Alerts are muted/],
  ['inexact', /Alerts may come late/],
])('Run says when alerts are %s, until that is mended', async (access, message) => {
  await launchWithAccess(access);
  expect(screen.getByText(message)).toBeOnTheScreen();

  await press('Settings');

  expect(screen.queryByText(message)).not.toBeOnTheScreen();
});

test('inexact alerts are set again once exact ones are allowed', async () => {
  const { services } = await launchWithAccess('inexact');
  const inexact = services.notifier.calls.splice(0);

  await press('Settings');

  expect(services.notifier.calls).toEqual(inexact);
});

test('turning notifications off cancels them, and Run says so', async () => {
  const { services, runtime } = await launchRun(pasta);

  await act(() => runtime.preferences.change({ notifyEnabled: false }));
  await settle();

  expect(minutesOf(services)).toEqual([]);
  expect(screen.getByRole('button', { name: 'Turn on' })).toBeOnTheScreen();
});

test('if the Notifier fails, Run says so and the run goes on', async () => {
  const services = createFakeServices();
  services.notifier.schedule = () => Promise.reject(new Error('No notification centre'));
  await launchRun(pasta, LAUNCH_AT, { services });

  await passMinutes(9);

  expect(screen.getByText(/Alerts couldn't be set/)).toBeOnTheScreen();
  expect(topCard()).toHaveTextContent(/Toss/);
});
