import { usePathname } from 'expo-router';
import LogIn from 'lucide-react-native/icons/log-in';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { LibraryButton } from '../../components/LibraryButton';
import { Screen } from '../../components/Screen';
import { t } from '../../i18n';
import { useRuntime } from '../../runtime/use-runtime';
import { openSignIn } from '../account/open-sign-in';
import { NotFoundScreen } from '../shell/NotFoundScreen';

/** A schedule that isn't there may only be hidden, because the server has ended the sign-in. */
export function MissingScheduleScreen(): ReactNode {
  const email = useStore(useRuntime().account, ({ expired }) => expired?.email);
  const pathname = usePathname();
  if (email === undefined) return <NotFoundScreen />;

  return (
    <Screen>
      <EmptyState
        icon={LogIn}
        title={t('sync.expired.title')}
        message={t('sync.expired.message', { email })}
      >
        <Button label={t('account.signIn')} onPress={() => openSignIn(pathname)} />
        <LibraryButton variant="secondary" />
      </EmptyState>
    </Screen>
  );
}
