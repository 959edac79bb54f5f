import { atMinute, buildRun } from '../../test';
import { runStatus } from './status';

const lastStepConflicts = (run, minute) => runStatus(run, atMinute(minute)).steps.at(-1).conflicts;

test('an early Start would overbook the oven, and says who is in it', () => {
  const run = buildRun({
    Roast: { minutes: 20, uses: ['Oven'] },
    Bread: { minutes: 10, uses: ['Oven'] },
  });
  expect(lastStepConflicts(run, 1)).toMatchObject([
    { resource: { name: 'Oven' }, overbooks: true, rival: { name: 'Roast' } },
  ]);
});

test('an early Start would take an empty oven out of turn, and says whose turn it is', () => {
  const run = buildRun({
    Roast: { minutes: 20, uses: ['Oven'], manual: true },
    Bread: { minutes: 10, uses: ['Oven'] },
  });
  expect(lastStepConflicts(run, 1)).toMatchObject([{ overbooks: false, rival: { name: 'Roast' } }]);
});

test('an early Start would cut a lag short, and says when it ends', () => {
  const run = buildRun({ Bake: { minutes: 10 }, Ice: { minutes: 5, after: ['Bake'], lag: 30 } });
  expect(lastStepConflicts(run, 11)).toEqual([{ kind: 'lag', untilAt: atMinute(40) }]);
});

test('an early Start on a step that is only held back breaks nothing', () => {
  const run = buildRun({ Roast: { minutes: 60 }, Peas: { minutes: 5 } }, { timing: 'together' });
  expect(lastStepConflicts(run, 1)).toEqual([]);
});
