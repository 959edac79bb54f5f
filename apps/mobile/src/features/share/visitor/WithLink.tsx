import type { LinkPreviewReply } from '@meanwhile/contracts';
import { useQuery } from '@tanstack/react-query';
import { useLocalSearchParams } from 'expo-router';
import Unlink from 'lucide-react-native/icons/unlink';
import type { ReactNode } from 'react';
import { errorCodeOf } from '../../../api/api-error';
import { EmptyState } from '../../../components/EmptyState';
import { Header } from '../../../components/Header';
import { LibraryButton } from '../../../components/LibraryButton';
import { Loading } from '../../../components/Loading';
import { Screen } from '../../../components/Screen';
import { t } from '../../../i18n';
import { useRuntime } from '../../../runtime/use-runtime';
import { LoadFailure } from '../LoadFailure';

export type ActiveLink = LinkPreviewReply & { linkId: string };

export const linkKey = (linkId: string): string[] => ['link', linkId];

/** Fetches what the route's link shows, and is the screen itself until it has that. */
export function WithLink({ children }: { children: (link: ActiveLink) => ReactNode }): ReactNode {
  const { linkId } = useLocalSearchParams<{ linkId: string }>();
  const { api } = useRuntime();
  const { data, error, refetch } = useQuery({
    queryKey: linkKey(linkId),
    queryFn: () => api.previewLink(linkId),
    // By the next visit, the link may have been revoked.
    gcTime: 0,
  });

  const isInactive = errorCodeOf(error) === 'linkInactive';
  if (data && !isInactive) return children({ ...data, linkId });
  return (
    <Screen>
      <Header title={t('share.landing.title')} />
      {!error && <Loading />}
      {error && !isInactive && <LoadFailure error={error} onRetry={() => void refetch()} />}
      {isInactive && (
        <EmptyState
          icon={Unlink}
          title={t('failure.linkInactive')}
          message={t('share.landing.inactive')}
        >
          <LibraryButton />
        </EmptyState>
      )}
    </Screen>
  );
}
