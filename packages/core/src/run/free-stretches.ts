import { HANDS } from '../outline';
import { MINUTE_SEC, type Schedule, type Step } from '../schedule';
import { SECOND_MS } from './schema';

export type FreeStretch = { fromAt: number; untilAt: number };

type StepTimes = { step: Step; startAt: number; endAt: number };

const SHORTEST_STRETCH_SEC = 5 * MINUTE_SEC;
const SHORTEST_UNATTENDED_STEP_SEC = 20 * MINUTE_SEC;

/**
 * The spans from `fromAt` on in which no step starts, ends or needs attention. `steps` are those
 * of a run's status, or a plan's as instants.
 */
export function freeStretches(
  schedule: Schedule,
  steps: readonly StepTimes[],
  fromAt: number
): FreeStretch[] {
  const needsAttention = attentionRule(schedule);
  const busySpans = steps.flatMap(({ step, startAt, endAt }) =>
    needsAttention(step)
      ? [{ startAt, endAt }]
      : [startAt, endAt].map((at) => ({ startAt: at, endAt: at }))
  );

  const stretches: FreeStretch[] = [];
  let freeAt = fromAt;
  for (const { startAt, endAt } of busySpans.sort((a, b) => a.startAt - b.startAt)) {
    if (startAt - freeAt >= SHORTEST_STRETCH_SEC * SECOND_MS) {
      stretches.push({ fromAt: freeAt, untilAt: startAt });
    }
    freeAt = Math.max(freeAt, endAt);
  }
  return stretches;
}

/** A schedule with Hands says which steps are hands-on. In any other, it has to be guessed. */
function attentionRule({ resources, category }: Schedule): (step: Step) => boolean {
  const hands = resources.find(({ name }) => name.toLowerCase() === HANDS.toLowerCase());
  if (hands) return (step) => step.resources.some((use) => use.resourceId === hands.id);
  if (category === 'workout' || category === 'event') return () => true;
  return (step) => step.durationSec < SHORTEST_UNATTENDED_STEP_SEC;
}
