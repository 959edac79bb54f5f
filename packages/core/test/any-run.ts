import fc from 'fast-check';
import { applyAction, type Run, runStatus, startRun, stepButtons } from '../src/run';
import { anySchedule } from './any-schedule';
import { newId } from './build-schedule';
import { atMinute } from './play-run';

const anyTap = fc.record({
  minutesLater: fc.nat(8),
  kind: fc.constantFrom('start', 'start', 'done', 'done', 'skip', 'extend', 'pause', 'resume'),
  choice: fc.nat(13),
});

type Tap = typeof anyTap extends fc.Arbitrary<infer Value> ? Value : never;

/** Taps one of the steps that show the button, so that few taps are wasted. */
function tapAny(run: Run, { kind, choice }: Tap, at: number, force: boolean) {
  if (kind === 'pause' || kind === 'resume') return applyAction(run, { kind, at });
  const offered = runStatus(run, at).steps.filter((step) => stepButtons(step).includes(kind));
  const chosen = offered[choice % offered.length];
  return chosen ? applyAction(run, { kind, at, stepId: chosen.stepId, force }) : run;
}

/** A run of any schedule after up to 25 taps of every kind, and the time of the last. */
export function anyRun({ force = false } = {}) {
  const anyTaps = fc.array(anyTap, { maxLength: 25, size: 'max' });
  return fc.tuple(anySchedule, anyTaps).map(([schedule, taps]) => {
    let minute = 0;
    let run = startRun(schedule, { id: newId(), at: atMinute(minute) });
    for (const tap of taps) {
      minute += tap.minutesLater;
      run = tapAny(run, tap, atMinute(minute), force);
    }
    return { run, now: atMinute(minute) };
  });
}
