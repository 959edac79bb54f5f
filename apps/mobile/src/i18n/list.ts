import { t } from '.';

/** "A", "A and B", "A, B and C". */
export function formatList(items: string[]): string {
  if (items.length < 2) return items.join('');
  return t('common.list', { first: items.slice(0, -1).join(', '), last: items.at(-1) });
}
