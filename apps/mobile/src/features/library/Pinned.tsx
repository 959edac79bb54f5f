import type { Run } from '@meanwhile/core';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { Notice } from '../../components/Notice';
import { SectionTitle } from '../../components/SectionTitle';
import { t } from '../../i18n';
import { useRuntime } from '../../runtime/use-runtime';
import { LibraryNotices } from '../sync/LibraryNotices';
import { LiveRunCard } from './LiveRunCard';

/** What stands above the schedules, whatever the filter. */
export function Pinned({ liveRuns }: { liveRuns: Run[] }): ReactNode {
  const { disk } = useRuntime();
  const unreadable = useStore(disk, (faults) => faults.unreadableKeys.length);
  return (
    <>
      {unreadable > 0 && (
        <Notice tone="attention" message={t('library.unreadable', { count: unreadable })} />
      )}
      <LibraryNotices />
      {liveRuns.length > 0 && (
        <View className="gap-sm pb-sm">
          <SectionTitle>{t('library.live.title')}</SectionTitle>
          {liveRuns.map((run) => (
            <LiveRunCard key={run.id} run={run} />
          ))}
        </View>
      )}
    </>
  );
}
