import { readdirSync, readFileSync } from 'node:fs';
import { basename, dirname, join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { parseDocument } from 'yaml';
import { z } from 'zod';
import { type Entry, entrySchema, SECTIONS } from './entry';
import { linkFaults } from './link-faults';

const CATALOG_FOLDER = fileURLToPath(new URL('../../catalog', import.meta.url));
export const PICTURES_FOLDER = join(CATALOG_FOLDER, 'pictures');

/** Reads every data file, and throws at the first faulty one. */
export function loadEntries(): Entry[] {
  return readdirSync(CATALOG_FOLDER, { recursive: true, encoding: 'utf8' })
    .filter((file) => file.endsWith('.yaml'))
    .sort()
    .map((file) => parseEntry(file, readFileSync(join(CATALOG_FOLDER, file), 'utf8')));
}

/** `file` is the path within the catalogue, such as "meals/steak.yaml". */
export function parseEntry(file: string, source: string): Entry {
  const section = SECTIONS.find((name) => name === dirname(file));
  if (!section) throw faulty(file, [`It belongs in one of ${SECTIONS.join(', ')}`]);

  const document = parseDocument(source);
  if (document.errors.length > 0) throw faulty(file, document.errors.map(String));

  const parsed = entrySchema.safeParse(document.toJS());
  if (!parsed.success) throw faulty(file, [z.prettifyError(parsed.error)]);

  const faults = linkFaults(parsed.data);
  if (faults.length > 0) throw faulty(file, faults);

  return { ...parsed.data, id: basename(file, '.yaml'), section };
}

function faulty(file: string, faults: string[]): Error {
  return new Error([`The catalogue file ${file} is faulty.`, ...faults].join('\n'));
}
