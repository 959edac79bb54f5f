import { formatLength, type Run, type StepSummary, trackOf } from '@meanwhile/core';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from '../../../components/Text';
import { TrackDot } from '../../../components/TrackDot';
import { t } from '../../../i18n';
import { joinFacts } from '../../../i18n/wording';
import { describeDifference } from './difference';

export function StepResult({ run, result }: { run: Run; result: StepSummary }): ReactNode {
  const { step, outcome, plannedSec, actualSec, differenceSec = 0 } = result;
  const track = trackOf(run.schedule, step);
  const planned = t('run.summary.plannedLength', { length: formatLength(plannedSec) });
  const verdict =
    outcome === 'done'
      ? describeDifference(differenceSec)
      : ({ value: t(`views.phase.${outcome}`), tone: 'muted' } as const);
  return (
    <View
      accessible
      role="listitem"
      className="flex-row items-center gap-3 border-b border-line px-xs py-3"
    >
      <TrackDot color={track.color} />
      <View className="flex-1">
        <Text>{step.name}</Text>
        <Text variant="detail" tone="muted" numberOfLines={1}>
          {joinFacts([planned, run.schedule.tracks.length > 1 && track.name])}
        </Text>
      </View>
      <View className="items-end">
        {(outcome === 'done' || actualSec > 0) && (
          <Text variant="strong" tabular>
            {formatLength(actualSec)}
          </Text>
        )}
        <Text variant="detail" tone={verdict.tone} tabular>
          {verdict.value}
        </Text>
      </View>
    </View>
  );
}
