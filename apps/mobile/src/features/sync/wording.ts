import type { Conflict } from '@meanwhile/core';
import { t } from '../../i18n';
import { formatList } from '../../i18n/list';
import { quoted } from '../../i18n/wording';

const MOST_NAMED = 4;

function shortList(items: string[]): string {
  const count = items.length - MOST_NAMED;
  const others = count > 0 ? [t('sync.conflict.others', { count })] : [];
  return formatList([...items.slice(0, MOST_NAMED), ...others]);
}

export function listConflicts(conflicts: Conflict[]): string {
  return shortList(
    conflicts.map((each) =>
      each.part === 'header' ? t(`sync.header.${each.id}`) : quoted(each.name)
    )
  );
}

export function describeMerge(unlinked: string[]): string {
  if (unlinked.length === 0) return t('sync.merged');
  return t('sync.unlinked', { names: shortList(unlinked.map(quoted)) });
}
