import { formatLength } from '@meanwhile/core';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from '../../components/Text';
import { t } from '../../i18n';
import { titleOf } from '../../i18n/names';
import { formatOnDay } from '../../i18n/time';
import { joinFacts } from '../../i18n/wording';
import { useMinute } from '../../runtime/clock';
import { SyncMark } from '../sync/SyncMark';
import { type Entry, isValid } from './entries';
import { Thumbnail } from './Thumbnail';

export const EntrySummary = memo(function EntrySummary({ entry }: { entry: Entry }): ReactNode {
  const now = useMinute();
  const { schedule, role, state, totalSec, lastRunAt } = entry;
  const facts = [
    t(`common.category.${schedule.category}`),
    totalSec !== undefined && formatLength(totalSec),
    role !== 'owner' && t(`library.role.${role}`),
  ];
  const lastRun =
    lastRunAt === undefined
      ? t('library.neverRun')
      : t('library.lastRun', { day: formatOnDay(lastRunAt, now) });

  return (
    <View className="flex-1 flex-row items-center gap-3">
      <Thumbnail schedule={schedule} valid={isValid(entry)} />
      <View className="flex-1 gap-0.5">
        <Text variant="strong" numberOfLines={2}>
          {titleOf(schedule)}
        </Text>
        <Text variant="detail" tone="muted">
          {joinFacts(facts)}
        </Text>
        <View className="flex-row flex-wrap items-center gap-x-sm">
          <Text variant="caption" tone={state === 'saved' ? 'muted' : 'attention'}>
            {state === 'saved' ? lastRun : t(`library.state.${state}`)}
          </Text>
          <SyncMark scheduleId={schedule.id} />
        </View>
      </View>
    </View>
  );
});
