import { afterTaps, atMinute, buildRun, newId, stepsAt } from '../../test';
import { applyAction, lastAction, undoLastAction } from './apply-action';
import { runStatus } from './status';

const run = buildRun({
  Chop: { minutes: 10, variable: true },
  Fry: { minutes: 5, variable: true, after: ['Chop'] },
});

test('two taps on Done finish one step', () => {
  const tapped = afterTaps(run, [6, 'done', 'Chop'], [6.01, 'done', 'Chop']);
  expect(stepsAt(tapped, 7)).toEqual({ Chop: 'done 0-6', Fry: 'running 6-11' });
});

test('a lock-screen tap at 6 that is read at 50 ends the step at 6', () => {
  const reopened = { ...run, seenAt: atMinute(50) };
  expect(stepsAt(afterTaps(reopened, [6, 'done', 'Chop']), 50).Chop).toBe('done 0-6');
});

test('a Done that is delivered again after a restart is recorded once', () => {
  const stored = JSON.parse(JSON.stringify(afterTaps(run, [6, 'done', 'Chop'])));
  expect(afterTaps(stored, [6, 'done', 'Chop'])).toBe(stored);
});

test('a tap that arrives late takes its place before later ones', () => {
  const tapped = afterTaps(run, [8, 'pause'], [6, 'done', 'Chop']);
  expect(tapped.actions.map((action) => action.kind)).toEqual(['done', 'pause']);
});

test('a Done that arrives late replaces a later Done on the same step', () => {
  const tapped = afterTaps(run, [20, 'done', 'Chop'], [6, 'done', 'Chop']);
  expect(tapped.actions).toMatchObject([{ kind: 'done', at: atMinute(6) }]);
});

test('a tap is judged by its own time, though it would be legal now', () => {
  const frying = afterTaps(run, [6, 'done', 'Chop']);
  expect(afterTaps(frying, [5, 'done', 'Fry'])).toBe(frying);
});

test('a tap on a step of another run changes nothing', () => {
  expect(applyAction(run, { kind: 'done', stepId: newId(), at: atMinute(1) })).toBe(run);
});

test.each([Number.NaN, Infinity, -1])('a tap at %d changes nothing', (at) => {
  expect(applyAction(run, { kind: 'end', at })).toBe(run);
});

describe('Undo', () => {
  test('names the action and the step that it would take back', () => {
    const tapped = afterTaps(run, [6, 'done', 'Chop'], [7, 'skip', 'Fry']);
    expect(lastAction(tapped)).toMatchObject({ action: { kind: 'skip' }, step: { name: 'Fry' } });
  });

  test('lets a step that was finished by mistake run on from its real start', () => {
    const undone = undoLastAction(afterTaps(run, [6, 'done', 'Chop']));
    expect(stepsAt(undone, 7)).toEqual({ Chop: 'running 0-10', Fry: 'waiting 10-15' });
  });

  test('reopens a run that its last tap finished', () => {
    const finished = afterTaps(run, [6, 'done', 'Chop'], [7, 'done', 'Fry']);
    expect(runStatus(undoLastAction(finished), atMinute(8)).state).toBe('running');
  });

  test('changes nothing in a run that nobody has tapped', () => {
    expect(undoLastAction(run)).toBe(run);
  });
});
