import { type ImportResult, type ImportTab, TAB_SOURCES } from '@meanwhile/contracts';
import { inSingleLine, type NewId, scheduleFromOutline } from '@meanwhile/core';
import type { Draft } from '../../../storage/records';

/** A draft on one track. It carries the entry's own tracks, for the Editor to split it by. */
export function convertResult(result: ImportResult, tab: ImportTab, newId: NewId): Draft {
  const { id, title, category, notes, outline, timing } = result;
  const header = { title, category, notes, source: TAB_SOURCES[tab], sourceRef: id };
  return {
    schedule: scheduleFromOutline(inSingleLine(outline), header, newId),
    converted: { entry: { outline, timing } },
  };
}
