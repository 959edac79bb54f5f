import { planSchedule, timesByStepId } from '../planning';
import { byId, inOrder, lookUp, type Resource, type Schedule, type Step } from '../schedule';
import { type Claim, claimsOf, fitsBeside } from './resource-queue';
import type { Turn } from './schema';

type PlannedStep = { id: string; step: Step; startSec: number; endSec: number; claims: Claim[] };

/**
 * Plans the schedule, and fixes what a run keeps of that plan: the order of turns on resources,
 * and which steps are held back.
 *
 * A held step is tied to the step planned to start last before it, which keeps a stagger. It is
 * also tied to the last one that no hold decides, so that a side dish which is started or
 * finished early doesn't pull the other sides ahead of the roast.
 */
export function fixTurns(schedule: Schedule): Turn[] {
  const planned = byPlannedStart(schedule);
  const plannedById = byId(planned);
  const resources = byId(schedule.resources);
  const decidedByHold = new Set<PlannedStep>();

  return planned.map((current, place) => {
    const { id: stepId, startSec } = current;
    const leaders = followedStraightAway(current, plannedById);
    if (leaders.length > 0) {
      if (leaders.every((leader) => decidedByHold.has(leader))) decidedByHold.add(current);
      return { stepId, startSec };
    }

    const ahead = planned.slice(0, place);
    if (startSec === 0 || waitsForResource(current, ahead, resources)) return { stepId, startSec };

    decidedByHold.add(current);
    const latestFirst = ahead.filter((other) => other.startSec < startSec).reverse();
    const ties = new Set([latestFirst[0], latestFirst.find((other) => !decidedByHold.has(other))]);
    return { stepId, startSec, heldBy: [...ties].flatMap((tie) => tie?.id ?? []) };
  });
}

function byPlannedStart(schedule: Schedule): PlannedStep[] {
  const times = timesByStepId(planSchedule(schedule).steps);
  const planned = inOrder(schedule.steps).map((step) => {
    const { startSec, endSec } = lookUp(times, step.id);
    return { id: step.id, step, startSec, endSec, claims: claimsOf(step) };
  });
  return planned.sort((a, b) => a.startSec - b.startSec);
}

/** The dependencies whose end and lag set the step's planned start. */
function followedStraightAway(
  { step, startSec }: PlannedStep,
  plannedById: Map<string, PlannedStep>
): PlannedStep[] {
  return step.dependencies.flatMap(({ fromStepId, lagSec }) => {
    const earlier = lookUp(plannedById, fromStepId);
    return earlier.endSec + lagSec === startSec ? earlier : [];
  });
}

/** Whether the step would not have fitted a moment before its planned start. */
function waitsForResource(
  { claims, startSec }: PlannedStep,
  ahead: PlannedStep[],
  resources: Map<string, Resource>
): boolean {
  const open = ahead.filter((other) => other.endSec >= startSec).flatMap((other) => other.claims);
  return claims.some((claim) => {
    const rivals = open.filter((other) => other.resourceId === claim.resourceId);
    return !fitsBeside(claim, rivals, lookUp(resources, claim.resourceId).capacity);
  });
}
