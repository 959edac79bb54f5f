import type { Conflict } from '@meanwhile/core';
import { t } from '../../i18n';
import { formatShortList } from '../../i18n/list';
import { quoted } from '../../i18n/names';

const MOST_NAMED = 4;

export function listConflicts(conflicts: Conflict[]): string {
  const names = conflicts.map((each) =>
    each.part === 'header' ? t(`sync.header.${each.id}`) : quoted(each.name)
  );
  return formatShortList(names, MOST_NAMED);
}

export function describeMerge(unlinked: string[]): string {
  if (unlinked.length === 0) return t('sync.merged');
  return t('sync.unlinked', { names: formatShortList(unlinked.map(quoted), MOST_NAMED) });
}
