import {
  createSchedule,
  lookUp,
  type NewId,
  type Resource,
  type Schedule,
  type Step,
  type Track,
  trackColor,
} from '../schedule';
import { usualCapacity } from './equipment';
import type { Outline } from './schema';

type Content = Pick<Schedule, 'tracks' | 'resources' | 'steps'>;

export type ScheduleHeader = Pick<Schedule, 'title' | 'category'> &
  Partial<Omit<Schedule, keyof Content>>;

/** Tracks and resources come in the order that steps first name them. Every `after` must exist. */
export function scheduleFromOutline(
  outline: Outline,
  header: ScheduleHeader,
  newId: NewId
): Schedule {
  const stepIds = new Map(outline.steps.map((step) => [step.key, newId()]));
  return createSchedule({ id: newId(), ...header, ...contentOf(outline, stepIds, newId) });
}

export function contentOf(outline: Outline, stepIds: Map<string, string>, newId: NewId): Content {
  const tracks = tracksByName(outline, newId);
  const resources = resourcesByName(outline, newId);
  const steps = outline.steps.map(({ key, track, after, uses, ...fields }, order): Step => ({
    ...fields,
    id: lookUp(stepIds, key),
    trackId: lookUp(tracks, track).id,
    order,
    dependencies: after.map(({ key: earlier, lagSec = 0, ...wait }) => ({
      fromStepId: lookUp(stepIds, earlier),
      lagSec,
      ...wait,
    })),
    resources: uses.map(({ resource, ...use }) => ({
      resourceId: lookUp(resources, resource).id,
      ...use,
    })),
  }));
  return { tracks: [...tracks.values()], resources: [...resources.values()], steps };
}

function tracksByName({ steps }: Outline, newId: NewId): Map<string, Track> {
  const names = [...new Set(steps.map((step) => step.track))];
  return new Map(
    names.map((name, order) => [name, { id: newId(), name, color: trackColor(order), order }])
  );
}

function resourcesByName({ steps, capacities = {} }: Outline, newId: NewId): Map<string, Resource> {
  const stated = new Map(Object.entries(capacities));
  const names = new Set(steps.flatMap((step) => step.uses.map((use) => use.resource)));
  return new Map(
    [...names].map((name) => [
      name,
      { id: newId(), name, capacity: stated.get(name) ?? usualCapacity(name) },
    ])
  );
}
