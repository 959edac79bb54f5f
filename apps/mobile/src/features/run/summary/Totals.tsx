import { formatLength, type RunStatus, type RunSummary } from '@meanwhile/core';
import { cx } from 'class-variance-authority';
import Check from 'lucide-react-native/icons/check';
import Flag from 'lucide-react-native/icons/flag';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Card } from '../../../components/Card';
import { Icon } from '../../../components/Icon';
import { Text } from '../../../components/Text';
import { t } from '../../../i18n';
import { formatPeriod } from '../../../i18n/time';
import { useMinute } from '../../../runtime/clock';
import { Figures } from '../Figures';
import { describeDifference, describeOverrun } from './difference';

export function Totals({ status, summary }: { status: RunStatus; summary: RunSummary }): ReactNode {
  const now = useMinute();
  const { endAt } = status;
  // Skipping every step ends a scheduled run before its start.
  const startedAt = Math.min(status.startedAt, endAt);
  const { plannedSec, actualSec, pausedSec, steps } = summary;
  const finished = status.state === 'finished';
  const done = steps.filter(({ outcome }) => outcome === 'done').length;
  const overrun = actualSec > plannedSec && describeOverrun(steps);
  // A run that was ended early is shorter than its plan without having saved any time.
  const verdict = finished
    ? { label: t('run.summary.difference'), ...describeDifference(actualSec - plannedSec) }
    : {
        label: t('run.summary.stepsDone'),
        value: t('run.summary.share', { done, all: steps.length }),
      };

  return (
    <Card className="gap-md p-md">
      <View className="flex-row items-center gap-md">
        <View className={cx('rounded-full p-3', finished ? 'bg-doneSoft' : 'bg-well')}>
          <Icon icon={finished ? Check : Flag} tone={finished ? 'done' : 'muted'} size={28} />
        </View>
        <View className="flex-1">
          <Text role="heading" variant="title">
            {t(finished ? 'run.summary.finished' : 'run.summary.abandoned')}
          </Text>
          <Text variant="detail" tone="muted">
            {formatPeriod(startedAt, endAt, now)}
          </Text>
        </View>
      </View>
      <Figures
        figures={[
          { label: t('run.summary.actual'), value: formatLength(actualSec) },
          { label: t('run.summary.planned'), value: formatLength(plannedSec) },
          verdict,
        ]}
      />
      {overrun ? (
        <Text variant="detail" tone="muted">
          {overrun}
        </Text>
      ) : null}
      {pausedSec > 0 && (
        <Text variant="detail" tone="muted">
          {t('run.summary.paused', { length: formatLength(pausedSec) })}
        </Text>
      )}
    </Card>
  );
}
