import { byId, type NamedItem } from '../schedule';
import { isSame, isSameItem } from './is-same';

/** Two versions of something, and the one that both began from. */
export type Versions<Value> = { base: Value; mine: Value; theirs: Value };

/** The side that changed wins. If both did, mine stands for now. */
export function mergeValue<Value>({ base, mine, theirs }: Versions<Value>): {
  value: Value;
  contested: boolean;
} {
  if (isSameItem(base, mine)) return { value: theirs, contested: false };
  return { value: mine, contested: !isSameItem(base, theirs) && !isSameItem(mine, theirs) };
}

/** Merges item by item, where a deletion is a change like any other. */
export function mergeList<Item extends NamedItem>({
  base,
  mine,
  theirs,
}: Versions<Item[]>): { items: Item[]; contested: NamedItem[] } {
  const [baseById, mineById, theirsById] = [byId(base), byId(mine), byId(theirs)];
  const sequence = isRearranged(base, mine) ? interleave(mine, theirs) : interleave(theirs, mine);
  const items: Item[] = [];
  const contested: NamedItem[] = [];

  for (const { id, name } of sequence) {
    const versions = { base: baseById.get(id), mine: mineById.get(id), theirs: theirsById.get(id) };
    const merged = mergeValue(versions);
    if (merged.value) items.push(merged.value);
    if (merged.contested) contested.push({ id, name: merged.value?.name ?? name });
  }
  return { items, contested };
}

function isRearranged(before: NamedItem[], after: NamedItem[]): boolean {
  return !isSame(idsAlsoIn(before, after), idsAlsoIn(after, before));
}

function idsAlsoIn(items: NamedItem[], others: NamedItem[]): string[] {
  const othersById = byId(others);
  return items.map(({ id }) => id).filter((id) => othersById.has(id));
}

/** `main`, with what only `other` has put in after the item that it follows there. */
export function interleave<Item extends NamedItem>(main: Item[], other: Item[]): Item[] {
  const groups = new Map(main.map((item) => [item.id, [item]]));
  const leading: Item[] = [];
  let group = leading;
  for (const item of other) {
    const own = groups.get(item.id);
    if (own) group = own;
    else group.push(item);
  }
  return [leading, ...groups.values()].flat();
}
