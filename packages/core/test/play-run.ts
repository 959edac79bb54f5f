import { applyAction, type Run, runStatus, startRun, type StepAction } from '../src/run';
import { buildSchedule, newId, stepNamed } from './build-schedule';

const RUN_START_AT = Date.UTC(2027, 0, 7, 18);
const MINUTE_MS = 60_000;

/** The instant that is this many minutes into a run from `buildRun`. */
export const atMinute = (minute: number) => RUN_START_AT + minute * MINUTE_MS;
export const minuteOf = (at: number) => (at - RUN_START_AT) / MINUTE_MS;

/** A run that starts at minute 0, of a schedule in the shorthand of `buildSchedule`. */
export function buildRun(...shorthand: Parameters<typeof buildSchedule>) {
  return startRun(buildSchedule(...shorthand), { id: newId(), at: atMinute(0) });
}

type Tap =
  | [minute: number, kind: 'pause' | 'resume' | 'end']
  | [minute: number, kind: StepAction['kind'], stepName: string, options?: { force: boolean }];

/** The run after these taps: `afterTaps(run, [6, 'done', 'Prep'], [8, 'pause'])`. */
export function afterTaps(run: Run, ...taps: Tap[]) {
  return taps.reduce((tapped, [minute, kind, stepName, options]) => {
    const at = atMinute(minute);
    if (stepName === undefined) return applyAction(tapped, { kind, at });
    const stepId = stepNamed(run.schedule, stepName).id;
    return applyAction(tapped, { kind, at, stepId, ...options });
  }, run);
}

/** Each step as it stands at a minute, by name: `{ Prep: 'done 0-6', Roast: 'running 6-26' }`. */
export function stepsAt(run: Run, minute: number) {
  return Object.fromEntries(
    runStatus(run, atMinute(minute)).steps.map(({ step, state, startAt, endAt }) => [
      step.name,
      `${state} ${minuteOf(startAt)}-${minuteOf(endAt)}`,
    ])
  );
}
