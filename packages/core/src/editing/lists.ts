import { inOrder, renumber } from '../schedule';

export type Direction = 'up' | 'down';

type Ordered = { id: string; order: number };

/** The other items stay the very same objects, so their rows needn't be drawn again. */
export function withChanged<Item extends { id: string }>(
  items: Item[],
  id: string,
  change: (item: Item) => Partial<Item>
): Item[] {
  return items.map((item) => (item.id === id ? { ...item, ...change(item) } : item));
}

/** An item and the neighbour that it would pass, the upper one first. None at the list's end. */
export function pairToSwap<Item extends Ordered>(
  items: Item[],
  id: string,
  direction: Direction
): [Item, Item] | undefined {
  const ordered = inOrder(items);
  const place = ordered.findIndex((item) => item.id === id);
  const upperPlace = direction === 'up' ? place - 1 : place;
  const upper = ordered[upperPlace];
  const lower = ordered[upperPlace + 1];
  return upper && lower && [upper, lower];
}

export function withSwapped<Item extends Ordered>(items: Item[], [a, b]: [Item, Item]): Item[] {
  const swaps = new Map([
    [a, b],
    [b, a],
  ]);
  return renumber(inOrder(items).map((item) => swaps.get(item) ?? item));
}

/** Replaces the entry that has the same value under `key`, or adds this one at the end. */
export function withEntry<Entry>(entries: Entry[], entry: Entry, key: keyof Entry): Entry[] {
  const old = entries.find((other) => other[key] === entry[key]);
  return old ? entries.map((other) => (other === old ? entry : other)) : [...entries, entry];
}
