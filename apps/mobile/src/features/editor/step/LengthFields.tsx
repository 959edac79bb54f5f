import type { Problem, Step } from '@meanwhile/core';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { Checkbox } from '../../../components/Checkbox';
import { t } from '../../../i18n';
import { errorAt } from '../../../i18n/wording';
import { LengthField } from '../fields/LengthField';
import { useChangeStep } from './use-change-step';

type Props = Pick<Step, 'durationSec' | 'variable' | 'minSec' | 'maxSec' | 'manualStart'> & {
  stepId: string;
  problems: Problem[];
};

/** How long a step lasts, and whether a tap starts or ends it. */
export const LengthFields = memo(function LengthFields({
  stepId,
  problems,
  ...step
}: Props): ReactNode {
  const change = useChangeStep(stepId);
  return (
    <View className="gap-sm">
      <LengthField
        label={t('editor.step.duration')}
        lengthSec={step.durationSec}
        onChange={(durationSec) => change({ durationSec })}
        error={errorAt(problems, 'durationSec')}
      />
      <Checkbox
        label={t('editor.step.variable')}
        detail={t('editor.step.variableHint')}
        checked={step.variable}
        onChange={(variable) => change({ variable, minSec: undefined, maxSec: undefined })}
      />
      {step.variable && (
        <>
          <LengthField
            label={t('editor.step.minimum')}
            lengthSec={step.minSec}
            onChange={(lengthSec) => change({ minSec: lengthSec || undefined })}
            error={errorAt(problems, 'minSec')}
          />
          <LengthField
            label={t('editor.step.maximum')}
            hint={t('editor.step.boundsHint')}
            lengthSec={step.maxSec}
            onChange={(lengthSec) => change({ maxSec: lengthSec || undefined })}
            error={errorAt(problems, 'maxSec')}
          />
        </>
      )}
      <Checkbox
        label={t('editor.step.manual')}
        detail={t('editor.step.manualHint')}
        checked={step.manualStart}
        onChange={(manualStart) => change({ manualStart })}
      />
    </View>
  );
});
