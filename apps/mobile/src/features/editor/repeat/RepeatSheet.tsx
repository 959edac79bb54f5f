import { FEWEST_TIMES, LIMITS, stepsOfTrack } from '@meanwhile/core';
import { type ReactNode, useCallback, useState } from 'react';
import { View } from 'react-native';
import { Button } from '../../../components/Button';
import { Checkbox } from '../../../components/Checkbox';
import { Field } from '../../../components/Field';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { Sheet } from '../../../components/Sheet';
import { Text } from '../../../components/Text';
import { t } from '../../../i18n';
import { locateProblem } from '../../../i18n/problems';
import { firstFew } from '../../../i18n/wording';
import { StepChecklist } from '../fields/StepChecklist';
import { Stepper } from '../fields/Stepper';
import { useContent, useEditor } from '../state/use-editor';
import { repeatAsChosen, type RepeatChoice } from './repeat-choice';

const WAYS = (['rounds', 'sideBySide'] as const).map((value) => ({
  value,
  label: t(`timing.repeat.${value}.label`),
}));

/** Given a track, it opens ready to put that one side by side. */
export function RepeatSheet({ trackId }: { trackId?: string }): ReactNode {
  const editor = useEditor();
  const { schedule } = useContent();
  const [choice, setChoice] = useState<RepeatChoice>(() => ({
    way: trackId ? 'sideBySide' : 'rounds',
    stepIds: trackId ? stepsOfTrack(schedule, trackId).map((step) => step.id) : [],
    times: FEWEST_TIMES,
    dropLastRest: false,
  }));
  const [refusal, setRefusal] = useState<{ of: RepeatChoice; reason: string }>();
  const { way, stepIds, times } = choice;

  const chooseStep = useCallback((stepId: string, isChosen: boolean) => {
    setChoice((old) => {
      const others = old.stepIds.filter((id) => id !== stepId);
      return { ...old, stepIds: isChosen ? [...others, stepId] : others };
    });
  }, []);

  function repeat(): void {
    const repeated = repeatAsChosen(schedule, choice);
    if (!repeated.ok) {
      return setRefusal({ of: choice, reason: firstFew(repeated.problems, locateProblem) });
    }
    const { tracks, steps } = repeated.schedule;
    editor.closeSheet();
    editor.edit((current) => ({ ...current, tracks, steps }));
    editor.offerUndo(t('timing.repeat.done', { count: times }));
  }

  return (
    <Sheet
      fill
      title={t('timing.repeat.steps')}
      onClose={editor.closeSheet}
      footer={
        <Button
          className="flex-1"
          label={t('timing.repeat.confirm', { count: stepIds.length })}
          disabled={stepIds.length === 0}
          onPress={repeat}
        />
      }
    >
      <View className="px-md pb-xs">
        <SegmentedControl
          options={WAYS}
          value={way}
          onChange={(next) => setChoice({ ...choice, way: next })}
        />
      </View>
      <StepChecklist schedule={schedule} chosenIds={stepIds} onChoose={chooseStep} offersAll />
      <Field
        error={refusal?.of === choice ? refusal.reason : undefined}
        className="border-t border-line px-md pt-sm"
      >
        <View className="flex-row items-center gap-sm">
          <View className="flex-1">
            <Text>{t(`timing.repeat.${way}.times`)}</Text>
            <Text variant="detail" tone="muted">
              {t(`timing.repeat.${way}.hint`)}
            </Text>
          </View>
          <Stepper
            label={t(`timing.repeat.${way}.times`)}
            value={times}
            least={FEWEST_TIMES}
            most={way === 'rounds' ? LIMITS.steps : LIMITS.tracks}
            onChange={(next) => setChoice({ ...choice, times: next })}
          />
        </View>
        {way === 'rounds' && stepIds.length > 1 && (
          <Checkbox
            label={t('timing.repeat.dropLastRest')}
            detail={t('timing.repeat.dropLastRestHint')}
            checked={choice.dropLastRest}
            onChange={(dropLastRest) => setChoice({ ...choice, dropLastRest })}
          />
        )}
      </Field>
    </Sheet>
  );
}
