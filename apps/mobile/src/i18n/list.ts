import { t } from '.';

/** "A", "A and B", "A, B and C". */
export function formatList(items: string[]): string {
  if (items.length < 2) return items.join('');
  return t('common.list', { first: items.slice(0, -1).join(', '), last: items.at(-1) });
}

/** "A, B and 3 more", where no more than two are to be named. */
export function formatShortList(items: string[], mostNamed: number): string {
  const count = items.length - mostNamed;
  if (count <= 0) return formatList(items);
  return formatList([...items.slice(0, mostNamed), t('common.others', { count })]);
}
