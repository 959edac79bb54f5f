import type { FlashListRef } from '@shopify/flash-list';

/** Scrolls just far enough to show a row that is below the list's lower edge. */
export function revealRow<Row>(list: FlashListRef<Row>, index: number, listHeight: number): void {
  const row = list.getLayout(index);
  if (!row) return;
  const offset = list.getFirstItemOffset() + row.y + row.height - listHeight;
  if (offset > list.getAbsoluteLastScrollOffset()) list.scrollToOffset({ offset, animated: true });
}
