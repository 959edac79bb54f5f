import type { ErrorBoundaryProps } from 'expo-router';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { LibraryButton } from '../../components/LibraryButton';
import { Screen } from '../../components/Screen';
import { t } from '../../i18n';

export function CrashedScreen({ retry }: ErrorBoundaryProps): ReactNode {
  return (
    <Screen>
      <EmptyState
        icon={TriangleAlert}
        title={t('common.crashed.title')}
        message={t('common.crashed.message')}
      >
        <Button label={t('common.retry')} onPress={() => void retry()} />
        <LibraryButton variant="secondary" />
      </EmptyState>
    </Screen>
  );
}
