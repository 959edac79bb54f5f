import type { Schedule, Step, Track } from '@meanwhile/core';
import { spacing } from '@meanwhile/design-tokens';
import { FlashList } from '@shopify/flash-list';
import { type ReactElement, type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { SearchField } from '../../../components/SearchField';
import { Text } from '../../../components/Text';
import { TrackDot } from '../../../components/TrackDot';
import { t } from '../../../i18n';
import { nameOf } from '../../../i18n/wording';
import { searchSteps } from './search-steps';
import { type ChooseStep, StepChoice } from './StepChoice';

type Props = {
  schedule: Schedule;
  chosenIds: string[];
  /** Keep it the same between renders, so that a tick redraws only its own row. */
  onChoose: ChooseStep;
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
    return <StepChoice step={item} isChosen={chosenIds.includes(item.id)} onChoose={onChoose} />;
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
