import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactNode } from 'react';
import { EmptyState } from '../../components/EmptyState';
import { LibraryButton } from '../../components/LibraryButton';
import { Screen } from '../../components/Screen';
import { t } from '../../i18n';

export function NotFoundScreen(): ReactNode {
  return (
    <Screen>
      <EmptyState
        icon={SearchX}
        title={t('common.notFound.title')}
        message={t('common.notFound.message')}
      >
        <LibraryButton />
      </EmptyState>
    </Screen>
  );
}
