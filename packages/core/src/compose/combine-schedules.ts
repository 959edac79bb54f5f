import { planSchedule } from '../planning';
import {
  type Anchor,
  byId,
  copySchedule,
  createSchedule,
  lookUp,
  type NewId,
  type ParsedSchedule,
  parseSchedule,
  renumber,
  type Resource,
  type Schedule,
} from '../schedule';
import { combineTracks } from './combine-tracks';
import { nameKey } from './names';
import { shareOven } from './share-oven';

/** One new draft from valid schedules, which share their resources and finish together. */
export function combineSchedules(
  schedules: readonly Schedule[],
  { title }: { title: string },
  newId: NewId
): ParsedSchedule {
  const copies = schedules.map((schedule) => copySchedule(schedule, newId));
  const parts = shareOven(copies);
  const shared = shareByName(parts.flatMap((part) => part.resources));
  // The copies are measured, since a part may now wait for steps of another.
  const steps = longestFirst(copies)
    .flatMap(({ id }) => lookUp(byId(parts), id).steps)
    .map((step) => ({
      ...step,
      resources: step.resources.map((use) => ({
        ...use,
        resourceId: lookUp(shared, use.resourceId).id,
      })),
    }));

  return parseSchedule(
    createSchedule({
      id: newId(),
      title,
      category: agreed(parts.map((part) => part.category)) ?? 'other',
      notes: combineNotes(parts),
      timing: 'together',
      anchor: agreedFinish(parts),
      tracks: combineTracks(parts),
      resources: [...new Set(shared.values())],
      steps: renumber(steps),
    })
  );
}

/** For each resource's id, the one that stands for all of its name, at their largest capacity. */
function shareByName(resources: Resource[]): Map<string, Resource> {
  const sharedByName = new Map<string, Resource>();
  const sharedById = new Map<string, Resource>();
  for (const resource of resources) {
    const shared = sharedByName.get(nameKey(resource.name)) ?? { ...resource };
    shared.capacity = Math.max(shared.capacity, resource.capacity);
    sharedByName.set(nameKey(resource.name), shared);
    sharedById.set(resource.id, shared);
  }
  return sharedById;
}

/** The longest part decides when everything ends, so it gets the first turn on what is shared. */
function longestFirst(parts: Schedule[]): Schedule[] {
  return parts
    .map((part) => ({ part, totalSec: planSchedule(part).totalSec }))
    .sort((a, b) => b.totalSec - a.totalSec)
    .map(({ part }) => part);
}

function combineNotes(parts: Schedule[]): string | undefined {
  const sections = parts.flatMap(({ title, notes }) => (notes ? `${title}\n${notes}` : []));
  return sections.length > 0 ? sections.join('\n\n') : undefined;
}

function agreedFinish(parts: Schedule[]): Anchor | undefined {
  const time = agreed(
    parts.flatMap(({ anchor }) => (anchor?.kind === 'finish' ? anchor.time : []))
  );
  return time ? { kind: 'finish', time } : undefined;
}

function agreed<Value>(values: Value[]): Value | undefined {
  return new Set(values).size === 1 ? values[0] : undefined;
}
