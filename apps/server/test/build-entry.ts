import { type Entry, entrySchema, type Section } from '../src/catalog/entry';

export const entryStep = (id: string, fields = {}) => ({
  id,
  name: id,
  text: id,
  length: '5 min',
  ...fields,
});

/** A catalogue entry, from the fields of a data file that a test cares about. */
export function buildEntry(fields = {}, section: Section = 'meals'): Entry {
  const file = { title: 'Soup', kind: 'soup', steps: [entryStep('boil')], ...fields };
  return { ...entrySchema.parse(file), id: file.title.toLowerCase(), section };
}
