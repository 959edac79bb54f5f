import type { Schedule } from '@meanwhile/core';
import { t } from '.';

/** A draft's step, track or resource may have no name for the moment. */
export function nameOf(item: { name: string } | undefined): string {
  return item?.name.trim() || t('common.untitled');
}

export function titleOf({ title }: Schedule): string {
  return nameOf({ name: title });
}

export function nameById(items: { id: string; name: string }[], id: string): string {
  return nameOf(items.find((item) => item.id === id));
}

export function quoted(text: string): string {
  return t('common.quoted', { text });
}
