import { afterTaps, atMinute, buildRun } from '../../test';
import { runMissedWaits } from './missed-waits';
import type { Run } from './schema';
import { runStatus } from './status';

const pasta = buildRun({
  Boil: { minutes: 8 },
  Drain: { minutes: 2, after: ['Boil'], maxWait: 0, manual: true },
  Serve: { minutes: 30, after: ['Drain'] },
});

const minutesWaited = (run: Run, minute: number) =>
  runMissedWaits(run.schedule, runStatus(run, atMinute(minute))).map(({ waitSec }) => waitSec / 60);

test('a step left unstarted past its longest wait is named, with how long it has waited', () => {
  expect(minutesWaited(pasta, 11)).toEqual([3]);
});

test('a Start a few seconds after the offer counts as straight away', () => {
  expect(minutesWaited(afterTaps(pasta, [8.1, 'start', 'Drain']), 9)).toEqual([]);
});

test('a missed wait is no longer named once its step is over', () => {
  expect(minutesWaited(afterTaps(pasta, [11, 'start', 'Drain']), 14)).toEqual([]);
});

test('nothing waits too long after a step that was skipped', () => {
  expect(minutesWaited(afterTaps(pasta, [1, 'skip', 'Boil']), 11)).toEqual([]);
});
