import type { Schedule, Step, Track } from '@meanwhile/core';
import { spacing } from '@meanwhile/design-tokens';
import { FlashList } from '@shopify/flash-list';
import { type ReactElement, type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { Button } from '../../../components/Button';
import { SearchField } from '../../../components/SearchField';
import { Text } from '../../../components/Text';
import { TrackDot } from '../../../components/TrackDot';
import { t } from '../../../i18n';
import { nameOf } from '../../../i18n/names';
import { searchSteps } from './search-steps';
import { type ChooseStep, StepChoice } from './StepChoice';

type Props = {
  schedule: Schedule;
  chosenIds: string[];
  /** Keep it the same between renders, so that a tick redraws only its own row. */
  onChoose: ChooseStep;
  /** Whether each track has a button that ticks all of its steps. */
  offersAll?: boolean;
};

/** A schedule's steps to tick, under their tracks, with a search. */
export function StepChecklist({ schedule, chosenIds, onChoose, offersAll }: Props): ReactNode {
  const [query, setQuery] = useState('');
  const found = searchSteps(schedule, query);

  function renderAllButton(track: Track): ReactNode {
    const steps = found.filter((item) => 'trackId' in item && item.trackId === track.id);
    const hasAll = steps.every((step) => chosenIds.includes(step.id));
    const label = t(hasAll ? 'editor.checklist.none' : 'editor.checklist.all');
    return (
      <Button
        variant="plain"
        label={label}
        spokenLabel={t('editor.checklist.inTrack', { label, track: nameOf(track) })}
        onPress={() => steps.forEach((step) => onChoose(step.id, !hasAll))}
        className="-mr-md"
      />
    );
  }

  function renderItem({ item }: { item: Track | Step }): ReactElement {
    if ('color' in item) {
      return (
        <View className="min-h-touch flex-row items-center gap-sm pt-xs">
          <TrackDot color={item.color} />
          <Text role="heading" variant="label" tone="muted" className="flex-1">
            {nameOf(item)}
          </Text>
          {offersAll && renderAllButton(item)}
        </View>
      );
    }
    return <StepChoice step={item} isChosen={chosenIds.includes(item.id)} onChoose={onChoose} />;
  }

  return (
    <View className="flex-1">
      <View className="px-md py-xs">
        <SearchField label={t('editor.checklist.search')} value={query} onChange={setQuery} />
      </View>
      <FlashList
        data={found}
        keyExtractor={(item) => item.id}
        getItemType={(item) => ('color' in item ? 'track' : 'step')}
        renderItem={renderItem}
        ListEmptyComponent={
          <Text tone="muted" className="p-lg text-center">
            {t(query ? 'editor.checklist.noMatch' : 'editor.checklist.noOthers')}
          </Text>
        }
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ paddingHorizontal: spacing.md }}
      />
    </View>
  );
}
