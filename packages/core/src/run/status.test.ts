import { afterTaps, atMinute, buildRun, stepsAt } from '../../test';
import { runStatus } from './status';

const simmerThenServe = buildRun({
  Simmer: { minutes: 10, variable: true, most: 12, uses: ['Burner'] },
  Serve: { minutes: 5, after: ['Simmer'] },
});

test('a run that nobody watched has gone on up to its first manual step', () => {
  const run = buildRun({
    A: { minutes: 10 },
    B: { minutes: 20, after: ['A'] },
    C: { minutes: 5, after: ['B'], manual: true },
  });
  expect(stepsAt(run, 300)).toEqual({ A: 'done 0-10', B: 'done 10-30', C: 'ready 300-305' });
});

test('an unstarted manual step is projected to start now, and its dependents wait', () => {
  const run = buildRun({
    Sear: { minutes: 20, manual: true },
    Rest: { minutes: 5, after: ['Sear'] },
  });
  expect(stepsAt(run, 7)).toEqual({ Sear: 'ready 7-27', Rest: 'waiting 27-32' });
});

test('an overdue step keeps running and is projected to end now', () => {
  expect(stepsAt(simmerThenServe, 14)).toEqual({ Simmer: 'running 0-14', Serve: 'waiting 14-19' });
});

test('an overdue step keeps its resources', () => {
  const run = buildRun({
    Simmer: { minutes: 10, variable: true, uses: ['Burner'] },
    Fry: { minutes: 5, uses: ['Burner'] },
  });
  expect(stepsAt(run, 14).Fry).toBe('ready 14-19');
});

test.each([
  [9, { overdue: false, pastMaximum: false }],
  [10, { overdue: true, pastMaximum: false }],
  [12, { overdue: true, pastMaximum: true }],
])('at minute %d a step of 10 to 12 minutes is %j', (minute, flags) => {
  expect(runStatus(simmerThenServe, atMinute(minute)).steps[0]).toMatchObject(flags);
});

test('a step starts when its lag is over', () => {
  const run = buildRun({ Bake: { minutes: 10 }, Ice: { minutes: 5, after: ['Bake'], lag: 30 } });
  expect(stepsAt(run, 41).Ice).toBe('running 40-45');
});

test('a chain of 300 milestones passes at once', () => {
  const chain = Array.from({ length: 300 }, (_, n) => [
    `Mark ${n}`,
    { minutes: 0, after: n === 0 ? [] : [`Mark ${n - 1}`] },
  ]);
  expect(runStatus(buildRun(Object.fromEntries(chain)), atMinute(0)).state).toBe('finished');
});

test('a run finishes when its last step does, however late it is looked at', () => {
  const status = runStatus(buildRun({ Boil: { minutes: 8 } }), atMinute(500));
  expect(status).toMatchObject({ state: 'finished', endAt: atMinute(8), nextChangeAt: undefined });
});

test('a run with no steps is finished from the start', () => {
  expect(runStatus(buildRun({}), atMinute(1))).toMatchObject({ state: 'finished', elapsedSec: 0 });
});

test('a run is scheduled until its start, and none of its steps is ready', () => {
  expect(runStatus(simmerThenServe, atMinute(-30))).toMatchObject({
    state: 'scheduled',
    nextChangeAt: atMinute(0),
    steps: [{ state: 'waiting' }, { state: 'waiting' }],
  });
});

test('a status holds until the next countdown runs out', () => {
  expect(runStatus(simmerThenServe, atMinute(1)).nextChangeAt).toBe(atMinute(10));
});

test('a status whose projected times slide is renewed every ten seconds', () => {
  const paused = afterTaps(simmerThenServe, [1, 'pause']);
  expect(runStatus(paused, atMinute(2)).nextChangeAt).toBe(atMinute(2) + 10_000);
});
