import { formatLength } from '@meanwhile/core';
import { spacing } from '@meanwhile/design-tokens';
import { FlashList } from '@shopify/flash-list';
import { type ReactElement, type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { Button } from '../../../components/Button';
import { Checkbox } from '../../../components/Checkbox';
import { Sheet } from '../../../components/Sheet';
import { Text } from '../../../components/Text';
import { t } from '../../../i18n';
import type { LengthChange, NewLengths } from './use-new-lengths';

const SHORT_LIST_ROWS = 10;

type Props = NewLengths & { onClose: () => void };

export function UseTimesSheet({ changes, onApply, onClose }: Props): ReactNode {
  const allIds = changes.map(({ step }) => step.id);
  const [chosenIds, setChosenIds] = useState(allIds);
  const hasAll = chosenIds.length === allIds.length;

  function choose(stepId: string, chosen: boolean): void {
    setChosenIds((ids) => (chosen ? [...ids, stepId] : ids.filter((id) => id !== stepId)));
  }

  function apply(): void {
    onClose();
    onApply(chosenIds);
  }

  const buttons = (
    <>
      <Button
        size="large"
        variant="secondary"
        label={t(hasAll ? 'run.useTimes.none' : 'run.useTimes.all')}
        onPress={() => setChosenIds(hasAll ? [] : allIds)}
      />
      <Button
        size="large"
        label={t('run.useTimes.apply', { count: chosenIds.length })}
        disabled={chosenIds.length === 0}
        onPress={apply}
        className="flex-1"
      />
    </>
  );
  const message = (
    <Text tone="muted" className="pb-sm">
      {t('run.useTimes.message')}
    </Text>
  );
  const checkbox = ({ step, actualSec }: LengthChange): ReactElement => (
    <Checkbox
      key={step.id}
      label={step.name}
      detail={t('run.useTimes.change', {
        before: formatLength(step.durationSec),
        after: formatLength(actualSec),
      })}
      checked={chosenIds.includes(step.id)}
      onChange={(chosen) => choose(step.id, chosen)}
    />
  );
  const isLong = changes.length > SHORT_LIST_ROWS;
  return (
    <Sheet fill={isLong} title={t('run.useTimes.label')} onClose={onClose} footer={buttons}>
      {isLong ? (
        <FlashList
          data={changes}
          extraData={chosenIds}
          keyExtractor={({ step }) => step.id}
          ListHeaderComponent={message}
          renderItem={({ item }) => checkbox(item)}
          contentContainerStyle={{ paddingHorizontal: spacing.md }}
        />
      ) : (
        <View>
          {message}
          {changes.map(checkbox)}
        </View>
      )}
    </Sheet>
  );
}
