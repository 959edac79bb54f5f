import { formatLength } from '@meanwhile/core';
import { spacing } from '@meanwhile/design-tokens';
import { FlashList } from '@shopify/flash-list';
import { type ReactNode, useState } from 'react';
import { Button } from '../../../components/Button';
import { Checkbox } from '../../../components/Checkbox';
import { Sheet } from '../../../components/Sheet';
import { Text } from '../../../components/Text';
import { t } from '../../../i18n';
import type { NewLengths } from './use-new-lengths';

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
  return (
    <Sheet fill title={t('run.useTimes.label')} onClose={onClose} footer={buttons}>
      <FlashList
        data={changes}
        extraData={chosenIds}
        keyExtractor={({ step }) => step.id}
        ListHeaderComponent={
          <Text tone="muted" className="py-sm">
            {t('run.useTimes.message')}
          </Text>
        }
        renderItem={({ item: { step, actualSec } }) => (
          <Checkbox
            label={step.name}
            detail={t('run.useTimes.change', {
              before: formatLength(step.durationSec),
              after: formatLength(actualSec),
            })}
            checked={chosenIds.includes(step.id)}
            onChange={(chosen) => choose(step.id, chosen)}
          />
        )}
        contentContainerStyle={{ paddingHorizontal: spacing.md }}
      />
    </Sheet>
  );
}
