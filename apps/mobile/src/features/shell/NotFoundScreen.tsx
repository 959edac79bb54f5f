import { router } from 'expo-router';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactNode } from 'react';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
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
        <Button label={t('common.toLibrary')} onPress={() => router.dismissTo('/')} />
      </EmptyState>
    </Screen>
  );
}
