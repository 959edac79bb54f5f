import { isSame } from '@meanwhile/core';
import { useFocusEffect } from 'expo-router';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { t } from '../../i18n';
import { useRuntime } from '../../runtime/use-runtime';
import type { Draft, SavedSchedule } from '../../storage/records';
import { useItem } from '../../storage/use-collection';
import { isStranded, syncStateOf } from '../../sync/sync-state';
import { ConflictNotice } from './ConflictNotice';
import { describeMerge } from './wording';

/** Keeps an open schedule fresh, and says what changes from elsewhere have done to it. */
export function SyncNotice({ scheduleId }: { scheduleId: string }): ReactNode {
  const { library, local, sync } = useRuntime();
  useFocusEffect(sync.watchClosely);

  const saved = useItem(local.schedules, scheduleId);
  const draft = useItem(local.drafts, scheduleId);

  const dismiss = (): void => void library.dismissMerge(scheduleId);
  const notice = saved && noticeFor(saved, draft, dismiss);
  return notice ? <View className="px-md pb-sm">{notice}</View> : null;
}

function noticeFor(saved: SavedSchedule, draft: Draft | undefined, dismiss: () => void): ReactNode {
  const state = syncStateOf(saved);
  const news = { icon: RefreshCw, title: t('sync.state.conflict') };

  if (isStranded(saved)) return null;
  if (state === 'conflict') return <ConflictNotice saved={saved} />;
  if (state === 'needsFixing') {
    return (
      <Notice
        tone="attention"
        title={t('sync.state.needsFixing')}
        message={t('sync.needsFixing')}
      />
    );
  }
  if (draft && isBehind(draft, saved))
    return <Notice {...news} message={t('sync.draftIsBehind')} />;
  if (!saved.merged) return null;
  return (
    <Notice {...news} message={describeMerge(saved.merged.unlinked)}>
      <Button variant="secondary" label={t('common.ok')} onPress={dismiss} />
    </Notice>
  );
}

// A draft that has just been saved lingers until the write is done, and isn't behind its own save.
function isBehind({ base, schedule }: Draft, saved: SavedSchedule): boolean {
  return base !== undefined && !isSame(base, saved.schedule) && !isSame(schedule, saved.schedule);
}
