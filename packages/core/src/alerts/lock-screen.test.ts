import fc from 'fast-check';
import { afterTaps, anyRun, atMinute, buildRun, stepsAt } from '../../test';
import { applyAction, observeClock } from '../run';
import { lockScreenContent } from './lock-screen';

const contentAt = (run, minute) => lockScreenContent(run, atMinute(minute));

const pasta = buildRun({
  Boil: { minutes: 8 },
  Drain: { minutes: 2, manual: true, after: ['Boil'] },
});
const soup = buildRun({ Simmer: { minutes: 10, variable: true } });

test("it shows the current step of three tracks, the top card's first", () => {
  const run = buildRun({
    Roast: { minutes: 60, track: 'Meat' },
    Boil: { minutes: 8, track: 'Pasta' },
    Drain: { minutes: 2, track: 'Pasta', after: ['Boil'] },
    Bake: { minutes: 30, track: 'Bread' },
    Toss: { minutes: 5, track: 'Salad', manual: true },
  });
  expect(contentAt(run, 1).tracks).toMatchObject([
    { name: 'Salad', stepName: 'Toss', state: 'ready' },
    { name: 'Pasta', stepName: 'Boil', state: 'running' },
    { name: 'Bread', stepName: 'Bake', state: 'running' },
  ]);
});

test('it gives the system spans to draw that leave a pause out', () => {
  expect(contentAt(afterTaps(pasta, [2, 'pause'], [7, 'resume']), 10)).toMatchObject({
    progress: { fromAt: atMinute(5), untilAt: atMinute(15), share: 0.5 },
    tracks: [{ interval: { fromAt: atMinute(5), untilAt: atMinute(13) } }],
  });
});

test('it names the next manual step and its time', () => {
  expect(contentAt(pasta, 1).nextManualStep).toEqual({
    stepName: 'Drain',
    mayStart: false,
    startAt: atMinute(8),
  });
});

test('it goes stale at the next change, and then says what comes next', () => {
  expect(contentAt(pasta, 1)).toMatchObject({
    staleAt: atMinute(8),
    next: { button: { kind: 'start', stepName: 'Drain' } },
  });
});

test('the steps that it shows as running are running until it goes stale', () => {
  const running = ({ tracks }) => tracks.filter(({ state }) => state === 'running');
  fc.assert(
    fc.property(anyRun({ force: true }), ({ run, now }) => {
      const content = lockScreenContent(run, now);
      fc.pre(content?.staleAt !== undefined);
      expect(running(lockScreenContent(run, content.staleAt - 1000))).toEqual(running(content));
    })
  );
});

test('it ends with the run', () => {
  expect(contentAt(afterTaps(soup, [6, 'done', 'Simmer']), 6)).toBeUndefined();
});

describe('the button', () => {
  test('is Start for a manual step that may start', () => {
    expect(contentAt(pasta, 9).button).toMatchObject({ kind: 'start', stepName: 'Drain' });
  });

  test('is Done for a variable step', () => {
    expect(contentAt(soup, 1).button).toMatchObject({ kind: 'done', stepName: 'Simmer' });
  });

  test('is Done for a fixed step that was started by hand', () => {
    expect(contentAt(afterTaps(pasta, [9, 'start', 'Drain']), 9).button.kind).toBe('done');
  });

  test('is absent for a fixed step that started by itself', () => {
    expect(contentAt(pasta, 1).button).toBeUndefined();
  });

  test('is absent in a pause', () => {
    expect(contentAt(afterTaps(soup, [1, 'pause']), 2).button).toBeUndefined();
  });

  test('tapped at 18:06 with the app killed and read twice at 18:20, ends the step at 18:06', () => {
    const tap = { ...contentAt(soup, 0).button, at: atMinute(6) };
    const run = applyAction(applyAction(observeClock(soup, atMinute(20)), tap), tap);
    expect(stepsAt(run, 20).Simmer).toBe('done 0-6');
    expect(run.actions).toHaveLength(1);
  });
});
