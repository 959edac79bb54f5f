import { type Dependency, dependsOn, findCycle, type Schedule, type Step } from '../schedule';
import { type Direction, pairToSwap, withSwapped } from './lists';
import { stepsOfTrack } from './steps';

/** A move is refused when links by way of other tracks hold `later` after `earlier`. */
export type MovedStep =
  | { ok: true; schedule: Schedule }
  | { ok: false; earlier: Step; later: Step };

/**
 * Moves a step past its neighbour in the track. If the two are chained they trade places in the
 * chain too, so that they really happen the other way round.
 */
export function moveStep(schedule: Schedule, step: Step, direction: Direction): MovedStep {
  const pair = pairToSwap(stepsOfTrack(schedule, step.trackId), step.id, direction);
  if (!pair) return { ok: true, schedule };

  const [earlier, later] = pair;
  const swapped = { ...schedule, steps: withSwapped(schedule.steps, pair) };
  if (!dependsOn(later, earlier.id)) return { ok: true, schedule: swapped };

  const relinked = tradeLinks(swapped, earlier, later);
  const makesCycle = findCycle(relinked.steps).length > 0 && findCycle(schedule.steps).length === 0;
  return makesCycle ? { ok: false, earlier, later } : { ok: true, schedule: relinked };
}

/** Each of the two takes over the other's links within the track, and keeps those to other tracks. */
function tradeLinks(schedule: Schedule, a: Step, b: Step): Schedule {
  const idsInTrack = new Set(stepsOfTrack(schedule, a.trackId).map((step) => step.id));
  const isInTrack = (link: Dependency): boolean => idsInTrack.has(link.fromStepId);
  const partners = new Map([
    [a.id, b],
    [b.id, a],
  ]);

  const steps = schedule.steps.map((step) => {
    if (!idsInTrack.has(step.id)) return step;
    const withinTrack = (partners.get(step.id) ?? step).dependencies
      .filter(isInTrack)
      .map((link) => ({
        ...link,
        fromStepId: partners.get(link.fromStepId)?.id ?? link.fromStepId,
      }));
    const toOtherTracks = step.dependencies.filter((link) => !isInTrack(link));
    const isAffected =
      partners.has(step.id) || withinTrack.some((link) => partners.has(link.fromStepId));
    return isAffected ? { ...step, dependencies: [...withinTrack, ...toOtherTracks] } : step;
  });
  return { ...schedule, steps };
}
