import type { User } from '@meanwhile/contracts';
import { spacing } from '@meanwhile/design-tokens';
import { FlashList } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useIsOnline } from '../../../api/online';
import { Loading } from '../../../components/Loading';
import { Notice } from '../../../components/Notice';
import { SectionTitle } from '../../../components/SectionTitle';
import { t } from '../../../i18n';
import type { SavedSchedule } from '../../../storage/records';
import { LoadFailure } from '../LoadFailure';
import { CreateLinkBar } from './CreateLinkBar';
import { LinkList } from './LinkList';
import { type Person, PersonRow } from './PersonRow';
import { useSharing } from './use-sharing';
import { useSharingActions } from './use-sharing-actions';

export function Sharing({ saved, owner }: { saved: SavedSchedule; owner: User }): ReactNode {
  const isOnline = useIsOnline();
  const { data, error, refetch } = useSharing(saved.schedule.id);
  const actions = useSharingActions(saved.schedule.id);

  // A list that may be out of date would mislead about who has access.
  if (error || !isOnline) {
    const message = saved.version === 0 ? t('share.notUploaded') : undefined;
    return <LoadFailure error={error} message={message} onRetry={() => void refetch()} />;
  }
  if (!data) return <Loading />;

  const people: Person[] = [{ ...owner, userId: owner.id, role: 'owner' }, ...data.collaborators];
  const header = (
    <View className="gap-lg pb-sm">
      {saved.queued && <Notice tone="attention" message={t('share.behind')} />}
      <LinkList links={data.links} actions={actions} />
      <SectionTitle>{t('share.people.title')}</SectionTitle>
    </View>
  );
  return (
    <View className="w-full max-w-page flex-1 self-center">
      <FlashList
        data={people}
        keyExtractor={(person) => person.userId}
        contentContainerStyle={{ padding: spacing.md }}
        maintainVisibleContentPosition={{ disabled: true }}
        ListHeaderComponent={header}
        renderItem={({ item }) => (
          <PersonRow person={item} onRemove={() => void actions.askToRemove(item)} />
        )}
      />
      <CreateLinkBar busy={actions.isCreating} onCreate={actions.create} />
    </View>
  );
}
