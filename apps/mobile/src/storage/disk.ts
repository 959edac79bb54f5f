import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { KeyValueStorage } from '../services/key-value-storage';
import { takeTurns } from './take-turns';

/** One sort of stored record. Raise `format`, and migrate, whenever a released shape changes. */
export type RecordKind<Value> = { name: string; format: number; shape: z.ZodType<Value> };

const envelopeSchema = z.object({ format: z.int(), value: z.unknown() });
type Envelope = z.infer<typeof envelopeSchema>;

type Faults = {
  /** Some change is in memory only. Every later write tries it again. */
  writeFailed: boolean;
  /** Records that couldn't be read. They stay on the device, untouched. */
  unreadableKeys: string[];
};

/** The device's storage as versioned records, written in order. A change resolves to whether it is stored. */
export type Disk = StoreApi<Faults> & {
  keys: (prefix: string) => Promise<string[]>;
  read: <Value>(key: string, kind: RecordKind<Value>) => Promise<Value | undefined>;
  write: <Value>(key: string, kind: RecordKind<Value>, value: Value) => Promise<boolean>;
  remove: (key: string) => Promise<boolean>;
  /** Tries every change that isn't stored yet. */
  flush: () => Promise<void>;
};

/** `guest/run/7` becomes `guest/run-unreadable/7`. */
const asideKey = (key: string): string => key.replace(/\/[^/]*$/, '-unreadable$&');

export function createDisk(storage: KeyValueStorage): Disk {
  const faults = createStore<Faults>(() => ({ writeFailed: false, unreadableKeys: [] }));
  const unwritten = new Map<string, Envelope | 'removed'>();
  const failedKeys = new Set<string>();
  const toSetAside = new Set<string>();
  const inTurn = takeTurns();

  /** The server's copy may take an unreadable record's place, and then that is kept beside it. */
  async function replace(key: string, text: string): Promise<void> {
    if (toSetAside.has(key)) {
      await storage.setItem(asideKey(key), (await storage.getItem(key)) ?? '');
      toSetAside.delete(key);
    }
    await storage.setItem(key, text);
  }

  async function erase(key: string): Promise<void> {
    await storage.removeItem(key);
    toSetAside.delete(key);
    faults.setState(({ unreadableKeys }) => ({
      unreadableKeys: unreadableKeys.filter((other) => other !== key),
    }));
  }

  async function writeAll(): Promise<void> {
    for (const [key, content] of new Map(unwritten)) {
      try {
        if (content === 'removed') await erase(key);
        else await replace(key, JSON.stringify(content));
        if (unwritten.get(key) === content) unwritten.delete(key);
        failedKeys.delete(key);
      } catch {
        failedKeys.add(key);
      }
    }
    faults.setState({ writeFailed: failedKeys.size > 0 });
  }

  const flush = (): Promise<void> => inTurn(writeAll);

  async function change(key: string, content: Envelope | 'removed'): Promise<boolean> {
    unwritten.set(key, content);
    await flush();
    return !failedKeys.has(key);
  }

  async function latestContent(key: string): Promise<unknown> {
    const pending = unwritten.get(key);
    if (pending) return pending === 'removed' ? undefined : pending;
    const text = await storage.getItem(key);
    return text === null ? undefined : JSON.parse(text);
  }

  async function read<Value>(key: string, kind: RecordKind<Value>): Promise<Value | undefined> {
    try {
      const content = await latestContent(key);
      if (content === undefined) return undefined;
      const { format, value } = envelopeSchema.parse(content);
      if (format !== kind.format) throw new Error(`${key} is in format ${format}`);
      return kind.shape.parse(value);
    } catch {
      toSetAside.add(key);
      faults.setState(({ unreadableKeys }) => ({
        unreadableKeys: [...new Set([...unreadableKeys, key])],
      }));
      return undefined;
    }
  }

  async function keys(prefix: string): Promise<string[]> {
    const known = new Set([...unwritten.keys(), ...(await storage.getAllKeys())]);
    return [...known].filter((key) => key.startsWith(prefix) && unwritten.get(key) !== 'removed');
  }

  return {
    ...faults,
    keys,
    read,
    write: (key, { format }, value) => change(key, { format, value }),
    remove: (key) => change(key, 'removed'),
    flush,
  };
}
