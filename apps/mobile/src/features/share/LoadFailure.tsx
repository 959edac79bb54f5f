import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { errorCodeOf } from '../../api/api-error';
import { useIsOnline } from '../../api/online';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { t } from '../../i18n';
import { describeFailure } from '../../i18n/failures';

type Props = { error: Error | null; message?: string; onRetry: () => void };

/** Stands in for a screen's content while the server can't be reached, or refuses. */
export function LoadFailure({
  error,
  message = describeFailure(error),
  onRetry,
}: Props): ReactNode {
  const isOffline = !useIsOnline() || errorCodeOf(error) === 'offline';
  const words = isOffline
    ? { icon: WifiOff, title: t('common.needsConnection'), message: t('share.offline') }
    : { icon: TriangleAlert, title: t('share.loadFailed'), message };
  return (
    <EmptyState {...words}>
      <Button label={t('common.retry')} onPress={onRetry} />
    </EmptyState>
  );
}
