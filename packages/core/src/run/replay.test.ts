import fc from 'fast-check';
import { anyRun, anySchedule, atMinute, newId } from '../../test';
import { planSchedule } from '../planning';
import { applyAction, undoLastAction } from './apply-action';
import { runCards } from './cards';
import { runClock } from './clocks';
import { observeClock } from './observe-clock';
import { runSchema } from './schema';
import { startRun } from './start-run';
import { runStatus } from './status';

const anyForcedRun = anyRun({ force: true });

function tapOnTimeToTheEnd(run, at) {
  const status = runStatus(run, at);
  if (status.state === 'finished') return status;
  const due = status.steps.find((step) => step.overdue || step.mayStart);
  if (!due) return tapOnTimeToTheEnd(run, status.nextChangeAt);
  const kind = due.mayStart ? 'start' : 'done';
  return tapOnTimeToTheEnd(applyAction(run, { kind, at, stepId: due.stepId }), at);
}

function dependenciesOverAt(steps, { dependencies }) {
  const overAt = dependencies.map(({ fromStepId, lagSec }) => {
    const { step, state, endAt } = steps.find(({ stepId }) => stepId === fromStepId);
    return (state === 'skipped' ? dependenciesOverAt(steps, step) : endAt) + lagSec * 1000;
  });
  return Math.max(atMinute(0), ...overAt);
}

function usesAt(steps, resource, at) {
  return steps
    .filter(({ step, startAt, endAt }) => step.durationSec > 0 && startAt <= at && at < endAt)
    .flatMap(({ step }) => step.resources.filter((use) => use.resourceId === resource.id));
}

const times = ({ steps }) => steps.map(({ startAt, endAt }) => [startAt, endAt]);

test('no step of an unforced run starts before its dependencies and their lags are over', () => {
  fc.assert(
    fc.property(anyRun(), ({ run, now }) => {
      const { steps } = runStatus(run, now);
      for (const { step, startAt } of steps.filter(({ state }) => state !== 'skipped')) {
        expect(startAt).toBeGreaterThanOrEqual(dependenciesOverAt(steps, step));
      }
    })
  );
});

test('no unforced run overbooks a resource or mixes its settings', () => {
  fc.assert(
    fc.property(anyRun(), ({ run, now }) => {
      const { steps } = runStatus(run, now);
      for (const resource of run.schedule.resources) {
        for (const { startAt } of steps) {
          const uses = usesAt(steps, resource, startAt);
          const amount = uses.reduce((sum, use) => sum + use.amount, 0);
          expect(amount).toBeLessThanOrEqual(resource.capacity);
          expect(new Set(uses.flatMap((use) => use.setting ?? [])).size).toBeLessThanOrEqual(1);
        }
      }
    })
  );
});

test('a run tapped on time equals its plan', () => {
  fc.assert(
    fc.property(anySchedule, (schedule) => {
      const at = atMinute(0);
      const planned = planSchedule(schedule).steps.map(({ startSec, endSec }) => [
        at + startSec * 1000,
        at + endSec * 1000,
      ]);
      const run = startRun(schedule, { id: newId(), at });
      expect(times(tapOnTimeToTheEnd(run, at))).toEqual(planned);
    })
  );
});

test('after any taps, a run tapped on time from then on goes as projected', () => {
  fc.assert(
    fc.property(anyForcedRun, ({ run, now }) => {
      const resumed = applyAction(run, { kind: 'resume', at: now });
      expect(times(tapOnTimeToTheEnd(resumed, now))).toEqual(times(runStatus(run, now)));
    })
  );
});

test('an early Done delays nothing', () => {
  fc.assert(
    fc.property(anyForcedRun, ({ run, now }) => {
      const before = runStatus(run, now);
      for (const { stepId } of runCards(before).running) {
        const after = runStatus(applyAction(run, { kind: 'done', stepId, at: now }), now);
        expect(after.steps.filter(({ endAt }, n) => endAt > before.steps[n].endAt)).toEqual([]);
      }
    })
  );
});

test('ticking every second and jumping ahead give the same state', () => {
  fc.assert(
    fc.property(anyForcedRun, fc.nat(1800), ({ run, now }, seconds) => {
      const later = now + seconds * 1000;
      let watched = run;
      for (let at = now; at <= later; at += 1000) watched = observeClock(watched, at);
      expect(runStatus(watched, later)).toEqual(runStatus(run, later));
    })
  );
});

test('until its next change, a status shows the same states and clocks as a fresh one', () => {
  const shown = (status, at) => ({
    clock: { ...runClock(status, at), progress: runClock(status, at).progress.toFixed(6) },
    steps: status.steps.map((step) => [step.state, step.mayStart, step.overdue, step.pastMaximum]),
  });
  fc.assert(
    fc.property(anyForcedRun, ({ run, now }) => {
      const status = runStatus(run, now);
      fc.pre(status.nextChangeAt !== undefined);
      const lastTickAt = status.nextChangeAt - 1000;
      expect(shown(status, lastTickAt)).toEqual(shown(runStatus(run, lastTickAt), lastTickAt));
    })
  );
});

test('Undo restores the state before any tap', () => {
  const anyKind = fc.constantFrom('start', 'done', 'skip', 'extend', 'pause', 'resume', 'end');
  fc.assert(
    fc.property(anyForcedRun, anyKind, ({ run, now }, kind) => {
      const tapped = run.schedule.steps
        .map(({ id }) => applyAction(run, { kind, at: now, stepId: id, force: true }))
        .find((each) => each !== run);
      fc.pre(tapped !== undefined);
      expect(runStatus(undoLastAction(tapped), now)).toEqual(runStatus(run, now));
    })
  );
});

test('a run comes back from JSON as it was', () => {
  fc.assert(
    fc.property(anyForcedRun, ({ run }) => {
      expect(runSchema.parse(JSON.parse(JSON.stringify(run)))).toEqual(run);
    })
  );
});
