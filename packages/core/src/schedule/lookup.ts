import type { Schedule, Step, Track } from './schema';

type Ordered = { id: string; order: number };

export function byId<Item extends { id: string }>(items: readonly Item[]): Map<string, Item> {
  return new Map(items.map((item) => [item.id, item]));
}

/** Tracks or steps by `order`. Ties go by id, so every device sorts alike. */
export function inOrder<Item extends Ordered>(items: readonly Item[]): Item[] {
  return [...items].sort((a, b) => a.order - b.order || (a.id < b.id ? -1 : 1));
}

/** Sets each item's `order` to its place in the list. */
export function renumber<Item extends Ordered>(items: readonly Item[]): Item[] {
  return items.map((item, order) => (item.order === order ? item : { ...item, order }));
}

/** Reads a key that a valid schedule guarantees, such as a step's track. */
export function lookUp<Key, Value>(map: ReadonlyMap<Key, Value>, key: Key): Value {
  const value = map.get(key);
  if (value === undefined) throw new Error(`Nothing is filed under ${String(key)}`);
  return value;
}

export function trackOf(schedule: Schedule, step: Step): Track {
  return lookUp(byId(schedule.tracks), step.trackId);
}
