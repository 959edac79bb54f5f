import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Disk, RecordKind } from './disk';

type Contents<Value> = { items: ReadonlyMap<string, Value> };

/** Records of one kind by id, one key each. Screens see a change at once; the disk follows. */
export type Collection<Value> = StoreApi<Contents<Value>> & {
  /** Shows one folder's records, and no other's. */
  open: (folder: string) => Promise<void>;
  /** Opens another folder, and takes the open one's records along. */
  moveTo: (folder: string) => Promise<void>;
  get: (id: string) => Value | undefined;
  all: () => Value[];
  put: (id: string, value: Value) => Promise<boolean>;
  /** Does nothing to a record that has been removed. */
  update: (id: string, change: (value: Value) => Value) => Promise<boolean>;
  remove: (id: string) => Promise<boolean>;
};

export function createCollection<Value>(disk: Disk, kind: RecordKind<Value>): Collection<Value> {
  const store = createStore<Contents<Value>>(() => ({ items: new Map() }));
  let prefix = '';

  const prefixOf = (folder: string): string => `${folder}/${kind.name}/`;

  async function readAll(folder: string): Promise<Map<string, Value>> {
    const items = new Map<string, Value>();
    const reads = (await disk.keys(prefixOf(folder))).map(async (key) => {
      const value = await disk.read(key, kind);
      if (value !== undefined) items.set(key.slice(prefixOf(folder).length), value);
    });
    await Promise.all(reads);
    return items;
  }

  function show(folder: string, items: Map<string, Value>): void {
    prefix = prefixOf(folder);
    store.setState({ items });
  }

  async function open(folder: string): Promise<void> {
    // The last folder's records go at once, so that no edit to one can land in this folder.
    show(folder, new Map());
    const stored = await readAll(folder);
    show(folder, new Map([...stored, ...store.getState().items]));
  }

  async function moveTo(folder: string): Promise<void> {
    const there = await readAll(folder);
    const moving = store.getState().items;
    // A record leaves only once it has arrived, so a move that is cut short can be repeated.
    const moves = [...moving].map(async ([id, value]) => {
      const oldKey = prefix + id;
      const arrived = there.has(id) || (await disk.write(prefixOf(folder) + id, kind, value));
      if (arrived) await disk.remove(oldKey);
    });
    show(folder, new Map([...moving, ...there]));
    await Promise.all(moves);
  }

  const get = (id: string): Value | undefined => store.getState().items.get(id);

  function put(id: string, value: Value): Promise<boolean> {
    const written = disk.write(prefix + id, kind, value);
    store.setState(({ items }) => ({ items: new Map(items).set(id, value) }));
    return written;
  }

  return {
    ...store,
    open,
    moveTo,
    get,
    all: () => [...store.getState().items.values()],
    put,
    async update(id, change) {
      const value = get(id);
      return value === undefined || put(id, change(value));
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
