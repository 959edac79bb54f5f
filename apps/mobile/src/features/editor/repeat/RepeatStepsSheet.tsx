import { LIMITS, repeatSteps } from '@meanwhile/core';
import { randomUUID } from 'expo-crypto';
import { type ReactNode, useCallback, useState } from 'react';
import { View } from 'react-native';
import { Button } from '../../../components/Button';
import { Checkbox } from '../../../components/Checkbox';
import { Field } from '../../../components/Field';
import { Sheet } from '../../../components/Sheet';
import { Text } from '../../../components/Text';
import { t } from '../../../i18n';
import { StepChecklist } from '../fields/StepChecklist';
import { Stepper } from '../fields/Stepper';
import { useContent, useEditor } from '../state/use-editor';
import { FEWEST_TIMES, useRepeat } from './use-repeat';

export function RepeatStepsSheet(): ReactNode {
  const { closeSheet } = useEditor();
  const { schedule } = useContent();
  const [stepIds, setStepIds] = useState<string[]>([]);
  const [dropLastRest, setDropLastRest] = useState(false);
  const repeat = useRepeat((titled, times) =>
    repeatSteps(titled, { stepIds, times, dropLastRest }, randomUUID)
  );

  const choose = useCallback((stepId: string, isChosen: boolean) => {
    setStepIds((ids) => (isChosen ? [...ids, stepId] : ids.filter((id) => id !== stepId)));
  }, []);

  return (
    <Sheet
      fill
      title={t('timing.repeat.steps')}
      onClose={closeSheet}
      footer={
        <Button
          className="flex-1"
          label={t('timing.repeat.action')}
          disabled={stepIds.length === 0}
          onPress={repeat.apply}
        />
      }
    >
      <StepChecklist schedule={schedule} chosenIds={stepIds} onChoose={choose} />
      <Field error={repeat.error} className="border-t border-line px-md pt-sm">
        <View className="flex-row items-center gap-sm">
          <View className="flex-1">
            <Text>{t('timing.repeat.rounds')}</Text>
            <Text variant="detail" tone="muted">
              {t('timing.repeat.roundsHint')}
            </Text>
          </View>
          <Stepper
            label={t('timing.repeat.rounds')}
            value={repeat.times}
            least={FEWEST_TIMES}
            most={LIMITS.steps}
            onChange={repeat.setTimes}
          />
        </View>
        {stepIds.length > 1 && (
          <Checkbox
            label={t('timing.repeat.dropLastRest')}
            detail={t('timing.repeat.dropLastRestHint')}
            checked={dropLastRest}
            onChange={setDropLastRest}
          />
        )}
      </Field>
    </Sheet>
  );
}
