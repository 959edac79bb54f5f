import { hasRight } from '@meanwhile/contracts';
import { useLocalSearchParams } from 'expo-router';
import Lock from 'lucide-react-native/icons/lock';
import UserPlus from 'lucide-react-native/icons/user-plus';
import type { ReactNode } from 'react';
import { useUser } from '../../../account/use-user';
import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { Header } from '../../../components/Header';
import { Screen } from '../../../components/Screen';
import { t } from '../../../i18n';
import { useRuntime } from '../../../runtime/use-runtime';
import type { SavedSchedule } from '../../../storage/records';
import { useItem } from '../../../storage/use-collection';
import { openSignIn } from '../../account/open-sign-in';
import { MissingScheduleScreen } from '../../sync/MissingScheduleScreen';
import { Sharing } from './Sharing';

export function ShareScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const saved = useItem(useRuntime().local.schedules, id);

  if (!saved || saved.gone) return <MissingScheduleScreen />;
  return (
    <Screen>
      <Header title={t('share.title')} subtitle={saved.schedule.title} />
      <ForOwnerOnly saved={saved} />
    </Screen>
  );
}

function ForOwnerOnly({ saved }: { saved: SavedSchedule }): ReactNode {
  const user = useUser();
  if (!user) {
    return (
      <EmptyState icon={UserPlus} title={t('share.guest.title')} message={t('share.guest.message')}>
        <Button
          label={t('account.signIn')}
          onPress={() => openSignIn(`/schedule/${saved.schedule.id}/share`)}
        />
      </EmptyState>
    );
  }
  if (!hasRight(saved.role, 'share')) {
    return (
      <EmptyState
        icon={Lock}
        title={t('share.ownerOnly.title')}
        message={t('share.ownerOnly.message')}
      />
    );
  }
  return <Sharing saved={saved} owner={user} />;
}
