import type { AsyncStorageStatic } from '@react-native-async-storage/async-storage';
import type { KeyValueStorage } from '../services/key-value-storage';

// At most 1.5 MB in UTF-8. A part that is full has another after it.
const PART_CHARS = 500_000;
const MOST_PARTS = 16;
const PART_MARK = '#';

const partKey = (key: string, index: number): string =>
  index === 0 ? key : `${key}${PART_MARK}${index}`;

/**
 * Android stores a value of over 2 MB but can't read it back, and a record may hold three copies of
 * a 1 MB schedule. So a long value is stored in parts, which `multiSet` writes in one transaction.
 */
export function splitStorage(storage: AsyncStorageStatic): KeyValueStorage {
  async function readFrom(key: string, index: number): Promise<string | null> {
    const part = await storage.getItem(partKey(key, index));
    if (part === null || part.length < PART_CHARS) return part;
    return part + ((await readFrom(key, index + 1)) ?? '');
  }

  return {
    getAllKeys: async () => (await storage.getAllKeys()).filter((key) => !key.includes(PART_MARK)),
    getItem: (key) => readFrom(key, 0),
    setItem: (key, value) =>
      storage.multiSet(split(value).map((part, index) => [partKey(key, index), part])),
    removeItem: (key) =>
      storage.multiRemove(Array.from({ length: MOST_PARTS }, (_, index) => partKey(key, index))),
  };
}

function split(text: string): string[] {
  if (text.length < PART_CHARS) return [text];
  const cutsAnEmoji = (text.codePointAt(PART_CHARS - 1) ?? 0) > 0xffff;
  const end = cutsAnEmoji ? PART_CHARS + 1 : PART_CHARS;
  return [text.slice(0, end), ...split(text.slice(end))];
}
