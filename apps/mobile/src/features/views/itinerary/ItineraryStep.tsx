import type { Schedule } from '@meanwhile/core';
import { cx } from 'class-variance-authority';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { Text } from '../../../components/Text';
import { nameOf } from '../../../i18n/names';
import { formatClock, uses24HourClock } from '../../../i18n/time';
import { useTheme } from '../../../theme/use-theme';
import { SlotBadge } from '../SlotBadge';
import { isCurrent, isOver, type Slot } from '../timetable';
import { formatParticulars } from './itinerary-text';

export const TIME_COLUMN = uses24HourClock ? 'min-w-[44px]' : 'min-w-[68px]';

type Props = { slot: Slot; at: number; schedule: Schedule; onPress: () => void };

export function ItineraryStep({ slot, at, schedule, onPress }: Props): ReactNode {
  const { trackColor } = useTheme();
  const { step, track } = slot;
  const tone = isOver(slot) ? 'muted' : 'ink';
  return (
    <Pressable
      role="button"
      onPress={onPress}
      className={cx(
        'my-px flex-row gap-3 rounded-field px-sm py-2.5 active:opacity-70',
        isCurrent(slot) ? 'bg-well' : 'bg-transparent'
      )}
    >
      <Text variant="label" tone={tone} tabular className={cx('pt-0.5 text-right', TIME_COLUMN)}>
        {formatClock(at)}
      </Text>
      <View
        className={cx('w-xs rounded-full', isOver(slot) && 'opacity-40')}
        style={{ backgroundColor: trackColor(track.color) }}
      />
      <View className="flex-1 gap-0.5">
        <Text variant="strong" tone={tone}>
          {nameOf(step)}
        </Text>
        <Text variant="detail" tone={tone}>
          {formatParticulars(slot, schedule)}
        </Text>
        {step.notes && !isOver(slot) ? (
          <Text variant="detail" tone="muted">
            {step.notes}
          </Text>
        ) : null}
        <SlotBadge slot={slot} />
      </View>
    </Pressable>
  );
}
