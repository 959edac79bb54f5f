import { afterTaps, anyRun, atMinute, buildRun } from '@meanwhile/core/test';
import fc from 'fast-check';
import { formatClock } from '../i18n/time';
import { lockScreenView } from './view';

const viewAt = (run, minute) => lockScreenView(run, atMinute(minute));
const clockAt = (minute) => formatClock(atMinute(minute));

const pasta = buildRun({
  Boil: { minutes: 8 },
  Drain: { minutes: 2, manual: true, after: ['Boil'] },
});

test('a running step counts down, above the next manual step', () => {
  expect(viewAt(pasta, 1).current).toMatchObject({
    summary: `Ready at ${clockAt(10)}`,
    lines: [{ stepName: 'Boil', timer: { untilAt: atMinute(8) } }],
    footer: 'Next to start: Drain',
  });
});

test("once stale it offers the next step's Start", () => {
  expect(viewAt(pasta, 1).stale).toMatchObject({
    at: atMinute(8),
    face: {
      progress: { share: 0.8 },
      lines: [
        { stepName: 'Drain', status: 'Ready' },
        { stepName: 'Boil', status: `Ended ${clockAt(8)}` },
      ],
      button: { label: 'Start', stepName: 'Drain' },
    },
  });
});

test("a variable step keeps its Done when another track's step ends", () => {
  const run = buildRun({
    Simmer: { minutes: 30, variable: true },
    Toast: { minutes: 2, track: 'B' },
  });
  expect(viewAt(run, 1).stale.face.button).toMatchObject({ label: 'Done', stepName: 'Simmer' });
});

test('a step that ends by itself takes its Done along', () => {
  const { face } = viewAt(afterTaps(pasta, [8, 'start', 'Drain']), 9).stale;
  expect(face).toMatchObject({ summary: 'Finished', button: undefined });
});

test('nothing moves while the run is paused', () => {
  expect(viewAt(afterTaps(pasta, [2, 'pause']), 5).current).toMatchObject({
    summary: 'Paused',
    progress: { share: 0.2, timer: undefined },
    lines: [{ status: 'Paused', timer: undefined }],
  });
});

test('an end after midnight is named by its weekday', () => {
  const { summary } = viewAt(buildRun({ Incubate: { minutes: 24 * 60 } }), 0).current;
  expect(summary).toMatch(/^Ready at \d\d:\d\d \w{3}$/);
});

test('no countdown of a running step runs out before the view goes stale', () => {
  fc.assert(
    fc.property(anyRun(), ({ run, now }) => {
      const view = lockScreenView(run, now);
      const running = view?.current.lines.filter(({ status }) => status.startsWith('Until')) ?? [];
      return running.every(({ timer }) => view.stale.at < timer.untilAt + 1000);
    })
  );
});
