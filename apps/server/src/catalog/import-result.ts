import { randomUUID } from 'node:crypto';
import type { ImportResult } from '@meanwhile/contracts';
import { planSchedule, scheduleFromOutline } from '@meanwhile/core';
import type { Entry } from './entry';
import { entryOutline } from './entry-outline';
import { entryNotes, numberedInstructions } from './entry-text';
import { SECTION_TRAITS } from './sections';

export function importResult(entry: Entry, picturesPath: string): ImportResult {
  const { id, title, kind, section } = entry;
  const { category, timing } = SECTION_TRAITS[section];
  const outline = entryOutline(entry);
  const schedule = scheduleFromOutline(outline, { title, category, timing }, randomUUID);

  return {
    id,
    title,
    image: `${picturesPath}/${kind}.svg`,
    source: 'Meanwhile catalogue',
    instructions: numberedInstructions(outline),
    outline,
    notes: entryNotes(entry),
    category,
    timing,
    totalSec: planSchedule(schedule).totalSec,
  };
}
