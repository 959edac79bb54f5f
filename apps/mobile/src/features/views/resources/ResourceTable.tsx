import { cx } from 'class-variance-authority';
import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { ProgressBar } from '../../../components/ProgressBar';
import { Text } from '../../../components/Text';
import { t } from '../../../i18n';
import { nameOf } from '../../../i18n/names';
import { ViewCard } from '../ViewCard';
import { describeUsage, usageFigures } from './usage-figures';
import type { Usage } from './usage-layout';

const ROW = 'flex-row items-center gap-sm border-b border-line px-md py-3';
const COLUMNS = {
  resource: 'flex-[9]',
  peak: 'flex-[5] text-right',
  busy: 'flex-[4] text-right',
  wait: 'flex-[5] text-right',
};

export function ResourceTable({ usages }: { usages: Usage[] }): ReactNode {
  return (
    <ViewCard>
      <View role="table" className="flex-1">
        <View role="row" className={ROW}>
          {(['resource', 'peak', 'busy', 'wait'] as const).map((column) => (
            <Text
              key={column}
              role="columnheader"
              variant="caption"
              tone="muted"
              className={COLUMNS[column]}
            >
              {t(`views.resources.${column}`)}
            </Text>
          ))}
        </View>
        <ScrollView>
          {usages.map((usage) => (
            <UsageRow key={usage.resourceId} usage={usage} />
          ))}
          <Text variant="detail" tone="muted" className="p-md">
            {t('views.resources.footnote')}
          </Text>
        </ScrollView>
      </View>
    </ViewCard>
  );
}

function UsageRow({ usage }: { usage: Usage }): ReactNode {
  const { peak, busy, wait } = usageFigures(usage);
  const name = nameOf(usage.resource);
  const isOverbooked = usage.peak > usage.resource.capacity;
  return (
    <View accessible role="row" aria-label={`${name}. ${describeUsage(usage)}`} className={ROW}>
      <View className={cx('gap-1.5', COLUMNS.resource)}>
        <Text variant="label">{name}</Text>
        <ProgressBar label={t('views.resources.busy')} share={usage.busyShare} />
      </View>
      <Text
        variant="detail"
        tone={isOverbooked ? 'danger' : 'ink'}
        tabular
        className={COLUMNS.peak}
      >
        {peak}
      </Text>
      <Text variant="detail" tabular className={COLUMNS.busy}>
        {busy}
      </Text>
      <Text
        variant="detail"
        tone={usage.waitSec > 0 ? 'attention' : 'muted'}
        tabular
        className={COLUMNS.wait}
      >
        {wait}
      </Text>
    </View>
  );
}
