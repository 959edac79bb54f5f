import { useMemo } from 'react';
import { useStore } from 'zustand';
import type { Collection } from './collection';

export function useItem<Value>(collection: Collection<Value>, id: string): Value | undefined {
  return useStore(collection, ({ items }) => items.get(id));
}

export function useItems<Value>(collection: Collection<Value>): Value[] {
  const items = useStore(collection, (contents) => contents.items);
  return useMemo(() => [...items.values()], [items]);
}
