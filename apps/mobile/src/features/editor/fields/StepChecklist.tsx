import type { Schedule, Step, Track } from '@meanwhile/core';
import { spacing } from '@meanwhile/design-tokens';
import { FlashList } from '@shopify/flash-list';
import { type ReactElement, type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { Checkbox } from '../../../components/Checkbox';
import { SearchField } from '../../../components/SearchField';
import { Text } from '../../../components/Text';
import { TrackDot } from '../../../components/TrackDot';
import { t } from '../../../i18n';
import { describeLength, nameOf } from '../wording';
import { searchSteps } from './search-steps';

type Props = {
  schedule: Schedule;
  chosenIds: string[];
  onChoose: (stepId: string, isChosen: boolean) => void;
};

/** A schedule's steps to tick, under their tracks, with a search. */
export function StepChecklist({ schedule, chosenIds, onChoose }: Props): ReactNode {
  const [query, setQuery] = useState('');

  function renderItem({ item }: { item: Track | Step }): ReactElement {
    if ('color' in item) {
      return (
        <View className="flex-row items-center gap-sm pb-xs pt-md">
          <TrackDot color={item.color} />
          <Text role="heading" variant="label" tone="muted">
            {nameOf(item)}
          </Text>
        </View>
      );
    }
    return (
      <View className="flex-row items-center gap-sm">
        <View className="flex-1">
          <Checkbox
            label={nameOf(item)}
            checked={chosenIds.includes(item.id)}
            onChange={(isChosen) => onChoose(item.id, isChosen)}
          />
        </View>
        <Text variant="detail" tone="muted" tabular>
          {describeLength(item)}
        </Text>
      </View>
    );
  }

  return (
    <View className="flex-1">
      <View className="px-md py-xs">
        <SearchField label={t('editor.dependencies.search')} value={query} onChange={setQuery} />
      </View>
      <FlashList
        data={searchSteps(schedule, query)}
        keyExtractor={(item) => item.id}
        getItemType={(item) => ('color' in item ? 'track' : 'step')}
        renderItem={renderItem}
        ListEmptyComponent={
          <Text tone="muted" className="p-lg text-center">
            {t(query ? 'editor.dependencies.noMatch' : 'editor.dependencies.noOthers')}
          </Text>
        }
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ paddingHorizontal: spacing.md }}
      />
    </View>
  );
}
