import { z } from 'zod';
import { createMemoryStorage } from '../../test/memory-storage';
import { createCollection } from './collection';
import { createDisk } from './disk';

const NOTE = { name: 'note', format: 1, shape: z.string() };

async function openNotes(storage = createMemoryStorage(), folder = 'guest') {
  const disk = createDisk(storage);
  const notes = createCollection(disk, NOTE);
  await notes.open(folder);
  return { storage, disk, notes };
}

const notesAfterRestart = async (storage, folder = 'guest') =>
  (await openNotes(storage, folder)).notes.all();

test('a record is there after a restart', async () => {
  const { storage, notes } = await openNotes();

  await notes.put('a', 'milk');

  expect(await notesAfterRestart(storage)).toEqual(['milk']);
});

test('of quick changes to one record, the last is stored', async () => {
  const { storage, notes } = await openNotes();

  await Promise.all([notes.put('a', 'milk'), notes.remove('a'), notes.put('a', 'eggs')]);

  expect(await notesAfterRestart(storage)).toEqual(['eggs']);
});

test("one folder doesn't show another's records", async () => {
  const { storage, notes } = await openNotes();

  await notes.put('a', 'milk');

  expect(await notesAfterRestart(storage, 'account')).toEqual([]);
});

test("a record that couldn't be moved to another folder stays where it was", async () => {
  const { storage, notes } = await openNotes();
  await notes.put('a', 'milk');
  storage.full = true;

  await notes.moveTo('account');

  expect(await notesAfterRestart(storage)).toEqual(['milk']);
});

test('a failed write is reported', async () => {
  const { storage, disk, notes } = await openNotes();
  storage.full = true;

  expect(await notes.put('a', 'milk')).toBe(false);
  expect(disk.getState().writeFailed).toBe(true);
});

test('a failed write goes in with the next one that works', async () => {
  const { storage, notes } = await openNotes();
  storage.full = true;
  await notes.put('a', 'milk');

  storage.full = false;
  await notes.put('b', 'eggs');

  expect(await notesAfterRestart(storage)).toEqual(['milk', 'eggs']);
});

test('a record whose write failed is still there when its folder is opened again', async () => {
  const { storage, notes } = await openNotes();
  storage.full = true;
  await notes.put('a', 'milk');

  await notes.open('guest');

  expect(notes.all()).toEqual(['milk']);
});

describe.each([
  ['cut short', '{"format":1,"val'],
  ['of the wrong shape', '{"format":1,"value":7}'],
  ['from a later version', '{"format":2,"value":"eggs"}'],
])('a record %s', (_fault, text) => {
  const damagedStorage = () =>
    createMemoryStorage({ 'guest/note/a': '{"format":1,"value":"milk"}', 'guest/note/b': text });

  test("doesn't stop the rest from opening", async () => {
    expect(await notesAfterRestart(damagedStorage())).toEqual(['milk']);
  });

  test('is kept and reported', async () => {
    const { storage, disk } = await openNotes(damagedStorage());

    expect(disk.getState().unreadableKeys).toEqual(['guest/note/b']);
    expect(await storage.getItem('guest/note/b')).toBe(text);
  });

  test('is still reported once another has taken its place', async () => {
    const { disk, notes } = await openNotes(damagedStorage());

    await notes.put('b', 'eggs');

    expect(disk.getState().unreadableKeys).toHaveLength(1);
  });

  test('is no longer reported once it has been wiped', async () => {
    const { disk } = await openNotes(damagedStorage());

    await disk.remove('guest/note/b');

    expect(disk.getState().unreadableKeys).toEqual([]);
  });

  test('is set aside when another takes its place', async () => {
    const { storage, notes } = await openNotes(damagedStorage());

    await notes.put('b', 'eggs');

    expect(await notesAfterRestart(storage)).toEqual(['milk', 'eggs']);
    expect(await storage.getItem('guest/note-unreadable/b')).toBe(text);
  });
});
