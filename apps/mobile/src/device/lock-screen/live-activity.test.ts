import { atMinute, buildRun, stepNamed } from '@meanwhile/core/test';
import { compileLayout, renderLayout, viewsIn } from '../../../test/widget-runtime';
import { lockScreenView } from '../../lock-screen/view';
import { createLiveActivities } from './live-activity';

const mockFactory = { start: jest.fn(), getInstances: jest.fn() };
jest.mock('expo-widgets', () => ({ createLiveActivity: () => mockFactory }));
jest.mock('expo-linking', () => ({ createURL: (path) => `meanwhile://${path}` }));

const layout = compileLayout(require.resolve('./RunActivity'), 'RunActivity');
const activity = (id) => ({ getId: () => id, update: jest.fn(), end: jest.fn() });
const wordsIn = (section) => viewsIn(section, 'Text').flatMap(({ children }) => children ?? []);
const countdownEndsIn = (section) =>
  viewsIn(section, 'Text').flatMap(({ timerInterval }) => timerInterval?.upper.getTime() ?? []);

const pasta = buildRun(
  { Boil: { minutes: 8 }, Drain: { minutes: 2, manual: true, after: ['Boil'] } },
  { title: 'Pasta' }
);

async function start(run) {
  mockFactory.start.mockReturnValue(activity('new'));
  await createLiveActivities().start(lockScreenView(run, atMinute(1)));
  const [props, url, staleDate] = mockFactory.start.mock.lastCall;
  return { props, url, staleDate };
}

test('an activity opens its run, and goes stale at the next change', async () => {
  expect(await start(pasta)).toMatchObject({
    url: `meanwhile://run/${pasta.id}`,
    staleDate: new Date(atMinute(8)),
  });
});

test('the lock screen shows the title, the step, the next manual step and a bar', async () => {
  const { banner } = renderLayout(layout, (await start(pasta)).props, {});

  expect(wordsIn(banner)).toEqual(
    expect.arrayContaining(['Pasta', 'Boil', 'Next to start: Drain'])
  );
  expect(viewsIn(banner, 'ProgressView')).toHaveLength(1);
});

test.each(['banner', 'compactTrailing', 'expandedBottom'])(
  'the system draws the countdown in %s',
  async (section) => {
    const sections = renderLayout(layout, (await start(pasta)).props, {});
    expect(countdownEndsIn(sections[section])).toEqual([atMinute(8)]);
  }
);

test("a stale activity drops its countdown for the next step's Start", async () => {
  const { banner } = renderLayout(layout, (await start(pasta)).props, { isStale: true });

  const target = `start/${pasta.id}/${stepNamed(pasta.schedule, 'Drain').id}`;
  expect(countdownEndsIn(banner)).toEqual([]);
  expect(viewsIn(banner, 'Button')).toMatchObject([{ target }]);
});

test('the longest names fit in the 4 KB that iOS allows', async () => {
  const long = (n) => `${n}${'🍝'.repeat(59)}`;
  const steps = [1, 2, 3].flatMap((n) => [
    [long(n), { minutes: 8, variable: true, track: `Track ${n}` }],
    [long(n + 3), { minutes: 2, manual: true, track: `Track ${n}`, after: [long(n)] }],
  ]);

  const { props, url } = await start(
    buildRun(Object.fromEntries(steps), { title: '🍝'.repeat(40) })
  );

  const state = JSON.stringify({ url, name: 'RunActivity', props: JSON.stringify(props) });
  expect(Buffer.byteLength(state)).toBeLessThan(4000);
});

test('ending one activity leaves the others', async () => {
  const [first, second] = [activity('first'), activity('second')];
  mockFactory.getInstances.mockReturnValue([first, second]);

  await createLiveActivities().end('second');

  expect([first.end.mock.calls, second.end.mock.calls]).toEqual([[], [['immediate']]]);
});
