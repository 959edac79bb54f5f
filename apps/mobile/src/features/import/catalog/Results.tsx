import type { ImportResult, ImportTab } from '@meanwhile/contracts';
import { spacing } from '@meanwhile/design-tokens';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { memo, type ReactNode, useEffect, useRef } from 'react';
import { errorCodeOf } from '../../../api/api-error';
import { useIsOnline } from '../../../api/online';
import { Loading } from '../../../components/Loading';
import { useColumns } from '../../../theme/use-columns';
import { NothingFound } from './NothingFound';
import { ResultRow } from './ResultRow';
import { SearchFailure } from './SearchFailure';
import { useSearch } from './use-search';

type Props = {
  tab: ImportTab;
  query: string;
  onOpen: (result: ImportResult) => void;
  onShowTab: (tab: ImportTab) => void;
};

export const Results = memo(function Results({ tab, query, onOpen, onShowTab }: Props): ReactNode {
  const { data, error, refetch } = useSearch(tab, query);
  const isOnline = useIsOnline();
  const columns = useColumns();
  const list = useRef<FlashListRef<ImportResult>>(null);
  useEffect(() => {
    if (data) list.current?.scrollToTop();
  }, [data]);

  if (error || !isOnline) {
    const isOffline = !isOnline || errorCodeOf(error) === 'offline';
    return <SearchFailure isOffline={isOffline} onRetry={() => void refetch()} />;
  }
  if (!data) return <Loading />;
  if (data.results.length === 0) return <NothingFound query={query} onShowTab={onShowTab} />;
  return (
    <FlashList
      ref={list}
      data={data.results}
      numColumns={columns}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => <ResultRow result={item} onOpen={onOpen} />}
      // The best match comes first, and should be seen there.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={{ paddingHorizontal: spacing.md - spacing.xs }}
    />
  );
});
