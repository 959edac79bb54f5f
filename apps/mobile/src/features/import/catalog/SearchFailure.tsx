import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { Page } from '../../../components/Page';
import { t } from '../../../i18n';

const OFFLINE = {
  icon: WifiOff,
  title: t('common.needsConnection'),
  message: t('import.offlineHint'),
};
const UNAVAILABLE = { icon: CloudAlert, title: t('import.unavailable') };

type Props = { isOffline: boolean; onRetry: () => void };

export function SearchFailure({ isOffline, onRetry }: Props): ReactNode {
  return (
    <Page>
      <EmptyState {...(isOffline ? OFFLINE : UNAVAILABLE)}>
        <Button label={t('common.retry')} onPress={onRetry} />
      </EmptyState>
    </Page>
  );
}
