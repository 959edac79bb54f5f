import type { ImportSearchReply, ImportTab } from '@meanwhile/contracts';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useRuntime } from '../../../runtime/use-runtime';

export function useSearch(tab: ImportTab, query: string): UseQueryResult<ImportSearchReply> {
  const { api } = useRuntime();
  return useQuery({
    queryKey: ['import', tab, query],
    queryFn: () => api.search(tab, query),
    // The catalogue changes only with the server's release.
    staleTime: Infinity,
    // Rows stay up while the next ones load, but "Nothing found" would be a claim about this query.
    placeholderData: (previous) => (previous?.results.length ? previous : undefined),
  });
}
