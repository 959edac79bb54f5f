import fc from 'fast-check';
import { afterTaps, anyRun, atMinute, buildRun, minuteOf, stepsAt } from '../../test';
import { applyAction, runClock, runSchema, runStatus } from '../run';
import { upcomingAlerts } from './upcoming-alerts';

const alertsAt = (run, minute) => upcomingAlerts([run], atMinute(minute));
const minutes = (alerts) => alerts.map(({ at }) => minuteOf(at));
const keys = (alerts) => alerts.map(({ key }) => key);

function inWords(alerts) {
  return alerts.map(({ at, events }) => {
    const said = events.map(({ stepName, kind }) => `${stepName} ${kind}`);
    return `${minuteOf(at)}: ${said.join(', ')}`;
  });
}

function chainOf(lengths) {
  const steps = lengths.map((length, n) => [
    `Step ${n + 1}`,
    { minutes: length, after: n === 0 ? [] : [`Step ${n}`] },
  ]);
  return buildRun(Object.fromEntries(steps));
}

const mixed = buildRun({
  A: { minutes: 10 },
  B: { minutes: 5, most: 8, variable: true, after: ['A'] },
  C: { minutes: 5, after: ['B'] },
});
const pasta = buildRun({
  Boil: { minutes: 8 },
  Drain: { minutes: 2, manual: true, after: ['Boil'] },
});

describe('what alerts', () => {
  test('alerts go no further than a variable step, whose end needs a tap', () => {
    expect(inWords(alertsAt(mixed, 0))).toEqual([
      '10: B starts, A ends',
      '15: B estimate',
      '18: B maximum',
    ]);
  });

  test('a Done replaces its alerts with those of the steps that follow', () => {
    expect(inWords(alertsAt(afterTaps(mixed, [12, 'done', 'B']), 12))).toEqual(['17: C ends']);
  });

  test('a manual step alerts when it may start, and not for its end', () => {
    expect(inWords(alertsAt(pasta, 0))).toEqual(['8: Drain ready, Boil ends']);
  });

  test('a step that was held back alerts when it starts', () => {
    const run = buildRun({ Roast: { minutes: 60 }, Peas: { minutes: 5 } }, { timing: 'together' });
    expect(inWords(alertsAt(run, 0))[0]).toBe('55: Peas starts');
  });

  test('a future run alerts at its start and at its finish', () => {
    expect(alertsAt(chainOf([8]), -30)).toMatchObject([
      { at: atMinute(0), startsRun: true, finishesRun: false },
      { at: atMinute(8), startsRun: false, finishesRun: true },
    ]);
  });

  test('+1 min past the maximum moves the maximum alert too', () => {
    expect(inWords(alertsAt(afterTaps(mixed, [20, 'extend', 'B']), 20))).toEqual(['21: B maximum']);
  });

  test('a skipped step does not alert', () => {
    expect(inWords(alertsAt(afterTaps(pasta, [1, 'skip', 'Drain']), 1))).toEqual(['8: Boil ends']);
  });

  test.each(['pause', 'end'])('%s cancels every alert', (kind) => {
    expect(alertsAt(afterTaps(mixed, [2, kind]), 3)).toEqual([]);
  });

  test('Resume brings the alerts back, later by the length of the pause', () => {
    const run = afterTaps(mixed, [2, 'pause'], [12, 'resume']);
    expect(minutes(alertsAt(run, 12))).toEqual([20, 25, 28]);
  });

  test('every start that needs no tap has its alert, and no other start has one', () => {
    fc.assert(
      fc.property(anyRun({ force: true }), ({ run, now }) => {
        const announced = upcomingAlerts([run], now)
          .flatMap(({ events }) => events.filter(({ kind }) => kind === 'starts'))
          .map(({ stepId, at }) => [stepId, at]);
        const started = runStatus(run, atMinute(5000))
          .steps.filter(
            ({ state, startAt }) => ['running', 'done'].includes(state) && startAt > now
          )
          .map(({ stepId, startAt }) => [stepId, startAt]);
        expect(new Map(announced)).toEqual(new Map(started));
      })
    );
  });
});

describe('buttons', () => {
  test("a manual step's alert has a Start that starts it", () => {
    const [{ button }] = alertsAt(pasta, 0);
    expect(stepsAt(applyAction(pasta, { ...button, at: atMinute(9) }), 9).Drain).toBe(
      'running 9-11'
    );
  });

  test('only the alerts that ask to check a variable step have Done', () => {
    expect(alertsAt(mixed, 0).map(({ button }) => button?.kind)).toEqual([
      undefined,
      'done',
      'done',
    ]);
  });
});

describe('with the app closed', () => {
  test('steps of 8, 5 and 10 minutes have all their alerts pending from the start', () => {
    expect(minutes(alertsAt(chainOf([8, 5, 10]), 0))).toEqual([8, 13, 23]);
  });

  test('after 20 minutes locked, those steps have 3 minutes left', () => {
    const now = atMinute(20);
    expect(runClock(runStatus(chainOf([8, 5, 10]), now), now).remainingSec).toBe(180);
  });

  test('a restart 3 hours into a 16-hour step leaves the same one alert for its end', () => {
    const run = chainOf([16 * 60]);
    const [alert] = alertsAt(run, 0);
    expect(alertsAt(runSchema.parse(JSON.parse(JSON.stringify(run))), 3 * 60)).toEqual([alert]);
  });

  test('an alert gets a new key when what it says changes', () => {
    const changed = alertsAt(afterTaps(pasta, [1, 'skip', 'Drain']), 1);
    expect(keys(changed)).not.toEqual(keys(alertsAt(pasta, 1)));
  });
});

describe('the limit on pending alerts', () => {
  const everyMinute = (count) => chainOf(Array.from({ length: count }, () => 1));
  const sixtyFrom = (first) => Array.from({ length: 60 }, (_, n) => first + n);
  const long = everyMinute(300);

  test('300 steps leave the soonest 60', () => {
    expect(minutes(alertsAt(long, 0))).toEqual(sixtyFrom(1));
  });

  test('returning to the app refills them', () => {
    expect(minutes(alertsAt(long, 45))).toEqual(sixtyFrom(46));
  });

  test('the last one says that more follow', () => {
    expect(minutes(alertsAt(long, 0).filter(({ moreFollow }) => moreFollow))).toEqual([60]);
  });

  test('none says so when exactly 60 are due', () => {
    expect(alertsAt(everyMinute(60), 0).at(-1).moreFollow).toBe(false);
  });

  test('all runs share the 60', () => {
    const alerts = upcomingAlerts([long, everyMinute(40)], atMinute(0));
    expect(minutes(alerts).slice(-3)).toEqual([29, 30, 30]);
  });
});
