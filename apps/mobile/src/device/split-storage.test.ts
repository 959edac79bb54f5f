import AsyncStorage from '@react-native-async-storage/async-storage/jest/async-storage-mock';
import { splitStorage } from './split-storage';

const storage = splitStorage(AsyncStorage);
const EMOJI = `a${'🥔'.repeat(800_000)}`;

beforeEach(() => AsyncStorage.clear());

test.each([1, 499_999, 500_000, 3_000_001])('%i characters are read back whole', async (length) => {
  await storage.setItem('note', 'a'.repeat(length));

  expect((await storage.getItem('note'))?.length).toBe(length);
  expect(await storage.getAllKeys()).toEqual(['note']);
});

test('every part is under 2 MB, and holds no half of an emoji', async () => {
  await storage.setItem('note', EMOJI);

  const parts = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  const isFaulty = (part) => Buffer.byteLength(part) > 2_000_000 || /\p{Cs}/u.test(part);
  expect(parts.map(([, part]) => isFaulty(part))).toEqual([false, false, false, false]);
});

test('a short value replaces a long one', async () => {
  await storage.setItem('note', EMOJI);

  await storage.setItem('note', 'milk');

  expect(await storage.getItem('note')).toBe('milk');
});

test('removing a value leaves none of its parts', async () => {
  await storage.setItem('note', EMOJI);

  await storage.removeItem('note');

  expect(await AsyncStorage.getAllKeys()).toEqual([]);
});
