import { formatLength, MINUTE_SEC, type Schedule } from '@meanwhile/core';
import { cx } from 'class-variance-authority';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import Coffee from 'lucide-react-native/icons/coffee';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from '../../../components/Icon';
import { SectionTitle } from '../../../components/SectionTitle';
import { Text } from '../../../components/Text';
import { t } from '../../../i18n';
import { formatClock, formatDay, formatMoment } from '../../../i18n/time';
import type { ViewProps } from '../timetable';
import type { ItineraryRow } from './itinerary-rows';
import { ItineraryStep, TIME_COLUMN } from './ItineraryStep';

type Props = Pick<ViewProps, 'onOpenStep'> & {
  row: ItineraryRow;
  schedule: Schedule;
  now: number;
};

export function ItineraryEntry({ row, schedule, now, onOpenStep }: Props): ReactNode {
  switch (row.kind) {
    case 'day':
      return (
        <View className="px-xs pb-xs pt-3">
          <SectionTitle>{formatDay(row.at, now)}</SectionTitle>
        </View>
      );
    case 'step':
      return (
        <ItineraryStep
          slot={row.slot}
          at={row.at}
          schedule={schedule}
          onPress={() => onOpenStep(row.slot.stepId)}
        />
      );
    case 'now':
      return (
        <View className="flex-row items-center py-sm">
          <View className="rounded-full bg-primary px-2.5 py-0.5">
            <Text variant="caption" tone="onAccent" tabular>
              {t('views.chart.cursor', { time: formatClock(now) })}
            </Text>
          </View>
          <View className="h-0.5 flex-1 bg-primary" />
        </View>
      );
    case 'free':
      return (
        <View className="my-xs flex-row items-center gap-3 rounded-field bg-doneSoft p-sm">
          <View className={cx('items-end', TIME_COLUMN)}>
            <Icon icon={Coffee} tone="done" size={18} />
          </View>
          <Text variant="label" tone="done" className="flex-1 pl-md">
            {t('views.itinerary.free', { time: formatMoment(row.untilAt, now) })}
          </Text>
          <Text variant="caption" tone="done" tabular className="pr-xs">
            {formatLength(differenceInMinutes(row.untilAt, row.at) * MINUTE_SEC)}
          </Text>
        </View>
      );
  }
}
