import type { Step } from '@meanwhile/core';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { Checkbox } from '../../../components/Checkbox';
import { Text } from '../../../components/Text';
import { nameOf } from '../../../i18n/names';
import { describeLengthOrRange } from '../../../i18n/wording';

export type ChooseStep = (stepId: string, isChosen: boolean) => void;

type Props = { step: Step; isChosen: boolean; onChoose: ChooseStep };

export const StepChoice = memo(function StepChoice({ step, isChosen, onChoose }: Props): ReactNode {
  return (
    <View className="flex-row items-center gap-sm">
      <View className="flex-1">
        <Checkbox
          label={nameOf(step)}
          checked={isChosen}
          onChange={(checked) => onChoose(step.id, checked)}
        />
      </View>
      <Text variant="detail" tone="muted" tabular>
        {describeLengthOrRange(step)}
      </Text>
    </View>
  );
});
