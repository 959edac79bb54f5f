import { FlashList } from '@shopify/flash-list';
import Link from 'lucide-react-native/icons/link';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { Icon } from '../../../components/Icon';
import { Text } from '../../../components/Text';
import { TrackDot } from '../../../components/TrackDot';
import { t } from '../../../i18n';
import { nameOf } from '../../../i18n/names';
import { SlotBadge } from '../SlotBadge';
import { isOver, type Slot, type ViewProps } from '../timetable';
import { ViewCard } from '../ViewCard';
import { type Awaited, awaitedBy, describeNode } from './dependency-words';

export type DependenciesProps = ViewProps & {
  /** By step id. */
  slots: Map<string, Slot>;
  /** The ids of the longest chain. */
  chain: string[];
};

export function DependencyList({
  timetable,
  slots,
  chain,
  onOpenStep,
}: DependenciesProps): ReactNode {
  return (
    <ViewCard>
      <FlashList
        data={timetable.slots}
        keyExtractor={(slot) => slot.stepId}
        ListHeaderComponent={ChainHint}
        renderItem={({ item: slot }) => (
          <DependencyRow
            slot={slot}
            awaited={awaitedBy(slot.step, slots)}
            isOnChain={chain.includes(slot.stepId)}
            onPress={() => onOpenStep(slot.stepId)}
          />
        )}
      />
    </ViewCard>
  );
}

function ChainHint(): ReactNode {
  return (
    <View className="flex-row items-center gap-sm px-md py-3">
      <Icon icon={Link} tone="primary" size={16} />
      <Text variant="detail" tone="muted" className="flex-1">
        {t('views.graph.longestChainHint')}
      </Text>
    </View>
  );
}

type RowProps = { slot: Slot; awaited: Awaited[]; isOnChain: boolean; onPress: () => void };

function DependencyRow({ slot, awaited, isOnChain, onPress }: RowProps): ReactNode {
  return (
    <Pressable
      role="button"
      aria-label={describeNode(slot, awaited, isOnChain)}
      onPress={onPress}
      className="flex-row gap-3 border-t border-line px-md py-3 active:bg-well"
    >
      <View className="pt-1.5">
        <TrackDot color={slot.track.color} />
      </View>
      <View className="flex-1 gap-xs">
        <Text variant="strong" tone={isOver(slot) ? 'muted' : 'ink'}>
          {nameOf(slot.step)}
        </Text>
        <View className="flex-row flex-wrap items-center gap-1.5">
          <Text variant="detail" tone="muted">
            {t(awaited.length > 0 ? 'views.graph.waitsFor' : 'views.graph.waitsForNothing')}
          </Text>
          {awaited.map(({ key, label, color }) => (
            <View
              key={key}
              className="max-w-full flex-row items-center gap-1.5 rounded-field bg-well px-sm py-xs"
            >
              {color !== undefined && <TrackDot color={color} />}
              <Text variant="caption" className="shrink">
                {label}
              </Text>
            </View>
          ))}
        </View>
        <SlotBadge slot={slot} />
      </View>
      <View className="w-md pt-xs">
        {isOnChain && <Icon icon={Link} tone="primary" size={16} />}
      </View>
    </Pressable>
  );
}
