import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Disk, RecordKind } from './disk';

type Contents<Value> = { items: ReadonlyMap<string, Value> };

/** Records of one kind by id, one key each. Screens see a change at once; the disk follows. */
export type Collection<Value> = StoreApi<Contents<Value>> & {
  /** Shows one folder's records, and no other's. */
  open: (folder: string) => Promise<void>;
  get: (id: string) => Value | undefined;
  all: () => Value[];
  put: (id: string, value: Value) => Promise<boolean>;
  remove: (id: string) => Promise<boolean>;
};

export function createCollection<Value>(disk: Disk, kind: RecordKind<Value>): Collection<Value> {
  const store = createStore<Contents<Value>>(() => ({ items: new Map() }));
  let prefix = '';

  return {
    ...store,
    async open(folder) {
      const folderPrefix = `${folder}/${kind.name}/`;
      const items = new Map<string, Value>();
      const reads = (await disk.keys(folderPrefix)).map(async (key) => {
        const value = await disk.read(key, kind);
        if (value !== undefined) items.set(key.slice(folderPrefix.length), value);
      });
      await Promise.all(reads);
      prefix = folderPrefix;
      store.setState({ items });
    },
    get: (id) => store.getState().items.get(id),
    all: () => [...store.getState().items.values()],
    put(id, value) {
      const written = disk.write(prefix + id, kind, value);
      store.setState(({ items }) => ({ items: new Map(items).set(id, value) }));
      return written;
    },
    remove(id) {
      const removed = disk.remove(prefix + id);
      const items = new Map(store.getState().items);
      items.delete(id);
      store.setState({ items });
      return removed;
    },
  };
}
