import fc from 'fast-check';
import { afterTaps, anyRun, atMinute, buildRun, stepNamed } from '../../test';
import { findProblems } from '../schedule';
import { applyAction } from './apply-action';
import { runStatus } from './status';
import { runSummary, withActualLengths } from './summary';

const soup = buildRun({
  Simmer: { minutes: 10, variable: true, least: 8, most: 12 },
  Blend: { minutes: 5, after: ['Simmer'] },
  Serve: { minutes: 1, after: ['Blend'] },
});

const summaryAfter = (...taps) => runSummary(runStatus(afterTaps(soup, ...taps), atMinute(500)));

describe('the summary', () => {
  test('sets the actual length of a step against its planned one', () => {
    expect(summaryAfter([6, 'done', 'Simmer']).steps[0]).toMatchObject({
      plannedSec: 600,
      actualSec: 360,
      differenceSec: -240,
    });
  });

  test('leaves pauses out of every length', () => {
    expect(summaryAfter([2, 'pause'], [32, 'resume'], [40, 'done', 'Simmer'])).toMatchObject({
      actualSec: 960,
      pausedSec: 1800,
      steps: [{ actualSec: 600 }, { actualSec: 300 }, { actualSec: 60 }],
    });
  });

  test('says how far each step of an abandoned run got', () => {
    expect(summaryAfter([1, 'skip', 'Simmer'], [3, 'end']).steps).toMatchObject([
      { outcome: 'skipped', actualSec: 60, differenceSec: undefined },
      { outcome: 'unfinished', actualSec: 120, differenceSec: undefined },
      { outcome: 'notStarted', actualSec: 0, differenceSec: undefined },
    ]);
  });
});

describe('using the actual lengths', () => {
  const simmerId = stepNamed(soup.schedule, 'Simmer').id;
  const withSimmerFrom = (...taps) =>
    withActualLengths(soup.schedule, afterTaps(soup, ...taps), [simmerId]);

  test('changes only the chosen steps', () => {
    const { steps } = withSimmerFrom([9, 'done', 'Simmer'], [11, 'done', 'Blend']);
    expect(steps.map((step) => step.durationSec)).toEqual([540, 300, 60]);
  });

  test("widens a step's range to hold its new length", () => {
    const [simmer] = withSimmerFrom([15, 'done', 'Simmer']).steps;
    expect(simmer).toMatchObject({ minSec: 480, durationSec: 900, maxSec: 900 });
  });

  test('leaves a skipped step alone', () => {
    expect(withSimmerFrom([3, 'skip', 'Simmer'])).toEqual(soup.schedule);
  });

  test('does not turn a step into a milestone', () => {
    expect(withSimmerFrom([0, 'done', 'Simmer']).steps[0].durationSec).toBe(1);
  });

  test('keeps what was edited since the run began', () => {
    const edited = { ...soup.schedule, steps: [{ ...soup.schedule.steps[0], name: 'Stew' }] };
    const { steps } = withActualLengths(edited, afterTaps(soup, [9, 'done', 'Simmer']), [simmerId]);
    expect(steps).toMatchObject([{ name: 'Stew', durationSec: 540 }]);
  });

  test('leaves any schedule valid', () => {
    fc.assert(
      fc.property(anyRun(), ({ run, now }) => {
        const ended = applyAction(run, { kind: 'end', at: now });
        const stepIds = run.schedule.steps.map((step) => step.id);
        expect(findProblems(withActualLengths(run.schedule, ended, stepIds))).toEqual([]);
      })
    );
  });
});
