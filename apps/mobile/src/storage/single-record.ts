import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Disk, RecordKind } from './disk';

/** A record that the device has one of, whoever is signed in. */
export type SingleRecord<Value> = StoreApi<Value> & {
  load: () => Promise<void>;
  change: (fields: Partial<Value>) => Promise<boolean>;
};

export function createSingleRecord<Value extends object>(
  disk: Disk,
  kind: RecordKind<Value>,
  initial: Value
): SingleRecord<Value> {
  const store = createStore<Value>(() => initial);
  const key = `device/${kind.name}`;

  return {
    ...store,
    async load() {
      store.setState((await disk.read(key, kind)) ?? initial);
    },
    change(fields) {
      store.setState(fields);
      return disk.write(key, kind, store.getState());
    },
  };
}
