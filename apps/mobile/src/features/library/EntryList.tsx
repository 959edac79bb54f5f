import { spacing } from '@meanwhile/design-tokens';
import { FlashList } from '@shopify/flash-list';
import { type ReactElement, type ReactNode, useCallback } from 'react';
import { View } from 'react-native';
import { useColumns } from '../../theme/use-columns';
import { useRefreshControl } from '../sync/use-refresh-control';
import type { Entry } from './entries';

type Props = {
  entries: Entry[];
  header: ReactNode;
  empty: ReactElement;
  renderEntry: (entry: Entry) => ReactNode;
};

export function EntryList({ entries, header, empty, renderEntry }: Props): ReactNode {
  const refreshControl = useRefreshControl();
  const columns = useColumns();
  const renderItem = useCallback(
    ({ item }: { item: Entry }) => <View className="grow p-xs">{renderEntry(item)}</View>,
    [renderEntry]
  );
  return (
    <FlashList
      data={entries}
      numColumns={columns}
      keyExtractor={({ schedule }) => schedule.id}
      renderItem={renderItem}
      ListHeaderComponent={<View className="gap-sm p-xs">{header}</View>}
      ListEmptyComponent={empty}
      refreshControl={refreshControl}
      // A schedule that was just saved goes to the top, and should be seen there.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={{ flexGrow: 1, paddingHorizontal: spacing.md - spacing.xs }}
    />
  );
}
